import {
  hasSomethingToSay,
  scorePronunciation,
  type Attempt,
  type Language,
  type Span,
} from '@wordwren/core';

import { starterRow } from '../dictionary/starter/starter-files';
import { splitPieces } from '../words/split-words';

const NUMBER_IDS = ['one', 'two', 'three', 'four', 'five', 'six', 'seven', 'eight', 'nine', 'ten'];

export type Marks = Omit<Attempt, 'xp'>;

/** A recogniser writes "2" for a "dos" that was said well. */
function spellOut(word: string, lang: Language): string {
  const id = /^\d+$/.test(word) && NUMBER_IDS[Number(word) - 1];
  return id ? starterRow(id, lang).term.text : word;
}

async function spokenWords(
  text: string,
  lang: Language,
): Promise<{ spans: Span[]; words: string[] }> {
  const pieces = await splitPieces(text, lang);
  const spans = pieces.filter((span) => hasSomethingToSay(text.slice(...span)));
  return { spans, words: spans.map((span) => spellOut(text.slice(...span), lang)) };
}

export async function markAttempt(
  phrase: string,
  transcript: string,
  lang: Language,
): Promise<Marks> {
  const target = await spokenWords(phrase, lang);
  const heard = await spokenWords(transcript, lang);
  const { score, matched } = scorePronunciation(target.words, heard.words, lang);
  return { score, transcript, mismatches: target.spans.filter((_, index) => !matched[index]) };
}
