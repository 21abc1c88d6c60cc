import { DEFAULT_PROFILE } from '@wordwren/core';
import { addYears } from 'date-fns';

import { hashSecret } from '../../server/src/accounts/secrets';
import { insertUser } from '../../server/src/accounts/users';
import type { Dependencies } from '../../server/src/dependencies';
import { mailStandIn } from './mail';
import { platformSignInStandIn } from './platform-sign-in';
import type { StandIn } from './stand-in';

const TEST_LOGINS = { free: 'free@example.com', pro: 'pro@example.com' };
const TEST_PASSWORD = 'wordwren';

/** Makes those that are missing, so one that was deleted comes back at the next start. */
async function seedTestLogins({ db, clock }: Dependencies): Promise<void> {
  for (const email of Object.values(TEST_LOGINS)) {
    const existing = await db.query('SELECT FROM users WHERE email = $1', [email]);
    if (existing.rowCount) continue;
    const passwordHash = await hashSecret(TEST_PASSWORD);
    await insertUser(db, { email, passwordHash, profile: DEFAULT_PROFILE }, clock.now());
  }
  await db.query('UPDATE users SET pro_until = $2 WHERE email = $1', [
    TEST_LOGINS.pro,
    addYears(clock.now(), 1),
  ]);
}

export function accountsStandIn(real: Dependencies): StandIn {
  const mail = mailStandIn(real);
  const platform = platformSignInStandIn(real);
  return {
    replaces: { ...mail.replaces, ...platform.replaces },
    seed: () => seedTestLogins(real),
    report: {
      ...mail.report,
      ...platform.report,
      'Test logins': `${TEST_LOGINS.free} and ${TEST_LOGINS.pro}, password ${TEST_PASSWORD}`,
    },
  };
}
