import { lexicalContract, wordOfDayContract } from '@wordwren/core';

import type { Dependencies } from '../dependencies';
import { route, type Route } from '../http/route';
import { comingWords } from './starter/word-of-day';

const LOOK_UPS_PER_MINUTE = 1200;

export function dictionaryRoutes({ dictionary, clock }: Dependencies): Route[] {
  return [
    route(
      lexicalContract,
      async ({ input, signal }) => ({ entries: await dictionary.entries(input, signal) }),
      { perMinute: LOOK_UPS_PER_MINUTE },
    ),
    route(wordOfDayContract, ({ input }) => ({ words: comingWords(clock.now(), input) })),
  ];
}
