import type { HistoryEntry } from '@wordwren/core';

import type { Result } from '@/hooks/lookup/result';

export function resultOfHistoryEntry(entry: HistoryEntry): Result {
  const { sourceText, sourceLang, translatedText, targetLang, warning } = entry;
  return {
    draft: {
      front: { text: sourceText, lang: sourceLang },
      back: { text: translatedText, lang: targetLang },
    },
    origin: 'history',
    warnings: warning ? [warning] : [],
    words: [],
  };
}
