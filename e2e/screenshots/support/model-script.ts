import { once } from 'node:events';
import type { LanguageModelScript } from '@sayline/dev/models/language/scripted-language-model';
import {
  LanguageModelError,
  type ModelPoint,
  type PointsRequest,
} from '@sayline/server/src/inference/language-model';
import { ARABIC_LINES, CHINESE_LINES, FRENCH_LINES } from './sample-texts';

export const QUESTIONS = {
  answered: 'When does the beta go out?',
  arabic: 'متى يصدر الإصدار التجريبي؟',
  unanswerable: 'Who pays for the launch?',
  failing: 'What did we decide about pricing?',
  pending: 'Who owns search?',
};
export const FAILING_LANGUAGE = 'ja';
export const PENDING_LANGUAGE = 'es';

const TRANSLATED_LINES: Record<string, string[]> = {
  ar: ARABIC_LINES,
  fr: FRENCH_LINES,
  zh: CHINESE_LINES,
};

const POINTS: Record<string, ModelPoint[]> = {
  summary: [
    { text: 'Onboarding works: most people finish a first recording quickly.', indexes: [0, 1] },
    { text: 'The team keeps the first screen and spends the week on search.', indexes: [2, 3, 4] },
  ],
  action_items: [
    { text: 'Finish search before the beta', indexes: [2] },
    { text: 'Send the beta invitations on Thursday evening', indexes: [4] },
    { text: 'Write the release notes today', indexes: [5] },
  ],
  key_points: [
    { text: 'A first recording takes most people less than a minute.', indexes: [1] },
    { text: 'The beta goes out on Friday.', indexes: [3] },
  ],
  [QUESTIONS.answered]: [
    { text: 'On Friday, with the invitations sent on Thursday evening.', indexes: [3] },
  ],
  [QUESTIONS.arabic]: [{ text: 'يصدر يوم الجمعة، وترسل الدعوات مساء الخميس.', indexes: [3] }],
};

function getPoints({ kind, question }: PointsRequest): ModelPoint[] {
  return POINTS[kind === 'question' ? question : kind] ?? [];
}

/** Replies about the meeting of sample-texts.ts. A pending request lasts until `signal` aborts. */
export function createModelScript(signal: AbortSignal): LanguageModelScript {
  return {
    async onPoints(request) {
      if (request.question === QUESTIONS.failing) {
        throw new LanguageModelError('unavailable', 'Scripted failure');
      }
      if (request.question === QUESTIONS.pending) {
        await once(signal, 'abort');
      }
      return { items: getPoints(request), isCutOff: false };
    },

    async onTranslation({ lines, targetLanguage }) {
      if (targetLanguage === FAILING_LANGUAGE) {
        throw new LanguageModelError('unavailable', 'Scripted failure');
      }
      if (targetLanguage === PENDING_LANGUAGE) {
        await once(signal, 'abort');
      }
      const texts = TRANSLATED_LINES[targetLanguage] ?? [];
      const items = lines.map(({ index, text }) => ({
        index,
        text: texts[index % texts.length] ?? text,
      }));
      return { items, isCutOff: false };
    },
  };
}
