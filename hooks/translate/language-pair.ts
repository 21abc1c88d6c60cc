import type { Language, LanguagePair } from '@wordwren/core';

const MAX_RECENT_LANGUAGES = 5;

export function isSamePair(a: LanguagePair, b: LanguagePair): boolean {
  return a.sourceLang === b.sourceLang && a.targetLang === b.targetLang;
}

export function reversed({ sourceLang, targetLang }: LanguagePair): LanguagePair {
  return { sourceLang: targetLang, targetLang: sourceLang };
}

export function withPairFirst(recent: Language[], pair: LanguagePair): Language[] {
  return [...new Set([pair.sourceLang, pair.targetLang, ...recent])].slice(0, MAX_RECENT_LANGUAGES);
}
