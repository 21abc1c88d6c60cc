import type { Language } from '@wordwren/core';

import { tokeniseJapanese } from '../../../words/japanese';

/** eSpeak cannot read kanji, and does not know that the particle は is said as わ. */
async function toSpokenKana(text: string): Promise<string> {
  const tokens = await tokeniseJapanese(text.normalize('NFKC'));
  return tokens.map((token) => token.pronunciation ?? token.surface_form).join('');
}

/** eSpeak would spell them out. */
function withoutVowelPoints(text: string): string {
  return text.replace(/\p{Mn}/gu, '');
}

/** Normalising splits these three letters from their dots, and eSpeak then loses the next vowel. */
function joinNuktas(text: string): string {
  return text
    .replaceAll('ড\u09BC', '\u09DC')
    .replaceAll('ঢ\u09BC', '\u09DD')
    .replaceAll('য\u09BC', '\u09DF');
}

const RESPELLINGS: Partial<Record<Language, (text: string) => string | Promise<string>>> = {
  ja: toSpokenKana,
  he: withoutVowelPoints,
  bn: joinNuktas,
};

/** The text in a spelling that eSpeak reads correctly. */
export async function respell(text: string, lang: Language): Promise<string> {
  return RESPELLINGS[lang]?.(text) ?? text;
}
