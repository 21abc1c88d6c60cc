import { writesSpaces, type Language } from '@wordwren/core';

import { withoutShouting } from '../words/capitals';
import { EMOJI, emojiIn, withoutEmoji } from '../words/emoji';
import { splitSentences } from '../words/split-sentences';
import { hasLetters } from '../words/split-words';

/** Models silently drop the end of longer sentences. */
const MAX_SENTENCE_LENGTH = 300;
const MAX_UNSPACED_SENTENCE_LENGTH = 120;

const BULLET = String.raw`[•·▪◦]|[\-–—*>]\s`;
const OPENING = new RegExp(String.raw`^(?:\s|${BULLET}|${EMOJI})*`, 'v');
const DECORATION = new RegExp(String.raw`(?:\s|${EMOJI})+`, 'gv');

/** A sentence as an engine should see it, and what is carried around the engine. */
type Piece = {
  before: string;
  /** Empty where there is nothing to translate. */
  sentence: string;
  after: string;
};

function closingOf(text: string): string {
  const last = text.match(DECORATION)?.at(-1) ?? '';
  return text.endsWith(last) ? last : '';
}

/** Emoji inside a sentence move to its end, since words change places in translation. */
function toPiece(part: string, lang: Language): Piece {
  if (!hasLetters(withoutEmoji(part))) return { before: part, sentence: '', after: '' };
  const before = OPENING.exec(part)?.[0] ?? '';
  const closing = closingOf(part);
  const body = part.slice(before.length, part.length - closing.length);
  const innerEmoji = emojiIn(body);
  return {
    before,
    sentence: withoutShouting(body.replace(DECORATION, ' '), lang),
    after: innerEmoji ? ` ${innerEmoji}${closing}` : closing,
  };
}

export function splitIntoPieces(text: string, lang: Language): Piece[] {
  const maxLength = writesSpaces(lang) ? MAX_SENTENCE_LENGTH : MAX_UNSPACED_SENTENCE_LENGTH;
  return splitSentences(text, lang, maxLength).map((part) => toPiece(part, lang));
}

/** Chinese and Japanese put no space between sentences, and the other languages need one. */
function respace(after: string, next: Piece | undefined, lang: Language): string {
  if (!next?.sentence || next.before) return after;
  if (lang === 'zh' || lang === 'ja') return after === ' ' ? '' : after;
  return after || ' ';
}

/** Puts pieces together again once their sentences are in `lang`. */
export function joinPieces(pieces: Piece[], lang: Language): string {
  return pieces
    .map(({ before, sentence, after }, index) =>
      sentence ? before + sentence + respace(after, pieces[index + 1], lang) : before,
    )
    .join('');
}
