import { expect, test } from 'vitest';

import { SAMPLE_PUSH, startFcmMock } from '@/test/support/push-services';

import { createFcmSender } from './fcm';

const clock = { now: () => new Date('2027-06-10T23:00Z') };

async function connect(reply?) {
  const fcm = await startFcmMock(reply);
  const settings = { FCM_SERVICE_ACCOUNT_FILE: fcm.accountFile };
  return { fcm, send: createFcmSender({ settings, clock }, fcm.fetch) };
}

function refusal(code, errorCode, field?) {
  const details = [{ '@type': 'type.googleapis.com/google.firebase.fcm.v1.FcmError', errorCode }];
  if (field)
    details.push({
      '@type': 'type.googleapis.com/google.rpc.BadRequest',
      fieldViolations: [{ field }],
    });
  return [code, { error: { code, details } }];
}

test('there is no sender without settings, and a wrong file is named at start-up', () => {
  expect(createFcmSender({ settings: {}, clock })).toBeNull();
  const settings = { FCM_SERVICE_ACCOUNT_FILE: 'package.json' };
  expect(() => createFcmSender({ settings, clock })).toThrow('FCM_SERVICE_ACCOUNT_FILE');
});

test('pushes go to the project under one access token', async () => {
  const { fcm, send } = await connect();
  expect(await Promise.all([send(SAMPLE_PUSH), send(SAMPLE_PUSH)])).toEqual(['sent', 'sent']);

  expect(fcm.grants).toMatchObject([
    { iss: 'sender@wren.example', scope: 'https://www.googleapis.com/auth/firebase.messaging' },
  ]);
  const [{ url, headers, body }] = fcm.requests;
  expect(url).toBe('/fcm.googleapis.com/v1/projects/wren/messages:send');
  expect(headers.authorization).toBe('Bearer granted');
  expect(body.message).toEqual({
    token: SAMPLE_PUSH.token,
    notification: { title: SAMPLE_PUSH.title, body: SAMPLE_PUSH.body },
    data: SAMPLE_PUSH.subject,
    android: {
      priority: 'HIGH',
      ttl: '3600s',
      notification: { channel_id: 'notices', tag: SAMPLE_PUSH.id },
    },
  });
});

test.each([
  [404, 'UNREGISTERED', undefined],
  [403, 'SENDER_ID_MISMATCH', undefined],
  [400, 'INVALID_ARGUMENT', undefined],
  [400, 'INVALID_ARGUMENT', 'message.token'],
])('%i %s (field: %s) means that the token is dead', async (status, code, field) => {
  const { send } = await connect(refusal(status, code, field));
  expect(await send(SAMPLE_PUSH)).toBe('dead-token');
});

test.each([
  refusal(400, 'INVALID_ARGUMENT', 'message.android.ttl'),
  refusal(429, 'QUOTA_EXCEEDED'),
  refusal(503, 'UNAVAILABLE'),
  [404, { error: { code: 404, status: 'NOT_FOUND' } }],
  [502, 'Bad gateway'],
])('any other %i is a failure that says nothing of the token', async (status, body) => {
  const { send } = await connect([status, body]);
  await expect(send(SAMPLE_PUSH)).rejects.toMatchObject({ status });
});
