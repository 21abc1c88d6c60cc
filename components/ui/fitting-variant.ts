import { TYPE } from '@/constants/tokens';

const LARGE_VARIANTS = ['display', 'headline', 'title'] as const;
const MAX_LINES = { display: 2, headline: 3, title: 6 };
/** A letter's usual width, as a share of the font's size. */
const LETTER_WIDTH = 0.56;
const DOUBLE_WIDTH = /[\u3000-\ud7af]/g;
// Thai, Chinese and Japanese break without spaces.
const BREAKS = /\s|[\u0e00-\u0e7f]|[\u3000-\u9fff]/;

export type LargeVariant = (typeof LARGE_VARIANTS)[number];

/** The largest type in which the text takes a few lines of this width, with no word broken. */
export function fittingVariant(
  text: string,
  largest: LargeVariant,
  width: number,
): LargeVariant | 'strong' {
  const length = text.length + (text.match(DOUBLE_WIDTH)?.length ?? 0);
  const longestWord = Math.max(...text.split(BREAKS).map((word) => word.length));

  function fits(variant: LargeVariant): boolean {
    const lettersPerLine = width / (TYPE[variant].size * LETTER_WIDTH);
    return longestWord <= lettersPerLine && length <= lettersPerLine * MAX_LINES[variant];
  }

  return LARGE_VARIANTS.slice(LARGE_VARIANTS.indexOf(largest)).find(fits) ?? 'strong';
}
