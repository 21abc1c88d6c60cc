import { DEFAULT_PROFILE } from '@wordwren/core';

import { insertUser } from '../../server/src/accounts/users';
import { localDateIn } from '../../server/src/clock';
import { inTransaction } from '../../server/src/database/pool';
import type { Dependencies } from '../../server/src/dependencies';
import type { StandIn } from './stand-in';

const RIVALS_XP = [96, 81, 64, 52, 45, 33, 24, 18, 12, 7, 4, 2];
const RIVALS_DOMAIN = 'rivals.example.com';

/** Replaces the sample rivals with new ones, who have no password and XP in this week's league. */
function seedRivals({ db, clock, progress }: Dependencies): Promise<void> {
  return inTransaction(db, async (tx) => {
    await tx.query('DELETE FROM users WHERE email LIKE $1', [`%@${RIVALS_DOMAIN}`]);
    for (const [index, cardsReviewed] of RIVALS_XP.entries()) {
      const email = `rival-${index}@${RIVALS_DOMAIN}`;
      const account = { email, passwordHash: null, profile: DEFAULT_PROFILE };
      const rival = await insertUser(tx, account, clock.now());
      const date = localDateIn(rival.timezone, clock.now());
      await progress.recordStudy(tx, rival, [{ date, cardsReviewed }]);
    }
  });
}

export function leagueStandIn(real: Dependencies): StandIn {
  return {
    seed: () => seedRivals(real),
    report: { League: `${RIVALS_XP.length} sample rivals in Bronze` },
  };
}
