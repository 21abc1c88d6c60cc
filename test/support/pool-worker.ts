import { existsSync, writeFileSync } from 'node:fs';
import { setTimeout } from 'node:timers/promises';

import { ApiError } from '../../server/src/http/api-error';

/** A job that misbehaves as asked, or that leaves a mark and waits for a file to appear. */
export default async function work({ fault, mark, waitFor }) {
  if (fault === 'crash') process.exit(1);
  if (fault === 'throw') throw new Error('Out of memory');
  if (fault === 'refuse') throw new ApiError('unreadable_media', 'That is no picture.');
  while (fault === 'stall');
  if (mark) writeFileSync(mark, '');
  while (waitFor && !existsSync(waitFor)) await setTimeout(10);
  return process.pid;
}
