import { createFakeSound } from '@sayline/dev/testing/native/fake-nitro-sound';
import { createSound } from 'react-native-nitro-sound';
import { CallActiveError } from '../services/audio-player';
import { NativeAudioPlayer } from './audio-player';
import AudioInterruptions from './specs/NativeAudioInterruptions';
import BackgroundPlayback from './specs/NativeBackgroundPlaybackAndroid';

jest.mock('@dr.pogodin/react-native-fs', () => ({ DocumentDirectoryPath: '/documents' }));
jest.mock('react-native-nitro-sound', () => ({ createSound: jest.fn() }));
jest.mock('./specs/NativeAudioInterruptions', () => ({ isCallActive: jest.fn() }));
jest.mock('./specs/NativeBackgroundPlaybackAndroid', () => ({
  start: jest.fn(),
  stop: jest.fn(),
  onPauseRequest: jest.fn(),
}));

const DURATION_MS = 60_000;

function createPlayer() {
  jest.clearAllMocks();
  const sound = createFakeSound();
  createSound.mockReturnValue(sound);
  const player = new NativeAudioPlayer();
  const events = [];
  player.subscribe(event => events.push(event));
  return { player, sound, events };
}

function emitPosition(sound, currentPosition) {
  sound.emitPlayProgress({ currentPosition, duration: DURATION_MS });
}

/** The library's sequence for the end of the file and, on iOS, for an interruption. */
function emitEnd(sound) {
  emitPosition(sound, DURATION_MS);
  sound.emitPlaybackEnd({ currentPosition: DURATION_MS, duration: DURATION_MS });
}

test('seeks and sets the speed after the player has started', async () => {
  const { player, sound } = createPlayer();
  const calls = [];
  sound.startPlayer.mockImplementation(async path => calls.push(path));
  sound.seekToPlayer.mockImplementation(async positionMs => calls.push(positionMs));
  sound.setPlaybackSpeed.mockImplementation(async speed => calls.push(speed));

  await player.play('note.aac', { positionMs: 5000, speed: 1.5 });

  expect(calls).toEqual(['/documents/note.aac', 5000, 1.5]);
});

test('hides the position from before the first seek', async () => {
  const { player, sound, events } = createPlayer();
  sound.startPlayer.mockImplementation(async () => emitPosition(sound, 0));

  await player.play('note.aac', { positionMs: 5000, speed: 1 });

  expect(events).toEqual([]);
});

test('reports the end of the file at its duration', async () => {
  const { player, sound, events } = createPlayer();
  await player.play('note.aac', { positionMs: 0, speed: 1 });

  emitPosition(sound, 59_850);
  emitEnd(sound);

  expect(events.at(-1)).toEqual({ type: 'stopped', positionMs: DURATION_MS });
});

test('keeps the position when iOS reports an interruption as the end', async () => {
  const { player, sound, events } = createPlayer();
  await player.play('note.aac', { positionMs: 0, speed: 1 });

  emitPosition(sound, 12_000);
  emitEnd(sound);

  expect(events).toEqual([
    { type: 'progress', positionMs: 12_000 },
    { type: 'stopped', positionMs: 12_000 },
  ]);
});

test('stops at the current position when Android requests a pause', async () => {
  const { player, sound, events } = createPlayer();
  await player.play('note.aac', { positionMs: 8000, speed: 1 });
  sound.stopPlayer.mockClear();
  const [requestPause] = BackgroundPlayback.onPauseRequest.mock.lastCall;

  requestPause();

  expect(sound.stopPlayer).toHaveBeenCalledTimes(1);
  expect(events).toEqual([{ type: 'stopped', positionMs: 8000 }]);
});

test('emits nothing after stop', async () => {
  const { player, sound, events } = createPlayer();
  await player.play('note.aac', { positionMs: 0, speed: 1 });

  await player.stop();
  emitEnd(sound);

  expect(events).toEqual([]);
});

test('ends the foreground service when the file cannot be decoded', async () => {
  const { player, sound } = createPlayer();
  let isServiceRunning = false;
  BackgroundPlayback.start.mockImplementation(async () => (isServiceRunning = true));
  BackgroundPlayback.stop.mockImplementation(async () => (isServiceRunning = false));
  sound.startPlayer.mockRejectedValue(new Error('MediaPlayer error'));

  await expect(player.play('note.ogg', { positionMs: 0, speed: 1 })).rejects.toThrow('MediaPlayer');

  expect(BackgroundPlayback.start).toHaveBeenCalledTimes(1);
  expect(isServiceRunning).toBe(false);
});

test('rejects with CallActiveError when playback fails during a call', async () => {
  const { player, sound } = createPlayer();
  sound.startPlayer.mockRejectedValue(new Error('Playback error: Session activation failed'));
  AudioInterruptions.isCallActive.mockResolvedValueOnce(true);

  const playback = player.play('note.aac', { positionMs: 0, speed: 1 });

  await expect(playback).rejects.toBeInstanceOf(CallActiveError);
});
