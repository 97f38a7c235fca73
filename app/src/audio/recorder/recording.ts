import { RECORDING_PART_INTERVAL_MS } from '@sayline/contracts';
import type { RecordingActions } from '../../database/actions/recording-actions';
import type { AppServices } from '../../services/app-services';
import { getPeaks } from './levels';
import { RecordingFile } from './recording-file';

const CHECKPOINTS_PER_UPLOAD = 2;
const CHECKPOINT_INTERVAL_MS = RECORDING_PART_INTERVAL_MS / CHECKPOINTS_PER_UPLOAD;

/** One note's recording: its microphone, audio file and row. The caller serializes the methods. */
export class Recording {
  readonly noteId: string;
  readonly levelsDb: number[] = [];
  private readonly file: RecordingFile;
  private partStartMs = 0;
  private partPositionMs = 0;
  private checkpointMs = 0;
  private checkpointCount = 0;

  constructor(
    private readonly services: Pick<AppServices, 'audioRecorder' | 'fileStore'>,
    private readonly actions: RecordingActions,
    note: { noteId: string; audioPath: string },
  ) {
    this.noteId = note.noteId;
    this.file = new RecordingFile(services.fileStore, note.audioPath);
  }

  get elapsedMs(): number {
    return this.partStartMs + this.partPositionMs;
  }

  get isEmpty(): boolean {
    return this.file.byteCount === 0;
  }

  /** Resolves to false when the microphone is unavailable, and rejects on a storage error. */
  async openMicrophone(): Promise<boolean> {
    const partPath = await this.file.beginPart();
    return this.services.audioRecorder.start(partPath).then(
      () => true,
      () => false,
    );
  }

  /** Repeatable: a later call appends what an earlier one could not. */
  async closeMicrophone(capMs: number): Promise<void> {
    // A native recorder that failed can reject here; the frames that it wrote are still valid.
    await this.services.audioRecorder.stop().catch(() => {});
    await this.file.appendNewFrames(capMs);
    await this.releaseForUpload();
    // The frames are the true duration; the native clock runs on while the microphone is lost.
    this.partStartMs = this.checkpointMs = this.file.durationMs;
    this.partPositionMs = 0;
  }

  addProgress(positionMs: number, levelDb: number): { isCheckpointDue: boolean } {
    this.partPositionMs = positionMs;
    this.levelsDb.push(levelDb);
    const isCheckpointDue = this.elapsedMs - this.checkpointMs >= CHECKPOINT_INTERVAL_MS;
    if (isCheckpointDue) {
      this.checkpointMs = this.elapsedMs;
    }
    return { isCheckpointDue };
  }

  /** Appends the new frames to the note's audio and at times releases them for upload. */
  async saveCheckpoint(capMs: number): Promise<{ hasInvalidHeader: boolean }> {
    const result = await this.file.appendNewFrames(capMs);
    if (this.checkpointCount++ % CHECKPOINTS_PER_UPLOAD === 0) {
      await this.releaseForUpload();
    }
    return result;
  }

  /** Call after `closeMicrophone` has succeeded. Resolves to the saved note's id. */
  async finish(): Promise<string> {
    await this.file.removeParts();
    return this.actions.finishRecording(this.noteId, {
      durationSec: this.file.durationSec,
      peaks: getPeaks(this.levelsDb),
    });
  }

  async discard(): Promise<void> {
    await this.services.audioRecorder.stop().catch(() => {});
    await this.actions.discardRecording(this.noteId);
  }

  private releaseForUpload(): Promise<void> {
    const { byteCount, durationSec } = this.file;
    return this.actions.reportRecordingProgress(this.noteId, { byteCount, durationSec });
  }
}
