import { readFileSync } from 'node:fs';

import { ANDROID_CHANNEL_ID } from '@wordwren/core';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { JWT } from 'google-auth-library';
import { z } from 'zod';

import type { Infrastructure } from '../infrastructure';
import { PushRefusal } from './push-refusal';
import type { Push, SendPush } from './push-sender';

const SCOPE = 'https://www.googleapis.com/auth/firebase.messaging';
const TIMEOUT_MS = 10_000;
const DEAD_TOKEN_CODES = ['UNREGISTERED', 'SENDER_ID_MISMATCH'];

const serviceAccountSchema = z.object({
  project_id: z.string(),
  client_email: z.string(),
  private_key: z.string(),
});

const refusalSchema = z.object({
  error: z.object({
    details: z.array(
      z.object({
        errorCode: z.string().optional(),
        fieldViolations: z.array(z.object({ field: z.string() })).default([]),
      }),
    ),
  }),
});

function readServiceAccount(file: string): z.infer<typeof serviceAccountSchema> {
  try {
    return serviceAccountSchema.parse(JSON.parse(readFileSync(file, 'utf8')));
  } catch {
    throw new Error(`FCM_SERVICE_ACCOUNT_FILE: no service account key can be read from ${file}.`);
  }
}

function toFcmMessage({ id, token, title, body, subject, expiresAt }: Push, now: Date): object {
  return {
    token,
    notification: { title, body },
    data: subject,
    android: {
      priority: 'HIGH',
      ttl: `${Math.max(0, differenceInSeconds(expiresAt, now))}s`,
      notification: { channel_id: ANDROID_CHANNEL_ID, tag: id },
    },
  };
}

function readRefusal(body: unknown): { code?: string; isTokenDead: boolean } {
  const details = refusalSchema.safeParse(body).data?.error.details ?? [];
  const code = details.find(({ errorCode }) => errorCode)?.errorCode;
  if (code !== 'INVALID_ARGUMENT')
    return { code, isTokenDead: DEAD_TOKEN_CODES.some((deadCode) => deadCode === code) };

  // This code covers a bad message as well as a bad token.
  const faults = details.flatMap(({ fieldViolations }) => fieldViolations);
  return { code, isTokenDead: faults.every(({ field }) => field === 'message.token') };
}

export function createFcmSender(
  { settings, clock }: Pick<Infrastructure, 'settings' | 'clock'>,
  fetchImplementation = fetch,
): SendPush | null {
  if (!settings.FCM_SERVICE_ACCOUNT_FILE) return null;
  const account = readServiceAccount(settings.FCM_SERVICE_ACCOUNT_FILE);
  const client = new JWT({
    email: account.client_email,
    key: account.private_key,
    scopes: [SCOPE],
    transporterOptions: { timeout: TIMEOUT_MS, fetchImplementation },
  });

  return async (push) => {
    const reply = await client.request({
      method: 'POST',
      url: `https://fcm.googleapis.com/v1/projects/${account.project_id}/messages:send`,
      data: { message: toFcmMessage(push, clock.now()) },
      validateStatus: () => true,
    });
    if (reply.ok) return 'sent';

    const { code, isTokenDead } = readRefusal(reply.data);
    if (isTokenDead) return 'dead-token';
    throw new PushRefusal(reply.status, code);
  };
}
