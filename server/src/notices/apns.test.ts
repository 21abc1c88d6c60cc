import { expect, onTestFinished, test } from 'vitest';

import { SAMPLE_PUSH, startApnsMock } from '@/test/support/push-services';

import { createApnsSender } from './apns';

async function connect(reply?) {
  const apns = await startApnsMock(reply);
  const settings = {
    APNS_KEY_FILE: apns.keyFile,
    APNS_KEY_ID: 'KEY1234567',
    APNS_TEAM_ID: 'TEAM123456',
    APNS_BUNDLE_ID: 'app.wordwren',
  };
  return { apns, send: createApnsSender({ settings, onClose: onTestFinished }, apns.connection) };
}

test('there is no sender without settings', () => {
  expect(createApnsSender({ settings: {}, onClose: onTestFinished })).toBeNull();
});

test('a push is an alert for the device, under a signed provider token', async () => {
  const { apns, send } = await connect();
  expect(await send(SAMPLE_PUSH)).toBe('sent');

  const [{ headers, proof, body }] = apns.requests;
  expect(headers).toMatchObject({
    ':method': 'POST',
    ':path': `/3/device/${SAMPLE_PUSH.token}`,
    'apns-topic': 'app.wordwren',
    'apns-push-type': 'alert',
    'apns-collapse-id': SAMPLE_PUSH.id,
    'apns-expiration': String(SAMPLE_PUSH.expiresAt.getTime() / 1000),
  });
  expect(proof).toMatchObject({
    protectedHeader: { alg: 'ES256', kid: 'KEY1234567' },
    payload: { iss: 'TEAM123456' },
  });
  expect(body).toEqual({
    aps: { alert: { title: SAMPLE_PUSH.title, body: SAMPLE_PUSH.body }, sound: 'default' },
    body: SAMPLE_PUSH.subject,
  });
});

test.each([
  [410, 'Unregistered'],
  [410, 'ExpiredToken'],
  [400, 'BadDeviceToken'],
  [400, 'DeviceTokenNotForTopic'],
])('%i %s means that the token is dead', async (status, reason) => {
  const { send } = await connect([status, { reason }]);
  expect(await send(SAMPLE_PUSH)).toBe('dead-token');
});

test.each([
  [403, 'InvalidProviderToken'],
  [429, 'TooManyRequests'],
  [503, 'ServiceUnavailable'],
])('%i %s is a failure that says nothing of the token', async (status, reason) => {
  const { send } = await connect([status, { reason }]);
  await expect(send(SAMPLE_PUSH)).rejects.toMatchObject({ status, code: reason });
});

test('a service that takes no connection is a failure', async () => {
  const { apns, send } = await connect();
  apns.close();
  await expect(send(SAMPLE_PUSH)).rejects.toThrow('did not take the notice');
});
