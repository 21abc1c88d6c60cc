import { writesSpaces, type Language } from '@wordwren/core';

import { japaneseWords } from '../../words/japanese';
import { exactKey, loosen, SPACED_WORD } from '../word-keys';

/** A word of a sentence or, in Chinese and Thai, a letter. `key` is the loose key. */
export type Token = { text: string; key: string; bases: string[] };

export function tokenTexts(text: string, lang: Language): string[] {
  return exactKey(text, lang).match(writesSpaces(lang) ? SPACED_WORD : /./gu) ?? [];
}

export function joinTokens(texts: string[], lang: Language): string {
  return texts.join(writesSpaces(lang) ? ' ' : '');
}

/** Splits sentences into tokens, and keeps one token for each distinct text. */
export class Vocabulary {
  readonly tokens = new Map<string, Token>();
  private readonly bases = new Set<string>();

  constructor(readonly lang: Language) {}

  async tokenise(sentence: string): Promise<Token[]> {
    if (this.lang !== 'ja')
      return tokenTexts(sentence, this.lang).map((text) => this.tokenOf(text));
    return (await japaneseWords(sentence)).map(({ span, tokens }) => {
      const text = sentence.slice(...span);
      const base = tokens[0]?.basic_form ?? text;
      return { text, key: text, bases: base === text ? [] : [base] };
    });
  }

  addBase(form: string, base: string): void {
    const token = this.tokens.get(form);
    if (!token) return;
    const key = joinTokens(tokenTexts(base, this.lang), this.lang);
    if (key !== form && !token.bases.includes(key)) token.bases.push(key);
    for (const text of key.split(' ')) this.bases.add(text);
  }

  /** False for a word that none of the sentences can use. */
  canSpell(texts: string[]): boolean {
    return (
      this.lang === 'ja' || texts.every((text) => this.tokens.has(text) || this.bases.has(text))
    );
  }

  private tokenOf(text: string): Token {
    const token = this.tokens.get(text) ?? { text, key: loosen(text), bases: [] };
    this.tokens.set(text, token);
    return token;
  }
}
