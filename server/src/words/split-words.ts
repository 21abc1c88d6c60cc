import type { Language, Span } from '@wordwren/core';

const segmenter = new Intl.Segmenter(undefined, { granularity: 'word' });

/** The words of a text that can be looked up. */
export async function splitWords(text: string, _lang: Language): Promise<Span[]> {
  return [...segmenter.segment(text)]
    .filter(({ segment }) => /\p{L}/u.test(segment))
    .map(({ index, segment }) => [index, index + segment.length]);
}
