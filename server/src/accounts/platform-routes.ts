import {
  platformLoginContract,
  platformNonceContract,
  type InputOf,
  type Profile,
  type SignedIn,
} from '@wordwren/core';

import { inTransaction, type Queryable } from '../database/pool';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../http/api-error';
import { route, type Route } from '../http/route';
import type { Identity } from './identity-verifier';
import { CALLER_LIMIT } from './limits';
import { issueNonce, spendNonce } from './nonces';
import { signIn } from './sign-ins';
import { insertUser } from './users';

/** Holds the identity until the transaction ends, so two first sign-ins make one account. */
async function findOwner(tx: Queryable, { issuer, subject }: Identity): Promise<string | null> {
  await tx.query('SELECT pg_advisory_xact_lock(hashtext($1), hashtext($2))', [issuer, subject]);
  const { rows } = await tx.query<{ userId: string }>(
    'SELECT user_id AS "userId" FROM platform_identities WHERE issuer = $1 AND subject = $2',
    [issuer, subject],
  );
  return rows[0]?.userId ?? null;
}

/** An address never joins two accounts: if another has it, the new one goes without. */
async function createOwner(
  tx: Queryable,
  { issuer, subject, verifiedEmail }: Identity,
  profile: Profile,
  now: Date,
): Promise<string> {
  const { id } = await insertUser(tx, { email: null, passwordHash: null, profile }, now);
  await tx.query('INSERT INTO platform_identities (issuer, subject, user_id) VALUES ($1, $2, $3)', [
    issuer,
    subject,
    id,
  ]);
  if (verifiedEmail) {
    await tx.query(
      `UPDATE users SET email = $2, email_proven = true
       WHERE id = $1 AND NOT EXISTS (SELECT FROM users WHERE email = $2)`,
      [id, verifiedEmail],
    );
  }
  return id;
}

async function logInWithPlatform(
  { db, clock, identities }: Dependencies,
  { provider, identityToken, profile }: InputOf<typeof platformLoginContract>,
): Promise<SignedIn> {
  if (!identities.providers.includes(provider))
    throw new ApiError('not_configured', `This server has no ${provider} sign-in.`);
  const identity = await identities.verify(provider, identityToken);
  const now = clock.now();

  return inTransaction(db, async (tx) => {
    if (!(await spendNonce(tx, identity.nonce, now)))
      throw new ApiError('wrong_credentials', 'The nonce is unknown, used or expired.');
    const userId =
      (await findOwner(tx, identity)) ?? (await createOwner(tx, identity, profile, now));
    return signIn(tx, userId, now);
  });
}

export function platformRoutes(dependencies: Dependencies): Route[] {
  const { db, clock } = dependencies;
  return [
    route(
      platformNonceContract,
      async () => ({ nonce: await issueNonce(db, clock.now()) }),
      CALLER_LIMIT,
    ),
    route(
      platformLoginContract,
      ({ input }) => logInWithPlatform(dependencies, input),
      CALLER_LIMIT,
    ),
  ];
}
