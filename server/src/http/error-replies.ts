import { STATUS_CODES } from 'node:http';
import type { Duplex } from 'node:stream';

import { ERROR_STATUSES, type ErrorReply } from '@wordwren/core';
import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';

import { isDatabaseOutage } from '../database/outage';
import { ApiError } from './api-error';

const OUTAGE_RETRY_SECONDS = 5;

/** What Express and its body parsers put on the errors that a request causes. */
type RequestFault = { expose?: boolean; type?: string; limit?: number };

function unreadable(): ApiError {
  return new ApiError('invalid_request', 'The request could not be read.');
}

function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  const { expose, type, limit } = Object(error) as RequestFault;
  if (type === 'entity.too.large')
    return new ApiError('too_large', `The body is larger than ${limit} bytes.`);
  if (type === 'entity.parse.failed')
    return new ApiError('invalid_request', 'The body is not valid JSON.');
  if (expose || error instanceof URIError) return unreadable();
  if (isDatabaseOutage(error))
    return new ApiError('unavailable', 'The database is not answering. Try again shortly.', {
      retryAfterSeconds: OUTAGE_RETRY_SECONDS,
    });
  return new ApiError('internal', 'Something went wrong on our side. Try again.');
}

export function errorReplies(log: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, _next) => {
    if (response.closed) return;
    const { code, message, retryAfterSeconds } = toApiError(error);
    const status = ERROR_STATUSES[code];
    // The other causes of a 503, such as a model that is loading, are no fault.
    if (status === 503 ? code === 'unavailable' : status >= 500)
      log.error({ error }, 'A request failed');
    if (retryAfterSeconds) response.set('Retry-After', String(retryAfterSeconds));
    response.status(status).json({ error: { code, message } } satisfies ErrorReply);
  };
}

/** Node refuses these before Express sees them, and would send no body. */
export function refuseMalformedHttp(fault: NodeJS.ErrnoException, socket: Duplex): void {
  if (socket.writable && fault.code?.startsWith('HPE_')) {
    const { code, message } =
      fault.code === 'HPE_HEADER_OVERFLOW'
        ? new ApiError('too_large', 'The address or the headers are too long.')
        : unreadable();
    const status = ERROR_STATUSES[code];
    const body = JSON.stringify({ error: { code, message } } satisfies ErrorReply);
    const head = [
      `HTTP/1.1 ${status} ${STATUS_CODES[status]}`,
      'Content-Type: application/json',
      `Content-Length: ${body.length}`,
      'Connection: close',
    ];
    socket.write([...head, '', body].join('\r\n'));
  }
  socket.destroy();
}
