export const PLAYBACK_SPEEDS = [1, 1.5, 2] as const;
type PlaybackSpeed = (typeof PLAYBACK_SPEEDS)[number];

export type PlaybackFailureReason =
  | 'recording_active'
  | 'call_active'
  /** Neither this phone nor the server has the audio yet. */
  | 'audio_missing'
  /** The phone cannot decode its file, and the server has no playable copy yet. */
  | 'conversion_pending'
  | 'download_failed'
  | 'undecodable';

export type Playback =
  | { status: 'idle' }
  | { status: 'starting'; noteId: string }
  | { status: 'downloading'; noteId: string; fraction: number }
  | { status: 'playing'; noteId: string }
  | { status: 'failed'; noteId: string; reason: PlaybackFailureReason; error?: unknown };

export interface PlayerState {
  playback: Playback;
  /** By note id, for the notes that were opened since launch. */
  positionsMs: Record<string, number>;
  /** Increases on each seek, which tells a jump from playback progress. */
  seekCount: number;
  speed: PlaybackSpeed;
  isRecordingActive: boolean;
}

const IDLE_PLAYBACK: Playback = { status: 'idle' };

export const INITIAL_PLAYER_STATE: PlayerState = {
  playback: IDLE_PLAYBACK,
  positionsMs: {},
  seekCount: 0,
  speed: 1,
  isRecordingActive: false,
};

/** 0 for a note that has no position yet. */
export function getPositionMs(state: PlayerState, noteId: string): number {
  return state.positionsMs[noteId] ?? 0;
}

/** The playback as one note sees it: idle while another note plays. */
export function getNotePlayback(playback: Playback, noteId: string): Playback {
  return playback.status !== 'idle' && playback.noteId === noteId ? playback : IDLE_PLAYBACK;
}

/** True when the note is playing or about to. */
export function isPlaybackActive(playback: Playback, noteId: string): boolean {
  const { status } = getNotePlayback(playback, noteId);
  return status !== 'idle' && status !== 'failed';
}
