import type { Card, Grade } from '@wordwren/core';
import { useEffect, useRef, useState } from 'react';

import { gradeCard, undoGrade, type Grading } from '@/db/grades';
import { readReviewQueue, type ReviewQueue } from '@/db/review-queue';
import { usePrefetchCardAudio } from '@/hooks/audio/use-prefetch-card-audio';
import { useDatabase } from '@/hooks/library/use-database';
import { useLibraryQuery } from '@/hooks/library/use-library-query';
import type { Loadable } from '@/hooks/loadable';
import { useAction } from '@/hooks/use-action';

const CARDS_AHEAD = 20;

type Remaining = { card: Card | undefined; count: number };

type Review = {
  remaining: Loadable<Remaining>;
  gradings: Grading[];
  grade(card: Card, grade: Grade): void;
  /** Takes back the last grade, if there is one. */
  undo?: () => void;
};

/** Skips what has just been graded, so the next card need not wait for the queue to be read again. */
function remainingIn({ cards, dueCount }: ReviewQueue, gradings: Grading[]): Remaining {
  const ungraded = cards.filter(
    ({ id, scheduleStamp }) =>
      !gradings.some(({ before }) => before.id === id && before.scheduleStamp === scheduleStamp),
  );
  return { card: ungraded[0], count: dueCount - (cards.length - ungraded.length) };
}

/** A review of one deck, or with null of all. Each grade is stored as it is given. */
export function useReview(deckId: string | null): Review {
  const db = useDatabase();
  const prefetchAudio = usePrefetchCardAudio();
  const [gradings, setGradings] = useState<Grading[]>([]);
  const shownId = useRef<string | null>(null);
  const {
    data: queue,
    error,
    refetch,
  } = useLibraryQuery(['review-queue', deckId], (library) =>
    readReviewQueue(library, deckId, CARDS_AHEAD, shownId.current),
  );
  const remaining = queue && remainingIn(queue, gradings);
  const cardId = remaining?.card?.id ?? null;

  useEffect(() => {
    shownId.current = cardId;
  }, [cardId]);
  useEffect(() => prefetchAudio(queue?.cards ?? []), [queue, prefetchAudio]);

  const grading = useAction(async ({ card, grade }: { card: Card; grade: Grade }) => {
    const written = await gradeCard(db, card, grade);
    if (written) setGradings((earlier) => [...earlier, written]);
  });
  const undoing = useAction(async (undone: Grading) => {
    shownId.current = undone.before.id;
    await undoGrade(db, undone);
    await refetch();
    setGradings((all) => all.filter((each) => each !== undone));
  });

  const last = gradings.at(-1);
  return {
    remaining: { data: remaining, error, refetch },
    gradings,
    grade: (card, grade) => grading.run({ card, grade }),
    undo: last && (() => undoing.run(last)),
  };
}
