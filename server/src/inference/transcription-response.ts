import { z } from 'zod';
import type { Recognition, RecognizedSegment, TimedText } from './speech-recognizer';
import { parseWhisperLanguage } from './whisper-languages';

const wordsSchema = z
  .array(z.object({ word: z.string(), start: z.number().nullish(), end: z.number().nullish() }))
  .nullish();

const responseSchema = z.object({
  text: z.string(),
  language: z.string().nullish(),
  words: wordsSchema,
  segments: z
    .array(
      z.object({
        text: z.string(),
        start: z.number(),
        end: z.number(),
        no_speech_prob: z.number().nullish(),
        words: wordsSchema,
      }),
    )
    .nullish(),
});

/**
 * Converts the `verbose_json` body of any supported server. Throws when `body` is not one, which
 * includes whisper.cpp's `{"error": ...}` with status 200.
 */
export function parseTranscriptionResponse(body: unknown, audioDurationMs: number): Recognition {
  const parsed = responseSchema.safeParse(body);
  if (!parsed.success) {
    throw new Error('The speech server answered with a body that is not verbose_json');
  }
  const response = parsed.data;

  const segments: RecognizedSegment[] = (response.segments ?? []).map(segment => ({
    text: segment.text,
    startMs: convertToMs(segment.start),
    endMs: convertToMs(segment.end),
    words: convertWords(segment.words),
    noSpeechProbability: segment.no_speech_prob ?? null,
  }));
  if (segments.length === 0 && response.text.trim() !== '') {
    const { text } = response;
    segments.push({
      text,
      startMs: 0,
      endMs: audioDurationMs,
      words: [],
      noSpeechProbability: null,
    });
  }
  if (segments.every(segment => segment.words.length === 0)) {
    assignWordsToSegments(convertWords(response.words), segments);
  }
  return { language: parseWhisperLanguage(response.language ?? ''), segments };
}

function convertToMs(seconds: number): number {
  return Math.round(seconds * 1000);
}

function convertWords(words: z.infer<typeof wordsSchema>): TimedText[] {
  return (words ?? []).flatMap(({ word, start, end }) =>
    typeof start === 'number' && typeof end === 'number'
      ? [{ text: word, startMs: convertToMs(start), endMs: convertToMs(end) }]
      : [],
  );
}

function assignWordsToSegments(words: TimedText[], segments: RecognizedSegment[]): void {
  for (const word of words) {
    const middleMs = (word.startMs + word.endMs) / 2;
    const segment = segments.findLast(({ startMs }) => startMs <= middleMs) ?? segments[0];
    segment?.words.push(word);
  }
}
