import {
  addLocalDays,
  genderSchema,
  LANGUAGES,
  LEVELS,
  PARTS_OF_SPEECH,
  scriptOf,
} from '@wordwren/core';
import { describe, expect, it } from 'vitest';

import { firstTranslations } from '@/test/support/look-up';

import { readDataTable } from '../data-table';
import { isWrittenIn } from '../sources/spelling';
import { starterEntries } from './starter-entries';
import { CONCEPTS, starterLanguage, starterRow } from './starter-files';
import { starterTexts } from './starter-texts';
import { wordOfDay } from './word-of-day';

const IDS = [...CONCEPTS.keys()];
const WORD_IDS = IDS.slice(0, 500);
const LATIN_LOANS = /wi-?fi|\b[A-Z]{1,3}\b/gi;

it('has 500 words, 100 phrases and 150 sentences that use only those words', () => {
  const usedIds = readDataTable('starter/en.tsv').flatMap(({ uses }) => uses?.split(' ') ?? []);
  expect(IDS).toHaveLength(750);
  expect(starterTexts('en', 'phrase')).toHaveLength(100);
  expect(starterTexts('en', 'sentence')).toHaveLength(150);
  expect(usedIds.filter((id) => !WORD_IDS.includes(id))).toEqual([]);
  for (const { kind, level } of CONCEPTS.values()) {
    expect([...PARTS_OF_SPEECH, 'sentence']).toContain(kind);
    expect(LEVELS).toContain(level);
  }
});

describe.each(LANGUAGES)('%s', (lang) => {
  const rows = [...starterLanguage(lang).byId.values()];
  const idsWhere = (isWrong) => rows.filter(isWrong).map(({ id }) => id);

  it('has every id, in order', () => {
    expect(readDataTable(`starter/${lang}.tsv`).map(({ id }) => id)).toEqual(IDS);
  });

  it('is tidy, and in its own script', () => {
    const isWrong = (text) =>
      text !== text.normalize('NFC').trim() ||
      !isWrittenIn(
        scriptOf(lang),
        scriptOf(lang) === 'Latn' ? text : text.replace(LATIN_LOANS, ''),
      );
    expect(idsWhere(({ term, synonyms }) => [term.text, ...synonyms].some(isWrong))).toEqual([]);
  });

  it('has genders on nouns only, and readings where they are needed', () => {
    const hasWrongGender = ({ id, term }) =>
      term.gender &&
      (CONCEPTS.get(id).kind !== 'noun' || !genderSchema.options.includes(term.gender));
    const lacksReading = ({ id, term }) =>
      scriptOf(lang) !== 'Latn' &&
      CONCEPTS.get(id).kind !== 'sentence' &&
      !isWrittenIn('Latn', term.reading ?? '');
    expect(idsWhere(hasWrongGender)).toEqual([]);
    expect(idsWhere(lacksReading)).toEqual([]);
  });

  it('finds each of its own texts', () => {
    const isMissed = ({ term }) =>
      starterEntries({ word: term.text, lang, targetLang: 'es' }).length === 0;
    expect(idsWhere(isMissed)).toEqual([]);
  });

  it('translates into the 44 other languages', () => {
    LANGUAGES.filter((other) => other !== lang).forEach((targetLang, place) => {
      for (const id of WORD_IDS.slice(place * 11, place * 11 + 11)) {
        const entries = starterEntries({ word: starterRow(id, lang).term.text, lang, targetLang });
        expect(entries.flatMap(firstTranslations)).toContain(starterRow(id, targetLang).term.text);
      }
    });
  });

  it('repeats no word of the day within a year', () => {
    const year = Array.from({ length: 366 }, (_, day) =>
      wordOfDay(addLocalDays('2027-06-01', day), { lang, targetLang: 'en' }),
    );
    expect(new Set(year.map(({ word }) => word)).size).toBe(366);
  });
});
