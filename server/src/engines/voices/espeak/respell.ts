import type { Language } from '@wordwren/core';

import { tokeniseJapanese } from '../../../words/japanese';

async function toSpokenKana(text: string): Promise<string> {
  const tokens = await tokeniseJapanese(text.normalize('NFKC'));
  return tokens.map((token) => token.pronunciation ?? token.surface_form).join('');
}

/** eSpeak cannot read kanji, and spells out Hebrew vowel points. */
export async function respell(text: string, lang: Language): Promise<string> {
  if (lang === 'ja') return toSpokenKana(text);
  return lang === 'he' ? text.replace(/\p{Mn}/gu, '') : text;
}
