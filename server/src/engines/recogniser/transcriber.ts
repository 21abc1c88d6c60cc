import { hasStuckRepeat, type Language } from '@wordwren/core';

import { ApiError } from '../../http/api-error';
import type { Infrastructure } from '../../infrastructure';
import { createProcessPool } from '../process-pool';
import type decodeSpeech from './decoder-worker';
import type { Recogniser } from './recogniser';

/** How recognisers note sounds that are not speech: [Music], (coughs), *beep*, ♪. */
const SOUND_NOTE = /\[.*?\]|\(.*?\)|（.*?）|\*.*?\*|[♪♫]/gu;
/** A learner may well say a word a few times over, but not this often. */
const STUCK_REPEATS = 6;

/** Takes an m4a, webm or wav file to its words. Silence gives empty text. */
export type Transcriber = (
  bytes: Uint8Array,
  lang: Language,
  signal: AbortSignal,
) => Promise<string>;

function spokenWords(transcript: string): string {
  const words = transcript.replace(SOUND_NOTE, ' ').replace(/\s+/g, ' ').trim();
  if (hasStuckRepeat(words, STUCK_REPEATS))
    throw new ApiError('engine_failed', 'The recording was not understood. Try again.');
  return /[\p{L}\p{N}]/u.test(words) ? words : '';
}

export function createTranscriber(
  dependencies: Pick<Infrastructure, 'log' | 'onClose'> & { recogniser: Recogniser },
): Transcriber {
  const { recogniser } = dependencies;
  const decoder = createProcessPool<typeof decodeSpeech>(dependencies, {
    name: 'audio decoder',
    worker: new URL('./decoder-worker.ts', import.meta.url),
    timeoutMs: 30_000,
    maxWaiting: 16,
  });

  return async (bytes, lang, signal) => {
    if (!recogniser.hears(lang))
      throw new ApiError('unsupported_language', 'There is no voice input for this language.');
    const speech = await decoder.run(bytes, { signal });
    return speech ? spokenWords(await recogniser.recognise(speech, lang, signal)) : '';
  };
}
