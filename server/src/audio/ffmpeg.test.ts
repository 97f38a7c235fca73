import { expect, test } from 'vitest';
import { AudioError } from './audio-error';
import { runFfmpeg } from './ffmpeg';

const endlessCommand = {
  inputPaths: [],
  outputArguments: ['-filter_complex', 'anullsrc', '-f', 'null', '-'],
};

test('a run that exceeds its timeout is killed, and the audio is not blamed', async () => {
  const error = await runFfmpeg({ ...endlessCommand, timeoutMs: 100 }).catch(reason => reason);

  expect(error.message).toBe('ffmpeg was stopped by SIGKILL; timeoutMs is 100');
  expect(error).not.toBeInstanceOf(AudioError);
});

test('a run ends when its signal is aborted', async () => {
  const signal = AbortSignal.timeout(100);

  await expect(runFfmpeg({ ...endlessCommand, timeoutMs: 600_000, signal })).rejects.toThrow(
    'aborted',
  );
});
