import { cleanText, toCardText, translateContract, type CardText } from '@wordwren/core';
import { useEffect, useRef } from 'react';
import { useWatch } from 'react-hook-form';

import { resultOfTranslation } from '@/hooks/lookup/result';
import { TYPING_PAUSE_MS } from '@/hooks/translate/use-source-text';
import { useApiQuery } from '@/hooks/use-api-query';
import { useDebounced } from '@/hooks/use-debounced';
import { useProfile } from '@/hooks/use-profile';

import type { CardForm } from './use-card-form';

/** The card that Translate would make of the front. A doubtful or failed translation gives none. */
function useSuggestion({ control }: CardForm): CardText | undefined {
  const profile = useProfile();
  const [front, sourceLang, targetLang] = useWatch({
    control,
    name: ['front', 'frontLang', 'backLang'],
  });
  const text = cleanText(front);
  const hasPaused = useDebounced(text, TYPING_PAUSE_MS) === text;
  const query = { text, sourceLang, targetLang };
  const { data } = useApiQuery(translateContract, query, {
    enabled: hasPaused && text !== '',
    staleTime: Infinity,
  });

  if (!data || data.warnings.length > 0) return undefined;
  return toCardText(resultOfTranslation(query, data).draft, profile);
}

/** Fills in the back until the user writes their own. Returns whether it holds the suggestion. */
export function useSuggestedBack(form: CardForm): boolean {
  const { control, getValues, setValue } = form;
  const suggestion = useSuggestion(form);
  const back = suggestion?.back ?? '';
  const isSuggested = useWatch({ control, name: 'back' }) === suggestion?.back;
  const reading = (isSuggested && suggestion.reading) || '';
  const gender = isSuggested ? suggestion.gender : null;
  const filled = useRef({ back, reading });

  useEffect(() => {
    const next = { back, reading };
    for (const field of ['back', 'reading'] as const) {
      const isUntouched = ['', filled.current[field]].includes(getValues(field));
      if (isUntouched && next[field] !== filled.current[field])
        setValue(field, next[field], { shouldValidate: next[field] !== '' });
    }
    setValue('gender', gender);
    filled.current = next;
  }, [back, reading, gender, getValues, setValue]);

  return isSuggested;
}
