import createESpeak from '@echogarden/espeak-ng-emscripten';
import wavefile from 'wavefile';

import { convertAudio } from '../../server/src/engines/recogniser/ffmpeg';

export const RECORDING_RATE = 22_050;

/** As phones record m4a, and as browsers stream webm. */
const FORMATS = {
  wav: ['-f', 'wav'],
  'streamed wav': ['-seekable', '0', '-f', 'wav'],
  m4a: ['-ar', '44100', '-ac', '2', '-c:a', 'aac', '-f', 'ipod'],
  webm: ['-ar', '48000', '-c:a', 'libopus', '-live', '1', '-f', 'webm'],
};

let espeak;

/** The 16-bit samples of a synthetic voice that says the text. */
export async function spokenSamples(text: string, voice: string) {
  espeak ??= new (await createESpeak()).eSpeakNGWorker();
  espeak.set_voice(voice);
  const chunks = [];
  espeak.synthesize(text, (chunk) => void chunks.push(Array.from(chunk)));
  return chunks.flat();
}

export function silence(seconds: number) {
  return new Array(seconds * RECORDING_RATE).fill(0);
}

/** Seeded white noise. */
export function noise(seconds: number, peak: number) {
  let state = 1;
  return silence(seconds).map(() => {
    state = (state * 48_271) % 2_147_483_647;
    return Math.round((state / 2 ** 30 - 1) * peak);
  });
}

export async function recordingOf(samples: number[], format: keyof typeof FORMATS = 'wav') {
  const wav = new wavefile.WaveFile();
  wav.fromScratch(1, RECORDING_RATE, '16', samples);
  return Buffer.from(await convertAudio(wav.toBuffer(), FORMATS[format]));
}
