import type { Span } from '@wordwren/core';

type Stretch = {
  start: number;
  text: string;
  /** The whole word that this stretch is part of. */
  word: string | undefined;
  isHighlighted: boolean;
};

function covers([start, end]: Span, position: number): boolean {
  return start <= position && position < end;
}

/** Cuts a text wherever a word or the highlight starts or ends. */
export function toStretches(text: string, words: Span[], highlight: Span = [0, 0]): Stretch[] {
  const starts = [...new Set([0, ...words.flat(), ...highlight])]
    .filter((start) => start < text.length)
    .sort((a, b) => a - b);

  return starts.map((start, index) => {
    const word = words.find((span) => covers(span, start));
    return {
      start,
      text: text.slice(start, starts[index + 1]),
      word: word && text.slice(...word),
      isHighlighted: covers(highlight, start),
    };
  });
}
