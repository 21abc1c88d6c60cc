import type { Dependencies } from '../../../server/src/dependencies';
import { fixedRecogniser, fixedTranslator } from '../../support/fixed-engines';

/** Engines with fixed replies, so that the browser tests need no model. */
export function fixedEngines(): Partial<Dependencies> {
  return { translator: fixedTranslator(), recogniser: fixedRecogniser() };
}
