import type { TranslationQuery } from '@wordwren/core';

import { useRememberedResult } from '@/hooks/history/use-remembered-result';
import type { Result } from '@/hooks/lookup/result';
import { useAnswer, type Answer } from '@/hooks/lookup/use-answer';
import { useMeanings, type Meanings } from '@/hooks/lookup/use-meanings';
import { useOnline } from '@/hooks/use-online';
import { useTranslateStore } from '@/stores/translate-store';

import { useRecordAnswer } from './use-record-answer';
import { useRetryToast } from './use-retry-toast';

export type Outcome = {
  /** The newest request, answered or not. */
  latest: Answer;
  meanings: Meanings;
  result: Result | undefined;
  /** The meanings and the result are still those of the text before. */
  isOfEarlierText: boolean;
};

/** What Translate shows for a text. */
export function useOutcome(query: TranslationQuery): Outcome {
  const isOnline = useOnline();
  const { lastAnswered, known } = useTranslateStore();
  const latest = useAnswer(query);
  const earlier = useAnswer(lastAnswered ?? query);

  const isOfEarlierText =
    latest.isLoading && !latest.isWaitingForEngine && earlier.translation !== undefined;
  const shown = isOfEarlierText ? earlier : latest;
  const counterpart = known?.text === shown.query.text ? known.translation : undefined;
  const meanings = useMeanings(shown, counterpart);
  const remembered = useRememberedResult(isOnline ? null : query);

  useRecordAnswer(latest, meanings.choice);
  useRetryToast(latest);

  return { latest, meanings, result: meanings.result ?? remembered, isOfEarlierText };
}
