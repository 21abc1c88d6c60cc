import { createHash } from 'node:crypto';

import {
  addLocalDays,
  daysBetween,
  type Language,
  type LocalDate,
  type WordOfDay,
} from '@wordwren/core';

import { localDateIn } from '../../clock';
import type { Languages } from '../found-entry';
import { starterExamples } from './starter-entries';
import { CONCEPTS, starterRow, type Concept } from './starter-files';

const FIRST_DAY = '1900-01-01';
const KINDS: Concept['kind'][] = ['noun', 'verb', 'adjective', 'adverb'];
/** A week, and a day on each side for the zones behind and ahead of UTC. */
const DAYS_SERVED = 9;

function shuffleRank({ id }: Concept): number {
  return createHash('sha256').update(id).digest().readUInt32BE();
}

// The files are ordered by topic, which would give a fortnight of food.
const SHUFFLED = [...CONCEPTS.values()]
  .filter(({ kind, exampleIds }) => KINDS.includes(kind) && exampleIds.length > 0)
  .sort((a, b) => shuffleRank(a) - shuffleRank(b));

/** Two concepts can share one word in a language, and that word must come up only once. */
function cycleOf(lang: Language): Concept[] {
  const byWord = SHUFFLED.map(
    (concept) => [starterRow(concept.id, lang).term.text, concept] as const,
  );
  return [...new Map(byWord).values()];
}

/** The day's word in `lang`, translated into `targetLang`. */
export function wordOfDay(date: LocalDate, languages: Languages): WordOfDay {
  const { lang, targetLang } = languages;
  const cycle = cycleOf(lang);
  const concept = cycle[daysBetween(FIRST_DAY, date) % cycle.length];
  const example = concept && starterExamples(concept, languages)[0];
  if (!example) throw new Error(`There is no word for ${date}`);

  const { text: word, gender, reading } = starterRow(concept.id, lang).term;
  const translation = starterRow(concept.id, targetLang).term.text;
  return { date, lang, word, gender, reading, translation, example };
}

/** Covers today and the six days after it in every time zone. */
export function comingWords(now: Date, languages: Languages): WordOfDay[] {
  const yesterday = addLocalDays(localDateIn('UTC', now), -1);
  return Array.from({ length: DAYS_SERVED }, (_, day) =>
    wordOfDay(addLocalDays(yesterday, day), languages),
  );
}
