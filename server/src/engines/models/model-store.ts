import { existsSync } from 'node:fs';
import { join, resolve } from 'node:path';

import { addMinutes } from 'date-fns';
import PQueue from 'p-queue';

import { ApiError } from '../../http/api-error';
import type { Infrastructure } from '../../infrastructure';
import { readCatalogue, type Catalogue } from './catalogue';
import { downloadModel } from './download';

const MODEL_HUB_URL = 'https://huggingface.co';
const PARALLEL_DOWNLOADS = 3;
const RETRY_DOWNLOAD_AFTER_MINUTES = 5;
const LOADING_RETRY_SECONDS = 2;

/** `missing` means that `MODELS_DIR` lacks a file, which no download will bring. */
type ModelStatus = { state: 'ready'; folder: string } | { state: 'loading' | 'failed' | 'missing' };

/** The catalogue of models, and their weights on disk. */
export type ModelStore = {
  catalogue: Catalogue;
  /** Answers at once. Files that are not on disk start to download in the background. */
  locate(model: string, files: string[]): ModelStatus;
};

/** The folder of a model that is ready, or the error that tells a caller why it is not. */
export function requireFolder(status: ModelStatus): string {
  switch (status.state) {
    case 'ready':
      return status.folder;
    case 'loading':
      throw new ApiError('engine_loading', 'The model is downloading. Try again shortly.', {
        retryAfterSeconds: LOADING_RETRY_SECONDS,
      });
    case 'failed':
      throw new ApiError('download_failed', 'The model could not be downloaded. Try again later.');
    case 'missing':
      throw new ApiError('not_configured', "The model's files are missing from MODELS_DIR.");
  }
}

export function createModelStore(
  { settings, log, clock, onClose }: Pick<Infrastructure, 'settings' | 'log' | 'clock' | 'onClose'>,
  hubUrl = MODEL_HUB_URL,
): ModelStore {
  const root = resolve(settings.MODELS_DIR ?? join(settings.DATA_DIR, 'models'));
  const downloads = new PQueue({ concurrency: PARALLEL_DOWNLOADS });
  const closing = new AbortController();
  const known = new Map<string, ModelStatus & { retryAt?: Date }>();

  onClose(() => {
    closing.abort();
    return downloads.onIdle();
  });

  async function download(key: string, model: string, files: string[]): Promise<void> {
    const folder = join(root, model);
    log.info({ model }, 'Downloading a model');
    try {
      await downloadModel({
        modelUrl: `${hubUrl}/${model}`,
        files,
        folder,
        signal: closing.signal,
      });
      known.set(key, { state: 'ready', folder });
      log.info({ model }, 'A model is ready');
    } catch (error) {
      const retryAt = addMinutes(clock.now(), RETRY_DOWNLOAD_AFTER_MINUTES);
      known.set(key, { state: 'failed', retryAt });
      if (!closing.signal.aborted) log.warn({ error, model }, 'A model could not be downloaded');
    }
  }

  function statusOnDisk(model: string, files: string[]): ModelStatus {
    const folder = join(root, model);
    if (files.every((file) => existsSync(join(folder, file)))) return { state: 'ready', folder };
    return { state: settings.MODELS_DIR ? 'missing' : 'loading' };
  }

  return {
    catalogue: readCatalogue(settings.MODELS_DIR),
    locate(model, files) {
      const key = [model, ...files].join('\n');
      const last = known.get(key);
      if (last && !(last.retryAt && last.retryAt <= clock.now())) return last;

      const status = statusOnDisk(model, files);
      if (status.state !== 'missing') known.set(key, status);
      if (status.state === 'loading') void downloads.add(() => download(key, model, files));
      return status;
    },
  };
}
