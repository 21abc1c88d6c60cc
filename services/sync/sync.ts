import { syncContract, type SyncReply, type SyncRequest } from '@wordwren/core';
import { Mutex } from 'async-mutex';

import { requeueRefused } from '@/db/outbox';
import { ApiFailure, failedWith } from '@/services/api/api';
import type { Services } from '@/services/services';
import { useSessionStore } from '@/stores/session-store';

import { exchange, type Exchange } from './exchange';
import { createScheduler, type Scheduler } from './scheduler';

/** What the server did with changes from this device. */
type SyncEvent = 'stored' | 'refused';

export type Sync = Scheduler & {
  /** Syncs now, with the changes that were refused before. */
  restart(): Promise<void>;
  /** Sends what is waiting. It does not reject: what could not be sent stays queued. */
  flush(): Promise<void>;
  /** Brings every deck and card, without waiting for history and logs. It does not reject. */
  pullCards(): Promise<void>;
  /** Returns the function that stops listening. */
  on(event: SyncEvent, listener: () => void): () => void;
};

function holdsTokenOf(userId: string | null): boolean {
  const { user, token } = useSessionStore.getState();
  return token !== null && user?.id === userId;
}

export function createSync({ api, library }: Pick<Services, 'api' | 'library'>): Sync {
  const oneRequest = new Mutex();
  const listeners = { stored: new Set<() => void>(), refused: new Set<() => void>() };
  const emit = (event: SyncEvent) => listeners[event].forEach((listener) => listener());
  let isRefusalReported = false;

  async function sendAs(userId: string | null, request: SyncRequest): Promise<SyncReply> {
    // Someone else may have signed in while these rows were being read.
    if (!holdsTokenOf(userId)) throw new ApiFailure('cancelled');
    return api.call(syncContract, request).catch((error: unknown) => {
      // The scheduler keeps retrying such a request, and the user need hear of it only once.
      if (failedWith(error, 'invalid_request', 'too_large') && !isRefusalReported) {
        isRefusalReported = true;
        emit('refused');
      }
      throw error;
    });
  }

  async function exchangeWhile(hasMore: (last: Exchange) => boolean): Promise<void> {
    const { userId, db } = library.current();
    const send = (request: SyncRequest) => sendAs(userId, request);
    while (holdsTokenOf(userId)) {
      const last = await oneRequest.runExclusive(() => exchange(db, send));
      if (last.storedCount > 0) emit('stored');
      if (last.refusedCount > 0) emit('refused');
      if (!hasMore(last)) return;
    }
  }

  const scheduler = createScheduler(() =>
    exchangeWhile((last) => last.hasMoreToSend || last.hasMoreToPull),
  );

  return {
    ...scheduler,
    restart() {
      isRefusalReported = false;
      return requeueRefused(library.current().db).finally(scheduler.now);
    },
    flush: () => exchangeWhile((last) => last.hasMoreToSend).catch(scheduler.soon),
    pullCards: () => exchangeWhile((last) => last.hasMoreCardsToPull).catch(scheduler.soon),
    on(event, listener) {
      listeners[event].add(listener);
      return () => void listeners[event].delete(listener);
    },
  };
}
