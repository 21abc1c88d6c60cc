import { Worker } from 'node:worker_threads';

const CHECK_EVERY_MS = 1000;

const WATCH_PARENT = `setInterval(() => {
  if (process.ppid !== ${process.ppid}) process.kill(process.pid, 'SIGKILL');
}, ${CHECK_EVERY_MS});`;

// Every engine process loads this first, since a server that is killed cannot end its children.
// The watch has a thread of its own, so that it also ends an engine that is stuck.
new Worker(WATCH_PARENT, { eval: true, execArgv: [] }).unref();
