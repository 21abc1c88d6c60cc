import { useQuery } from '@tanstack/react-query';
import {
  hasSomethingToSay,
  knownSide,
  MAX_SPOKEN_PHRASE_LENGTH,
  phrasesContract,
  studiedText,
  type Card,
  type Phrase,
} from '@wordwren/core';
import { useState } from 'react';

import { pickRandomCards } from '@/db/card-list';
import { useDatabase } from '@/hooks/library/use-database';
import type { Loadable } from '@/hooks/loadable';
import { useIsPro } from '@/hooks/pro/use-is-pro';
import { useApiQuery } from '@/hooks/use-api-query';
import { useProfile } from '@/hooks/use-profile';

const CARDS_A_VISIT = 10;

export type SourcedPhrase = Phrase & { source: 'cards' | 'starter' };

type Phrases = {
  current: Loadable<SourcedPhrase>;
  next(): void;
};

function toPhrase(card: Card): SourcedPhrase {
  const { text: meaning, lang: meaningLang } = knownSide(card);
  return { source: 'cards', text: studiedText(card), reading: card.reading, meaning, meaningLang };
}

/** Some of the user's own cards, then the starter phrases from a random place on. */
export function usePhrases(): Phrases {
  const db = useDatabase();
  const { targetLang: lang, nativeLang: meaningLang } = useProfile();
  const [step, setStep] = useState(0);
  const [startingShare] = useState(Math.random);
  const starter = useApiQuery(
    phrasesContract,
    { lang, meaningLang },
    { enabled: useIsPro(), staleTime: Infinity },
  );
  // Not a library query, which would pick other cards after every sync.
  const cards = useQuery({
    queryKey: ['phrase-cards', lang],
    queryFn: () => pickRandomCards(db, lang, CARDS_A_VISIT),
    staleTime: Infinity,
    gcTime: 0,
  });

  function currentPhrase(): SourcedPhrase | undefined {
    if (cards.isPending || !starter.data) return undefined;
    const own = (cards.data ?? [])
      .map(toPhrase)
      .filter(({ text }) => text.length <= MAX_SPOKEN_PHRASE_LENGTH && hasSomethingToSay(text));
    const { phrases } = starter.data;
    const phrase = phrases[(Math.floor(startingShare * phrases.length) + step) % phrases.length];
    return own[step] ?? (phrase && { ...phrase, source: 'starter' });
  }

  return {
    current: { data: currentPhrase(), error: starter.error, refetch: starter.refetch },
    next: () => setStep(step + 1),
  };
}
