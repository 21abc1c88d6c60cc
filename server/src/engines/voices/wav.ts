import wavefile from 'wavefile';

/** Joins stretches of 16-bit mono sound into one WAV file. */
export function toWav(stretches: Int16Array[], sampleRate: number): Uint8Array {
  const samples = new Int16Array(stretches.reduce((total, { length }) => total + length, 0));
  let offset = 0;
  for (const stretch of stretches) {
    samples.set(stretch, offset);
    offset += stretch.length;
  }
  const wav = new wavefile.WaveFile();
  wav.fromScratch(1, sampleRate, '16', samples);
  return wav.toBuffer();
}

export function isWav(bytes: Buffer): boolean {
  return /^RIFF.{4}WAVE/s.test(bytes.toString('latin1', 0, 12));
}
