import { z } from 'zod';

import { MAX_TEXT_LENGTH } from '../text';

/** A translation from Chinese can be several times as long as its source. */
export const MAX_TRANSLATION_LENGTH = 8 * MAX_TEXT_LENGTH;

export const idSchema = z.uuid().toLowerCase();

export const momentSchema = z.iso
  .datetime({ precision: 3 })
  .refine((moment) => moment >= '1900', 'is too far in the past');

/** Orders the versions of a field, in milliseconds of the server's time. */
export const stampSchema = z.int().min(0);
