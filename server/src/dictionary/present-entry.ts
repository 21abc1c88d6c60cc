import {
  MAX_EXAMPLES,
  type Entry,
  type Example,
  type Language,
  type Sense,
  type Term,
} from '@wordwren/core';

import { readingOf } from '../words/reading';
import { splitWords } from '../words/split-words';
import type { FoundEntry, FoundSense } from './found-entry';
import { findHighlight } from './highlight';

async function withReading(term: Term, lang: Language): Promise<Term> {
  return { ...term, reading: term.reading ?? (await readingOf(term.text, lang)) };
}

async function presentSense(
  sense: FoundSense,
  { word, lang }: FoundEntry,
  targetLang: Language,
): Promise<Sense> {
  const translation = sense.translations[0]?.text ?? '';
  const examples = sense.examples
    .slice(0, MAX_EXAMPLES)
    .map(
      async ({
        source,
        target,
        sourceForm = word,
        targetForm = translation,
      }): Promise<Example> => ({
        source,
        target,
        sourceWords: await splitWords(source, lang),
        targetWords: await splitWords(target, targetLang),
        sourceHighlight: findHighlight(source, sourceForm, lang),
        targetHighlight: findHighlight(target, targetForm, targetLang),
      }),
    );
  return {
    ...sense,
    translations: await Promise.all(
      sense.translations.map((term) => withReading(term, targetLang)),
    ),
    examples: await Promise.all(examples),
  };
}

/** Fills in readings, splits each example into words that can be tapped, and marks the entry's word. */
export async function presentEntry(found: FoundEntry, targetLang: Language): Promise<Entry> {
  const { foundAs: _foundAs, ...entry } = found;
  const senses = await Promise.all(
    entry.senses.map((sense) => presentSense(sense, found, targetLang)),
  );
  return {
    ...entry,
    reading: entry.reading ?? (await readingOf(entry.word, entry.lang)),
    senses,
    examples: senses.flatMap((sense) => sense.examples).slice(0, MAX_EXAMPLES),
  };
}
