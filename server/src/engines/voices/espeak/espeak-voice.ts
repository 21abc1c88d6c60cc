import type { Language } from '@wordwren/core';

import type { Infrastructure } from '../../../infrastructure';
import { createProcessPool } from '../../process-pool';
import type { Voice } from '../voice';
import type speakInWorker from './espeak-worker';
import { respell } from './respell';

/** eSpeak has no Filipino, and garbles Thai. */
const UNSPOKEN_LANGUAGES: Language[] = ['tl', 'th'];
const VOICE_NAMES: Partial<Record<Language, string>> = { en: 'en-us', pt: 'pt-br', zh: 'cmn' };

export function createEspeakVoice(host: Pick<Infrastructure, 'log' | 'onClose'>): Voice {
  const pool = createProcessPool<typeof speakInWorker>(host, {
    name: 'voice',
    worker: new URL('./espeak-worker.ts', import.meta.url),
    timeoutMs: 30_000,
    maxWaiting: 64,
  });

  return {
    name: 'espeak',
    speaks: (lang) => !UNSPOKEN_LANGUAGES.includes(lang),
    async speak({ text, lang, signal }) {
      const voice = VOICE_NAMES[lang] ?? lang;
      return pool.run({ text: await respell(text, lang), voice }, { signal });
    },
  };
}
