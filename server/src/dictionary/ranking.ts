import type { Language } from '@wordwren/core';

import { englishBases } from './english-bases';
import { dice } from './import/align';
import type { Pair, Word } from './import/pair-table';
import {
  allMeetings,
  coarsensEnglish,
  coarsensWord,
  hasCoarseSense,
  isContradicted,
  isLabelled,
  sharedMeanings,
} from './import/pair-traits';
import { plainVerb } from './reflexives';
import { isGrim } from './sources/decency';
import { WORDNET_PARTS, type Meaning } from './sources/wordnet';

const { log, log1p, max, min, sqrt } = Math;

/** Puts the two directions on one scale. */
const STARTING_SCORES: Scores = { fromEnglish: 1.3, intoEnglish: 1.5 };
/** Below this a translation is a curiosity, and shows only if the best is little better. */
const SOUND_SCORE = 3;
const CLOSE_GAP = 1.5;
/** Below this a translation never shows, though it be the only one. */
const BANNED_SCORE = -50;
/** How far a translation may trail its sense's first before it counts only as a synonym. */
const ALTERNATIVE_GAP = 3;
/** One that scores this may trail by more. */
const EVERYDAY_SCORE = 9;
/** A step on from English costs nothing if it is the best one and scores this. */
const CERTAIN_SCORE = 7;
/** What each point short of that costs. */
const DOUBT_WEIGHT = 0.5;
const WAYS_WEIGHT = 1.5;
const SHARED_SENSE_BONUS = 2;
const BASE_HANDICAP = 5;
const CASE_HANDICAP = 5;
const PRONOUN_HANDICAP = 3;
/** Two common words meet this regularly by chance. */
const CHANCE_DICE = 0.015;

/** How likely a pair is to be the everyday answer, on a log scale, for each direction. */
export type Scores = { fromEnglish: number; intoEnglish: number };

type Signal = [fromEnglish: number, intoEnglish: number, measure: (pair: Pair) => number | boolean];

const witnesses = ({ listings }: Pair) => listings[0]?.witnesses ?? 0;
const mostWitnesses = (pairs: Pair[]) => max(...pairs.map(witnesses));
const samePart = ({ english, partOfSpeech }: Pair) =>
  english.pairs.filter((other) => other.partOfSpeech === partOfSpeech);
const isBeyondWordNet = ({ english, partOfSpeech }: Pair) =>
  english.meanings.length === 0 || !WORDNET_PARTS.includes(partOfSpeech);
const meaningsAsPart = ({ english, partOfSpeech }: Pair) =>
  english.meanings.filter((meaning) => meaning.partOfSpeech === partOfSpeech);
const usesOf = (meanings: Meaning[]) => meanings.reduce((sum, { count }) => sum + count + 0.5, 0);
const shareOfUses = (meanings: Meaning[], english: Word) =>
  usesOf(meanings) / max(1, usesOf(english.meanings));

