import {
  deriveProgress,
  mergeXpDays,
  progressContract,
  xpForDay,
  type Progress,
  type XpDays,
} from '@wordwren/core';

import { useSyncStatus } from '@/hooks/library/use-sync-status';
import { useReviewDays } from '@/hooks/review/use-review-days';
import { useApiQuery } from '@/hooks/use-api-query';
import { useToday } from '@/hooks/use-today';

const NO_XP: XpDays = { reviewDays: [], practiceDays: [] };

/**
 * Today's XP and the streak, once the device's reviews have been read. Those are counted here, so a
 * grade or an undo shows at once and offline. Practice comes from the server's last reply.
 */
export function useProgress(): Progress | undefined {
  const today = useToday();
  const fromServer = useApiQuery(progressContract, {}, { keepOffline: true }).data ?? NO_XP;
  const reviews = useReviewDays();
  const hasEveryLog = useSyncStatus()?.firstSyncProgress === null;
  if (!reviews) return undefined;

  const fromDevice = reviews.map(({ date, cardsReviewed }) => ({
    date,
    xp: xpForDay('review', cardsReviewed),
  }));
  const reviewDays = hasEveryLog ? fromDevice : mergeXpDays(fromDevice, fromServer.reviewDays);
  return deriveProgress({ reviewDays, practiceDays: fromServer.practiceDays }, today);
}
