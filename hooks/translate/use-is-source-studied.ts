import { studiedLanguage, type LanguagePair } from '@wordwren/core';

import { useProfile } from '@/hooks/use-profile';

/** Whether the user is translating out of the language that they study, rather than into it. */
export function useIsSourceStudied({ sourceLang, targetLang }: LanguagePair): boolean {
  return studiedLanguage(sourceLang, targetLang, useProfile()) === sourceLang;
}
