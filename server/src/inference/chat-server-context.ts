import type OpenAI from 'openai';
import { z } from 'zod';

const PROBE_TIMEOUT_MS = 5000;

const tokenCountSchema = z.int().positive();
const llamaCppPropsSchema = z.object({
  default_generation_settings: z.object({ n_ctx: tokenCountSchema }),
});
const ollamaProcessesSchema = z.object({
  models: z.array(z.object({ model: z.string(), context_length: tokenCountSchema })),
});
const vllmModelsSchema = z.object({
  data: z.array(z.object({ id: z.string(), max_model_len: tokenCountSchema.nullish() })),
});

/**
 * Returns the context size that llama.cpp, Ollama or vLLM reports for `model`, or undefined for
 * another server. Ollama reports it only while the model is loaded.
 */
export async function readServerContextTokens(
  client: OpenAI,
  model: string,
): Promise<number | undefined> {
  const rootUrl = client.baseURL.replace(/(\/v1)?\/?$/, '');

  // Each path exists on one kind of server only, so a failed request is expected.
  async function readJson<Body>(path: string, schema: z.ZodType<Body>): Promise<Body | undefined> {
    const options = { maxRetries: 0, signal: AbortSignal.timeout(PROBE_TIMEOUT_MS) };
    const body = await client.get(`${rootUrl}${path}`, options).catch(() => undefined);
    return schema.safeParse(body).data;
  }

  const [llamaCpp, ollama, vllm] = await Promise.all([
    readJson('/props', llamaCppPropsSchema),
    readJson('/api/ps', ollamaProcessesSchema),
    readJson('/v1/models', vllmModelsSchema),
  ]);
  const ollamaNames = [model, `${model}:latest`];
  return (
    llamaCpp?.default_generation_settings.n_ctx ??
    ollama?.models.find(entry => ollamaNames.includes(entry.model))?.context_length ??
    vllm?.data.find(entry => entry.id === model)?.max_model_len ??
    undefined
  );
}
