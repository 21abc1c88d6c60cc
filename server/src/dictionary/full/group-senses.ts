import { MAX_EXAMPLES } from '@wordwren/core';

import { uniqueBy } from '../collections';
import type { FoundSense } from '../found-entry';
import { isAlternative } from '../ranking';
import type { Candidate } from './candidates';

const MAX_TRANSLATIONS = 3;
const MAX_SYNONYMS = 4;
const LONG_GLOSS = 60;

/** Its examples are not fetched yet. */
export type RankedSense = FoundSense & { exampleIds: number[] };

type Group = { first: Candidate; others: Candidate[] };

/** Keeps a long definition up to the first break after its opening words. */
function shorten(gloss: string): string {
  return gloss.length > LONG_GLOSS ? gloss.replace(/(?<=^[^(]{20,})(?:[,;:]| \().*/, '') : gloss;
}

function senseOf({ first, others }: Group): RankedSense {
  const alternatives = others
    .filter(({ score }) => isAlternative(score, first.score))
    .slice(0, MAX_TRANSLATIONS - 1);
  return {
    gloss: shorten(first.gloss),
    translations: [first, ...alternatives].map(({ translation }) => translation),
    synonyms: others
      .slice(alternatives.length, alternatives.length + MAX_SYNONYMS)
      .map(({ translation }) => translation.text),
    viaEnglish: first.viaEnglish,
    examples: [],
    exampleIds: first.exampleIds.slice(0, MAX_EXAMPLES),
  };
}

/** Each translation, best first, joins a sense that is already shown or opens its own. */
export function groupSenses(candidates: Candidate[]): RankedSense[] {
  const groups: Group[] = [];
  for (const candidate of uniqueBy(candidates, ({ translation }) => translation.text)) {
    const group = groups.find(({ first }) =>
      candidate.senseNames.includes(first.senseNames[0] ?? ''),
    );
    if (group) group.others.push(candidate);
    else groups.push({ first: candidate, others: [] });
  }
  return groups.map(senseOf);
}
