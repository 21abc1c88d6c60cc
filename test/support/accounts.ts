import { randomUUID } from 'node:crypto';

import { DEFAULT_PROFILE } from '@wordwren/core';

import { findCaller } from '../../server/src/accounts/sign-ins';

export const PASSWORD = 'tres tristes tigres';

export const newEmail = () => `${randomUUID().slice(0, 8)}@example.com`;

/** Creates an account that has a password, through the API. */
export function register({ guest }, fields = {}) {
  return guest
    .post('/auth/register')
    .send({ email: newEmail(), password: PASSWORD, profile: DEFAULT_PROFILE, ...fields });
}

export function logIn({ guest }, email: string, password = PASSWORD) {
  return guest.post('/auth/login').send({ email, password });
}

export async function tokenWorks({ db, clock }, token: string) {
  return (await findCaller(db, token, clock.now())) !== null;
}

/** Searches every table in PostgreSQL's catalogue. */
export async function tablesThatHold({ db }, text: string) {
  const { rows: tables } = await db.query(
    `SELECT format('%I.%I', schemaname, tablename)::regclass::text AS name FROM pg_tables
     WHERE schemaname NOT IN ('pg_catalog', 'information_schema') ORDER BY name`,
  );
  const holders = [];
  for (const { name } of tables) {
    const found = await db.query(`SELECT FROM ${name} t WHERE strpos(t::text, $1) > 0`, [text]);
    if (found.rowCount) holders.push(name);
  }
  return holders;
}
