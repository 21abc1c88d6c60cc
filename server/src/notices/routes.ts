import { registerDeviceContract } from '@wordwren/core';

import { inTransaction } from '../database/pool';
import type { Dependencies } from '../dependencies';
import { route, type Route } from '../http/route';
import { releaseToken, removeDevice, storeDevice } from './devices';

export function noticeRoutes({ db, clock, push }: Dependencies): Route[] {
  return [
    route(registerDeviceContract, ({ input, user, signInId }) =>
      inTransaction(db, async (tx) => {
        const willPush = push[input.platform] !== null;
        await releaseToken(tx, input.token, signInId);
        if (willPush) await storeDevice(tx, { user, signInId }, input, clock.now());
        else await removeDevice(tx, signInId);
        return { willPush };
      }),
    ),
  ];
}
