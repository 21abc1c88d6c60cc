import { useEffect, useEffectEvent } from 'react';

import { recordTranslation } from '@/db/history';
import { useDatabase } from '@/hooks/library/use-database';
import type { Choice } from '@/hooks/lookup/result';
import type { Answer } from '@/hooks/lookup/use-answer';
import { useFailure } from '@/hooks/use-failure';
import { useTranslateStore } from '@/stores/translate-store';

/** Keeps each translation on screen until the next one arrives, and in History with its sense. */
export function useRecordAnswer({ query, translation }: Answer, choice: Choice | undefined): void {
  const db = useDatabase();
  const failure = useFailure();
  const chosenText = choice?.entry.inflectedForm ? undefined : choice?.term.text;

  // A change of account must not record the text again, in the next one's History.
  const record = useEffectEvent((translatedText: string) => {
    const { text: sourceText, ...pair } = query;
    const { inputMode } = useTranslateStore.getState();
    useTranslateStore.setState({ lastAnswered: query });
    // What an engine makes of a word in the wrong language is nothing to look back on.
    if (translation?.suggestedSourceLang) return;
    const warning = (!chosenText && translation?.warnings[0]) || null;
    recordTranslation(db, { ...pair, sourceText, translatedText, inputMode, warning }).catch(
      failure.report,
    );
  });

  useEffect(() => {
    if (translation) record(chosenText ?? translation.translatedText);
  }, [translation, chosenText]);
}
