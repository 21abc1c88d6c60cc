import type { Translation } from '@wordwren/core';
import { useEffect, useEffectEvent } from 'react';

import { recordTranslation } from '@/db/history';
import { useDatabase } from '@/hooks/library/use-database';
import type { Answer } from '@/hooks/lookup/use-answer';
import { useFailure } from '@/hooks/use-failure';
import { useTranslateStore } from '@/stores/translate-store';

/** Keeps each translation that arrives: in History, and on screen until the next one does. */
export function useRecordAnswer({ query, translation }: Answer): void {
  const db = useDatabase();
  const failure = useFailure();

  // A change of account must not record the text again, in the next one's History.
  const record = useEffectEvent(({ translatedText }: Translation) => {
    const { text: sourceText, ...pair } = query;
    const { inputMode } = useTranslateStore.getState();
    useTranslateStore.setState({ lastAnswered: query });
    recordTranslation(db, { ...pair, sourceText, translatedText, inputMode }).catch(failure.report);
  });

  useEffect(() => {
    if (translation) record(translation);
  }, [translation]);
}
