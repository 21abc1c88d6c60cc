export const SAMPLE_RATE = 16_000;

const FRAME_LENGTH = SAMPLE_RATE * 0.02;
const SHORTEST_PITCH_PERIOD = SAMPLE_RATE / 500;
const LONGEST_PITCH_PERIOD = SAMPLE_RATE / 64;
const QUIETEST_SPEECH = 0.002;
const RISE_OVER_BACKGROUND = 1.5;
const MAX_APERIODICITY = 0.35;
const MIN_VOICED_FRAMES = 4;

function loudness(frame: Float32Array): number {
  return Math.sqrt(frame.reduce((sum, sample) => sum + sample ** 2, 0) / frame.length);
}

function differenceAtLag(samples: Float32Array, lag: number): number {
  let sum = 0;
  for (let index = 0; index < FRAME_LENGTH; index += 1) {
    sum += ((samples[index] ?? 0) - (samples[index + lag] ?? 0)) ** 2;
  }
  return sum;
}

/** The YIN test: a voice nearly repeats itself after one pitch period, and noise does not. */
function startsVoiced(samples: Float32Array): boolean {
  let total = 0;
  for (let lag = 1; lag <= LONGEST_PITCH_PERIOD; lag += 1) {
    const difference = differenceAtLag(samples, lag);
    total += difference;
    if (lag >= SHORTEST_PITCH_PERIOD && difference < (MAX_APERIODICITY * total) / lag) return true;
  }
  return false;
}

/** Whether a voice rises above the background. Whisper makes up words for silence and noise. */
export function hasSpeech(samples: Float32Array): boolean {
  const frames = Array.from({ length: Math.floor(samples.length / FRAME_LENGTH) }, (_, index) => {
    const start = index * FRAME_LENGTH;
    return { start, level: loudness(samples.subarray(start, start + FRAME_LENGTH)) };
  });
  const levels = frames.map(({ level }) => level).sort((a, b) => a - b);
  const background = levels[Math.floor(levels.length / 10)] ?? 0;
  const threshold = Math.max(QUIETEST_SPEECH, background * RISE_OVER_BACKGROUND);

  let voicedFrames = 0;
  for (const { start, level } of frames) {
    if (level > threshold && startsVoiced(samples.subarray(start))) voicedFrames += 1;
    if (voicedFrames >= MIN_VOICED_FRAMES) return true;
  }
  return false;
}
