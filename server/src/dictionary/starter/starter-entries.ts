import type { Language, Term } from '@wordwren/core';

import type { FoundEntry, Languages, LookUp, SentencePair } from '../found-entry';
import { caseHandicap } from '../ranking';
import { ruleBases } from '../rule-bases';
import { exactKey, looseKey } from '../word-keys';
import { CONCEPTS, starterLanguage, starterRow, type Concept } from './starter-files';

const FULL_STOP = /[.。।۔]$/;

/** The English file lists a word's commonest sense first. Elsewhere that is the one taught first. */
function conceptsOf(text: string, lang: Language): Concept[] {
  const rows = starterLanguage(lang).byKey.get(looseKey(text)) ?? [];
  const concepts = rows.flatMap(({ id }) => CONCEPTS.get(id) ?? []);
  if (lang === 'en') return concepts;
  const isWord = ({ gloss }: Concept) => Number(gloss !== '');
  const handicap = (concept: Concept) => caseHandicap(text, termOf(concept, lang).text, lang);
  return concepts.sort(
    (a, b) => isWord(b) - isWord(a) || handicap(a) - handicap(b) || a.level.localeCompare(b.level),
  );
}

function termOf({ id, kind }: Concept, lang: Language): Term {
  const { term } = starterRow(id, lang);
  if (kind !== 'phrase') return term;
  return { text: term.text.replace(FULL_STOP, ''), reading: term.reading?.replace(FULL_STOP, '') };
}

export function starterExamples(
  { exampleIds }: Concept,
  { lang, targetLang }: Languages,
): SentencePair[] {
  return exampleIds.map((id) => ({
    source: starterRow(id, lang).term.text,
    target: starterRow(id, targetLang).term.text,
  }));
}

function entryOf(concept: Concept, lookUp: LookUp): FoundEntry {
  const { lang, targetLang } = lookUp;
  const { text, gender, reading } = termOf(concept, lang);
  return {
    word: text,
    lang,
    partOfSpeech: concept.kind === 'sentence' ? 'phrase' : concept.kind,
    gender,
    reading,
    origin: 'starter',
    foundAs: exactKey(text, lang),
    synonyms: starterRow(concept.id, lang).synonyms,
    senses: [
      {
        gloss: concept.gloss,
        translations: [termOf(concept, targetLang)],
        synonyms: starterRow(concept.id, targetLang).synonyms,
        examples: starterExamples(concept, lookUp),
      },
    ],
  };
}

/** One entry for each sense of the word, then of each word that it may stand for. */
export function starterEntries(lookUp: LookUp): FoundEntry[] {
  const { word, lang } = lookUp;
  const ofBases = ruleBases(exactKey(word, lang), lang).flatMap(
    ({ form, base, inflected, partOfSpeech }) =>
      conceptsOf(base, lang)
        .filter(({ kind }) => kind === (partOfSpeech ?? kind))
        .map((concept) => ({
          ...entryOf(concept, lookUp),
          inflectedForm: inflected ? form : undefined,
          foundAs: form,
        })),
  );
  return [...conceptsOf(word, lang).map((concept) => entryOf(concept, lookUp)), ...ofBases];
}
