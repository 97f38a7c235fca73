import { jest } from '@jest/globals';

/** A react-native-nitro-sound instance whose listeners a test calls through `emit…`. */
export function createFakeSound() {
  const sound = {
    startRecorder: jest.fn(async () => ''),
    stopRecorder: jest.fn(async () => ''),
    startPlayer: jest.fn(async () => ''),
    stopPlayer: jest.fn(async () => ''),
    seekToPlayer: jest.fn(async () => ''),
    setPlaybackSpeed: jest.fn(async () => ''),
    setSubscriptionDuration: jest.fn(),
    addRecordBackListener: listener => (sound.emitRecordProgress = listener),
    addPlayBackListener: listener => (sound.emitPlayProgress = listener),
    addPlaybackEndListener: listener => (sound.emitPlaybackEnd = listener),
  };
  return sound;
}
