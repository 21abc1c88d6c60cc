import { z } from 'zod';

import { MODEL_ROUTE_TIMEOUT_MS, type Contract } from '../contract';
import { languageSchema } from '../languages';

/** A photo is read at this size, so the app sends none larger. */
export const SCAN_LONG_SIDE = 1600;

const MAX_PHOTO_BYTES = 16 * 1024 * 1024;

/** In pixels of the photo when it stands upright. */
const boxSchema = z.object({ x: z.number(), y: z.number(), width: z.number(), height: z.number() });
export type Box = z.infer<typeof boxSchema>;

const textBlockSchema = z.object({ text: z.string(), box: boxSchema });
export type TextBlock = z.infer<typeof textBlockSchema>;

const scanSchema = z.object({
  width: z.number(),
  height: z.number(),
  blocks: z.array(textBlockSchema),
});
export type Scan = z.infer<typeof scanSchema>;

export const scanContract = {
  method: 'post',
  path: '/scan',
  access: 'pro',
  input: z.object({ lang: languageSchema }),
  upload: true,
  maxBodyBytes: MAX_PHOTO_BYTES,
  timeoutMs: MODEL_ROUTE_TIMEOUT_MS,
  reply: scanSchema,
} satisfies Contract;
