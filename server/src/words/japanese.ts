import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { promisify } from 'node:util';

import type { Span } from '@wordwren/core';
import kuromoji, { type IpadicFeatures, type Tokenizer } from 'kuromoji';

const INFLECTING_CLASSES = ['動詞', '形容詞', '助動詞'];
const LINKING_PARTICLES = ['て', 'で', 'ば'];

/** kuromoji crawls on a long clause, and loses text after a run of emoji, so each goes alone. */
const CHUNK = /[^、。\n\u{10000}-\u{10FFFF}]{1,80}[、。]?|./gsu;

/** A word with its endings, such as 食べ, まし and た. The first token holds its `basic_form`. */
type JapaneseWord = { span: Span; tokens: IpadicFeatures[] };

let tokeniser: Promise<Tokenizer<IpadicFeatures>> | undefined;

function loadTokeniser(): Promise<Tokenizer<IpadicFeatures>> {
  const packageFile = createRequire(import.meta.url).resolve('kuromoji/package.json');
  const builder = kuromoji.builder({ dicPath: join(dirname(packageFile), 'dict') });
  return promisify(builder.build.bind(builder))();
}

/** The tokeniser takes 300 MB, so it loads on first use and is shared. */
export async function tokeniseJapanese(text: string): Promise<IpadicFeatures[]> {
  tokeniser ??= loadTokeniser();
  const loaded = await tokeniser;
  return text.match(CHUNK)?.flatMap((chunk) => loaded.tokenize(chunk)) ?? [];
}

function isEnding(token: IpadicFeatures, previous: IpadicFeatures | undefined): boolean {
  if (!previous || !INFLECTING_CLASSES.includes(previous.pos)) return false;
  if (token.pos === '助動詞') return token.basic_form !== 'です';
  if (token.pos === '動詞') return token.pos_detail_1 === '接尾';
  return token.pos_detail_1 === '接続助詞' && LINKING_PARTICLES.includes(token.surface_form);
}

export async function japaneseWords(text: string): Promise<JapaneseWord[]> {
  const words: JapaneseWord[] = [];
  let end = 0;
  for (const token of await tokeniseJapanese(text)) {
    const start = end;
    end += token.surface_form.length;
    const word = words.at(-1);
    if (word && isEnding(token, word.tokens.at(-1))) {
      word.tokens.push(token);
      word.span[1] = end;
    } else {
      words.push({ span: [start, end], tokens: [token] });
    }
  }
  return words;
}
