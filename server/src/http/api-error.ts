import type { ErrorCode } from '@wordwren/core';

type Options = ErrorOptions & { retryAfterSeconds?: number };

/** A refusal or failure whose message is meant for the caller. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly retryAfterSeconds?: number;

  constructor(code: ErrorCode, message: string, options: Options = {}) {
    super(message, options);
    this.code = code;
    this.retryAfterSeconds = options.retryAfterSeconds;
  }
}
