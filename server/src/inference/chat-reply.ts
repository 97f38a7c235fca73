import type { z } from 'zod';
import { LanguageModelError } from './language-model';

const REASONING_END_TAG = '</think>';

export interface ParsedReply<Value> {
  value: Value;
  isCutOff: boolean;
}

/** Some servers put reasoning in `content`, before the reply, with or without its opening tag. */
function removeReasoning(content: string): string {
  if (content.startsWith('{')) {
    return content;
  }
  const endTagIndex = content.indexOf(REASONING_END_TAG);
  if (endTagIndex >= 0) {
    return content.slice(endTagIndex + REASONING_END_TAG.length);
  }
  return content.startsWith('<think>') ? '' : content;
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Closes a cut-off `{"key":[{…},{…` after its last complete entry. */
function parseCompleteEntries(json: string): unknown {
  let endIndex = json.lastIndexOf('}');
  while (endIndex > 0) {
    const value = parseJson(`${json.slice(0, endIndex + 1)}]}`);
    if (value !== undefined) {
      return value;
    }
    endIndex = json.lastIndexOf('}', endIndex - 1);
  }
  return undefined;
}

/** Reads the JSON object in `content`, ignoring reasoning, code fences and prose around it. */
export function parseChatReply<Value>(
  content: string,
  schema: z.ZodType<Value>,
): ParsedReply<Value> {
  const reply = removeReasoning(content.trimStart());
  const json = reply.slice(reply.indexOf('{'), reply.lastIndexOf('}') + 1);
  const completeValue = parseJson(json);
  const result = schema.safeParse(completeValue ?? parseCompleteEntries(json));
  if (!result.success) {
    throw new LanguageModelError('invalid_reply', 'Chat reply is not JSON of the requested schema');
  }
  return { value: result.data, isCutOff: completeValue === undefined };
}
