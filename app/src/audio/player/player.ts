import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import {
  CallActiveError,
  type AudioPlayer,
  type AudioPlayerEvent,
} from '../../services/audio-player';
import type { Unsubscribe } from '../../services/unsubscribe';
import {
  getPositionMs,
  INITIAL_PLAYER_STATE,
  isPlaybackActive,
  PLAYBACK_SPEEDS,
  type Playback,
  type PlaybackFailureReason,
  type PlayerState,
} from './player-state';

const POSITION_SAVE_INTERVAL_MS = 5000;
// Durations are stored in whole seconds, and the last progress event precedes the end of the file.
const END_TOLERANCE_MS = 1500;

export interface Track {
  noteId: string;
  /** 0 until the audio has been measured. */
  durationMs: number;
  savedPositionMs: number;
  localPath: string | null;
  /** The server's playable copy. `downloaded` means that `localPath` is that copy. */
  serverCopy: 'missing' | 'available' | 'downloaded';
}

interface AudioLibrary {
  /** Fetches the server's playable copy and resolves to its path. */
  downloadAudio(noteId: string, onProgress: (fraction: number) => void): Promise<string>;
  savePlaybackPosition(noteId: string, positionMs: number): Promise<void>;
}

function getUnplayableReason(track: Track | undefined): PlaybackFailureReason {
  if (!track?.localPath) {
    return 'audio_missing';
  }
  return track.serverCopy === 'downloaded' ? 'undecodable' : 'conversion_pending';
}

/** Plays one note at a time. `play` reports a failure through the `failed` state. */
export class Player {
  readonly store: StoreApi<PlayerState> = createStore(() => INITIAL_PLAYER_STATE);
  /** Serializes device calls, so that a `stop` cannot overtake the `play` that it cancels. */
  private readonly runOnDevice = pLimit(1);
  private readonly tracks = new Map<string, Track>();
  /** Increases on each play and pause. Work that began under an earlier value is discarded. */
  private attemptId = 0;
  private savedPositionMs = 0;

  constructor(
    private readonly audioPlayer: AudioPlayer,
    private readonly library: AudioLibrary,
  ) {}

  /** Starts listening to the device. The returned function also stops playback. */
  connect(): Unsubscribe {
    const unsubscribe = this.audioPlayer.subscribe(event => this.handleEvent(event));
    return () => {
      unsubscribe();
      this.pause();
    };
  }

  /** Makes a note playable, or updates what is known of its audio. */
  setTrack(track: Track): void {
    this.tracks.set(track.noteId, track);
    if (this.store.getState().positionsMs[track.noteId] === undefined) {
      this.setPosition(track.noteId, track.savedPositionMs);
    }
  }

  /** Plays from `positionMs`, or else from the note's remembered position. */
  async play(noteId: string, positionMs?: number): Promise<void> {
    const seekPromise = positionMs === undefined ? undefined : this.seek(noteId, positionMs);
    const isActive = isPlaybackActive(this.store.getState().playback, noteId);
    await Promise.all([seekPromise, isActive ? undefined : this.start(noteId)]);
  }

  async pause(): Promise<void> {
    const { playback } = this.store.getState();
    this.attemptId += 1;
    this.setPlayback({ status: 'idle' });
    if (playback.status === 'idle' || playback.status === 'failed') {
      return;
    }
    await Promise.all([
      this.runOnDevice(() => this.audioPlayer.stop()),
      this.savePosition(playback.noteId),
    ]);
  }

  /** Stops the note's playback and clears its failure. Another note's playback continues. */
  async release(noteId: string): Promise<void> {
    const { playback } = this.store.getState();
    if (playback.status !== 'idle' && playback.noteId === noteId) {
      await this.pause();
    }
  }

  /** Moves the position without starting or stopping playback. */
  async seek(noteId: string, positionMs: number): Promise<void> {
    const targetMs = Math.max(0, Math.round(positionMs));
    this.store.setState(({ positionsMs, seekCount }) => ({
      positionsMs: { ...positionsMs, [noteId]: targetMs },
      seekCount: seekCount + 1,
    }));
    await Promise.all([
      this.runOnDevice(async () => {
        if (this.getPlayingNoteId() === noteId) {
          await this.audioPlayer.seek(targetMs);
        }
      }),
      this.savePosition(noteId),
    ]);
  }

