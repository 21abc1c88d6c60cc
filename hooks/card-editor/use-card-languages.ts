import { studiedLanguage, type Language } from '@wordwren/core';
import { useWatch } from 'react-hook-form';

import { useProfile } from '@/hooks/use-profile';

import type { CardForm } from './use-card-form';

type CardLanguages = {
  frontLang: Language;
  backLang: Language;
  choose(frontLang: Language, backLang: Language): void;
};

export function useCardLanguages({ control, setValue }: CardForm): CardLanguages {
  const profile = useProfile();
  const [frontLang, backLang] = useWatch({ control, name: ['frontLang', 'backLang'] });

  function choose(front: Language, back: Language): void {
    if (front === back) return choose(backLang, frontLang);
    setValue('frontLang', front);
    setValue('backLang', back);
    setValue('lang', studiedLanguage(front, back, profile));
  }

  return { frontLang, backLang, choose };
}
