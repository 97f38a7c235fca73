import { useStore } from 'zustand';
import { useAudioInputs } from './AudioProvider';
import type { Recorder } from './recorder/recorder';
import { isActivePhase, type RecorderState } from './recorder/recorder-state';

export function useRecorder(): Recorder {
  return useAudioInputs().recorder;
}

/** Re-renders only when the selected value changes. */
export function useRecorderState<Value>(selectValue: (state: RecorderState) => Value): Value {
  return useStore(useRecorder().store, selectValue);
}

/** True while a note is being recorded, is paused or is being saved. */
export function useIsRecording(): boolean {
  return useRecorderState(state => isActivePhase(state.phase));
}
