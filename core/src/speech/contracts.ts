import { z } from 'zod';

import type { Contract } from '../contract';
import { languageSchema, type Language } from '../languages';
import { MAX_TEXT_LENGTH, userText } from '../text';

/** Says who spoke: `voice-server`, `piper` or `espeak`. */
export const SPEAKER_HEADER = 'x-speaker';
/** Is `true` when a better voice is on its way, so that the audio should be asked for again. */
export const STOPGAP_HEADER = 'x-stopgap';

export type Utterance = { text: string; lang: Language };

/** The reply is a WAV file. */
export const ttsContract = {
  method: 'post',
  path: '/tts',
  access: 'public',
  input: z.object({
    text: userText(MAX_TEXT_LENGTH),
    lang: languageSchema,
    /** Nobody is waiting to hear it, so other work goes first. */
    background: z.boolean().default(false),
  }),
  reply: 'file',
} satisfies Contract;
