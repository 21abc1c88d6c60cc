import type { Contract, ErrorCode, ReplyOf, RequestOf } from '@wordwren/core';

type CallOptions = {
  signal?: AbortSignal;
  /** The body of an upload. */
  bytes?: Uint8Array;
  timeoutMs?: number;
};

export type Api = {
  /** Rejects with an `ApiFailure`. */
  call<C extends Contract>(
    contract: C,
    input: RequestOf<C>,
    options?: CallOptions,
  ): Promise<ReplyOf<C>>;
};

/** The server's own codes, and the ways in which a call ends with no word from it. */
export type FailureCode = ErrorCode | 'unreachable' | 'timeout' | 'cancelled';

export class ApiFailure extends Error {
  readonly code: FailureCode;
  readonly retryAfterSeconds?: number;

  constructor(code: FailureCode, retryAfterSeconds?: number) {
    super(code);
    this.code = code;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

export function failedWith(error: unknown, ...codes: FailureCode[]): error is ApiFailure {
  return error instanceof ApiFailure && codes.includes(error.code);
}
