import type { Infrastructure } from '../infrastructure';

export type PushSender = object;

export function createPushSender(_infrastructure: Infrastructure): PushSender {
  return {};
}
