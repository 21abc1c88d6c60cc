import type { PartOfSpeech } from '@wordwren/core';

import { termsOf } from '../sources/definitions';
import type { EnglishSense } from '../sources/parse-translations';
import { dice, strongestLinks, type Link, type Unaligned } from './align';
import { canPlay } from './english-role';
import type { PairTable, WordPair } from './pair-table';
import { otherEnglish, sharedMeanings } from './pair-traits';

/** A pair must account for this share of the uses of one of its words. */
const MIN_SHARE = 0.1;

type Guess = WordPair & {
  /** The sentences that leave both words unexplained. */
  chances: number;
  /** Those in which nothing fits either word better. */
  meetings: number;
};

function sharedPart({ use: { word }, englishUse }: Link): PartOfSpeech | undefined {
  const partOfSpeech = (word.definitions[0] ?? word.pairs[0])?.partOfSpeech;
  const fits =
    partOfSpeech &&
    englishUse.word.meanings.some((meaning) => meaning.partOfSpeech === partOfSpeech) &&
    canPlay({ word, partOfSpeech }, englishUse);
  return fits ? partOfSpeech : undefined;
}

function guessPairs(sentences: Unaligned[]): Guess[] {
  const guesses = new Map<string, Guess>();
  const possible = sentences.map(({ uses, englishUses }) =>
    uses.flatMap((use) =>
      englishUses.flatMap((englishUse) => {
        const partOfSpeech = sharedPart({ use, englishUse });
        if (!partOfSpeech) return [];
        const [english, word] = [englishUse.word, use.word];
        const key = `${english.text}\t${word.text}`;
        const guess = guesses.get(key) ?? { english, word, partOfSpeech, chances: 0, meetings: 0 };
        guesses.set(key, guess);
        guess.chances++;
        return { use, englishUse, guess };
      }),
    ),
  );
  for (const links of possible) {
    for (const link of strongestLinks(links, ({ guess }) => dice(guess, guess.chances)))
      link.guess.meetings++;
  }
  return [...guesses.values()].filter(({ meetings }) => meetings > 0);
}

/** The sense "plane (airplane)", for a word that is listed only as "airplane". */
function senseOf(guess: Guess): EnglishSense | undefined {
  const listed = otherEnglish(guess).map(({ text }) => text);
  return guess.english.senses.find(
    ({ gloss, partOfSpeech }) =>
      partOfSpeech === guess.partOfSpeech &&
      termsOf(gloss, partOfSpeech).some((term) => listed.includes(term)),
  );
}

/** With a capital, as another part of speech, or with a reflexive pronoun. */
function isListedOtherwise({ english, word }: Guess): boolean {
  return (
    word.pairs.some((pair) => pair.english.key === english.key) ||
    english.pairs.some((pair) => pair.word.plainVerb === word.text)
  );
}

/** Sentences alone pair "headache" with the word for "head", so a listed synonym must vouch. */
function isConvincing(guess: Guess): boolean {
  const { english, word, meetings } = guess;
  if (isListedOtherwise(guess)) return false;
  if (meetings < MIN_SHARE * Math.min(english.occurrences, word.occurrences)) return false;
  return senseOf(guess) !== undefined || sharedMeanings(guess).length > 0;
}

/** Adds the translations that the sentences use and Wiktionary does not list. */
export function learnPairs(sentences: Unaligned[], table: PairTable): void {
  // Judging them all first keeps one guess from vouching for the next.
  const learnt = guessPairs(sentences)
    .filter(isConvincing)
    .map((guess) => ({ ...guess, sense: senseOf(guess) }));
  for (const { english, word, partOfSpeech, sense } of learnt) {
    table.findOrAdd(english.text, word.text, partOfSpeech).learntSense = sense?.gloss;
  }
}
