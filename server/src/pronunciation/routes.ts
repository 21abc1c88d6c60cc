import {
  hasSomethingToSay,
  PASSING_SCORE,
  phrasesContract,
  pronunciationContract,
} from '@wordwren/core';

import { inTransaction } from '../database/pool';
import type { Dependencies } from '../dependencies';
import { starterRow } from '../dictionary/starter/starter-files';
import { starterTexts } from '../dictionary/starter/starter-texts';
import { transcribe } from '../engines/recogniser/transcriber';
import { ApiError } from '../http/api-error';
import { route, type Route } from '../http/route';
import { storeAttempt } from './attempts';
import { markAttempt } from './mark-attempt';

const ATTEMPTS_PER_MINUTE = 30;

export function pronunciationRoutes(dependencies: Dependencies): Route[] {
  const { db, clock, progress } = dependencies;

  return [
    route(phrasesContract, ({ input: { lang, meaningLang } }) => ({
      phrases: starterTexts(lang, 'phrase').map(({ id, text, reading }) => ({
        text,
        reading,
        meaning: starterRow(id, meaningLang).term.text,
        meaningLang,
      })),
    })),

    route(
      pronunciationContract,
      async ({ user, input: { id, lang, phrase }, bytes, signal }) => {
        if (!hasSomethingToSay(phrase))
          throw new ApiError('invalid_request', 'phrase: has no words');
        // The recogniser is not told the phrase, or it would hear it in anything.
        const transcript = await transcribe(dependencies, { bytes, lang, signal });
        if (!transcript) throw new ApiError('no_speech', 'The recording has no speech in it.');
        const marks = await markAttempt(phrase, transcript, lang);

        return inTransaction(db, async (tx) => {
          const stored = await storeAttempt(
            tx,
            { ...marks, userId: user.id, id, phrase },
            clock.now(),
          );
          const hasPassed = stored.score >= PASSING_SCORE;
          const xp = hasPassed
            ? await progress.awardXp(tx, user, { source: 'pronunciation', id })
            : 0;
          return { ...stored, xp };
        });
      },
      { perMinute: ATTEMPTS_PER_MINUTE },
    ),
  ];
}
