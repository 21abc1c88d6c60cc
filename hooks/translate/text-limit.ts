import { codePointCount, MAX_TEXT_LENGTH } from '@wordwren/core';

/** A flag, or a character with its marks, skin tone and the emoji joined to it. */
const WHOLE_CHARACTER = /[\u{1F1E6}-\u{1F1FF}]{2}|.(?:[\p{M}\u{1F3FB}-\u{1F3FF}]|\u200D.)*/gsu;

/** The length as the server counts it. */
export function countedLength(text: string): number {
  return codePointCount(text.normalize('NFC'));
}

/** As much of the text as can be translated at once. Text within the limit is left as it is. */
export function cutToLimit(text: string): string {
  let length = 0;
  for (const character of text.matchAll(WHOLE_CHARACTER)) {
    length += countedLength(character[0]);
    if (length > MAX_TEXT_LENGTH) return text.slice(0, character.index);
  }
  return text;
}
