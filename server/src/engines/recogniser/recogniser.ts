import type { Language } from '@wordwren/core';

import { ApiError } from '../../http/api-error';
import type { Infrastructure } from '../../infrastructure';
import { requireFolder, type ModelStore } from '../models/model-store';
import { modelLanguageCode, TRANSFORMER_FILES } from '../models/transformer-model';
import { createProcessPool } from '../process-pool';
import type recognise from './recogniser-worker';

const RECOGNISER_FILES = [...TRANSFORMER_FILES, 'preprocessor_config.json'];

export type Recogniser = {
  hears(lang: Language): boolean;
  /** Takes 16 kHz mono samples. */
  recognise(samples: Float32Array, lang: Language, signal: AbortSignal): Promise<string>;
};

export function createRecogniser(infrastructure: Infrastructure, models: ModelStore): Recogniser {
  const model = models.catalogue.recogniser?.model;
  const pool = createProcessPool<typeof recognise>(infrastructure, {
    name: 'speech recogniser',
    worker: new URL('./recogniser-worker.ts', import.meta.url),
    timeoutMs: 60_000,
    maxWaiting: 8,
  });

  return {
    // Whisper knows every one of Wordwren's languages.
    hears: () => model !== undefined,
    async recognise(samples, lang, signal) {
      if (!model) throw new ApiError('not_configured', 'There is no speech recogniser.');
      const folder = requireFolder(models.locate(model, RECOGNISER_FILES));
      return pool.run({ folder, samples, language: modelLanguageCode(lang) }, { signal });
    },
  };
}
