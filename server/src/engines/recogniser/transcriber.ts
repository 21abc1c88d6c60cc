import { hasSomethingToSay, hasStuckRepeat, type Language } from '@wordwren/core';

import { ApiError } from '../../http/api-error';
import { inUsualScript } from '../../words/usual-script';
import type { AudioDecoder } from './audio-decoder';
import type { Recogniser } from './recogniser';

/** How recognisers note sounds that are not speech: [Music], (coughs), *beep*, ♪. */
const SOUND_NOTE = /\[.*?\]|\(.*?\)|（.*?）|\*.*?\*|[♪♫]/gu;
/** A learner may well say a word a few times over, but not this often. */
const STUCK_REPEATS = 6;

function spokenWords(transcript: string): string {
  const words = transcript.replace(SOUND_NOTE, ' ').replace(/\s+/g, ' ').trim();
  if (hasStuckRepeat(words, STUCK_REPEATS))
    throw new ApiError('engine_failed', 'The recording was not understood. Try again.');
  return hasSomethingToSay(words) ? words : '';
}

/** Takes an m4a, webm or wav file to its words. Silence gives empty text. */
export async function transcribe(
  { audioDecoder, recogniser }: { audioDecoder: AudioDecoder; recogniser: Recogniser },
  { bytes, lang, signal }: { bytes: Uint8Array; lang: Language; signal: AbortSignal },
): Promise<string> {
  if (!recogniser.hears(lang))
    throw new ApiError('unsupported_language', 'There is no voice input for this language.');
  const speech = await audioDecoder.run(bytes, { signal });
  if (!speech) return '';
  return inUsualScript(spokenWords(await recogniser.recognise(speech, lang, signal)), lang);
}
