import { readFile } from 'node:fs/promises';

import { z } from 'zod';

const voiceConfigSchema = z.object({
  phoneme_type: z.literal('espeak', 'needs a phonemiser other than eSpeak').optional(),
  espeak: z.object({ voice: z.string() }),
  phoneme_id_map: z.record(z.string(), z.array(z.int())),
  vowel_clusters: z.array(z.array(z.string())).nullish(),
  audio: z.object({ sample_rate: z.int().positive() }),
  inference: z.object({ noise_scale: z.number(), length_scale: z.number(), noise_w: z.number() }),
  num_speakers: z.int(),
  default_speaker_id: z.int().default(0),
});

export type VoiceConfig = z.infer<typeof voiceConfigSchema>;

export async function readVoiceConfig(modelFile: string): Promise<VoiceConfig> {
  return voiceConfigSchema.parse(JSON.parse(await readFile(`${modelFile}.json`, 'utf8')));
}
