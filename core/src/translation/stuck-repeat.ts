const LETTER = String.raw`[\p{L}\p{M}]`;

/** Whether a word, phrase or run of letters comes `times` times in a row, as from a stuck model. */
export function hasStuckRepeat(text: string, times = 3): boolean {
  const again = `{${times - 1}}`;
  const words = String.raw`(?<!${LETTER})(\p{L}.{0,80}?)(?:[\s\p{P}]{1,3}\1)${again}(?!${LETTER})`;
  const unspaced = String.raw`(${LETTER}{2,30}?)\2${again}`;
  return new RegExp(`${words}|${unspaced}`, 'u').test(text.toLowerCase());
}
