import type { Infrastructure } from '../../infrastructure';

/** The catalogue of models, and their weights on disk. */
export type ModelStore = object;

export function createModelStore(_infrastructure: Infrastructure): ModelStore {
  return {};
}
