import { MAX_EXAMPLES, type Entry, type Example, type Language, type Sense } from '@wordwren/core';

import { splitWords } from '../words/split-words';
import type { FoundEntry, FoundSense } from './found-entry';
import { findHighlight } from './highlight';

async function markSentence(text: string, term: string, lang: Language) {
  const words = await splitWords(text, lang);
  return { words, highlight: findHighlight({ text, words }, term, lang) };
}

async function presentSense(
  sense: FoundSense,
  { word, lang }: FoundEntry,
  targetLang: Language,
): Promise<Sense> {
  const translation = sense.translations[0]?.text ?? '';
  const examples = sense.examples.slice(0, MAX_EXAMPLES).map(async (pair): Promise<Example> => {
    const source = await markSentence(pair.source, word, lang);
    const target = await markSentence(pair.target, translation, targetLang);
    return {
      ...pair,
      sourceWords: source.words,
      targetWords: target.words,
      sourceHighlight: source.highlight,
      targetHighlight: target.highlight,
    };
  });
  return { ...sense, examples: await Promise.all(examples) };
}

/** Splits each example into words that can be tapped, and marks the entry's word in it. */
export async function presentEntry(entry: FoundEntry, targetLang: Language): Promise<Entry> {
  const senses = await Promise.all(
    entry.senses.map((sense) => presentSense(sense, entry, targetLang)),
  );
  const examples = senses.flatMap((sense) => sense.examples).slice(0, MAX_EXAMPLES);
  return { ...entry, senses, examples };
}
