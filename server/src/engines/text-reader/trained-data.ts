import { existsSync } from 'node:fs';
import { createRequire } from 'node:module';
import { resolve } from 'node:path';

import type { Language } from '@wordwren/core';

// prettier-ignore
const TESSERACT_CODES: Record<Language, string> = {
  en: 'eng', es: 'spa', fr: 'fra', de: 'deu', it: 'ita', pt: 'por', nl: 'nld', sv: 'swe', da: 'dan',
  nb: 'nor', fi: 'fin', is: 'isl', pl: 'pol', cs: 'ces', sk: 'slk', sl: 'slv', hr: 'hrv', sr: 'srp',
  bg: 'bul', ro: 'ron', hu: 'hun', el: 'ell', tr: 'tur', ru: 'rus', uk: 'ukr', lt: 'lit', lv: 'lav',
  et: 'est', ca: 'cat', ar: 'ara', he: 'heb', fa: 'fas', hi: 'hin', bn: 'ben', ur: 'urd', ta: 'tam',
  th: 'tha', vi: 'vie', id: 'ind', ms: 'msa', tl: 'fil', zh: 'chi_sim', ja: 'jpn', ko: 'kor', sw: 'swa',
};

const INSTALLED: Language[] = ['en', 'es', 'fr', 'de', 'ja', 'zh', 'ar'];

/** The operator's file for the language, else the one that is installed with the server. */
export function findTrainedData(
  lang: Language,
  operatorFolder: string | undefined,
): string | undefined {
  const code = TESSERACT_CODES[lang];
  const own = operatorFolder && resolve(operatorFolder, `${code}.traineddata`);
  if (own && existsSync(own)) return own;
  if (!INSTALLED.includes(lang)) return undefined;
  return createRequire(import.meta.url).resolve(
    `@tesseract.js-data/${code}/4.0.0_best_int/${code}.traineddata.gz`,
  );
}
