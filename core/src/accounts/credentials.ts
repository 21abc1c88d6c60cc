import { z } from 'zod';

export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 128;
export const CODE_DIGITS = 6;
export const CODE_MINUTES = 10;

const MAX_EMAIL_LENGTH = 254;
/** Checked first, since normalising a long run of marks is slow. */
const MAX_TYPED_LENGTH = 1024;
const INVISIBLE_MARKS = /\p{Cf}/gu;

/** Keyboards differ in width and Unicode form; what the user meant does not. */
const typed = z.string().max(MAX_TYPED_LENGTH, { abort: true }).normalize('NFKC');

export const emailSchema = typed
  .overwrite((text) => text.replace(INVISIBLE_MARKS, ''))
  .trim()
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH, `must be at most ${MAX_EMAIL_LENGTH} characters`)
  .pipe(z.email('is not an e-mail address'));

export const passwordSchema = typed
  .min(1, 'must not be empty')
  .max(MAX_PASSWORD_LENGTH, `must be at most ${MAX_PASSWORD_LENGTH} characters`);

export const newPasswordSchema = passwordSchema.min(
  MIN_PASSWORD_LENGTH,
  `must be at least ${MIN_PASSWORD_LENGTH} characters`,
);

export const signInCodeSchema = typed
  .overwrite((text) => text.replace(/[\s\p{Cf}-]/gu, ''))
  .regex(new RegExp(`^\\d{${CODE_DIGITS}}$`), `must be ${CODE_DIGITS} digits`);
