import { DEFAULT_PROFILE, type Profile } from '@wordwren/core';
import { randomUUID } from 'node:crypto';
import supertest from 'supertest';

import {
  devDatabaseUrl,
  dropDatabase,
  ensureDatabase,
  withDatabaseName,
} from '../../dev/server/database';
import { startSignIn } from '../../server/src/accounts/sign-ins';
import { insertUser } from '../../server/src/accounts/users';
import { createServer } from '../../server/src/create-server';
import { createDependencies, type Dependencies } from '../../server/src/dependencies';
import { listen } from '../../server/src/http/listen';
import { openInfrastructure, type Infrastructure } from '../../server/src/infrastructure';
import { readSettings } from '../../server/src/settings';
import { newEmail } from './accounts';
import { createScratchFolder } from './scratch-folder';
import { createTestClock } from './test-clock';

export type TestServerOptions = {
  /** Settings as the environment would give them. A `DATABASE_URL` is used as it is, and kept. */
  settings?: Record<string, string>;
  infrastructure?: Partial<Infrastructure>;
  replace?: (real: Dependencies) => Partial<Dependencies>;
};

export const noRateLimits = { spend: async () => {}, forgive: async () => {} };

/** The real dependencies on a new database, with no models and nothing to download. */
export async function createTestDependencies(options: TestServerOptions = {}) {
  const ownDatabase = withDatabaseName(
    devDatabaseUrl(),
    `wordwren_test_${randomUUID().slice(0, 8)}`,
  );
  const folder = createScratchFolder({ 'models.json': '{}' });
  const settings = readSettings({
    DATABASE_URL: ownDatabase,
    HOST: '127.0.0.1',
    PORT: '0',
    LOG_LEVEL: process.env.LOG_LEVEL ?? 'silent',
    DATA_DIR: folder.path,
    MODELS_DIR: folder.path,
    DICTIONARY_SOURCE: folder.path,
    ...options.settings,
  });
  await ensureDatabase(settings.DATABASE_URL);

  const infrastructure = {
    ...(await openInfrastructure(settings)),
    clock: createTestClock(),
    ...options.infrastructure,
  };
  const real = await createDependencies(infrastructure);
  return {
    ...real,
    ...options.replace?.(real),
    async close() {
      await real.close();
      await dropDatabase(ownDatabase);
      folder.remove();
    },
  };
}

/** Ways to call a running server, as a guest or as new users. */
export function callersOf({ db, clock }: Infrastructure, port: number) {
  const url = `http://127.0.0.1:${port}`;

  /** Signs the user in on one more device. */
  async function signIn(user) {
    const token = await startSignIn(db, user.id, clock.now());
    return { user, token, http: supertest.agent(url).auth(token, { type: 'bearer' }) };
  }

  async function signUp({
    isPro = false,
    ...profile
  }: Partial<Profile> & { isPro?: boolean } = {}) {
    const account = {
      email: newEmail(),
      passwordHash: null,
      profile: { ...DEFAULT_PROFILE, ...profile },
    };
    const user = await insertUser(db, account, clock.now());
    if (isPro) await db.query(`UPDATE users SET pro_until = '2100-01-01' WHERE id = $1`, [user.id]);
    return signIn({ ...user, isPro });
  }

  return { url, guest: supertest(url), signUp, signIn };
}

/** The real server on a loopback port. Jobs run only if the test calls `startJobs`. */
export async function startTestServer(options: TestServerOptions = {}) {
  const dependencies = await createTestDependencies(options);
  const port = await listen(createServer(dependencies), dependencies);
  return { ...dependencies, ...callersOf(dependencies, port) };
}