// prettier-ignore
const SIGNALS = Object.values<Signal>({
  // What the sentences show.
  meetRegularly: [1.4, 0.7, (pair) => sqrt(dice(pair, pair.meetings))],
  meetOften: [0.6, 0.7, ({ meetings }) => log1p(meetings)],
  meetAtAll: [0.1, 1.4, (pair) => dice(pair, pair.meetings) >= CHANCE_DICE],
  usualRendering: [1.2, 0.8, ({ meetings, english }) => meetings / (english.occurrences + 1)],
  usualEnglish: [0.3, 0.6, ({ meetings, word }) => meetings / (word.occurrences + 1)],
  frequentWord: [0.1, 0, ({ word }) => log1p(word.occurrences)],
  wordInUse: [1, 0, ({ word }) => word.occurrences > 0],

  // What the lists of translations show.
  commonSense: [0.4, 0.9, (pair) => log1p(witnesses(pair))],
  mainSense: [1.5, 0.5, (pair) => witnesses(pair) / max(1, mostWitnesses(pair.english.pairs))],
  richestPart: [0.5, 0.1, (pair) => samePart(pair).length / pair.english.pairs.length],
  listedFirst: [0.6, 0, ({ listings }) => log1p(listings.filter(({ position }) => position === 0).length)],
  listedLate: [-0.6, -0.4, ({ listings }) => log1p(listings[0]?.position ?? 0)],
  versatileWord: [0.4, 0, ({ word }) => log1p(word.pairs.filter(({ listings }) => listings.length > 0).length)],
  versatileEnglish: [0, 0.5, ({ english }) => log(english.pairs.length)],

  // What the word's definitions show.
  mentioned: [0.8, 0.5, ({ mention }) => mention !== undefined],
  leftUnmentioned: [-0.9, -0.5, ({ mention, word }) => !mention && word.definitions.length > 0],
  firstDefinition: [0.5, 0.3, ({ mention, word }) => mention !== undefined && mention.definition === word.definitions[0]],
  lateDefinition: [-0.6, -0.3, ({ mention }) => log1p(mention?.sensePosition ?? 0)],
  mentionedLate: [-0.9, -0.6, ({ mention }) => log1p(mention?.termPosition ?? 0)],
  wordyEnglish: [0, -1.2, ({ english }) => log(english.text.split(' ').length)],

  // What WordNet shows.
  usualPart: [1.6, 0.5, (pair) => isBeyondWordNet(pair) || shareOfUses(meaningsAsPart(pair), pair.english)],
  usualMeaning: [0.5, 0.1, (pair) => shareOfUses(sharedMeanings(pair), pair.english)],

  // What a learner should not meet first. These weights are chosen; those above are fitted.
  technical: [-0.4, -0.5, (pair) => isLabelled(pair, 'technical')],
  marked: [-1, -1, (pair) => isLabelled(pair, 'marked')],
  rare: [-1.5, -1.5, (pair) => isLabelled(pair, 'rare')],
  perfective: [-1.5, 0, ({ perfective = false }) => perfective],
  unconfirmed: [-1, 0, ({ listings, meetings }) => meetings === 0 && listings.every(({ borrowed }) => borrowed)],
  contradicted: [-3, 0, isContradicted],
  missedByEnglish: [-0.3, 0, ({ meetings, english }) => meetings === 0 && log1p(allMeetings(english))],
  missedByWord: [0, -0.5, ({ meetings, word }) => meetings === 0 && log1p(allMeetings(word))],
  inflectedEnglish: [-10, -1, ({ english }) => english.senses.length + english.meanings.length === 0 && !english.text.includes(' ') && englishBases(english.text).length > 0],
  name: [-1, -1, ({ partOfSpeech }) => partOfSpeech === 'name'],
  grim: [0, -2, ({ english }) => isGrim(english.text)],
  coarseSense: [-5, 0, hasCoarseSense],
  coarseWord: [-5, 0, coarsensEnglish],
  vulgarWord: [2 * BANNED_SCORE, 0, (pair) => isLabelled(pair, 'coarse') && coarsensEnglish(pair)],
  coarseEnglish: [0, -10, coarsensWord],
});

export function scorePair(pair: Pair): Scores {
  const scores = { ...STARTING_SCORES };
  for (const [fromEnglish, intoEnglish, measure] of SIGNALS) {
    const value = Number(measure(pair));
    scores.fromEnglish += fromEnglish * value;
    scores.intoEnglish += intoEnglish * value;
  }
  return scores;
}

/** Scores the way from a word into English and on into a third language. */
export function scoreThroughEnglish(
  steps: { first: Scores; second: Scores; bestSecond: Scores },
  sharesSense: boolean,
): number {
  const { first, second, bestSecond } = steps;
  const doubt = DOUBT_WEIGHT * max(0, CERTAIN_SCORE - bestSecond.fromEnglish);
  const shortfall = bestSecond.fromEnglish - second.fromEnglish;
  return first.intoEnglish - doubt - shortfall + (sharesSense ? SHARED_SENSE_BONUS : 0);
}

/** One English word can mislead, but seldom two that lead to the same translation. */
export function scoreWays(score: number, ways: number): number {
  return score + WAYS_WEIGHT * log(ways);
}

/** A word's own entry leads, unless it is out of use and the word is a form of a far commoner one. */
export function scoreAsBase(score: number, ownEntryIsInUse: boolean): number {
  return min(score - BASE_HANDICAP, ownEntryIsInUse ? SOUND_SCORE : Infinity);
}

/** Phones capitalise what is typed, so a capital says something only in German. */
export function caseHandicap(typed: string, headword: string, lang: Language): number {
  const [typedCapital, hasCapital] = [typed, headword].map((text) => /^\p{Lu}/u.test(text));
  return typedCapital !== hasCapital && (hasCapital || lang === 'de') ? CASE_HANDICAP : 0;
}

/** A reflexive verb is the likelier with a pronoun typed, and the plain verb without. */
export function pronounHandicap(typed: string, verb: string, lang: Language): number {
  const [typedOne, hasOne] = [typed, verb].map((text) => plainVerb(text, lang) !== undefined);
  return typedOne === hasOne ? 0 : PRONOUN_HANDICAP;
}

export function isWorthShowing(score: number, bestScore: number): boolean {
  return score >= SOUND_SCORE || score >= max(bestScore - CLOSE_GAP, BANNED_SCORE);
}

export function isAlternative(score: number, firstScore: number): boolean {
  return score >= min(firstScore - ALTERNATIVE_GAP, EVERYDAY_SCORE);
}
