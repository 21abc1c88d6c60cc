import { availableParallelism, getPriority, setPriority } from 'node:os';

import { env, LogLevel, pipeline, type PipelineType } from '@huggingface/transformers';

const MAX_THREADS = 4;
const NICENESS = 5;

// The model's threads inherit this, and so give way to the server's quick requests.
setPriority(Math.max(getPriority(), NICENESS));

env.allowRemoteModels = false;
// Its error reports print a model's inputs, which are users' text.
env.logLevel = LogLevel.NONE;

/** Loads a model from its folder. Only worker files import this. */
export function loadPipeline<Task extends PipelineType>(
  task: Task,
  folder: string,
): ReturnType<typeof pipeline<Task>> {
  return pipeline(task, folder, {
    device: 'cpu',
    dtype: 'q8',
    session_options: {
      intraOpNumThreads: Math.min(MAX_THREADS, availableParallelism()),
      // Threads that spin while they wait take the cores from the server and the other engines.
      extra: { session: { intra_op: { allow_spinning: '0' } } },
    },
  });
}
