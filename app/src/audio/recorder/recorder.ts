import { AUTO_LANGUAGE, RECORDING_CAP_SEC, type RecordingMode } from '@sayline/contracts';
import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import type { Actions } from '../../session/account-context';
import type { AppServices } from '../../services/app-services';
import type { AudioRecorderEvent } from '../../services/audio-recorder';
import { hasFreeSpace } from '../free-space';
import {
  isBusyPhase,
  type PauseReason,
  type RecorderPhase,
  type RecorderState,
  type RecordingFailure,
  type RecordingSettings,
  type SaveReason,
} from './recorder-state';
import { Recording } from './recording';
import { recoverRecordings } from './recover-recordings';

/**
 * The recorder's state machine. Transitions run one at a time, and one that no longer applies when
 * its turn comes does nothing. Native progress events drive the checkpoints and the cap, so both
 * work in the background. No failure deletes audio: a recording that cannot be saved stays paused.
 */
export class Recorder {
  readonly store = createStore<RecorderState>(() => ({
    phase: { status: 'idle', failure: null },
    mode: 'quick',
    language: AUTO_LANGUAGE,
    elapsedSec: 0,
  }));
  private readonly enqueue = pLimit(1);
  private recording: Recording | null = null;

  constructor(
    private readonly services: AppServices,
    private readonly actions: Actions,
  ) {
    services.audioRecorder.subscribe(event => this.handleRecorderEvent(event));
  }

  get phase(): RecorderPhase {
    return this.store.getState().phase;
  }

  /** The levels of the current recording, about ten per second. */
  get levelsDb(): readonly number[] {
    return this.recording?.levelsDb ?? [];
  }

  private get capMs(): number {
    return RECORDING_CAP_SEC[this.store.getState().mode] * 1000;
  }

  async recover(): Promise<void> {
    // The native recorder outlives a JavaScript reload, and must not write to a recovered file.
    await this.enqueue(() => this.services.audioRecorder.stop());
    const [noteId] = await recoverRecordings(this.services.fileStore, this.actions);
    if (noteId && this.phase.status === 'idle') {
      this.setPhase({ status: 'saved', noteId, reason: 'recovered' });
    }
  }

  /** Returns to idle, optionally with other settings. A running recording is unaffected. */
  reset(settings?: RecordingSettings): void {
    if (!isBusyPhase(this.phase)) {
      this.store.setState({ phase: { status: 'idle', failure: null }, elapsedSec: 0, ...settings });
    }
  }

  async start(title: string): Promise<void> {
    if (isBusyPhase(this.phase)) {
      return;
    }
    this.store.setState({ phase: { status: 'starting' }, elapsedSec: 0 });
    await this.enqueue(async () => {
      try {
        this.setPhase(await this.openRecording(title));
      } catch {
        this.setPhase({ status: 'idle', failure: await this.getFailureReason() });
      }
    });
  }

  pause(reason: PauseReason = 'user'): Promise<void> {
    return this.runTransition(async recording => {
      if (this.phase.status === 'recording') {
        await this.pauseRecording(recording, reason);
      }
    });
  }

  resume(): Promise<void> {
    return this.runTransition(async recording => {
      if (this.phase.status !== 'paused') {
        return;
      }
      const { noteId } = recording;
      await recording.closeMicrophone(this.capMs);
      if (!(await hasFreeSpace(this.services.fileStore))) {
        this.setPhase({ status: 'paused', noteId, reason: 'disk_full' });
      } else if (await recording.openMicrophone()) {
        this.setPhase({ status: 'recording', noteId });
      } else {
        this.setPhase({ status: 'paused', noteId, reason: 'microphone_in_use' });
      }
    });
  }

  stop(): Promise<void> {
    return this.runTransition(recording => this.saveRecording(recording, 'user'));
  }

  discard(): Promise<void> {
    return this.runTransition(async recording => {
      await recording.discard();
      this.endRecording({ status: 'idle', failure: null });
    });
  }

  /** Returns false, and changes nothing, when the recording is already past the cap of `mode`. */
  setMode(mode: RecordingMode): boolean {
    if (this.recording && this.recording.elapsedMs >= RECORDING_CAP_SEC[mode] * 1000) {
      return false;
    }
    this.store.setState({ mode });
    this.runTransition(({ noteId }) => this.actions.updateNote(noteId, { mode }));
    return true;
  }

  setLanguage(language: string): Promise<void> {
    this.store.setState({ language });
    return this.runTransition(({ noteId }) =>
      this.actions.updateNote(noteId, { languageRequested: language }),
    );
  }

