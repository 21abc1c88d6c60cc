import {
  couldBeHeadword,
  scriptOf,
  type Language,
  type Script,
  type TranslationQuery,
} from '@wordwren/core';

import type { Dictionary } from '../dictionary/dictionary';

/** Unicode has the other scripts under their own codes. */
const UNICODE_SCRIPTS: Partial<Record<Script, string[]>> = {
  Hans: ['Han'],
  Jpan: ['Han', 'Hiragana', 'Katakana'],
  Kore: ['Hangul'],
};

function hasLettersOf(text: string, lang: Language): boolean {
  const scripts = UNICODE_SCRIPTS[scriptOf(lang)] ?? [scriptOf(lang)];
  return scripts.some((script) => new RegExp(`\\p{Script=${script}}`, 'u').test(text));
}

/** Latin letters prove nothing, since people type every language in them. */
function isInTargetScript({ text, sourceLang, targetLang }: TranslationQuery): boolean {
  return (
    scriptOf(targetLang) !== 'Latn' &&
    hasLettersOf(text, targetLang) &&
    !hasLettersOf(text, sourceLang)
  );
}

/** Whether the text belongs to the language that it was to be translated into. */
export async function isWrongDirection(
  dictionary: Dictionary,
  query: TranslationQuery,
): Promise<boolean> {
  const { text, sourceLang, targetLang } = query;
  if (isInTargetScript(query)) return true;
  if (!couldBeHeadword(text)) return false;
  return (await dictionary.knows(text, targetLang)) && !(await dictionary.knows(text, sourceLang));
}
