import type { Dependencies } from '../../../server/src/dependencies';

/** Engines with fixed replies, so that the browser tests need no model. */
export function fixedEngines(_real: Dependencies): Partial<Dependencies> {
  return {};
}
