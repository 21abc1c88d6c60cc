import { existsSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { expect, onTestFinished, test, vi } from 'vitest';

import { createEngineHost } from '@/test/support/engine-host';
import { createScratchFolder } from '@/test/support/scratch-folder';

import { createProcessPool } from './process-pool';

function createPool(options = {}, host = createEngineHost()) {
  return createProcessPool(host, {
    name: 'test engine',
    worker: new URL('../../../test/support/pool-worker.ts', import.meta.url),
    timeoutMs: 50_000,
    maxWaiting: 2,
    ...options,
  });
}

/** Starts a job that runs until it is released. */
async function hold(pool, options = {}) {
  const folder = createScratchFolder();
  onTestFinished(folder.remove);
  const [mark, waitFor] = ['started', 'released'].map((name) => join(folder.path, name));
  const job = pool.run({ mark, waitFor }, options);
  await vi.waitUntil(() => existsSync(mark), 50_000);
  const release = () => {
    writeFileSync(waitFor, '');
    return job;
  };
  return { release, folder: folder.path };
}

function untilEnded(pid) {
  return vi.waitFor(() => expect(() => process.kill(pid, 0)).toThrow(), 50_000);
}

test('jobs share one child process', async () => {
  const pool = createPool();
  const [first, second] = await Promise.all([pool.run({}), pool.run({})]);
  expect(first).not.toBe(process.pid);
  expect(second).toBe(first);
});

test("a worker's refusal reaches the caller, and its other errors do not", async () => {
  const pool = createPool();
  await expect(pool.run({ fault: 'refuse' })).rejects.toMatchObject({
    code: 'unreadable_media',
    message: 'That is no picture.',
  });
  await expect(pool.run({ fault: 'throw' })).rejects.toMatchObject({
    code: 'engine_failed',
    message: 'The test engine failed. Try again.',
  });
});

test('a crash fails only the job that was running', async () => {
  const pool = createPool();
  const [crashed, next] = [pool.run({ fault: 'crash' }), pool.run({})];
  await expect(crashed).rejects.toMatchObject({ code: 'engine_failed' });
  await expect(next).resolves.toBeTypeOf('number');
});

test('a process that dies while idle is replaced', async () => {
  const host = createEngineHost();
  const warn = vi.spyOn(host.log, 'warn');
  const pool = createPool({}, host);
  const pid = await pool.run({});
  process.kill(pid);
  await vi.waitUntil(() => warn.mock.calls.length > 0, 50_000);
  expect(await pool.run({})).not.toBe(pid);
});

test('a stalled process is killed at its deadline, and the next job gets a new one', async () => {
  const pool = createPool();
  const pid = await pool.run({});
  const deadline = new AbortController();
  const timeout = vi.spyOn(AbortSignal, 'timeout').mockReturnValueOnce(deadline.signal);
  const stalled = pool.run({ fault: 'stall' });
  await vi.waitFor(() => expect(timeout).toHaveBeenCalledWith(50_000));
  deadline.abort();

  await expect(stalled).rejects.toMatchObject({ code: 'engine_timeout' });
  expect(await pool.run({})).not.toBe(pid);
  await untilEnded(pid);
});

test('a full queue refuses at once', async () => {
  const pool = createPool();
  const { release } = await hold(pool);
  const waiting = [pool.run({}), pool.run({})];
  await expect(pool.run({})).rejects.toMatchObject({ code: 'engine_busy', retryAfterSeconds: 2 });
  await Promise.all([release(), ...waiting]);
});

test('a caller who leaves loses the waiting jobs, and the process lives on', async () => {
  const pool = createPool();
  const caller = new AbortController();
  const { release, folder } = await hold(pool, { signal: caller.signal });
  const mark = join(folder, 'dropped');
  const dropped = pool.run({ mark }, { signal: caller.signal });
  caller.abort();

  await expect(dropped).rejects.toMatchObject({ name: 'AbortError' });
  expect(await release()).toBe(await pool.run({}));
  expect(existsSync(mark)).toBe(false);
});

test('one model holds up no other, and the least recently used idle one makes room', async () => {
  const pool = createPool({ maxProcesses: 2 });
  const slow = await hold(pool, { model: 'slow' });
  const quick = await pool.run({}, { model: 'quick' });
  const third = await hold(pool, { model: 'third' });
  await untilEnded(quick);

  await expect(pool.run({}, { model: 'fourth' })).rejects.toMatchObject({ code: 'engine_busy' });
  await Promise.all([slow.release(), third.release()]);
});

test('closing the server ends the process', async () => {
  let close;
  const pool = createPool({}, { ...createEngineHost(), onClose: (release) => (close = release) });
  const pid = await pool.run({});
  await close();
  await untilEnded(pid);
  await expect(pool.run({})).rejects.toMatchObject({ code: 'engine_busy' });
});
