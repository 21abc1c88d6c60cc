import { wordOfDayContract, type CardDraft, type Language, type WordOfDay } from '@wordwren/core';

import { useApiQuery } from '@/hooks/use-api-query';
import { useProfile } from '@/hooks/use-profile';
import { useToday } from '@/hooks/use-today';

const FRESH_MS = 60 * 60_000;

type WordOfDayState = { draft: CardDraft | undefined; error: Error | null; retry(): void };

function toDraft(
  { word, lang, reading, gender, translation, example }: WordOfDay,
  nativeLang: Language,
): CardDraft {
  return {
    front: { text: word, lang, reading, gender, example: example.source },
    back: { text: translation, lang: nativeLang, example: example.target },
  };
}

/** The server sends a week ahead, so the word still changes at midnight without a connection. */
export function useWordOfDay(): WordOfDayState {
  const { targetLang, nativeLang } = useProfile();
  const today = useToday();
  const { data, error, refetch } = useApiQuery(
    wordOfDayContract,
    { lang: targetLang, targetLang: nativeLang },
    { keepOffline: true, staleTime: FRESH_MS },
  );

  const word = data?.words.findLast(({ date }) => date <= today) ?? data?.words[0];
  return { draft: word && toDraft(word, nativeLang), error, retry: () => void refetch() };
}
