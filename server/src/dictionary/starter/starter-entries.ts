import type { Language, Term } from '@wordwren/core';

import { englishBases } from '../english-bases';
import type { FoundEntry, LookUp, SentencePair } from '../found-entry';
import { exactKey, looseKey } from '../word-keys';
import { CONCEPTS, starterLanguage, starterRow, type Concept } from './starter-files';

const FULL_STOP = /[.。।۔]$/;

function conceptsOf(text: string, lang: Language): Concept[] {
  const rows = starterLanguage(lang).byKey.get(looseKey(text, lang)) ?? [];
  return rows.flatMap(({ id }) => CONCEPTS.get(id) ?? []);
}

function termOf({ id, kind }: Concept, lang: Language): Term {
  const { term } = starterRow(id, lang);
  if (kind !== 'phrase') return term;
  return { text: term.text.replace(FULL_STOP, ''), reading: term.reading?.replace(FULL_STOP, '') };
}

export function starterExamples(
  { exampleIds }: Concept,
  { lang, targetLang }: Omit<LookUp, 'word'>,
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

/** One entry for each sense of the word, then of each English word that it is a form of. */
export function starterEntries(lookUp: LookUp): FoundEntry[] {
  const { word, lang } = lookUp;
  const inflectedForm = exactKey(word, lang);
  const baseConcepts = (lang === 'en' ? englishBases(inflectedForm) : []).flatMap((base) =>
    conceptsOf(base.word, lang).filter(({ kind }) => kind === base.partOfSpeech),
  );
  return [
    ...conceptsOf(word, lang).map((concept) => entryOf(concept, lookUp)),
    ...baseConcepts.map((concept) => ({ ...entryOf(concept, lookUp), inflectedForm })),
  ];
}
