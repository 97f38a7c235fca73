import { BYTES_PER_SAMPLE, SAMPLE_RATE, SAMPLES_PER_MS } from '@sayline/server/src/audio/pcm';
import type { TimedText } from '@sayline/server/src/inference/speech-recognizer';
import { execa } from 'execa';
import { encodeAudio } from '../models/speech/encode-audio';

const SENTENCE_PAUSE_MS = 300;
const PARAGRAPH_PAUSE_MS = 2500;
const TONE_SECONDS_PER_CHARACTER = 0.06;

/** ffmpeg's `flite` voice is optional at build time; without it, a tone stands for each sentence. */
export async function canSynthesizeSpeech(): Promise<boolean> {
  const { stdout } = await execa('ffmpeg', ['-hide_banner', '-filters']);
  return stdout.includes(' flite ');
}

async function renderSentence(text: string, usesSpeech: boolean): Promise<Uint8Array> {
  const source = usesSpeech
    ? `flite=voice=slt:text='${text.replace(/[^\w ,.?]/g, '')}'`
    : `sine=frequency=220:duration=${text.length * TONE_SECONDS_PER_CHARACTER}`;
  const outputArguments = ['-ar', String(SAMPLE_RATE), '-ac', '1', '-f', 's16le', '-'];
  const { stdout } = await execa(
    'ffmpeg',
    ['-v', 'error', '-f', 'lavfi', '-i', source, ...outputArguments],
    { encoding: 'buffer' },
  );
  return stdout;
}

/** Returns an M4A file of `paragraphs`, with the time of each sentence in it. */
export async function renderSampleAudio(
  paragraphs: string[][],
  usesSpeech: boolean,
): Promise<{ audio: Uint8Array; segments: TimedText[] }> {
  const bytesPerMs = SAMPLES_PER_MS * BYTES_PER_SAMPLE;
  const parts: Uint8Array[] = [];
  const segments: TimedText[] = [];
  let byteCount = 0;

  function appendPart(part: Uint8Array): void {
    parts.push(part);
    byteCount += part.length;
  }

  for (const sentences of paragraphs) {
    for (const text of sentences) {
      const startMs = Math.round(byteCount / bytesPerMs);
      appendPart(await renderSentence(text, usesSpeech));
      segments.push({ text, startMs, endMs: Math.round(byteCount / bytesPerMs) });
      appendPart(new Uint8Array(SENTENCE_PAUSE_MS * bytesPerMs));
    }
    if (sentences !== paragraphs.at(-1)) {
      appendPart(new Uint8Array(PARAGRAPH_PAUSE_MS * bytesPerMs));
    }
  }
  const samples = new Int16Array(new Uint8Array(Buffer.concat(parts)).buffer);
  return { audio: await encodeAudio(samples, 'm4a'), segments };
}
