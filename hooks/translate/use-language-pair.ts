import type { Language, LanguagePair } from '@wordwren/core';

import { useProfile } from '@/hooks/use-profile';
import { useLanguagePairStore } from '@/stores/language-pair-store';

import { isSamePair, withPairFirst } from './language-pair';

type RememberedPair = {
  pair: LanguagePair;
  recent: Language[];
  setPair(pair: LanguagePair): void;
};

/** Starts as the profile's languages. Another pair is remembered until those change. */
export function useLanguagePair(): RememberedPair {
  const profile = useProfile();
  const { picked, recent: earlier } = useLanguagePairStore();
  const ownPair = { sourceLang: profile.nativeLang, targetLang: profile.targetLang };
  const pair = picked && isSamePair(picked.insteadOf, ownPair) ? picked.pair : ownPair;
  const recent = withPairFirst(earlier, pair);

  function setPair({ sourceLang, targetLang }: LanguagePair) {
    const next = { sourceLang, targetLang };
    useLanguagePairStore.setState({
      picked: { pair: next, insteadOf: ownPair },
      recent: withPairFirst(recent, next),
    });
  }

  return { pair, recent, setPair };
}
