import { unique, uniqueBy } from './collections';
import type { FoundEntry, FoundSense, LookUp } from './found-entry';
import { plainVerb } from './reflexives';
import { ruleBases } from './rule-bases';
import { exactKey, looseKey, loosen } from './word-keys';

const MAX_ENTRIES = 4;
const MAX_SENSES = 5;

function textsOf({ translations }: FoundSense): string[] {
  return translations.map(({ text }) => text);
}

/** The starter's sense with what the full dictionary knows about the same translation. */
function enrich(sense: FoundSense, others: FoundSense[]): FoundSense {
  const [text = ''] = textsOf(sense);
  const twin = others.find((other) => looseKey(textsOf(other)[0] ?? '') === looseKey(text));
  if (!twin) return sense;
  const alternatives = twin.viaEnglish ? [] : textsOf(twin).slice(1);
  return {
    ...sense,
    synonyms: unique([...sense.synonyms, ...alternatives]),
    examples: uniqueBy([...sense.examples, ...twin.examples], ({ source }) => source),
  };
}

function join(entry: FoundEntry, later: FoundEntry, { targetLang }: LookUp): FoundEntry {
  if (later.origin === 'starter') return { ...entry, senses: [...entry.senses, ...later.senses] };
  const senses = entry.senses.map((sense) => enrich(sense, later.senses));
  const shown = senses
    .flatMap((sense) => [...textsOf(sense), ...sense.synonyms])
    .map(looseKey)
    .flatMap((key) => [key, ...ruleBases(key, targetLang).map(({ base }) => base)]);
  const isNew = (sense: FoundSense) =>
    !textsOf(sense).some((text) => shown.includes(looseKey(text)));
  return { ...entry, senses: [...senses, ...later.senses.filter(isNew)] };
}

/** The starter's phrases have no finer part of speech, and begin with a capital. */
function isSameEntry(a: FoundEntry, b: FoundEntry): boolean {
  if (a.partOfSpeech === 'phrase') return exactKey(a.word, a.lang) === exactKey(b.word, b.lang);
  return a.word === b.word && a.partOfSpeech === b.partOfSpeech;
}

/** The sources often file one meaning under two parts of speech, or two spellings. */
function repeats(entry: FoundEntry, earlier: FoundEntry): boolean {
  if (entry.origin === 'starter' || entry.inflectedForm !== earlier.inflectedForm) return false;
  if (plainVerb(entry.word, entry.lang) === earlier.word) return false;
  const [first = ''] = entry.senses.flatMap(textsOf);
  return earlier.senses.flatMap(textsOf).includes(first);
}

/** Accents that were left out are forgiven when nothing is spelt as typed. Added ones never are. */
function closestSpellings(entries: FoundEntry[], { word, lang }: LookUp): FoundEntry[] {
  const typed = exactKey(word, lang);
  const exact = entries.filter(({ foundAs }) => foundAs === typed);
  if (exact.length > 0) return exact;
  const accented = [...typed].filter(
    (letter) => /\p{L}/u.test(letter) && loosen(letter) !== letter,
  );
  return entries.filter(({ foundAs }) => accented.every((letter) => foundAs.includes(letter)));
}

/** The starter's entries lead among the headwords, and among the bases of an inflected form. */
function interleave(starter: FoundEntry[], full: FoundEntry[]): FoundEntry[] {
  const firstBase = full.findIndex(({ inflectedForm }) => inflectedForm);
  const bases = starter.filter(({ inflectedForm }) => inflectedForm);
  return [
    ...starter.filter(({ inflectedForm }) => !inflectedForm),
    ...full.toSpliced(firstBase < 0 ? full.length : firstBase, 0, ...bases),
  ];
}

/** One entry for each headword and part of speech, with the starter's senses first. */
export function mergeEntries(
  starter: FoundEntry[],
  full: FoundEntry[],
  lookUp: LookUp,
): FoundEntry[] {
  const merged: FoundEntry[] = [];
  for (const entry of closestSpellings(interleave(starter, full), lookUp)) {
    const earlier = merged.find((other) => isSameEntry(other, entry));
    if (earlier) merged[merged.indexOf(earlier)] = join(earlier, entry, lookUp);
    else if (!merged.some((other) => repeats(entry, other))) merged.push(entry);
  }
  const firstBase = merged.find(({ inflectedForm }) => inflectedForm);
  return merged
    .filter((entry, place) => place < MAX_ENTRIES || entry === firstBase)
    .map((entry) => ({ ...entry, senses: entry.senses.slice(0, MAX_SENSES) }));
}
