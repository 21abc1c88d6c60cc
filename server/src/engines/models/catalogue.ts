import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

import { LANGUAGES } from '@wordwren/core';
import { z } from 'zod';

const DEFAULT_CATALOGUE_DIR = fileURLToPath(new URL('../../../data', import.meta.url));

const languageCode = z.enum(LANGUAGES);
const pairKey = z.union([z.literal('*'), z.templateLiteral([languageCode, '-', languageCode])]);
const model = z.string().min(1);

const catalogueSchema = z.strictObject({
  translators: z
    .partialRecord(pairKey, z.strictObject({ model, prefix: z.string().default('') }))
    .default({}),
  recogniser: z.strictObject({ model }).optional(),
  voices: z.partialRecord(languageCode, z.object({ model, file: z.string().min(1) })).default({}),
});

/** Which model serves what. */
export type Catalogue = z.infer<typeof catalogueSchema>;

export function readCatalogue(folder = DEFAULT_CATALOGUE_DIR): Catalogue {
  const file = join(folder, 'models.json');
  try {
    return catalogueSchema.parse(JSON.parse(readFileSync(file, 'utf8')));
  } catch (cause) {
    const fault = cause instanceof z.ZodError ? z.prettifyError(cause) : (cause as Error).message;
    throw new Error(`Check ${file}: ${fault}`, { cause });
  }
}
