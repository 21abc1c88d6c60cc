import { PUSH_PLATFORMS, type NoticeMessage } from '@wordwren/core';
import { Router } from 'express';

import type { Dependencies } from '../../server/src/dependencies';
import type { SendPush } from '../../server/src/notices/push-sender';
import type { StandIn } from './stand-in';

/** Holds each device's notices until the dev app asks for them, one at a time. */
export function pushStandIn({ push }: Dependencies): StandIn {
  if (PUSH_PLATFORMS.some((platform) => push[platform]))
    return { report: { Push: 'real: only the release app has tokens that APNs and FCM take' } };

  const inboxes = new Map<string, NoticeMessage[]>();
  const send: SendPush = async ({ token, title, body, subject }) => {
    inboxes.set(token, [...(inboxes.get(token) ?? []), { title, body, subject }]);
    return 'sent';
  };

  return {
    replaces: { push: { ios: send, android: send } },
    routes: Router().post('/push/:token/next', (request, response) => {
      response.json(inboxes.get(request.params.token)?.shift() ?? null);
    }),
    report: { Push: 'stand-in: once allowed, notices show at the top of the open app' },
  };
}
