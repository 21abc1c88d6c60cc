import {
  couldBeHeadword,
  lexicalContract,
  translateContract,
  type Entry,
  type Translation,
  type TranslationQuery,
} from '@wordwren/core';

import { useApiQuery } from '@/hooks/use-api-query';
import { useOnline } from '@/hooks/use-online';
import { failedWith } from '@/services/api/api';

export type Answer = {
  query: TranslationQuery;
  translation: Translation | undefined;
  /** Empty until they arrive, and if they never do: the translation does not wait for them. */
  entries: Entry[];
  error: Error | null;
  isLoading: boolean;
  isWaitingForEngine: boolean;
  retry(): void;
};

/** What the server says about a text. A reply is kept under its own query, so none can overtake. */
export function useAnswer(query: TranslationQuery): Answer {
  const { text, sourceLang, targetLang } = query;
  const enabled = useOnline() && text !== '';

  const { data, error, isLoading, failureReason, refetch } = useApiQuery(translateContract, query, {
    enabled,
    staleTime: Infinity,
  });
  const lexical = useApiQuery(
    lexicalContract,
    { word: text, lang: sourceLang, targetLang },
    { enabled: enabled && couldBeHeadword(text) },
  );

  return {
    query,
    translation: data,
    entries: lexical.data?.entries ?? [],
    error,
    isLoading,
    isWaitingForEngine: isLoading && failedWith(failureReason, 'engine_loading'),
    retry: () => void refetch(),
  };
}
