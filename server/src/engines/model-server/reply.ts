import type { ChatCompletion } from 'openai/resources/chat/completions';
import { z } from 'zod';

import { ApiError } from '../../http/api-error';

const GRAMMAR_LENGTH_LIMIT = 2000;
const MARKDOWN_FENCE = /^```(?:json)?|```$/gi;

const completionSchema = z.object({
  choices: z.array(
    z.object({ finish_reason: z.string().nullish(), message: z.object({ content: z.string() }) }),
  ),
});

/** llama.cpp drops its whole grammar if it meets a long `maxLength` or `\d`, so those are left out. */
export function toReplySchema(reply: z.ZodType): Record<string, unknown> {
  const { $schema: _dialect, ...schema } = z.toJSONSchema(reply, {
    io: 'input',
    override({ jsonSchema }) {
      if (jsonSchema.properties) jsonSchema.additionalProperties = false;
      if ((jsonSchema.maxLength ?? 0) >= GRAMMAR_LENGTH_LIMIT) delete jsonSchema.maxLength;
      if (jsonSchema.pattern?.includes('\\d')) delete jsonSchema.pattern;
    },
  });
  return schema;
}

/** A server may ignore the schema that it was sent, so every reply is checked. */
export function parseReply<Reply>(completion: ChatCompletion, reply: z.ZodType<Reply>): Reply {
  const choice = completionSchema.safeParse(completion).data?.choices[0];
  if (choice?.finish_reason === 'length')
    throw new ApiError('engine_failed', "The model's reply was cut off. Try again.");
  try {
    const content = choice?.message.content ?? '';
    return reply.parse(JSON.parse(content.trim().replace(MARKDOWN_FENCE, '')));
  } catch (cause) {
    throw new ApiError('engine_failed', "The model's reply was malformed. Try again.", { cause });
  }
}
