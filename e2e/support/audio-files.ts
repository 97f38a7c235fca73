import path from 'node:path';
import { encodeAudio, type AudioFormat } from '@sayline/dev/models/speech/encode-audio';
import { generateToneSpeech, type ToneSpeechOptions } from '@sayline/dev/models/speech/tone-speech';
import type { PickedFile } from './phone';

/** An audio file, in the format of `name`'s extension, that the scripted recognizer reads as `text`. */
export async function createSpeechFile(
  name: string,
  options: ToneSpeechOptions,
): Promise<PickedFile & { text: string }> {
  const { samples, text } = generateToneSpeech(options);
  const format = path.extname(name).slice(1) as AudioFormat;
  return { name, buffer: await encodeAudio(samples, format), text };
}
