import type { FoundEntry, LookUp } from './found-entry';
import { exactKey } from './word-keys';

/** A word found only by ignoring accents counts when nothing is spelt as it was typed. */
function closestSpellings(entries: FoundEntry[], { word, lang }: LookUp): FoundEntry[] {
  const typed = exactKey(word, lang);
  const exact = entries.filter(
    (entry) => exactKey(entry.inflectedForm ?? entry.word, lang) === typed,
  );
  return exact.length > 0 ? exact : entries;
}

/** Joins the entries of one headword and part of speech, keeping their order. */
export function mergeEntries(entries: FoundEntry[], lookUp: LookUp): FoundEntry[] {
  const merged = new Map<string, FoundEntry>();
  for (const entry of closestSpellings(entries, lookUp)) {
    const key = `${entry.word}\t${entry.partOfSpeech}`;
    const earlier = merged.get(key);
    merged.set(key, earlier ? { ...earlier, senses: [...earlier.senses, ...entry.senses] } : entry);
  }
  return [...merged.values()];
}
