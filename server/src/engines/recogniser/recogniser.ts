import type { Language } from '@wordwren/core';

import { ApiError } from '../../http/api-error';
import type { Infrastructure } from '../../infrastructure';
import type { ModelStore } from '../models/model-store';

export type Recogniser = {
  hears(lang: Language): boolean;
  /** Takes 16 kHz mono samples. */
  recognise(samples: Float32Array, lang: Language, signal: AbortSignal): Promise<string>;
};

export function createRecogniser(_infrastructure: Infrastructure, _models: ModelStore): Recogniser {
  return {
    hears: () => false,
    recognise: () => Promise.reject(new ApiError('not_configured', 'There is no recogniser.')),
  };
}
