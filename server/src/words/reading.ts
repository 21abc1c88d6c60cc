import type { Language } from '@wordwren/core';
import { pinyin } from 'pinyin-pro';
import { transliterate } from 'transliteration';

const ROMANISERS: Partial<Record<Language, (text: string) => string | Promise<string>>> = {
  zh: (text) => pinyin(text, { nonZh: 'consecutive' }),
  ru: (text) => transliterate(text),
};

/** How a text in another script sounds, in Latin letters, where its spelling tells that. */
export async function readingOf(text: string, lang: Language): Promise<string | undefined> {
  return ROMANISERS[lang]?.(text);
}