  /** Resolves to the bookmark's position in milliseconds. */
  async addBookmark(): Promise<number> {
    if (!this.recording) {
      throw new Error('addBookmark was called while nothing is recording');
    }
    const positionMs = Math.round(this.recording.elapsedMs);
    await this.actions.addBookmark(this.recording.noteId, positionMs);
    return positionMs;
  }

  private async openRecording(title: string): Promise<RecorderPhase> {
    if (!(await this.services.microphonePermission.request())) {
      return { status: 'denied' };
    }
    if (!(await hasFreeSpace(this.services.fileStore))) {
      return { status: 'idle', failure: 'disk_full' };
    }
    // The player and the recorder share the phone's audio session.
    await this.services.audioPlayer.stop();
    const { mode, language } = this.store.getState();
    const note = await this.actions.createRecording({ title, mode, languageRequested: language });
    const recording = new Recording(this.services, this.actions, note);
    try {
      this.recording = (await recording.openMicrophone()) ? recording : null;
    } finally {
      if (!this.recording) {
        await recording.discard();
      }
    }
    return this.recording
      ? { status: 'recording', noteId: note.noteId }
      : { status: 'idle', failure: 'microphone_in_use' };
  }

  private handleRecorderEvent(event: AudioRecorderEvent): void {
    if (event.type === 'interrupted') {
      this.pause(event.reason);
    } else if (this.recording && this.phase.status === 'recording') {
      const { isCheckpointDue } = this.recording.addProgress(event.positionMs, event.levelDb);
      this.updateElapsedTime(this.recording);
      if (isCheckpointDue || this.recording.elapsedMs >= this.capMs) {
        this.runTransition(recording => this.checkRecording(recording));
      }
    }
  }

  private async checkRecording(recording: Recording): Promise<void> {
    if (this.phase.status !== 'recording') {
      return;
    }
    if (recording.elapsedMs >= this.capMs) {
      await this.saveRecording(recording, 'cap');
    } else if (!(await hasFreeSpace(this.services.fileStore))) {
      await this.saveRecording(recording, 'disk_full');
    } else {
      // The part keeps the audio of a failed checkpoint, and the next checkpoint appends it.
      const checkpoint = await recording.saveCheckpoint(this.capMs).catch(() => null);
      if (checkpoint?.hasInvalidHeader) {
        await this.pauseRecording(recording, 'write_failed');
      }
    }
  }

  private async pauseRecording(recording: Recording, reason: PauseReason): Promise<void> {
    this.setPhase({ status: 'paused', noteId: recording.noteId, reason });
    await recording.closeMicrophone(this.capMs);
    this.updateElapsedTime(recording);
  }

  private async saveRecording(recording: Recording, reason: SaveReason): Promise<void> {
    this.setPhase({ status: 'saving', noteId: recording.noteId });
    await recording.closeMicrophone(this.capMs);
    if (recording.isEmpty) {
      await recording.discard();
      this.endRecording({ status: 'idle', failure: reason === 'disk_full' ? reason : 'too_short' });
    } else {
      this.endRecording({ status: 'saved', noteId: await recording.finish(), reason });
    }
  }

  /** Runs `transition` if a recording is open when its turn comes. A storage error pauses it. */
  private runTransition(transition: (recording: Recording) => Promise<void>): Promise<void> {
    return this.enqueue(async () => {
      const { recording } = this;
      if (!recording) {
        return;
      }
      try {
        await transition(recording);
      } catch {
        // If closing fails too, the part stays on disk for Resume, Stop or the next launch.
        await this.pauseRecording(recording, await this.getFailureReason()).catch(() => {});
      }
    });
  }

  private async getFailureReason(): Promise<RecordingFailure> {
    const hasSpace = await hasFreeSpace(this.services.fileStore).catch(() => true);
    return hasSpace ? 'write_failed' : 'disk_full';
  }

  private updateElapsedTime(recording: Recording): void {
    const elapsedSec = Math.floor(Math.min(recording.elapsedMs, this.capMs) / 1000);
    if (elapsedSec !== this.store.getState().elapsedSec) {
      this.store.setState({ elapsedSec });
    }
  }

  private endRecording(phase: RecorderPhase): void {
    this.recording = null;
    this.store.setState(phase.status === 'idle' ? { phase, elapsedSec: 0 } : { phase });
  }

  private setPhase(phase: RecorderPhase): void {
    this.store.setState({ phase });
  }
}
