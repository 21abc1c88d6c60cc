import { ERROR_STATUSES, type ErrorReply } from '@wordwren/core';
import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';

import { ApiError } from './api-error';

/** What Express and its body parsers put on the errors that a request causes. */
type RequestFault = { expose?: boolean; type?: string; limit?: number };

function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  const { expose, type, limit } = Object(error) as RequestFault;
  if (type === 'entity.too.large')
    return new ApiError('too_large', `The body is larger than ${limit} bytes.`);
  if (type === 'entity.parse.failed')
    return new ApiError('invalid_request', 'The body is not valid JSON.');
  if (expose || error instanceof URIError)
    return new ApiError('invalid_request', 'The request could not be read.');
  return new ApiError('internal', 'Something went wrong on our side. Try again.');
}

export function errorReplies(log: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, _next) => {
    if (response.closed) return;
    const { code, message, retryAfterSeconds } = toApiError(error);
    const status = ERROR_STATUSES[code];
    if (status >= 500 && status !== 503) log.error({ error }, 'A request failed');
    if (retryAfterSeconds) response.set('Retry-After', String(retryAfterSeconds));
    response.status(status).json({ error: { code, message } } satisfies ErrorReply);
  };
}
