import type { Language } from '@wordwren/core';

import { AppText } from '@/components/ui';
import type { TextVariant } from '@/constants/tokens';

// What fits on one line of a small phone at each size, so that no word is broken.
const WORD_LENGTHS: [TextVariant, number][] = [
  ['display', 11],
  ['headline', 16],
];
const MAX_LARGE_LINES = 3;
const MAX_TITLE_LENGTH = 140;

function variantFor(text: string, prominent?: boolean): TextVariant {
  const longestWord = Math.max(...text.split(/\s/).map((word) => word.length));
  const large = WORD_LENGTHS.find(
    ([, length]) => longestWord <= length && text.length <= length * MAX_LARGE_LINES,
  );
  if (prominent && large) return large[0];
  return text.length <= MAX_TITLE_LENGTH ? 'title' : 'strong';
}

type Props = { text: string; lang: Language; prominent?: boolean };

/** One side of a card, as large as its length allows. */
export function CardSideText({ text, lang, prominent }: Props) {
  return (
    <AppText variant={variantFor(text, prominent)} lang={lang} centred>
      {text}
    </AppText>
  );
}
