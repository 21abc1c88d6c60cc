import { availableParallelism, constants, setPriority } from 'node:os';

import { hasSomethingToSay, type Utterance } from '@wordwren/core';
import { InferenceSession, Tensor } from 'onnxruntime-node';

import { splitSentences } from '../../../words/split-sentences';
import { toWav } from '../wav';
import { toPhonemeIds } from './phonemes';
import { readVoiceConfig, type VoiceConfig } from './voice-config';

const MAX_THREADS = 2;
const MAX_SENTENCE_LENGTH = 250;
const SENTENCE_PAUSE_SECONDS = 0.2;
const PEAK_AMPLITUDE = 29_000;
/** Keeps near silence from being turned up into noise. */
const QUIETEST_PEAK = 0.01;

type Job = Utterance & { modelFile: string; background: boolean };
type LoadedVoice = { config: VoiceConfig; session: InferenceSession };

/** A process serves one voice. */
let voice: LoadedVoice | undefined;

async function loadVoice({ modelFile, background }: Job): Promise<LoadedVoice> {
  const config = await readVoiceConfig(modelFile);
  const session = await InferenceSession.create(modelFile, {
    intraOpNumThreads: background ? 1 : Math.min(MAX_THREADS, availableParallelism()),
    // Idle threads would otherwise spin on cores that the other engines need.
    extra: { session: { intra_op: { allow_spinning: '0' } } },
  });
  if (background) setPriority(constants.priority.PRIORITY_LOW);
  return { config, session };
}

async function speakSentence(
  sentence: string,
  { config, session }: LoadedVoice,
): Promise<Int16Array> {
  const ids = toPhonemeIds(sentence, config);
  const { noise_scale, length_scale, noise_w } = config.inference;
  const { output } = await session.run({
    input: new Tensor('int64', ids, [1, ids.length]),
    input_lengths: new Tensor('int64', [ids.length]),
    scales: new Tensor('float32', [noise_scale, length_scale, noise_w]),
    ...(config.num_speakers > 1 && { sid: new Tensor('int64', [config.default_speaker_id]) }),
  });
  return toFullVolume(output?.data as Float32Array);
}

function toFullVolume(samples: Float32Array): Int16Array {
  const peak = samples.reduce(
    (highest, sample) => Math.max(highest, Math.abs(sample)),
    QUIETEST_PEAK,
  );
  return new Int16Array(samples.map((sample) => (sample * PEAK_AMPLITUDE) / peak));
}

export default async function speak(job: Job): Promise<Uint8Array> {
  voice ??= await loadVoice(job);
  const sampleRate = voice.config.audio.sample_rate;
  const pause = new Int16Array(sampleRate * SENTENCE_PAUSE_SECONDS);
  const sentences = splitSentences(job.text, job.lang, MAX_SENTENCE_LENGTH);
  const stretches: Int16Array[] = [];
  for (const sentence of sentences.filter(hasSomethingToSay)) {
    if (stretches.length > 0) stretches.push(pause);
    stretches.push(await speakSentence(sentence, voice));
  }
  return toWav(stretches, sampleRate);
}
