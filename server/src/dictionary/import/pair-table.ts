import type { Gender, Language, PartOfSpeech } from '@wordwren/core';

import type { Scores } from '../ranking';
import { plainVerbOfHeadword } from '../reflexives';
import type { Definition } from '../sources/parse-glosses';
import type { EnglishSense } from '../sources/parse-translations';
import type { Usage } from '../sources/usage';
import { meaningsOf, type Meaning } from '../sources/wordnet';
import { looseKey } from '../word-keys';

/** A word or phrase of either language. */
export type Word = {
  text: string;
  /** The loose key. */
  key: string;
  reading?: string;
  pairs: Pair[];
  definitions: Definition[];
  /** Those of an English word with an entry of its own, and not just some words of a definition. */
  senses: EnglishSense[];
  /** Those that WordNet gives an English word. */
  meanings: Meaning[];
  /** A reflexive verb without its pronoun. */
  plainVerb?: string;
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

export type WordPair = { english: Word; word: Word; partOfSpeech: PartOfSpeech };

/** Two words that translate each other, with all the evidence for that. */
export type Pair = WordPair &
  Scores & {
    gender?: Gender;
    perfective?: boolean;
    reading?: string;
    /** The commonest sense first. */
    listings: Listing[];
    mention?: Mention;
    /** The English sense of a pair that only the sentences show, where that is known. */
    learntSense?: string;
    /** How often one translates the other in the sentences. */
    meetings: number;
  };

function addWord(words: Map<string, Word>, text: string, meanings: Meaning[]): Word {
  const word = {
    text,
    key: looseKey(text),
    pairs: [],
    definitions: [],
    senses: [],
    meanings,
    occurrences: 0,
  };
  words.set(text, word);
  return word;
}

export class PairTable {
  readonly pairs: Pair[] = [];
  readonly englishWords = new Map<string, Word>();
  readonly words = new Map<string, Word>();

  constructor(private readonly lang: Language) {}

  englishWord(text: string): Word {
    return this.englishWords.get(text) ?? addWord(this.englishWords, text, meaningsOf(text));
  }

  word(text: string): Word {
    return this.words.get(text) ?? addWord(this.words, text, []);
  }

  between(english: string, word: string): Pair[] {
    return this.words.get(word)?.pairs.filter((pair) => pair.english.text === english) ?? [];
  }

  findOrAdd(english: string, word: string, partOfSpeech: PartOfSpeech): Pair {
    const known = this.between(english, word).find((pair) => pair.partOfSpeech === partOfSpeech);
    if (known) return known;
    const pair: Pair = {
      english: this.englishWord(english),
      word: this.word(word),
      partOfSpeech,
      listings: [],
      meetings: 0,
      fromEnglish: NaN,
      intoEnglish: NaN,
    };
    if (partOfSpeech === 'verb') pair.word.plainVerb ??= plainVerbOfHeadword(word, this.lang);
    for (const { pairs } of [this, pair.english, pair.word]) pairs.push(pair);
    return pair;
  }
}
