import type { Gender, PartOfSpeech } from '@wordwren/core';

import type { Scores } from '../ranking';
import type { Definition } from '../sources/parse-glosses';
import type { Usage } from '../sources/usage';
import { looseKey } from '../word-keys';

/** A word or phrase of either language. */
export type Word = {
  text: string;
  /** The loose key. */
  key: string;
  reading?: string;
  pairs: Pair[];
  definitions: Definition[];
  /** An English word with an entry of its own, and not just some words of a definition. */
  hasEntry?: boolean;
  /** How often the sentences use it. */
  occurrences: number;
};

/** The word's place among the translations of one English sense. */
type Listing = {
  gloss: string;
  position: number;
  usage: Usage;
  /** How many of the witness languages translate the sense. */
  witnesses: number;
  /** The sense only points to another English word, which lists the translation. */
  borrowed: boolean;
};

/** The English word's first place in the word's definitions. */
type Mention = { definition: Definition; sensePosition: number; termPosition: number };

/** Two words that translate each other, with all the evidence for that. */
export type Pair = Scores & {
  english: Word;
  word: Word;
  partOfSpeech: PartOfSpeech;
  gender?: Gender;
  perfective?: boolean;
  reading?: string;
  /** The commonest sense first. */
  listings: Listing[];
  mention?: Mention;
  /** How often one translates the other in the sentences. */
  meetings: number;
};

function wordIn(words: Map<string, Word>, text: string): Word {
  const word = words.get(text) ?? {
    text,
    key: looseKey(text),
    pairs: [],
    definitions: [],
    occurrences: 0,
  };
  words.set(text, word);
  return word;
}

export class PairTable {
  readonly pairs: Pair[] = [];
  readonly englishWords = new Map<string, Word>();
  readonly words = new Map<string, Word>();

  between(english: string, word: string): Pair[] {
    return this.words.get(word)?.pairs.filter((pair) => pair.english.text === english) ?? [];
  }

  findOrAdd(english: string, word: string, partOfSpeech: PartOfSpeech): Pair {
    const known = this.between(english, word).find((pair) => pair.partOfSpeech === partOfSpeech);
    if (known) return known;
    const pair: Pair = {
      english: wordIn(this.englishWords, english),
      word: wordIn(this.words, word),
      partOfSpeech,
      listings: [],
      meetings: 0,
      fromEnglish: NaN,
      intoEnglish: NaN,
    };
    for (const { pairs } of [this, pair.english, pair.word]) pairs.push(pair);
    return pair;
  }
}
