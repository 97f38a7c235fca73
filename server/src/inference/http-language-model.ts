import OpenAI, { APIError } from 'openai';
import { z } from 'zod';
import {
  type ChatPrompt,
  createPointsPrompt,
  createTitlePrompt,
  createTranslationPrompt,
} from './chat-prompts';
import { parseChatReply, type ParsedReply } from './chat-reply';
import { readServerContextTokens } from './chat-server-context';
import {
  type IndexedText,
  type LanguageModel,
  LanguageModelError,
  type ListReply,
  type ModelPoint,
  type PointsRequest,
  type TitleRequest,
  type TranslationRequest,
} from './language-model';
import { CHAT_TEMPLATE_TOKENS, countMaxTokens, MIN_CONTEXT_TOKENS } from './token-budget';

const DEFAULT_TIMEOUT_MS = 240_000;
const MIN_REPLY_TOKENS = 128;
const MAX_REPLY_TOKENS = 4096;
const TEMPERATURE = 0.2;
/** Matches llama.cpp's "context size" and vLLM's "context length". */
const OVERFLOW_MESSAGE = /context (size|length)/i;

const pointsReplySchema = z.object({
  points: z.array(z.object({ text: z.string(), indexes: z.array(z.number()) })),
});
const translationReplySchema = z.object({
  translations: z.array(z.object({ index: z.number(), text: z.string() })),
});
const titleReplySchema = z.object({ title: z.string() });
const completionSchema = z.object({
  choices: z.array(z.object({ message: z.object({ content: z.string().nullish() }) })).min(1),
});

interface HttpLanguageModelOptions {
  /** Ends in `/v1`. */
  baseUrl: string;
  model: string;
  contextTokens: number;
  apiKey?: string;
  /** For one request with its retries. */
  timeoutMs?: number;
}

/** A chat model on llama.cpp, Ollama or vLLM, through the OpenAI-style protocol. */
export class HttpLanguageModel implements LanguageModel {
  private readonly client: OpenAI;
  private serverContextTokens = Infinity;
  private contextProbe: Promise<number | undefined> | undefined;

  constructor(private readonly options: HttpLanguageModelOptions) {
    if (options.contextTokens < MIN_CONTEXT_TOKENS) {
      throw new RangeError(`contextTokens must be at least ${MIN_CONTEXT_TOKENS}`);
    }
    this.client = new OpenAI({
      // Parsing rejects an empty baseUrl, for which the client would select api.openai.com.
      baseURL: new URL(options.baseUrl).href,
      apiKey: options.apiKey ?? 'unused',
      // Repeats a request after 429, 5xx or a connection error, and honours Retry-After.
      maxRetries: 2,
      // The debug log contains request bodies.
      logLevel: 'off',
    });
  }

  get answerModelVersion(): string {
    return this.options.model;
  }

  /** The configured size, lowered to the server's once the server has reported a smaller one. */
  get contextTokens(): number {
    return Math.min(this.options.contextTokens, this.serverContextTokens);
  }

  getTranslationModelVersion(): string {
    return this.options.model;
  }

  async createPoints(request: PointsRequest, signal: AbortSignal): Promise<ListReply<ModelPoint>> {
    const reply = await this.requestJson(createPointsPrompt(request), pointsReplySchema, signal);
    return { items: reply.value.points, isCutOff: reply.isCutOff };
  }

  async translateLines(
    request: TranslationRequest,
    signal: AbortSignal,
  ): Promise<ListReply<IndexedText>> {
    const prompt = createTranslationPrompt(request);
    const reply = await this.requestJson(prompt, translationReplySchema, signal);
    return { items: reply.value.translations, isCutOff: reply.isCutOff };
  }

  async createTitle(request: TitleRequest, signal: AbortSignal): Promise<string> {
    const reply = await this.requestJson(createTitlePrompt(request), titleReplySchema, signal);
    return reply.value.title;
  }

  private async requestJson<Value>(
    prompt: ChatPrompt,
    schema: z.ZodType<Value>,
    signal: AbortSignal,
  ): Promise<ParsedReply<Value>> {
    const promptTokens =
      CHAT_TEMPLATE_TOKENS + countMaxTokens(prompt.instructions) + countMaxTokens(prompt.input);
    this.assertFitsContext(promptTokens + MIN_REPLY_TOKENS);
    const replyTokens = Math.min(this.contextTokens - promptTokens, MAX_REPLY_TOKENS);

    const content = await this.requestCompletion(prompt, schema, replyTokens, signal);

    // Ollama truncates an oversized prompt silently, and reports its context size only after a
    // request has loaded the model. A reply to a prompt that may have been truncated is discarded.
    await this.updateServerContextTokens();
    this.assertFitsContext(promptTokens + replyTokens);
    return parseChatReply(content, schema);
  }

  private async requestCompletion(
    prompt: ChatPrompt,
    schema: z.ZodType,
    replyTokens: number,
    signal: AbortSignal,
  ): Promise<string> {
    // The client's own timeout option ends when the headers arrive, so it misses a stalled body.
    const timeoutSignal = AbortSignal.timeout(this.options.timeoutMs ?? DEFAULT_TIMEOUT_MS);
    let body: unknown;
    try {
      body = await this.client.chat.completions.create(
        {
          model: this.options.model,
          messages: [
            { role: 'system', content: prompt.instructions },
            { role: 'user', content: prompt.input },
          ],
          response_format: {
            type: 'json_schema',
            json_schema: { name: 'reply', schema: z.toJSONSchema(schema) },
          },
          max_tokens: replyTokens,
          temperature: TEMPERATURE,
        },
        { signal: AbortSignal.any([signal, timeoutSignal]) },
      );
    } catch (error) {
      if (
        error instanceof APIError &&
        error.status === 400 &&
        OVERFLOW_MESSAGE.test(error.message)
      ) {
        await this.updateServerContextTokens();
        throw new LanguageModelError('context_overflow', 'Chat server rejected the prompt length');
      }
      // The server's message can quote the prompt, so only the status is reported.
      const status = error instanceof APIError ? error.status : undefined;
      const cause = timeoutSignal.aborted ? 'timeout' : `status ${status ?? 'none'}`;
      throw new LanguageModelError('unavailable', `Chat request failed: ${cause}`);
    }

    const completion = completionSchema.safeParse(body);
    if (!completion.success) {
      throw new LanguageModelError('unavailable', 'Chat response is not a chat completion');
    }
    return completion.data.choices[0]?.message.content ?? '';
  }

  private async updateServerContextTokens(): Promise<void> {
    this.contextProbe ??= readServerContextTokens(this.client, this.options.model);
    const tokenCount = await this.contextProbe;
    if (tokenCount === undefined) {
      // The probe may have failed, so the next request repeats it.
      this.contextProbe = undefined;
    }
    this.serverContextTokens = tokenCount ?? Infinity;
  }

  private assertFitsContext(requiredTokens: number): void {
    if (requiredTokens > this.contextTokens) {
      throw new LanguageModelError(
        'context_overflow',
        `Request needs up to ${requiredTokens} tokens; contextTokens is ${this.contextTokens}`,
      );
    }
  }
}
