import { warningsFor, type HistoryEntry } from '@wordwren/core';

import type { Result } from '@/hooks/lookup/result';

export function resultOfHistoryEntry(entry: HistoryEntry): Result {
  const { sourceText, sourceLang, translatedText, targetLang } = entry;
  // A row does not say who translated it, and a dictionary rightly gives "taxi" for "taxi".
  const warnings = warningsFor(sourceText, translatedText).filter(
    (kind) => kind !== 'untranslated',
  );
  return {
    draft: {
      front: { text: sourceText, lang: sourceLang },
      back: { text: translatedText, lang: targetLang },
    },
    origin: 'history',
    warnings,
    words: [],
  };
}
