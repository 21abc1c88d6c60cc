import { z } from 'zod';

export const ERROR_STATUSES = {
  invalid_request: 400,
  invalid_code: 400,
  invalid_receipt: 400,
  unauthenticated: 401,
  wrong_credentials: 401,
  pro_required: 403,
  not_found: 404,
  email_taken: 409,
  conflict: 409,
  too_large: 413,
  unreadable_media: 422,
  unsupported_language: 422,
  no_translation: 422,
  wrong_source_language: 422,
  no_speech: 422,
  quota_exceeded: 429,
  rate_limited: 429,
  internal: 500,
  engine_failed: 502,
  engine_loading: 503,
  engine_busy: 503,
  download_failed: 503,
  not_configured: 503,
  unavailable: 503,
  engine_timeout: 504,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUSES;

export const errorReplySchema = z.object({
  error: z.object({
    code: z.enum(Object.keys(ERROR_STATUSES) as ErrorCode[]),
    message: z.string(),
  }),
});

export type ErrorReply = z.infer<typeof errorReplySchema>;
