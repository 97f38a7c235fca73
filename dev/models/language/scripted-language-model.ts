import type {
  IndexedText,
  LanguageModel,
  ListReply,
  ModelPoint,
  PointsRequest,
  TitleRequest,
  TranslationRequest,
} from '@sayline/server/src/inference/language-model';
import { selectPoints, selectTitle } from './sentence-selection';

/** Returns a reply, throws, or returns undefined to keep the default reply. */
type Script<Request, Reply> = (request: Request) => Reply | void | Promise<Reply | void>;

export interface LanguageModelScript {
  contextTokens?: number;
  onPoints?: Script<PointsRequest, ListReply<ModelPoint>>;
  onTranslation?: Script<TranslationRequest, ListReply<IndexedText>>;
  onTitle?: Script<TitleRequest, string>;
}

/**
 * A deterministic model that records its requests. By default it answers with selected sentences
 * and translates "Hello" into French as "[fr] Hello". `script` can be replaced at any time.
 */
export class ScriptedLanguageModel implements LanguageModel {
  readonly answerModelVersion = 'scripted';
  pointsRequests: PointsRequest[] = [];
  translationRequests: TranslationRequest[] = [];
  titleRequests: TitleRequest[] = [];

  constructor(public script: LanguageModelScript = {}) {}

  get contextTokens(): number {
    return this.script.contextTokens ?? 8192;
  }

  /** Restores the default script and forgets the recorded requests. */
  reset(): void {
    this.script = {};
    this.pointsRequests = [];
    this.translationRequests = [];
    this.titleRequests = [];
  }

  getTranslationModelVersion(): string {
    return 'scripted';
  }

  async createPoints(request: PointsRequest): Promise<ListReply<ModelPoint>> {
    this.pointsRequests.push(request);
    const reply = await this.script.onPoints?.(request);
    return reply ?? { items: selectPoints(request), isCutOff: false };
  }

  async translateLines(request: TranslationRequest): Promise<ListReply<IndexedText>> {
    this.translationRequests.push(request);
    const reply = await this.script.onTranslation?.(request);
    return reply ?? { items: createLabelledLines(request), isCutOff: false };
  }

  async createTitle(request: TitleRequest): Promise<string> {
    this.titleRequests.push(request);
    return (await this.script.onTitle?.(request)) ?? selectTitle(request.lines);
  }
}

/** The default translation: each line prefixed with the target language's code. */
export function createLabelledLines({ lines, targetLanguage }: TranslationRequest): IndexedText[] {
  return lines.map(({ index, text }) => ({ index, text: `[${targetLanguage}] ${text}` }));
}
