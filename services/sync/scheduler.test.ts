import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { ApiFailure } from '@/services/api/api';
import { HOUR_MS } from '@/test/support/durations';

import { createScheduler } from './scheduler';

let startSeconds, work, scheduler;

beforeEach(() => {
  vi.useFakeTimers({ now: 0 });
  vi.spyOn(Math, 'random').mockReturnValue(1);
  startSeconds = [];
  work = vi.fn(async () => {});
  scheduler = createScheduler(() => {
    startSeconds.push(Date.now() / 1000);
    return work();
  });
});
afterEach(() => vi.useRealTimers());

test('changes in quick succession share a run', async () => {
  scheduler.soon();
  await vi.advanceTimersByTimeAsync(500);
  scheduler.soon();
  await vi.advanceTimersByTimeAsync(HOUR_MS);
  expect(startSeconds).toEqual([1]);
});

test('asking during a run gives one more run after it', async () => {
  work.mockImplementation(() => new Promise((resolve) => setTimeout(resolve, 5000)));
  for (let asked = 0; asked < 3; asked++) scheduler.now();
  await vi.advanceTimersByTimeAsync(HOUR_MS);
  expect(startSeconds).toEqual([0, 5]);
});

test('failures back off to five minutes, which a change does not cut short but a reconnection does', async () => {
  work.mockRejectedValue(new ApiFailure('unreachable'));
  scheduler.now();
  await vi.advanceTimersByTimeAsync(600_000);
  scheduler.soon();
  await vi.advanceTimersByTimeAsync(300_000);
  work.mockResolvedValue(undefined);
  scheduler.now();
  await vi.advanceTimersByTimeAsync(HOUR_MS);
  expect(startSeconds).toEqual([0, 2, 6, 14, 30, 62, 126, 254, 510, 810, 900]);
});

test("the server's Retry-After is honoured", async () => {
  work.mockRejectedValueOnce(new ApiFailure('rate_limited', 40));
  scheduler.now();
  await vi.advanceTimersByTimeAsync(HOUR_MS);
  expect(startSeconds).toEqual([0, 40]);
});
