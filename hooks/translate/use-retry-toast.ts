import { useEffect, useEffectEvent } from 'react';

import type { Answer } from '@/hooks/lookup/use-answer';
import { useFailure } from '@/hooks/use-failure';
import { useOnline } from '@/hooks/use-online';
import { failedWith } from '@/services/api/api';
import { hideToast } from '@/services/toast';

/** Whether asking again for the same text could end otherwise. */
export function isWorthRetrying(error: Error): boolean {
  return !failedWith(error, 'no_translation', 'wrong_source_language', 'not_configured');
}

/** Offers Retry when a translation fails, for as long as that failure stands. */
export function useRetryToast({ error, retry }: Answer): void {
  const failure = useFailure();
  const isOnline = useOnline();
  const report = useEffectEvent(() => failure.report(error, retry));

  useEffect(() => {
    if (!isOnline || !error || !isWorthRetrying(error)) return;
    report();
    return hideToast;
  }, [error, isOnline]);
}
