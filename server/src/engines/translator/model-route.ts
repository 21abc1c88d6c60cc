import type { Language, LanguagePair } from '@wordwren/core';

import type { Catalogue } from '../models/catalogue';

export type Step = LanguagePair & { model: string; prefix: string };

/** A pair's own model, else two through English, else the one for every pair, else none. */
export function modelRoute({ translators }: Catalogue, pair: LanguagePair): Step[] {
  const { sourceLang, targetLang } = pair;
  const step = (from: Language, to: Language, entry = translators[`${from}-${to}`]) =>
    entry && { ...entry, sourceLang: from, targetLang: to };

  const routes = [
    [step(sourceLang, targetLang)],
    [step(sourceLang, 'en'), step('en', targetLang)],
    [step(sourceLang, targetLang, translators['*'])],
  ];
  return routes.find((steps) => steps.every((candidate) => candidate !== undefined)) ?? [];
}
