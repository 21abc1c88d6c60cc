import {
  codeLoginContract,
  requestCodeContract,
  type InputOf,
  type SignedIn,
} from '@wordwren/core';

import { inTransaction, type Queryable } from '../database/pool';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../http/api-error';
import { route, type Route } from '../http/route';
import { codeMail } from './code-mail';
import { issueCode, spendCode, tryCode } from './codes';
import { CALLER_LIMIT, CODE_REQUESTS, PASSWORD_TRIES } from './limits';
import { hashSecret } from './secrets';
import { endAllSignIns, signIn } from './sign-ins';

function invalidCode(): ApiError {
  return new ApiError('invalid_code', 'The code is wrong or has expired.');
}

async function sendCode(
  { db, clock, log, mailer, rateLimiter }: Dependencies,
  email: string,
): Promise<void> {
  if (!mailer) throw new ApiError('not_configured', 'This server sends no e-mail.');
  for (const limit of CODE_REQUESTS) await rateLimiter.spend(limit, email);
  const issued = await issueCode(db, email, clock.now());
  if (!issued) return;
  // Not awaited: a slow or failed delivery would show that the address has an account.
  mailer
    .send(codeMail(issued))
    .catch((error: unknown) => log.error({ error }, 'A sign-in code was not delivered'));
}

/**
 * Anyone can register an address, so its first proof ends the password and the sign-ins made
 * before it. A new password ends them too.
 */
async function proveAddress(
  tx: Queryable,
  userId: string,
  newPasswordHash: string | null,
): Promise<void> {
  const { rowCount } = await tx.query(
    `UPDATE users SET email_proven = true, password_hash = $2
     WHERE id = $1 AND (NOT email_proven OR $2::text IS NOT NULL)`,
    [userId, newPasswordHash],
  );
  if (rowCount) await endAllSignIns(tx, userId);
}

async function logInWithCode(
  { db, clock, rateLimiter }: Dependencies,
  { newPassword, ...attempt }: InputOf<typeof codeLoginContract>,
): Promise<SignedIn> {
  const code = await tryCode(db, attempt, clock.now());
  if (!code) throw invalidCode();
  await rateLimiter.forgive(PASSWORD_TRIES, attempt.email);
  const newPasswordHash = newPassword ? await hashSecret(newPassword) : null;

  return inTransaction(db, async (tx) => {
    if (!(await spendCode(tx, code))) throw invalidCode();
    await proveAddress(tx, code.userId, newPasswordHash);
    return signIn(tx, code.userId, clock.now());
  });
}

export function codeRoutes(dependencies: Dependencies): Route[] {
  return [
    route(
      requestCodeContract,
      async ({ input }) => {
        await sendCode(dependencies, input.email);
        return {};
      },
      CALLER_LIMIT,
    ),
    route(codeLoginContract, ({ input }) => logInWithCode(dependencies, input), CALLER_LIMIT),
  ];
}
