import type { IndexedText, LanguageModel } from '@sayline/server/src/inference/language-model';
import type { ModelSession } from '@sayline/server/src/inference/model-session';
import pLimit from 'p-limit';

export function createTestSession(model: LanguageModel, concurrency = 4): ModelSession {
  return {
    model,
    limit: pLimit(concurrency),
    signal: new AbortController().signal,
    isPending: async () => true,
  };
}

export function createLines(texts: readonly string[]): IndexedText[] {
  return texts.map((text, index) => ({ index, text }));
}

/** `count` distinct sentences, each about five seconds of speech. */
export function createMeetingTexts(count: number): string[] {
  return Array.from(
    { length: count },
    (_, index) => `Item ${index} on the agenda concerns the colour of the packaging.`,
  );
}
