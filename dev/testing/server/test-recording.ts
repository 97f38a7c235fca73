import { scanAdtsFrames, type RouteOutput, type routes } from '@sayline/contracts';
import type { TestResponse } from './test-client';
import type { TestServer } from './test-server';
import type { TestUser } from './test-user';
import { uploadAudio } from './upload-audio';

/** At 16 kHz. */
const FRAME_DURATION_SEC = 0.064;
/** A prime, so that parts end anywhere inside a frame or its header. */
const PART_BYTE_COUNT = 30_011;

/** Uploads `file`, which is ADTS, piece by piece to the recorded note `noteId`. */
export class TestRecording {
  private readonly params: { noteId: string };
  private uploadedByteCount = 0;

  constructor(
    private readonly server: TestServer,
    readonly user: TestUser,
    readonly noteId: string,
    private readonly file: Uint8Array,
  ) {
    this.params = { noteId };
  }

  async uploadUntil(timeSec: number): Promise<void> {
    const nextFrame = scanAdtsFrames(this.file).frames[Math.ceil(timeSec / FRAME_DURATION_SEC)];
    const endOffset = nextFrame?.byteOffset ?? this.file.length;
    await uploadAudio(this.user, this.noteId, this.file, {
      startOffset: this.uploadedByteCount,
      endOffset,
      partByteCount: PART_BYTE_COUNT,
    });
    this.uploadedByteCount = endOffset;
  }

  /** Also waits for the jobs that the upload has started. */
  async recordUntil(timeSec: number): Promise<void> {
    await this.uploadUntil(timeSec);
    await this.server.runAllJobs();
  }

  pollText(): Promise<RouteOutput<typeof routes.pollLiveTranscript, 'response'>> {
    return this.user.call('pollLiveTranscript', { params: this.params });
  }

  async setLanguage(languageRequested: string): Promise<void> {
    await this.user.call('updateNote', { params: this.params, body: { languageRequested } });
  }

  async stop(): Promise<TestResponse<'transcribeNote'>> {
    await this.uploadUntil(Infinity);
    const body = { byteCount: this.file.length };
    return this.user.send('transcribeNote', { params: this.params, body });
  }
}
