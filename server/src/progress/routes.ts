import {
  achievementsContract,
  deriveProgress,
  leagueContract,
  progressContract,
} from '@wordwren/core';

import { localDateIn } from '../clock';
import type { Dependencies } from '../dependencies';
import { route, type Route } from '../http/route';
import { listAchievements } from './achievements';
import { readLeague } from './league-standings';
import { readXpDays } from './xp-events';

export function progressRoutes({ db, clock }: Dependencies): Route[] {
  return [
    route(progressContract, async ({ user }) => {
      const days = await readXpDays(db, user.id);
      return { ...deriveProgress(days, localDateIn(user.timezone, clock.now())), ...days };
    }),
    route(leagueContract, ({ user }) => readLeague(db, user.id, clock.now())),
    route(achievementsContract, async ({ user }) => ({
      achievements: await listAchievements(db, user, clock.now()),
    })),
  ];
}
