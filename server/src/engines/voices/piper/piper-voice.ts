import { join } from 'node:path';

import type { Language } from '@wordwren/core';
import { addMinutes } from 'date-fns';

import { ApiError } from '../../../http/api-error';
import type { Infrastructure } from '../../../infrastructure';
import { requireFolder, type ModelStore } from '../../models/model-store';
import { createProcessPool } from '../../process-pool';
import { respell } from '../espeak/respell';
import type { Voice } from '../voice';
import type speakInWorker from './piper-worker';

const LOADED_VOICES = 4;
const LOADED_BACKGROUND_VOICES = 2;
const RETRY_BROKEN_VOICE_AFTER_MINUTES = 5;

export function createPiperVoice(
  host: Pick<Infrastructure, 'log' | 'clock' | 'onClose'>,
  models: ModelStore,
): Voice {
  const createPool = (maxProcesses: number) =>
    createProcessPool<typeof speakInWorker>(host, {
      name: 'natural voice',
      worker: new URL('./piper-worker.ts', import.meta.url),
      timeoutMs: 120_000,
      maxWaiting: 16,
      maxProcesses,
    });
  // Background work has processes of its own, so a listener never queues behind it.
  const listeners = createPool(LOADED_VOICES);
  const prefetches = createPool(LOADED_BACKGROUND_VOICES);
  const brokenUntil = new Map<Language, Date>();

  function requireModelFile(lang: Language): string {
    const voice = models.catalogue.voices[lang];
    const retryAt = brokenUntil.get(lang);
    if (!voice || (retryAt && retryAt > host.clock.now()))
      throw new ApiError('engine_failed', 'This voice cannot be loaded.');
    const status = models.locate(voice.model, [voice.file, `${voice.file}.json`]);
    return join(requireFolder(status), voice.file);
  }

  return {
    name: 'piper',
    speaks: (lang) => lang in models.catalogue.voices,
    async speak({ text, lang, background = false, signal }) {
      const modelFile = requireModelFile(lang);
      const job = { text: await respell(text, lang), lang, background, modelFile };
      try {
        return await (background ? prefetches : listeners).run(job, { signal, model: lang });
      } catch (error) {
        if (error instanceof ApiError && error.code === 'engine_failed') {
          host.log.warn({ error, lang }, 'A voice failed, so eSpeak speaks its language for now');
          brokenUntil.set(lang, addMinutes(host.clock.now(), RETRY_BROKEN_VOICE_AFTER_MINUTES));
        }
        throw error;
      }
    },
  };
}
