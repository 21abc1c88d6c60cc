import type { Gender } from '@wordwren/core';

import { unique } from '../collections';
import { isCoarse } from '../sources/decency';
import type { Usage } from '../sources/usage';
import type { Meaning } from '../sources/wordnet';
import type { Pair, Word, WordPair } from './pair-table';

/** As in "teacher (of either sex)". */
const SEX_AS_GENDER = /(?<!(have|has|having|oral|anal) )\bsex(es)?\b/g;

/** Whether either source puts that label on the pair's main sense. */
export function isLabelled({ listings, mention }: Pair, usage: Usage): boolean {
  return listings[0]?.usage === usage || mention?.definition.usage === usage;
}

/** The word's other translations of the same part of speech. */
export function otherEnglish({ english, word, partOfSpeech }: WordPair): Word[] {
  return word.pairs
    .filter((other) => other.partOfSpeech === partOfSpeech && other.english.key !== english.key)
    .map((other) => other.english);
}

/** The meanings that the English word has in common with the word's other translations. */
export function sharedMeanings(pair: WordPair): Meaning[] {
  if (pair.english.meanings.length === 0) return [];
  const others = otherEnglish(pair);
  return pair.english.meanings.filter(
    ({ partOfSpeech, synset }) =>
      partOfSpeech === pair.partOfSpeech &&
      others.some(({ meanings }) => meanings.some((other) => other.synset === synset)),
  );
}

export function allMeetings({ pairs }: Word): number {
  return pairs.reduce((sum, { meetings }) => sum + meetings, 0);
}

/** A listing that may be a mistake: definitions and sentences give the word only other meanings. */
export function isContradicted(pair: Pair): boolean {
  const { english, word, mention, meetings } = pair;
  if (mention || meetings > 0 || english.meanings.length === 0) return false;
  return word.definitions.length > 0 && allMeetings(word) > 0 && sharedMeanings(pair).length === 0;
}

/** A word that is coarse in itself, and not just in one of its lesser senses. */
export function isCoarseWord({ definitions, pairs }: Word): boolean {
  if (definitions[0]) return definitions[0].usage === 'coarse';
  return pairs.filter((pair) => isLabelled(pair, 'coarse')).length * 2 >= pairs.length;
}

export function hasCoarseSense(pair: Pair): boolean {
  const { listings, mention } = pair;
  const plainDefinition = mention?.definition.usage === 'plain' ? mention.definition : undefined;
  const senses = [listings[0]?.gloss ?? mention?.definition.text ?? '', plainDefinition?.text];
  return (
    isLabelled(pair, 'coarse') ||
    senses.every((sense) => sense === undefined || isCoarse(sense.replace(SEX_AS_GENDER, '')))
  );
}

/** Whether an ordinary English word would get a coarse answer. */
export function coarsensEnglish(pair: Pair): boolean {
  return (hasCoarseSense(pair) || isCoarseWord(pair.word)) && !isCoarse(pair.english.text);
}

/** Whether an ordinary word would get a coarse English answer that is not simply what it means. */
export function coarsensWord(pair: Pair): boolean {
  const { english, word, meetings } = pair;
  if (!hasCoarseSense(pair) && !isCoarse(english.text)) return false;
  const isUsualMeaning =
    meetings * 2 > word.occurrences || word.definitions[0]?.terms.every(isCoarse);
  const hasCommonerCleanMeaning = word.pairs.some(
    (other) => other.meetings > meetings && !isCoarse(other.english.text),
  );
  return hasCommonerCleanMeaning || (!isUsualMeaning && !isCoarseWord(word));
}

/** Definitions give no gender, so it may have to come from another of the noun's translations. */
export function genderOf({ gender, partOfSpeech, word }: Pair): Gender | undefined {
  if (gender || partOfSpeech !== 'noun') return gender;
  const genders = unique(word.pairs.flatMap((pair) => pair.gender ?? []));
  return genders.length === 1 ? genders[0] : undefined;
}
