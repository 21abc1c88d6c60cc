import type { z } from 'zod';

import type { Infrastructure } from '../../infrastructure';

export type ModelRequest<Reply> = {
  /** Names the prompt file in `server/prompts`, without `.txt`. */
  prompt: string;
  /** Fills the prompt's `{{name}}` places. Users' text goes in `messages`, never here. */
  values: Record<string, string>;
  messages: { role: 'user' | 'assistant'; content: string }[];
  reply: z.ZodType<Reply>;
  maxTokens: number;
  temperature?: number;
  signal?: AbortSignal;
};

/** Gives a reply of the asked shape, or throws an `ApiError`. */
export type ModelServer = { ask<Reply>(request: ModelRequest<Reply>): Promise<Reply> };

export function createModelServer(_infrastructure: Infrastructure): ModelServer | null {
  return null;
}
