import createESpeak from '@echogarden/espeak-ng-emscripten';
import { escapeText } from 'entities';

import { toWav } from '../wav';

const WORDS_PER_MINUTE = 150;

const espeak = new (await createESpeak()).eSpeakNGWorker();

function selectVoice(voice: string): void {
  // eSpeak would otherwise carry on in the voice that it had before.
  if (espeak.set_voice(voice) !== 0) throw new Error(`eSpeak has no voice named ${voice}.`);
}

export function synthesise(text: string, voice: string): Uint8Array {
  selectVoice(voice);
  espeak.set_rate(WORDS_PER_MINUTE);
  const stretches: Int16Array[] = [];
  // This call reads its input as SSML, which the one for IPA does not.
  espeak.synthesize(escapeText(text), (samples) => void stretches.push(samples));
  return toWav(stretches, espeak.get_samplerate());
}

/** The text in IPA, with a space between words and `_` between phonemes. */
export function toIpa(text: string, voice: string): string {
  selectVoice(voice);
  return espeak.synthesize_ipa(text).ipa.trim().replace(/\s+/g, ' ');
}
