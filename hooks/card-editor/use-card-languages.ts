import { studiedLanguage, type LanguagePair } from '@wordwren/core';
import { useWatch } from 'react-hook-form';

import { reversed } from '@/hooks/translate/language-pair';
import { useProfile } from '@/hooks/use-profile';

import type { CardForm } from './use-card-form';

type CardLanguages = {
  /** From the front to the back. */
  pair: LanguagePair;
  pick(change: Partial<LanguagePair>): void;
  swap(): void;
};

export function useCardLanguages({ control, setValue }: CardForm): CardLanguages {
  const profile = useProfile();
  const [frontLang, backLang] = useWatch({ control, name: ['frontLang', 'backLang'] });
  const pair = { sourceLang: frontLang, targetLang: backLang };

  function setPair({ sourceLang, targetLang }: LanguagePair): void {
    setValue('frontLang', sourceLang);
    setValue('backLang', targetLang);
    setValue('lang', studiedLanguage(sourceLang, targetLang, profile));
  }

  function pick(change: Partial<LanguagePair>): void {
    const picked = { ...pair, ...change };
    setPair(picked.sourceLang === picked.targetLang ? reversed(pair) : picked);
  }

  return { pair, pick, swap: () => setPair(reversed(pair)) };
}
