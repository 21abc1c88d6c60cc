import { APIConnectionError, APIError } from 'openai';
import type { ChatCompletionCreateParamsNonStreaming } from 'openai/resources/chat/completions';
import type { z } from 'zod';

import { ApiError } from '../../http/api-error';
import type { Infrastructure } from '../../infrastructure';
import { connectByAddress } from '../openai-client';
import { renderPrompt } from './prompt';
import { parseReply, toReplySchema } from './reply';

const DEFAULT_TIMEOUT_MS = 60_000;
const MAX_OPEN_REQUESTS = 64;
const RETRY_SECONDS = 5;

export type ModelRequest<Reply> = {
  /** Names the prompt file in `server/prompts`, without `.txt`. */
  prompt: string;
  /** Fills the prompt's `{{name}}` places. Users' text goes in `messages`, never here. */
  values: Record<string, string>;
  messages: { role: 'user' | 'assistant'; content: string }[];
  reply: z.ZodType<Reply>;
  maxTokens: number;
  temperature?: number;
  timeoutMs?: number;
  signal?: AbortSignal;
};

/** Gives a reply of the asked shape, or throws an `ApiError`. */
export type ModelServer = { ask<Reply>(request: ModelRequest<Reply>): Promise<Reply> };

type CompletionBody = ChatCompletionCreateParamsNonStreaming & { chat_template_kwargs: object };

async function toBody(model: string, request: ModelRequest<unknown>): Promise<CompletionBody> {
  const schema = toReplySchema(request.reply);
  const instructions = await Promise.all([
    renderPrompt(request.prompt, request.values),
    renderPrompt('reply-shape', { schema: JSON.stringify(schema) }),
  ]);
  return {
    model,
    messages: [{ role: 'system', content: instructions.join('\n\n') }, ...request.messages],
    response_format: { type: 'json_schema', json_schema: { name: 'reply', schema } },
    // Ollama does not read the newer `max_completion_tokens`.
    max_tokens: request.maxTokens,
    temperature: request.temperature,
    // Servers differ in which of these two turns thinking off.
    reasoning_effort: 'none',
    chat_template_kwargs: { enable_thinking: false },
  };
}

function busy(): ApiError {
  return new ApiError('engine_busy', 'The model server is busy. Try again shortly.', {
    retryAfterSeconds: RETRY_SECONDS,
  });
}

function toApiError(cause: unknown): ApiError {
  if (cause instanceof APIConnectionError)
    return new ApiError('engine_failed', 'The model server cannot be reached.', { cause });
  switch (cause instanceof APIError && cause.status) {
    case 503:
      return new ApiError('engine_loading', 'The model is loading. Try again shortly.', {
        retryAfterSeconds: RETRY_SECONDS,
      });
    case 429:
      return busy();
    case 401:
    case 403:
      return new ApiError('engine_failed', 'The model server refused MODEL_SERVER_KEY.', { cause });
    case 404:
      return new ApiError(
        'engine_failed',
        'The model was not found. Check MODEL_SERVER_URL and MODEL_SERVER_MODEL.',
        { cause },
      );
    default:
      return new ApiError('engine_failed', 'The model server failed. Try again.', { cause });
  }
}

export function createModelServer({
  settings,
}: Pick<Infrastructure, 'settings'>): ModelServer | null {
  if (!settings.MODEL_SERVER_URL) return null;
  const client = connectByAddress(settings.MODEL_SERVER_URL, settings.MODEL_SERVER_KEY);
  let openRequests = 0;

  async function complete(request: ModelRequest<unknown>) {
    const body = await toBody(settings.MODEL_SERVER_MODEL ?? 'default', request);
    if (openRequests >= MAX_OPEN_REQUESTS) throw busy();
    // The client's own timeout stops at the headers, and would miss a stalled body.
    const deadline = AbortSignal.timeout(request.timeoutMs ?? DEFAULT_TIMEOUT_MS);
    const signal = request.signal ? AbortSignal.any([deadline, request.signal]) : deadline;
    openRequests += 1;
    try {
      return await client.chat.completions.create(body, { signal });
    } catch (cause) {
      request.signal?.throwIfAborted();
      if (deadline.aborted)
        throw new ApiError('engine_timeout', 'The model took too long. Try again.');
      throw toApiError(cause);
    } finally {
      openRequests -= 1;
    }
  }

  return { ask: async (request) => parseReply(await complete(request), request.reply) };
}
