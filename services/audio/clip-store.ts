import { Mutex } from 'async-mutex';

import type { AudioFiles } from './audio-files';

const MAX_BYTES = 100 * 1024 * 1024;

export type ClipStore = {
  find(name: string): Promise<string | null>;
  put(name: string, bytes: Uint8Array): Promise<void>;
  remove(name: string): Promise<void>;
  clear(): Promise<void>;
};

type Sizes = Map<string, number>;

/** Keeps audio files within `maxBytes`, dropping those that were used longest ago. */
export function createClipStore(files: AudioFiles, maxBytes = MAX_BYTES): ClipStore {
  const queue = new Mutex();
  // A Map keeps its order of insertion, which here is the order of use.
  let known: Sizes | undefined;

  function inTurn<Result>(work: (sizes: Sizes) => Promise<Result>): Promise<Result> {
    return queue.runExclusive(async () => {
      known ??= new Map((await files.list()).map(({ name, size }) => [name, size]));
      return work(known);
    });
  }

  async function drop(sizes: Sizes, name: string): Promise<void> {
    if (sizes.delete(name)) await files.remove(name);
  }

  function markUsed(sizes: Sizes, name: string, size: number): void {
    sizes.delete(name);
    sizes.set(name, size);
  }

  async function makeRoom(sizes: Sizes, bytesNeeded: number): Promise<void> {
    let total = [...sizes.values()].reduce((sum, size) => sum + size, bytesNeeded);
    for (const [name, size] of sizes) {
      if (total <= maxBytes) return;
      await drop(sizes, name);
      total -= size;
    }
  }

  return {
    find: (name) =>
      inTurn(async (sizes) => {
        const size = sizes.get(name);
        if (size === undefined) return null;
        markUsed(sizes, name, size);
        return files.locate(name);
      }),
    put: (name, bytes) =>
      inTurn(async (sizes) => {
        await makeRoom(sizes, bytes.length);
        await files.write(name, bytes);
        markUsed(sizes, name, bytes.length);
      }),
    remove: (name) => inTurn((sizes) => drop(sizes, name)),
    clear: () => inTurn((sizes) => makeRoom(sizes, Infinity)),
  };
}
