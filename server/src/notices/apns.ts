import apn, { type ProviderOptions } from '@parse/node-apn';
import { getUnixTime } from 'date-fns/getUnixTime';

import type { Infrastructure } from '../infrastructure';
import { PushRefusal } from './push-refusal';
import type { Push, SendPush } from './push-sender';

const DEAD_TOKEN_REASONS = [
  'Unregistered',
  'ExpiredToken',
  'BadDeviceToken',
  'DeviceTokenNotForTopic',
];

function toNotification({ id, title, body, subject, expiresAt }: Push, topic: string) {
  return new apn.Notification({
    topic,
    pushType: 'alert',
    collapseId: id,
    expiry: getUnixTime(expiresAt),
    alert: { title, body },
    sound: 'default',
    // expo-notifications hands the app what it finds under `body`.
    payload: { body: subject },
  });
}

export function createApnsSender(
  { settings, onClose }: Pick<Infrastructure, 'settings' | 'onClose'>,
  connection: ProviderOptions = {},
): SendPush | null {
  const {
    APNS_KEY_FILE: key,
    APNS_KEY_ID: keyId,
    APNS_TEAM_ID: teamId,
    APNS_BUNDLE_ID: topic,
  } = settings;
  if (!key || !keyId || !teamId || !topic) return null;

  const provider = new apn.Provider({
    token: { key, keyId, teamId },
    production: !settings.APNS_SANDBOX,
    ...connection,
  });
  onClose(() => provider.shutdown());

  return async (push) => {
    const {
      failed: [failure],
    } = await provider.send(toNotification(push, topic), push.token);
    if (!failure) return 'sent';

    const reason = failure.response?.reason;
    if (reason && DEAD_TOKEN_REASONS.includes(reason)) return 'dead-token';
    throw new PushRefusal(failure.status, reason, failure.error);
  };
}
