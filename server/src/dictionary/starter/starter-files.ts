import type { Gender, Language, Level, PartOfSpeech, Term } from '@wordwren/core';

import { addTo } from '../collections';
import { readDataTable } from '../data-table';
import { looseKey } from '../word-keys';

/** What the rows of one id mean, in every language. */
export type Concept = {
  id: string;
  kind: PartOfSpeech | 'sentence';
  level: Level;
  gloss: string;
  /** The sentences that show this sense of a word. */
  exampleIds: string[];
};

type StarterRow = { id: string; term: Term; synonyms: string[] };

type StarterLanguage = { byId: Map<string, StarterRow>; byKey: Map<string, StarterRow[]> };

const languages = new Map<Language, StarterLanguage>();

function readConcepts(): Map<string, Concept> {
  const concepts = new Map<string, Concept>();
  for (const { id = '', pos, level, sense = '', uses } of readDataTable('starter/en.tsv')) {
    const kind = pos as Concept['kind'];
    concepts.set(id, { id, kind, level: level as Level, gloss: sense, exampleIds: [] });
    for (const used of uses?.split(' ') ?? []) concepts.get(used)?.exampleIds.push(id);
  }
  return concepts;
}

function readLanguage(lang: Language): StarterLanguage {
  const language: StarterLanguage = { byId: new Map(), byKey: new Map() };
  for (const { id = '', text = '', gender, reading, synonyms } of readDataTable(
    `starter/${lang}.tsv`,
  )) {
    const term = { text, gender: gender as Gender | undefined, reading };
    const row = { id, term, synonyms: synonyms?.split('|') ?? [] };
    language.byId.set(id, row);
    addTo(language.byKey, looseKey(text), row);
  }
  return language;
}

/** By id, in the order of the files. */
export const CONCEPTS: ReadonlyMap<string, Concept> = readConcepts();

/** Reads the language's file on first use. */
export function starterLanguage(lang: Language): StarterLanguage {
  const language = languages.get(lang) ?? readLanguage(lang);
  languages.set(lang, language);
  return language;
}

export function starterRow(id: string, lang: Language): StarterRow {
  const row = starterLanguage(lang).byId.get(id);
  if (!row) throw new Error(`The starter dictionary for ${lang} lacks ${id}`);
  return row;
}
