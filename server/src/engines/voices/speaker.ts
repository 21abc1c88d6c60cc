import { hasSomethingToSay, type Language } from '@wordwren/core';
import { LRUCache } from 'lru-cache';

import { ApiError } from '../../http/api-error';
import type { Infrastructure } from '../../infrastructure';
import type { ModelStore } from '../models/model-store';
import { createEspeakVoice } from './espeak/espeak-voice';
import { createPiperVoice } from './piper/piper-voice';
import { toSpeakable } from './speakable';
import type { SpeechRequest, Voice } from './voice';
import { createVoiceServer } from './voice-server';

const MAX_CACHE_BYTES = 128 * 1024 * 1024;

type Speech = { wav: Uint8Array; spokenBy: Voice['name']; isStopgap: boolean };

export type Speaker = {
  speaks(lang: Language): boolean;
  speak(request: SpeechRequest): Promise<Speech>;
};

/** The first voice that has the language speaks it. eSpeak fills in whenever Piper cannot. */
export function createSpeaker(
  host: Pick<Infrastructure, 'settings' | 'log' | 'clock' | 'onClose'>,
  models: ModelStore,
): Speaker {
  const piper = createPiperVoice(host, models);
  const espeak = createEspeakVoice(host);
  const voices = [createVoiceServer(host.settings), piper, espeak];
  const voiceFor = (lang: Language) => voices.find((voice) => voice?.speaks(lang));
  const cache = new LRUCache<string, Uint8Array>({
    maxSize: MAX_CACHE_BYTES,
    sizeCalculation: (wav, key) => wav.length + key.length,
  });

  async function speakAs(voice: Voice, request: SpeechRequest): Promise<Speech> {
    // The key names the voice, so stopgap audio is never served in place of a better one.
    const key = `${voice.name} ${request.lang} ${request.text}`;
    const wav = cache.get(key) ?? (await voice.speak(request));
    cache.set(key, wav);
    return { wav, spokenBy: voice.name, isStopgap: false };
  }

  return {
    speaks: (lang) => Boolean(voiceFor(lang)),
    async speak(asked) {
      const request = { ...asked, text: toSpeakable(asked.text) };
      const voice = voiceFor(request.lang);
      if (!voice)
        throw new ApiError('unsupported_language', 'There is no voice for this language.');
      if (!hasSomethingToSay(request.text))
        throw new ApiError('invalid_request', 'text: has nothing to say');
      try {
        return await speakAs(voice, request);
      } catch (error) {
        if (voice !== piper) throw error;
        return { ...(await speakAs(espeak, request)), isStopgap: true };
      }
    },
  };
}
