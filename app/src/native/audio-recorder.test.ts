import { createFakeSound } from '@sayline/dev/testing/native/fake-nitro-sound';
import { Platform } from 'react-native';
import { createSound } from 'react-native-nitro-sound';
import { NativeAudioRecorder } from './audio-recorder';
import AudioInterruptions from './specs/NativeAudioInterruptions';

jest.mock('@dr.pogodin/react-native-fs', () => ({ DocumentDirectoryPath: '/documents' }));
jest.mock('react-native-nitro-sound', () => ({
  createSound: jest.fn(),
  OutputFormatAndroidType: { AAC_ADTS: 6 },
  AudioEncoderAndroidType: { AAC: 3 },
}));
jest.mock('./specs/NativeAudioInterruptions', () => ({
  startMonitoring: jest.fn(),
  stopMonitoring: jest.fn(),
  onInterruption: jest.fn(),
}));

const SPEECH_OPTIONS = { AudioSamplingRate: 16000, AudioChannels: 1, AudioEncodingBitRate: 32000 };

function createRecorder(platform = 'ios') {
  jest.clearAllMocks();
  Platform.OS = platform;
  const sound = createFakeSound();
  createSound.mockReturnValue(sound);
  const recorder = new NativeAudioRecorder();
  const events = [];
  recorder.subscribe(event => events.push(event));
  const [interrupt] = AudioInterruptions.onInterruption.mock.lastCall;
  return { recorder, sound, events, interrupt };
}

test('records 16 kHz mono on iOS without any Android option', async () => {
  const { recorder, sound } = createRecorder('ios');

  await recorder.start('audio/part.aac');

  expect(sound.startRecorder.mock.calls).toEqual([
    ['/documents/audio/part.aac', SPEECH_OPTIONS, true],
  ]);
});

test('asks Android for AAC in ADTS', async () => {
  const { recorder, sound } = createRecorder('android');

  await recorder.start('part.aac');

  expect(sound.startRecorder.mock.lastCall[1]).toEqual({
    ...SPEECH_OPTIONS,
    OutputFormatAndroid: 6,
    AudioEncoderAndroid: 3,
  });
});

test('refuses an extension for which iOS would not write ADTS', async () => {
  const { recorder } = createRecorder();

  await expect(recorder.start('part.m4a')).rejects.toThrow('path must end in .aac');
});

test('retries without options when iOS cannot prepare the recorder', async () => {
  const { recorder, sound } = createRecorder();
  sound.startRecorder.mockRejectedValueOnce(
    new Error('Recording setup failed: Failed to prepare recorder'),
  );

  await recorder.start('part.aac');

  expect(sound.startRecorder).toHaveBeenLastCalledWith('/documents/part.aac', undefined, true);
});

test('does not change the format to get past a busy microphone', async () => {
  const { recorder, sound } = createRecorder();
  sound.startRecorder.mockRejectedValueOnce(new Error('Audio session setup failed'));

  await expect(recorder.start('part.aac')).rejects.toThrow('Audio session setup failed');
});

test('releases the microphone and rejects when it is taken during the start', async () => {
  const { recorder, sound, interrupt } = createRecorder('android');
  sound.startRecorder.mockImplementationOnce(async () => interrupt('call'));

  await expect(recorder.start('part.aac')).rejects.toThrow('The microphone was taken');

  expect(sound.stopRecorder).toHaveBeenCalledTimes(1);
  expect(AudioInterruptions.stopMonitoring).toHaveBeenCalledTimes(1);
});

test('stops only after a pending start has finished', async () => {
  const { recorder, sound } = createRecorder();
  const calls = [];
  sound.startRecorder.mockImplementation(async () => {
    await new Promise(setImmediate);
    calls.push('started');
  });
  sound.stopRecorder.mockImplementation(async () => calls.push('stopped'));

  await Promise.all([recorder.start('part.aac'), recorder.stop()]);

  expect(calls).toEqual(['started', 'stopped']);
});

test('resolves stop when Android rejects an empty recording', async () => {
  const { recorder, sound } = createRecorder('android');
  await recorder.start('part.aac');
  sound.stopRecorder.mockRejectedValue(new Error('stop failed.'));

  await expect(recorder.stop()).resolves.toBeUndefined();
});

test.each([
  [-20, -20],
  [3, 0],
  [-Infinity, -160],
  [undefined, -160],
])('reports a metering value of %s as %s dB', async (currentMetering, levelDb) => {
  const { recorder, sound, events } = createRecorder();
  await recorder.start('part.aac');

  sound.emitRecordProgress({ currentPosition: 300, currentMetering });

  expect(events).toEqual([{ type: 'progress', positionMs: 300, levelDb }]);
});

test('reports an interruption once for each recording', async () => {
  const { recorder, events, interrupt } = createRecorder();

  await recorder.start('first.aac');
  interrupt('call');
  interrupt('call');
  await recorder.stop();
  await recorder.start('second.aac');
  interrupt('microphone_in_use');

  expect(events).toEqual([
    { type: 'interrupted', reason: 'call' },
    { type: 'interrupted', reason: 'microphone_in_use' },
  ]);
});

test('reports nothing after stop', async () => {
  const { recorder, sound, events, interrupt } = createRecorder();
  await recorder.start('part.aac');
  await recorder.stop();

  sound.emitRecordProgress({ currentPosition: 300, currentMetering: -20 });
  interrupt('call');

  expect(events).toEqual([]);
});
