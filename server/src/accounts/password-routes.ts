import { loginContract, registerContract, type InputOf, type SignedIn } from '@wordwren/core';
import pg from 'pg';

import { inTransaction } from '../database/pool';
import { ApiError } from '../http/api-error';
import { route, type Route } from '../http/route';
import type { Infrastructure } from '../infrastructure';
import { CALLER_LIMIT, PASSWORD_TRIES } from './limits';
import { hashSecret, matchesSecret } from './secrets';
import { signIn } from './sign-ins';
import { insertUser } from './users';

function wrongCredentials(): ApiError {
  return new ApiError('wrong_credentials', 'The e-mail address or the password is wrong.');
}

async function register(
  { db, clock }: Infrastructure,
  { email, password, profile }: InputOf<typeof registerContract>,
): Promise<SignedIn> {
  const passwordHash = await hashSecret(password);
  try {
    return await inTransaction(db, async (tx) => {
      const user = await insertUser(tx, { email, passwordHash, profile }, clock.now());
      return signIn(tx, user.id, clock.now());
    });
  } catch (error) {
    if (error instanceof pg.DatabaseError && error.constraint === 'users_email_key')
      throw new ApiError('email_taken', 'This e-mail address already has an account.');
    throw error;
  }
}

async function logIn(
  { db, clock, rateLimiter }: Infrastructure,
  { email, password }: InputOf<typeof loginContract>,
): Promise<SignedIn> {
  await rateLimiter.spend(PASSWORD_TRIES, email);
  const {
    rows: [account],
  } = await db.query<{ id: string; passwordHash: string | null }>(
    'SELECT id, password_hash AS "passwordHash" FROM users WHERE email = $1',
    [email],
  );
  const isRight = await matchesSecret(account?.passwordHash, password);
  if (!account || !isRight) throw wrongCredentials();
  await rateLimiter.forgive(PASSWORD_TRIES, email);

  return inTransaction(db, async (tx) => {
    // A code may have ended the password while it was being checked.
    const unchanged = await tx.query(
      'SELECT FROM users WHERE id = $1 AND password_hash = $2 FOR SHARE',
      [account.id, account.passwordHash],
    );
    if (!unchanged.rowCount) throw wrongCredentials();
    return signIn(tx, account.id, clock.now());
  });
}

export function passwordRoutes(infrastructure: Infrastructure): Route[] {
  return [
    route(registerContract, ({ input }) => register(infrastructure, input), CALLER_LIMIT),
    route(loginContract, ({ input }) => logIn(infrastructure, input), CALLER_LIMIT),
  ];
}
