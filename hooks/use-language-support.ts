import { languagesContract, type Language } from '@wordwren/core';

import { useApiQuery } from './use-api-query';

const FRESH_MS = 10 * 60_000;

type LanguageSupport = { speech: boolean; voiceInput: boolean; scan: boolean };

const UNTIL_KNOWN: LanguageSupport = { speech: true, voiceInput: true, scan: true };

/** What the server can do in a language. Screens hide the rest. */
export function useLanguageSupport(lang: Language): LanguageSupport {
  const { data } = useApiQuery(languagesContract, {}, { keepOffline: true, staleTime: FRESH_MS });
  return data?.languages.find(({ code }) => code === lang) ?? UNTIL_KNOWN;
}
