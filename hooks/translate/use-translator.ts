import { useRoute, type RouteProp } from '@react-navigation/native';
import type { Language, LanguagePair } from '@wordwren/core';
import { useEffect, useEffectEvent } from 'react';

import type { TabRoutes, TranslateRequest } from '@/hooks/routes';
import { expectTranslation } from '@/stores/translate-store';

import { reversed } from './language-pair';
import { useLanguagePair } from './use-language-pair';
import { useOutcome, type Outcome } from './use-outcome';
import { useSourceText, type SourceText } from './use-source-text';

type Translator = {
  pair: LanguagePair;
  recent: Language[];
  source: SourceText;
  outcome: Outcome;
  /** The outcome on screen is not yet that of the field's text. */
  isOutdated: boolean;
  pickLanguage(change: Partial<LanguagePair>): void;
  /** Swaps the languages, and the result becomes the text. */
  swap(): void;
  /** Swaps the languages, and keeps the text. */
  turnAround(): void;
};

export function useTranslator(): Translator {
  const { params: request } = useRoute<RouteProp<TabRoutes, 'Translate'>>();
  const { pair, recent, setPair } = useLanguagePair();
  const source = useSourceText();
  const outcome = useOutcome({ text: source.askedText, ...pair });
  const isOutdated = source.isTyping || outcome.isOfEarlierText;

  const takeUp = useEffectEvent((sent: TranslateRequest) => {
    setPair(sent);
    source.enter(sent.text, sent.inputMode);
  });
  useEffect(() => {
    if (request) takeUp(request);
  }, [request]);

  function changePair(next: LanguagePair) {
    setPair(next);
    source.askNow();
  }

  function turnAround() {
    changePair(reversed(pair));
  }

  function swap() {
    if (outcome.result && !isOutdated) {
      const { front, back } = outcome.result.draft;
      expectTranslation(back.text, front.text);
      source.type(back.text);
    }
    turnAround();
  }

  function pickLanguage(change: Partial<LanguagePair>) {
    const next = { ...pair, ...change };
    if (next.sourceLang === next.targetLang) swap();
    else changePair(next);
  }

  return { pair, recent, source, outcome, isOutdated, pickLanguage, swap, turnAround };
}
