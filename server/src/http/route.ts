import type { Contract, InputOf, ReplyOf } from '@wordwren/core';

import type { Caller } from '../accounts/sign-ins';

const DEFAULT_PER_MINUTE = 300;

export type Call<C extends Contract> = {
  input: InputOf<C>;
  /** Aborts when the caller leaves. */
  signal: AbortSignal;
} & (C['access'] extends 'public' ? unknown : Caller) &
  (C['upload'] extends true ? { bytes: Buffer } : unknown);

export type Route = {
  contract: Contract;
  /** Requests allowed for each user or, on a public route, each address. */
  perMinute: number;
  handle: (call: never) => unknown;
};

/** Pairs a contract with the function that answers it. */
export function route<C extends Contract>(
  contract: C,
  handle: (call: Call<C>) => ReplyOf<C> | Promise<ReplyOf<C>>,
  { perMinute = DEFAULT_PER_MINUTE }: { perMinute?: number } = {},
): Route {
  return { contract, perMinute, handle };
}
