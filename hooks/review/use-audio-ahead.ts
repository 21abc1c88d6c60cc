import { useEffect } from 'react';

import { readReviewQueue } from '@/db/review-queue';
import { usePrefetchCardAudio } from '@/hooks/audio/use-prefetch-card-audio';
import { useDatabase } from '@/hooks/library/use-database';
import { useSyncStatus } from '@/hooks/library/use-sync-status';
import { useOnline } from '@/hooks/use-online';
import { useToday } from '@/hooks/use-today';

const MAX_CARDS = 100;

/** Fetches the audio of the day's review while there is a connection, before the review starts. */
export function useAudioAhead(): void {
  const db = useDatabase();
  const today = useToday();
  const isOnline = useOnline();
  const hasEveryCard = useSyncStatus()?.firstSyncProgress === null;
  const prefetchAudio = usePrefetchCardAudio();

  useEffect(() => {
    if (isOnline && hasEveryCard)
      void readReviewQueue(db, null, MAX_CARDS).then(({ cards }) => prefetchAudio(cards));
  }, [db, today, isOnline, hasEveryCard, prefetchAudio]);
}
