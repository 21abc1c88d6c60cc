import { xpForDay, type Card, type LocalDate } from '@wordwren/core';

import type { Grading } from '@/db/grades';
import { readForecast, type ForecastDay } from '@/db/review-queue';
import { useLibraryQuery } from '@/hooks/library/use-library-query';
import { useProgress } from '@/hooks/progress/use-progress';

import { useReviewDays } from './use-review-days';

type ReviewSummary = {
  missed: Card[];
  rememberedShare: number;
  xp: number;
  streak: number;
  forecast: ForecastDay[];
};

/** What these grades added to the day's XP, under its cap. */
function xpAdded(date: LocalDate, cardsReviewed: number, gradings: Grading[]): number {
  const graded = gradings.filter(({ log }) => log.reviewDate === date).length;
  return xpForDay('review', cardsReviewed) - xpForDay('review', cardsReviewed - graded);
}

export function useReviewSummary(deckId: string | null, gradings: Grading[]): ReviewSummary {
  const days = useReviewDays() ?? [];
  const { data: forecast = [] } = useLibraryQuery(['forecast', deckId], (db) =>
    readForecast(db, deckId),
  );
  const missed = gradings.filter(({ log }) => log.grade === 'again').map(({ after }) => after);

  return {
    missed,
    rememberedShare: 1 - missed.length / gradings.length,
    xp: days.reduce((sum, day) => sum + xpAdded(day.date, day.cardsReviewed, gradings), 0),
    streak: useProgress()?.streak.current ?? 0,
    forecast,
  };
}
