import { languageSchema, type Language } from '@wordwren/core';
import { APIError } from 'openai';

import { ApiError } from '../../http/api-error';
import type { Settings } from '../../settings';
import { connectByAddress } from '../openai-client';
import type { SpeechRequest, Voice } from './voice';
import { isWav } from './wav';

const TIMEOUT_MS = 15_000;
const DEFAULT_MODEL = 'tts-1';

function parseVoice(setting: string): [Language, string] {
  const [, code, voice] = /^([^=]+)=\s*(.+)$/.exec(setting) ?? [];
  const lang = languageSchema.safeParse(code).data;
  if (lang && voice) return [lang, voice];
  throw new Error(
    `Check the settings: VOICE_SERVER_VOICES takes pairs such as es=ef_dora, not "${setting}".`,
  );
}

function describeFailure(cause: unknown): string {
  if (!(cause instanceof APIError) || !cause.status) return 'The voice server cannot be reached.';
  if ([401, 403].includes(cause.status)) return 'The voice server refused VOICE_SERVER_KEY.';
  return `The voice server failed with status ${cause.status}.`;
}

/** Its API takes no language, so it speaks only those that the settings give a voice. */
export function createVoiceServer(settings: Settings, timeoutMs = TIMEOUT_MS): Voice | null {
  if (!settings.VOICE_SERVER_URL) return null;
  const voices = new Map(settings.VOICE_SERVER_VOICES?.map(parseVoice));
  const model = settings.VOICE_SERVER_MODEL ?? DEFAULT_MODEL;
  const client = connectByAddress(settings.VOICE_SERVER_URL, settings.VOICE_SERVER_KEY);

  async function fetchAudio({ text, lang, signal }: SpeechRequest): Promise<Buffer> {
    const deadline = AbortSignal.timeout(timeoutMs);
    try {
      const response = await client.audio.speech.create(
        { model, input: text, voice: voices.get(lang) ?? '', response_format: 'wav' },
        { signal: signal ? AbortSignal.any([signal, deadline]) : deadline },
      );
      return Buffer.from(await response.arrayBuffer());
    } catch (cause) {
      signal?.throwIfAborted();
      if (deadline.aborted)
        throw new ApiError('engine_timeout', 'The voice server took too long. Try again.');
      throw new ApiError('engine_failed', describeFailure(cause), { cause });
    }
  }

  return {
    name: 'voice-server',
    speaks: (lang) => voices.has(lang),
    async speak(request) {
      const audio = await fetchAudio(request);
      if (!isWav(audio)) throw new ApiError('engine_failed', 'The voice server sent no WAV audio.');
      return audio;
    },
  };
}
