import { execFile } from 'node:child_process';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { withTemporaryDirectory } from '@sayline/server/src/audio/temporary-directory';
import { encodeWav } from './encode-wav';

/** `aac` is ADTS at 16 kHz and 32 kbit/s, as the phone records it. */
const ENCODER_OPTIONS = {
  aac: '-c:a aac -aac_coder fast -b:a 32k',
  m4a: '-c:a aac -aac_coder fast -b:a 32k',
  mp3: '-c:a libmp3lame -q:a 5',
  ogg: '-c:a libvorbis',
  opus: '-c:a libopus -b:a 24k',
  wav: '-c:a pcm_s16le',
};

export type AudioFormat = keyof typeof ENCODER_OPTIONS;

/** Returns an audio file of the mono `samples`. `extraArguments` are ffmpeg output options. */
export function encodeAudio(
  samples: Int16Array,
  format: AudioFormat,
  extraArguments: string[] = [],
): Promise<Buffer> {
  return withTemporaryDirectory(async directory => {
    const inputPath = join(directory, 'input.wav');
    const outputPath = join(directory, `output.${format}`);
    await writeFile(inputPath, encodeWav(samples));
    await promisify(execFile)('ffmpeg', [
      ...['-v', 'error', '-i', inputPath],
      ...ENCODER_OPTIONS[format].split(' '),
      ...extraArguments,
      outputPath,
    ]);
    return readFile(outputPath);
  });
}
