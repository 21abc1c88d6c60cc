import { failedWith } from '@/services/api/api';

/** Changes that follow each other this closely share a request. */
const GATHER_MS = 1000;
const FIRST_RETRY_MS = 2000;
const LONGEST_RETRY_MS = 5 * 60_000;

export type Scheduler = {
  /** Runs at once, even while backing off. */
  now(): void;
  /** Runs shortly, unless a run is already planned. */
  soon(): void;
};

function retryDelay(earlierFailures: number, error: unknown): number {
  const askedSeconds = (failedWith(error, 'rate_limited') && error.retryAfterSeconds) || 0;
  const longest = Math.min(FIRST_RETRY_MS * 2 ** earlierFailures, LONGEST_RETRY_MS);
  // The random half keeps devices from returning together after an outage.
  return Math.max(askedSeconds * 1000, (longest * (1 + Math.random())) / 2);
}

/** Runs `work` one run at a time, and after a failure again, ever more slowly. */
export function createScheduler(work: () => Promise<void>): Scheduler {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;
  let isRunning = false;
  let isWanted = false;

  function runAfter(delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(now, delayMs);
  }

  async function runWhileWanted(): Promise<void> {
    isRunning = true;
    try {
      while (isWanted) {
        isWanted = false;
        await work();
        failures = 0;
      }
    } catch (error) {
      // A reconnection during the failed run is a reason to start afresh.
      if (isWanted) failures = 0;
      runAfter(retryDelay(failures++, error));
    }
    isRunning = false;
  }

  function now(): void {
    clearTimeout(timer);
    timer = undefined;
    isWanted = true;
    if (!isRunning) void runWhileWanted();
  }

  return {
    now,
    soon() {
      if (timer === undefined) runAfter(GATHER_MS);
    },
  };
}
