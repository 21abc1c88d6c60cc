import type { Language } from '@wordwren/core';

const MAX_ACRONYM_LENGTH = 5;

/** Starts the text with a capital if `model` starts with one. */
export function capitaliseLike(model: string, text: string, lang: Language): string {
  if (!/^\P{L}*\p{Lu}/u.test(model)) return text;
  return text.replace(/\p{L}/u, (letter) => letter.toLocaleUpperCase(lang));
}

/** Writes a text that is all capitals, as signs are, the usual way. Codes such as B12 stay. */
export function withoutShouting(text: string, lang: Language): string {
  const capitals = text.match(/\p{Lu}/gu)?.length ?? 0;
  if (capitals <= MAX_ACRONYM_LENGTH || /(?!ß)[\p{Ll}\p{Lo}]/u.test(text)) return text;
  const lowered = text.replace(/\S+/g, (word) =>
    /\d/.test(word) ? word : word.toLocaleLowerCase(lang),
  );
  return capitaliseLike(text, lowered, lang);
}
