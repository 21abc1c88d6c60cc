import type { NoticeMessage, PushPlatform } from '@wordwren/core';

import type { Infrastructure } from '../infrastructure';
import { createApnsSender } from './apns';
import { createFcmSender } from './fcm';

export type Push = NoticeMessage & {
  /** The same on every try, so a repeat replaces the first on the device. */
  id: string;
  token: string;
  expiresAt: Date;
};

/** Rejects when the push may still succeed later. */
export type SendPush = (push: Push) => Promise<'sent' | 'dead-token'>;

/** Null for a platform that is not set up. */
export type PushSender = Record<PushPlatform, SendPush | null>;

export function createPushSender(infrastructure: Infrastructure): PushSender {
  return { ios: createApnsSender(infrastructure), android: createFcmSender(infrastructure) };
}
