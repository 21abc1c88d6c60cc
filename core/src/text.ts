import { z } from 'zod';

/** The most code points that are translated or spoken at once. */
export const MAX_TEXT_LENGTH = 2000;
/** A translation from Chinese can be several times as long as its source. */
export const MAX_TRANSLATION_LENGTH = 8 * MAX_TEXT_LENGTH;

// PostgreSQL can store neither NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\p{Surrogate}]/gu;
// The time to normalise a run of marks grows with its square. No language needs over 30.
const PILE_OF_MARKS = /[\p{M}\0\p{Surrogate}]{31}/u;

export function codePointCount(text: string): number {
  return Array.from(text).length;
}

export function hasSomethingToSay(text: string): boolean {
  return /[\p{L}\p{N}]/u.test(text);
}

/** The form in which users' text is sent and stored. */
export function cleanText(text: string): string {
  return text.replace(UNSTORABLE, '').normalize('NFC').trim();
}

/** Text from a user: cleaned, not empty, and at most `maxLength` code points. */
export function userText(maxLength: number): z.ZodString {
  return z
    .string()
    .refine((text) => !PILE_OF_MARKS.test(text), {
      error: 'has too many marks on one letter',
      abort: true,
    })
    .overwrite(cleanText)
    .min(1, 'must not be empty')
    .refine(
      (text) => text.length <= maxLength || codePointCount(text) <= maxLength,
      `must be at most ${maxLength} characters`,
    );
}
