import type { Language } from '@wordwren/core';

/** Starts the text with a capital if `model` starts with one. */
export function capitaliseLike(model: string, text: string, lang: Language): string {
  if (!/^\P{L}*\p{Lu}/u.test(model)) return text;
  return text.replace(/\p{L}/u, (letter) => letter.toLocaleUpperCase(lang));
}
