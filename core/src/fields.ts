import { z } from 'zod';

export const idSchema = z.uuid().toLowerCase();

export const momentSchema = z.iso
  .datetime({ precision: 3 })
  .refine((moment) => moment >= '1900', 'is too far in the past');

/** Orders the versions of a field, in milliseconds of the server's time. */
export const stampSchema = z.int().min(0);
