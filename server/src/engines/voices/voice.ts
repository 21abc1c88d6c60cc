import type { Language, Utterance } from '@wordwren/core';

export type SpeechRequest = Utterance & { background?: boolean; signal?: AbortSignal };

export type Voice = {
  name: 'voice-server' | 'piper' | 'espeak';
  speaks(lang: Language): boolean;
  /** Gives a WAV file, or throws an `ApiError`. */
  speak(request: SpeechRequest): Promise<Uint8Array>;
};
