import type { Utterance } from '@wordwren/core';
import { Mutex } from 'async-mutex';

import type { GetClip } from './clips';
import { utteranceKey } from './utterance';

const BETTER_VOICE_DELAYS_MS = [30_000, 120_000, 600_000];

type Prefetcher = { add(part: Utterance): void; cancelAll(): void };

/** Fetches one clip at a time, and comes back for stopgap audio. A failure waits for the next ask. */
export function createPrefetcher(getClip: GetClip): Prefetcher {
  const queue = new Mutex();
  const waiting = new Set<string>();
  let cancellation = new AbortController();

  async function fetchInTurn(
    part: Utterance,
    signal: AbortSignal,
    [delay, ...laterDelays]: number[],
  ): Promise<void> {
    const key = utteranceKey(part);
    if (waiting.has(key)) return;
    waiting.add(key);
    const clip = await queue.runExclusive(() =>
      signal.aborted ? null : getClip(part, { signal, background: true }).catch(() => null),
    );
    waiting.delete(key);
    if (clip?.isStopgap && delay)
      setTimeout(() => void fetchInTurn(part, signal, laterDelays), delay);
  }

  return {
    add: (part) => void fetchInTurn(part, cancellation.signal, BETTER_VOICE_DELAYS_MS),
    cancelAll() {
      cancellation.abort();
      cancellation = new AbortController();
    },
  };
}
