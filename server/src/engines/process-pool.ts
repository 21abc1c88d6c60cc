import { createRequire } from 'node:module';
import { pathToFileURL } from 'node:url';

import { errorReplySchema } from '@wordwren/core';
import PQueue from 'p-queue';
import { Tinypool } from 'tinypool';

import { ApiError } from '../http/api-error';
import type { Infrastructure } from '../infrastructure';

const IDLE_PROCESS_LIFE_MS = 60 * 60 * 1000;
const BUSY_RETRY_SECONDS = 2;

export const TYPESCRIPT_LOADER = pathToFileURL(createRequire(import.meta.url).resolve('tsx')).href;

type Host = Pick<Infrastructure, 'log' | 'onClose'>;

/** A worker file's default export. An `ApiError` that it throws reaches the caller. */
type Job = (input: never) => unknown;

type PoolOptions = {
  /** What error messages call the engine, such as "translator". */
  name: string;
  worker: URL;
  /** How long one job may run before its process is killed. */
  timeoutMs: number;
  /** How many jobs may wait for one process. */
  maxWaiting: number;
  maxProcesses?: number;
};

type RunOptions = {
  /** Drops the job if it has not started. A running job ends, which saves reloading its model. */
  signal?: AbortSignal;
  /** Each model has a process of its own, so loading one holds up no other. */
  model?: string;
};

export type ProcessPool<J extends Job> = {
  run(input: Parameters<J>[0], options?: RunOptions): Promise<Awaited<ReturnType<J>>>;
};

type Lane = { child: Tinypool; queue: PQueue };

function openChild({ log }: Host, name: string): Tinypool {
  const child = new Tinypool({
    // Stopping a worker thread in the middle of native code would abort the whole server.
    runtime: 'child_process',
    serialization: 'advanced',
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: IDLE_PROCESS_LIFE_MS,
    execArgv: ['--import', TYPESCRIPT_LOADER],
    // A new process loads this file. Each job names its own.
    filename: new URL('./end-with-server.ts', import.meta.url).href,
    env: { ...process.env, ORT_DISABLE_TELEMETRY: '1' },
  });
  child.on('error', (error) => log.warn({ error, engine: name }, 'An idle engine stopped'));
  return child;
}

async function runNow(
  host: Host,
  lane: Lane,
  input: unknown,
  options: PoolOptions,
): Promise<unknown> {
  const { name, worker, timeoutMs } = options;
  const { child } = lane;
  const deadline = AbortSignal.timeout(timeoutMs);
  try {
    return await child.run(input, { filename: worker.href, signal: deadline });
  } catch (cause) {
    if (deadline.aborted) {
      // The abort alone spares a process that stalled while starting, before it took the job.
      lane.child = openChild(host, name);
      await child.destroy();
      throw new ApiError('engine_timeout', `The ${name} took too long. Try again.`);
    }
    const refusal = errorReplySchema.shape.error.safeParse(cause).data;
    if (refusal) throw new ApiError(refusal.code, refusal.message);
    throw new ApiError('engine_failed', `The ${name} failed. Try again.`, { cause });
  }
}

/** The queue would also free a running job's place on an abort, so it hears only earlier ones. */
function enqueue<Result>(
  queue: PQueue,
  job: () => Promise<Result>,
  signal: AbortSignal | undefined,
): Promise<Result> {
  const waiting = new AbortController();
  const leave = () => waiting.abort();
  signal?.addEventListener('abort', leave);
  const start = () => {
    signal?.removeEventListener('abort', leave);
    return job();
  };
  return queue.add(start, { signal: waiting.signal });
}

/** Runs a worker file in child processes, which start on first use and again after a failure. */
export function createProcessPool<J extends Job>(host: Host, options: PoolOptions): ProcessPool<J> {
  const { name, maxWaiting, maxProcesses = 1 } = options;
  /** The least recently used comes first. */
  const lanes = new Map<string, Lane>();
  let isClosed = false;

  const busy = () =>
    new ApiError('engine_busy', `The ${name} is busy. Try again shortly.`, {
      retryAfterSeconds: BUSY_RETRY_SECONDS,
    });

  function closeIdleLane(): void {
    const idle = [...lanes].find(([, { queue }]) => queue.size + queue.pending === 0);
    if (!idle) throw busy();
    const [model, { child }] = idle;
    lanes.delete(model);
    void child.destroy();
  }

  function laneFor(model: string): Lane {
    if (!lanes.has(model) && lanes.size >= maxProcesses) closeIdleLane();
    const lane = lanes.get(model) ?? {
      child: openChild(host, name),
      queue: new PQueue({ concurrency: 1 }),
    };
    lanes.delete(model);
    lanes.set(model, lane);
    return lane;
  }

  host.onClose(() => {
    isClosed = true;
    return Promise.all([...lanes.values()].map(({ child }) => child.destroy()));
  });

  return {
    async run(input, { signal, model = '' } = {}): Promise<Awaited<ReturnType<J>>> {
      signal?.throwIfAborted();
      const lane = laneFor(model);
      if (lane.queue.size >= maxWaiting) throw busy();
      const job = () => (isClosed ? Promise.reject(busy()) : runNow(host, lane, input, options));
      return (await enqueue(lane.queue, job, signal)) as Awaited<ReturnType<J>>;
    },
  };
}
