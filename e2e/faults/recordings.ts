import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { NoteSource } from '@sayline/contracts';
import { encodeAudio, type AudioFormat } from '@sayline/dev/models/speech/encode-audio';
import { getScriptWord, type ScriptLanguage } from '@sayline/dev/models/speech/scripts';
import { generateToneSpeech, readToneWords } from '@sayline/dev/models/speech/tone-speech';
import { decodeFileWindows } from '@sayline/server/src/audio/decode-audio';
import { withTemporaryDirectory } from '@sayline/server/src/audio/temporary-directory';

/** Longer than every recording, so that one window holds a whole file. */
const DECODING_WINDOW_MS = 120_000;

export interface Recording {
  source: NoteSource;
  durationSec: number;
  audio: Buffer;
  /** What is spoken. */
  text: string;
}

async function createRecording(
  source: NoteSource,
  format: AudioFormat,
  language: ScriptLanguage,
  durationSec: number,
): Promise<Recording> {
  const { samples, text } = generateToneSpeech({ durationSec, language });
  return { source, durationSec, text, audio: await encodeAudio(samples, format) };
}

/** Two or three chunks each, through each of the server's decoding paths. */
export function createRecordings(): Promise<Recording[]> {
  return Promise.all([
    createRecording('recorded', 'aac', 'en', 64),
    createRecording('recorded', 'aac', 'fr', 41),
    createRecording('imported', 'mp3', 'es', 67),
    createRecording('imported', 'm4a', 'en', 38),
    createRecording('imported', 'aac', 'es', 35),
  ]);
}

/** Returns the words that are audible in an audio file of tone-coded speech. */
export function readSpokenText(audio: Buffer): Promise<string> {
  return withTemporaryDirectory(async directory => {
    const filePath = path.join(directory, 'audio');
    await writeFile(filePath, audio);
    let text = '';
    const options = { durationMs: DECODING_WINDOW_MS, overlapMs: 0 };
    for await (const samples of decodeFileWindows(filePath, options)) {
      const words = readToneWords(samples);
      text += words.map(word => getScriptWord(word.language, word.wordIndex)).join('');
    }
    return text.trim();
  });
}
