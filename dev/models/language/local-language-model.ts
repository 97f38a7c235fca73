import { findLanguage } from '@sayline/contracts';
import type {
  IndexedText,
  LanguageModel,
  ListReply,
  ModelPoint,
  PointsRequest,
  TitleRequest,
  TranslationRequest,
} from '@sayline/server/src/inference/language-model';
import { findModeChain, listApertiumModes, runApertium } from './apertium';
import { selectPoints, selectTitle } from './sentence-selection';

/**
 * Works without a chat server: answers and titles are sentences selected from the transcript, and
 * a translation is Apertium's where its language pair is installed, otherwise sample text.
 */
export class LocalLanguageModel implements LanguageModel {
  readonly answerModelVersion = 'dev-sentence-selection';
  readonly contextTokens = 16_384;
  /** For the start-up message. */
  readonly description: string;

  constructor(private readonly apertiumModes: readonly string[]) {
    const translator =
      apertiumModes.length > 0
        ? 'Apertium for English, Spanish and French, otherwise sample text'
        : 'sample text (Apertium is not on PATH)';
    this.description = `answers and titles: selected sentences; translation: ${translator}`;
  }

  getTranslationModelVersion(sourceLanguage: string | null, targetLanguage: string): string {
    const modes = findModeChain(this.apertiumModes, sourceLanguage, targetLanguage);
    return modes ? 'dev-apertium' : 'dev-sample-text';
  }

  async createPoints(request: PointsRequest): Promise<ListReply<ModelPoint>> {
    return { items: selectPoints(request), isCutOff: false };
  }

  async translateLines(
    { lines, sourceLanguage, targetLanguage }: TranslationRequest,
    signal: AbortSignal,
  ): Promise<ListReply<IndexedText>> {
    const modes = findModeChain(this.apertiumModes, sourceLanguage, targetLanguage);
    const sourceTexts = lines.map(line => line.text);
    const languageName = findLanguage(targetLanguage)?.nativeName;
    const texts = modes
      ? await runApertium(modes, sourceTexts, signal)
      : sourceTexts.map(text => `Sample text, not a translation (${languageName}): ${text}`);
    const items = lines.map(({ index }, position) => ({ index, text: texts[position] ?? '' }));
    return { items, isCutOff: false };
  }

  async createTitle(request: TitleRequest): Promise<string> {
    return selectTitle(request.lines);
  }
}

export function createLocalLanguageModel(): LocalLanguageModel {
  return new LocalLanguageModel(listApertiumModes());
}
