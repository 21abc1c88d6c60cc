import {
  listeningAnswersContract,
  newListeningSetContract,
  type ListeningMarks,
} from '@wordwren/core';

import { inTransaction } from '../database/pool';
import type { Dependencies } from '../dependencies';
import { route, type Route } from '../http/route';
import { requireModel } from '../practice/ask-for-learner';
import { findSet, lockMarking, storeAnswers, storeSet } from './sets';
import { writeSet } from './write-set';

const SETS_PER_MINUTE = 20;

function withScore(marks: Omit<ListeningMarks, 'score'>): ListeningMarks {
  const right = marks.answers.filter((answer, index) => answer === marks.rightAnswers[index]);
  return { ...marks, score: right.length };
}

export function listeningRoutes({ db, clock, modelServer, progress }: Dependencies): Route[] {
  return [
    route(
      newListeningSetContract,
      async ({ user, input, signal }) => {
        const key = { userId: user.id, id: input.id };
        const stored = await findSet(db, key);
        if (stored) return stored;
        const written = await writeSet(requireModel(modelServer), user, signal);
        return storeSet(db, key, written, clock.now());
      },
      { perMinute: SETS_PER_MINUTE },
    ),

    route(listeningAnswersContract, ({ user, input: { id, answers } }) =>
      inTransaction(db, async (tx) => {
        const key = { userId: user.id, id };
        const marking = await lockMarking(tx, key);
        if (marking.answers) return withScore({ ...marking, answers: marking.answers });

        const xp = await progress.awardXp(tx, user, { source: 'listening', id });
        await storeAnswers(tx, key, { answers, xp });
        return withScore({ ...marking, answers, xp });
      }),
    ),
  ];
}
