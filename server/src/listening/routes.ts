import { listeningAnswersContract, newListeningSetContract } from '@wordwren/core';

import { inTransaction } from '../database/pool';
import type { Dependencies } from '../dependencies';
import { route, type Route } from '../http/route';
import { requireModel } from '../practice/ask-for-learner';
import { findSet, storeAnswers, storeSet } from './sets';
import { writeSet } from './write-set';

const SETS_PER_MINUTE = 20;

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

    route(listeningAnswersContract, ({ user, input: { id, answers: sent } }) =>
      inTransaction(db, async (tx) => {
        const { answers, rightAnswers } = await storeAnswers(tx, { userId: user.id, id }, sent);
        const score = answers.filter((answer, index) => answer === rightAnswers[index]).length;
        const xp = await progress.awardXp(tx, user, { source: 'listening', id });
        return { answers, rightAnswers, score, xp };
      }),
    ),
  ];
}
