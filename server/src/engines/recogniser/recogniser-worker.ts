import type { AutomaticSpeechRecognitionPipeline } from '@huggingface/transformers';

import { loadPipeline } from '../models/load-pipeline';
import { SAMPLE_RATE } from './speech-check';

/** Enough for fast speech in scripts that take several tokens a letter. It stops a stuck model. */
const TOKENS_PER_SECOND = 40;
const WHISPER_MAX_TOKENS = 440;
const WHISPER_MAX_SAMPLES = SAMPLE_RATE * 30;
const LEAD_IN_SAMPLES = SAMPLE_RATE * 0.4;

type Job = { folder: string; samples: Float32Array; language: string };

let model: AutomaticSpeechRecognitionPipeline | undefined;

/** Whisper mishears words that start at the very first sample. */
function withLeadIn(samples: Float32Array): Float32Array {
  const audio = new Float32Array(Math.min(WHISPER_MAX_SAMPLES, LEAD_IN_SAMPLES + samples.length));
  audio.set(samples, audio.length - samples.length);
  return audio;
}

export default async function recognise({ folder, samples, language }: Job): Promise<string> {
  model ??= await loadPipeline('automatic-speech-recognition', folder);
  const seconds = Math.ceil(samples.length / SAMPLE_RATE);
  const { text } = await model(withLeadIn(samples), {
    language,
    task: 'transcribe',
    max_new_tokens: Math.min(WHISPER_MAX_TOKENS, seconds * TOKENS_PER_SECOND),
  });
  return text;
}
