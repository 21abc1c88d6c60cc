import { MAX_RECORDING_SECONDS } from '@wordwren/core';

import { ApiError } from '../../http/api-error';
import { convertAudio } from './ffmpeg';
import { hasSpeech, SAMPLE_RATE } from './speech-check';

/** A recorder stops a moment after its timer does. */
const REFUSED_FROM_SECONDS = MAX_RECORDING_SECONDS + 2;

// prettier-ignore
const TO_MONO_SAMPLES = [
  '-t', `${REFUSED_FROM_SECONDS + 1}`, '-ac', '1', '-ar', `${SAMPLE_RATE}`, '-f', 'f32le',
];

/** A recording's samples, or null if nobody speaks in it. */
export default async function decodeSpeech(bytes: Uint8Array): Promise<Float32Array | null> {
  const decoded = await convertAudio(bytes, TO_MONO_SAMPLES);
  if (!decoded)
    throw new ApiError('unreadable_media', 'The recording is not a whole m4a, webm or wav file.');
  const samples = new Float32Array(decoded.buffer);
  if (samples.length >= REFUSED_FROM_SECONDS * SAMPLE_RATE)
    throw new ApiError('too_large', `The recording is over ${MAX_RECORDING_SECONDS} seconds long.`);
  return hasSpeech(samples) ? samples.slice(0, MAX_RECORDING_SECONDS * SAMPLE_RATE) : null;
}
