import type { AnswerKind } from '@sayline/contracts';

/** A transcript segment, or in a merge round a point, under the index that a reply refers to. */
export interface IndexedText {
  index: number;
  text: string;
}

export interface AnswerTask {
  kind: AnswerKind;
  /** Empty for a preset. */
  question: string;
  /** The BCP-47 code of the transcript, or null when it is unknown. */
  language: string | null;
}

export interface PointsRequest extends AnswerTask {
  /** `extract` reads transcript segments; `merge` reads the points of an earlier round. */
  stage: 'extract' | 'merge';
  lines: IndexedText[];
}

export interface ModelPoint {
  text: string;
  /** The indexes of the supporting lines, as the model wrote them: the caller validates them. */
  indexes: number[];
}

export interface TranslationRequest {
  sourceLanguage: string | null;
  targetLanguage: string;
  lines: IndexedText[];
  /** The neighbouring text, which informs the translation and is not translated. */
  precedingText: string;
  followingText: string;
}

export interface TitleRequest {
  language: string | null;
  lines: IndexedText[];
}

export interface ListReply<Item> {
  items: Item[];
  /** True when the reply ended early. `items` then holds the entries that were complete. */
  isCutOff: boolean;
}

/**
 * The tasks that the product gives to a language model, one request each. The caller splits its
 * input by the budgets in token-budget.ts and validates the reply. Every method rejects with
 * LanguageModelError.
 */
export interface LanguageModel {
  readonly answerModelVersion: string;
  /** The tokens that one request and its reply may use together. */
  readonly contextTokens: number;
  getTranslationModelVersion(sourceLanguage: string | null, targetLanguage: string): string;
  createPoints(request: PointsRequest, signal: AbortSignal): Promise<ListReply<ModelPoint>>;
  translateLines(request: TranslationRequest, signal: AbortSignal): Promise<ListReply<IndexedText>>;
  createTitle(request: TitleRequest, signal: AbortSignal): Promise<string>;
}

/** A smaller request can succeed after `invalid_reply` or `context_overflow`. */
type LanguageModelFailure = 'unavailable' | 'invalid_reply' | 'context_overflow';

export class LanguageModelError extends Error {
  constructor(
    readonly failure: LanguageModelFailure,
    message: string,
  ) {
    super(message);
    this.name = 'LanguageModelError';
  }
}
