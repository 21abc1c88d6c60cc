import { writesSpaces, type Language } from '@wordwren/core';

import { addTo } from '../collections';
import { isReflexivePronoun, plainVerb } from '../reflexives';
import type { Word } from './pair-table';
import { joinTokens, tokenTexts, type Token, type Vocabulary } from './vocabulary';

/** How many words from its verb a reflexive pronoun may stand. */
const PRONOUN_REACH = 3;

/** `word` is used by the tokens from `start` up to `end`. */
export type Use = { word: Word; start: number; end: number };

/** Finds a dictionary's words and phrases in sentences, however they are inflected. */
export class WordFinder {
  private readonly byKey = new Map<string, Word[]>();
  private readonly phraseStarts = new Set<string>();
  private readonly lang: Language;

  constructor(words: Iterable<Word>, vocabulary: Vocabulary) {
    const { lang } = vocabulary;
    this.lang = lang;
    for (const word of words) {
      const texts = tokenTexts(word.plainVerb ?? word.text, lang);
      if (!vocabulary.canSpell(texts)) continue;
      addTo(this.byKey, joinTokens(texts, lang), word);
      for (let length = 1; length < texts.length; length++) {
        this.phraseStarts.add(joinTokens(texts.slice(0, length), lang));
      }
    }
  }

  usesIn(tokens: Token[]): Use[] {
    const tokensAreWords = this.lang === 'ja' || writesSpaces(this.lang);
    const uses: Use[] = [];
    for (let start = 0; start < tokens.length; start++) {
      const found = this.usesFrom(tokens, start);
      const longest = found.at(-1);
      if (tokensAreWords) {
        uses.push(
          ...found.filter(({ word }) => !word.plainVerb || this.isReflexive(tokens, start)),
        );
      } else if (longest) {
        // A shorter match would be only a part of this word.
        uses.push(longest);
        start = longest.end - 1;
      }
    }
    return uses;
  }

  private isReflexive(tokens: Token[], verbPlace: number): boolean {
    return tokens.some(({ text }, place) =>
      place === verbPlace
        ? plainVerb(text, this.lang)
        : Math.abs(place - verbPlace) <= PRONOUN_REACH && isReflexivePronoun(text, this.lang),
    );
  }

  /** `opening` is the text of the tokens from `start` up to `place`. */
  private usesFrom(tokens: Token[], start: number, place = start, opening = ''): Use[] {
    const token = tokens[place];
    const uses: Use[] = [];
    for (const text of token ? [token.text, ...token.bases] : []) {
      const key = opening ? joinTokens([opening, text], this.lang) : text;
      for (const word of this.byKey.get(key) ?? []) uses.push({ word, start, end: place + 1 });
      if (this.phraseStarts.has(key)) uses.push(...this.usesFrom(tokens, start, place + 1, key));
    }
    return uses;
  }
}
