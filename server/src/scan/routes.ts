import { scanContract } from '@wordwren/core';

import type { Dependencies } from '../dependencies';
import { route, type Route } from '../http/route';

const SCANS_PER_MINUTE = 30;

export function scanRoutes({ textReader }: Dependencies): Route[] {
  return [
    route(scanContract, ({ bytes, input, signal }) => textReader.read(bytes, input.lang, signal), {
      perMinute: SCANS_PER_MINUTE,
    }),
  ];
}
