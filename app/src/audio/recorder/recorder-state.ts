import { RECORDING_CAP_SEC, type RecordingMode } from '@sayline/contracts';
import type { InterruptionReason } from '../../services/audio-recorder';

const CAP_WARNING_SEC = 120;

export type RecordingFailure = 'disk_full' | 'write_failed';
type StartFailure = RecordingFailure | 'microphone_in_use' | 'too_short';
export type PauseReason = 'user' | InterruptionReason | RecordingFailure;
export type AutoSaveReason = 'cap' | 'disk_full' | 'recovered';
export type SaveReason = 'user' | AutoSaveReason;

export type RecorderPhase =
  | { status: 'idle'; failure: StartFailure | null }
  | { status: 'denied' }
  | { status: 'starting' }
  | { status: 'recording'; noteId: string }
  | { status: 'paused'; noteId: string; reason: PauseReason }
  | { status: 'saving'; noteId: string }
  | { status: 'saved'; noteId: string; reason: SaveReason };

export type ActivePhase = Extract<RecorderPhase, { status: 'recording' | 'paused' | 'saving' }>;

export interface RecordingSettings {
  mode: RecordingMode;
  /** A BCP-47 tag, or `auto`. */
  language: string;
}

export interface RecorderState extends RecordingSettings {
  phase: RecorderPhase;
  /** Whole seconds, so that the store changes once a second and not with each level sample. */
  elapsedSec: number;
}

/** True while a note's audio is open. */
export function isActivePhase(phase: RecorderPhase): phase is ActivePhase {
  return phase.status === 'recording' || phase.status === 'paused' || phase.status === 'saving';
}

export function isBusyPhase(phase: RecorderPhase): boolean {
  return phase.status === 'starting' || isActivePhase(phase);
}

function getRemainingSec({ mode, elapsedSec }: Pick<RecorderState, 'mode' | 'elapsedSec'>): number {
  return Math.max(0, RECORDING_CAP_SEC[mode] - elapsedSec);
}

export function isNearCap(state: RecorderState): boolean {
  return isActivePhase(state.phase) && getRemainingSec(state) <= CAP_WARNING_SEC;
}
