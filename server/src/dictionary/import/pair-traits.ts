import type { Gender } from '@wordwren/core';

import { unique } from '../collections';
import { isCoarse } from '../sources/decency';
import type { Usage } from '../sources/usage';
import type { Pair, Word } from './pair-table';

/** As in "teacher (of either sex)". */
const SEX_AS_GENDER = /(?<!(have|has|having|oral|anal) )\bsex(es)?\b/g;

/** Whether either source puts that label on the pair's main sense. */
export function isLabelled({ listings, mention }: Pair, usage: Usage): boolean {
  return listings[0]?.usage === usage || mention?.definition.usage === usage;
}

/** A word that is coarse in itself, and not just in one of its lesser senses. */
export function isCoarseWord({ definitions, pairs }: Word): boolean {
  if (definitions[0]) return definitions[0].usage === 'coarse';
  return pairs.filter((pair) => isLabelled(pair, 'coarse')).length * 2 >= pairs.length;
}

function hasCoarseSense(pair: Pair): boolean {
  const { listings, mention } = pair;
  const plainDefinition = mention?.definition.usage === 'plain' ? mention.definition : undefined;
  const senses = [listings[0]?.gloss ?? mention?.definition.text, plainDefinition?.text];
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
