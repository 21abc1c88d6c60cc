import { ApiError } from '../../http/api-error';
import type { Infrastructure } from '../../infrastructure';
import { requireFolder, type ModelStore } from '../models/model-store';
import { TRANSFORMER_FILES } from '../models/transformer-model';
import { createProcessPool } from '../process-pool';
import { modelRoute } from './model-route';
import type { Translator } from './translator';
import type translateBatch from './translator-worker';

const MAX_LOADED_MODELS = 4;

export function createEmbeddedTranslator(
  infrastructure: Pick<Infrastructure, 'log' | 'onClose'>,
  models: ModelStore,
): Translator {
  const pool = createProcessPool<typeof translateBatch>(infrastructure, {
    name: 'translator',
    worker: new URL('./translator-worker.ts', import.meta.url),
    timeoutMs: 60_000,
    maxWaiting: 16,
    maxProcesses: MAX_LOADED_MODELS,
  });

  return {
    engineFor(pair) {
      // Every model is located before any is required, so that two download side by side.
      const steps = modelRoute(models.catalogue, pair)
        .map((step) => ({ step, status: models.locate(step.model, TRANSFORMER_FILES) }))
        .map(({ step, status }) => ({ ...step, folder: requireFolder(status) }));
      if (steps.length === 0)
        throw new ApiError(
          'no_translation',
          'No dictionary has this text, and no model translates between these languages.',
        );

      return {
        origin: 'embedded-model',
        async translate(sentences, signal) {
          let texts = sentences;
          for (const step of steps) {
            texts = await pool.run({ ...step, texts }, { signal, model: step.model });
          }
          return texts;
        },
      };
    },
  };
}