  async cycleSpeed(): Promise<void> {
    const nextIndex = PLAYBACK_SPEEDS.indexOf(this.store.getState().speed) + 1;
    const speed = PLAYBACK_SPEEDS[nextIndex] ?? PLAYBACK_SPEEDS[0];
    this.store.setState({ speed });
    await this.runOnDevice(async () => {
      if (this.getPlayingNoteId() !== null) {
        await this.audioPlayer.setSpeed(speed);
      }
    });
  }

  /** While a recording is active, playback is stopped and `play` is refused. */
  async setRecordingActive(isRecordingActive: boolean): Promise<void> {
    if (isRecordingActive !== this.store.getState().isRecordingActive) {
      this.store.setState({ isRecordingActive });
      await this.pause();
    }
  }

  private async start(noteId: string): Promise<void> {
    if (this.store.getState().isRecordingActive) {
      this.setPlayback({ status: 'failed', noteId, reason: 'recording_active' });
      return;
    }
    this.pause();
    this.setPlayback({ status: 'starting', noteId });
    const attemptId = this.attemptId;
    try {
      await this.startLocalOrDownloaded(noteId, attemptId);
    } catch (error) {
      const reason = error instanceof CallActiveError ? 'call_active' : 'download_failed';
      this.setPlayback({ status: 'failed', noteId, reason, error }, attemptId);
    }
  }

  private async startLocalOrDownloaded(noteId: string, attemptId: number): Promise<void> {
    const track = this.tracks.get(noteId);
    if (track?.localPath && (await this.startFile(track, track.localPath, attemptId))) {
      return;
    }
    if (attemptId !== this.attemptId) {
      return;
    }
    if (track?.serverCopy !== 'available') {
      this.setPlayback({ status: 'failed', noteId, reason: getUnplayableReason(track) });
      return;
    }
    this.setPlayback({ status: 'downloading', noteId, fraction: 0 });
    const path = await this.library.downloadAudio(noteId, fraction =>
      this.setPlayback({ status: 'downloading', noteId, fraction }, attemptId),
    );
    if (!(await this.startFile(track, path, attemptId))) {
      this.setPlayback({ status: 'failed', noteId, reason: 'undecodable' }, attemptId);
    }
  }

  /** Resolves to false when the attempt is stale or the device cannot decode the file. */
  private startFile(track: Track, path: string, attemptId: number): Promise<boolean> {
    return this.runOnDevice(async () => {
      if (attemptId !== this.attemptId) {
        return false;
      }
      const state = this.store.getState();
      const requestedMs = getPositionMs(state, track.noteId);
      const isPastEnd = track.durationMs > 0 && requestedMs >= track.durationMs;
      const positionMs = isPastEnd ? 0 : requestedMs;
      this.setPosition(track.noteId, positionMs);
      try {
        await this.audioPlayer.play(path, { positionMs, speed: state.speed });
      } catch (error) {
        if (error instanceof CallActiveError) {
          throw error;
        }
        return false;
      }
      this.setPlayback({ status: 'playing', noteId: track.noteId }, attemptId);
      return true;
    });
  }

  private handleEvent(event: AudioPlayerEvent): void {
    const noteId = this.getPlayingNoteId();
    if (noteId === null) {
      return;
    }
    if (event.type === 'stopped') {
      const durationMs = this.tracks.get(noteId)?.durationMs ?? 0;
      const hasEnded = event.positionMs >= durationMs - END_TOLERANCE_MS;
      this.setPosition(noteId, hasEnded ? 0 : event.positionMs);
      this.pause();
      return;
    }
    // Until a pending seek completes, the device still reports the earlier position.
    if (this.runOnDevice.activeCount + this.runOnDevice.pendingCount === 0) {
      this.setPosition(noteId, event.positionMs);
      if (Math.abs(event.positionMs - this.savedPositionMs) >= POSITION_SAVE_INTERVAL_MS) {
        this.savePosition(noteId);
      }
    }
  }

  private getPlayingNoteId(): string | null {
    const { playback } = this.store.getState();
    return playback.status === 'playing' ? playback.noteId : null;
  }

  private setPlayback(playback: Playback, attemptId: number = this.attemptId): void {
    if (attemptId === this.attemptId) {
      this.store.setState({ playback });
    }
  }

  private setPosition(noteId: string, positionMs: number): void {
    this.store.setState(({ positionsMs }) => ({
      positionsMs: { ...positionsMs, [noteId]: Math.round(positionMs) },
    }));
  }

  private async savePosition(noteId: string): Promise<void> {
    const positionMs = this.store.getState().positionsMs[noteId];
    if (positionMs !== undefined) {
      this.savedPositionMs = positionMs;
      await this.library.savePlaybackPosition(noteId, positionMs);
    }
  }
}
