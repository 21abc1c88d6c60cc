import { hash } from 'node:crypto';

import type { Pool } from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

import { ApiError } from './api-error';

export type RateLimit = { name: string; attempts: number; seconds: number };

export type RateLimiter = {
  /** Counts an attempt, and throws `rate_limited` past the limit. */
  spend(limit: RateLimit, caller: string): Promise<void>;
  forgive(limit: RateLimit, caller: string): Promise<void>;
};

/** Counts in PostgreSQL, so that all servers share a limit. Callers are stored as hashes. */
export function createRateLimiter(db: Pool): RateLimiter {
  const counters = new Map<string, RateLimiterPostgres>();

  function counterFor({ name, attempts, seconds }: RateLimit): RateLimiterPostgres {
    const counter =
      counters.get(name) ??
      new RateLimiterPostgres({
        storeClient: db,
        storeType: 'pool',
        tableName: 'rate_limits',
        tableCreated: true,
        keyPrefix: name,
        points: attempts,
        duration: seconds,
      });
    counters.set(name, counter);
    return counter;
  }

  return {
    async spend(limit, caller) {
      try {
        await counterFor(limit).consume(hash('sha256', caller));
      } catch (refusal) {
        if (!(refusal instanceof RateLimiterRes)) throw refusal;
        const retryAfterSeconds = Math.max(1, Math.ceil(refusal.msBeforeNext / 1000));
        throw new ApiError(
          'rate_limited',
          `Too many requests. Try again in ${retryAfterSeconds} s.`,
          { retryAfterSeconds },
        );
      }
    },
    async forgive(limit, caller) {
      await counterFor(limit).delete(hash('sha256', caller));
    },
  };
}
