import { nothing, type Contract } from '@wordwren/core';
import { z } from 'zod';

import type { Infrastructure } from '../infrastructure';
import { route, type Route } from './route';

const healthContract = {
  method: 'get',
  path: '/health',
  access: 'public',
  input: nothing,
  reply: z.object({ status: z.literal('ok') }),
} satisfies Contract;

export function healthRoutes({ db }: Infrastructure): Route[] {
  return [
    route(healthContract, async () => {
      await db.query('SELECT 1');
      return { status: 'ok' as const };
    }),
  ];
}
