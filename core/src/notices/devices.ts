import { z } from 'zod';

import type { Contract } from '../contract';

export const PUSH_PLATFORMS = ['ios', 'android'] as const;

export type PushPlatform = (typeof PUSH_PLATFORMS)[number];

const pushAddressSchema = z.discriminatedUnion('platform', [
  z.object({
    platform: z.literal('ios'),
    token: z
      .string()
      .toLowerCase()
      .regex(/^[\da-f]{64,512}$/, 'is not an APNs token'),
  }),
  z.object({
    platform: z.literal('android'),
    token: z.string().regex(/^[\w:.-]{1,2048}$/, 'is not an FCM token'),
  }),
]);

/** Where Apple or Google can reach one install of the app. */
export type PushAddress = z.infer<typeof pushAddressSchema>;

export const registerDeviceContract = {
  method: 'post',
  path: '/devices',
  access: 'user',
  input: pushAddressSchema,
  reply: z.object({
    /** False if the server cannot push to the platform. The device then reminds itself. */
    willPush: z.boolean(),
  }),
} satisfies Contract;
