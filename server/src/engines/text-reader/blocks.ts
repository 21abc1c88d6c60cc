import { directionOf, writesSpaces, type Box, type Language, type TextBlock } from '@wordwren/core';

import type { ReadLine } from './tesseract-worker';

const MIN_CONFIDENCE = 60;
// Leaves and brickwork read as a letter or two, so a short line must be surer.
const SHORT_LINE = { letters: 3, minConfidence: 88 };
// In heights of the smaller of two lines.
const MAX_GAP = { down: 0.8, across: 1.5 };
const MAX_HEIGHT_RATIO = 1.7;

function isText({ text, confidence }: ReadLine, lang: Language): boolean {
  const letters = text.match(/\p{L}/gu)?.length ?? 0;
  if (letters < (writesSpaces(lang) ? 2 : 1)) return false;
  return confidence >= (letters <= SHORT_LINE.letters ? SHORT_LINE.minConfidence : MIN_CONFIDENCE);
}

function enclose(boxes: Box[]): Box {
  const x = Math.min(...boxes.map((box) => box.x));
  const y = Math.min(...boxes.map((box) => box.y));
  const right = Math.max(...boxes.map((box) => box.x + box.width));
  const bottom = Math.max(...boxes.map((box) => box.y + box.height));
  return { x, y, width: right - x, height: bottom - y };
}

/** Negative where the boxes overlap. */
function gapBetween(a: Box, b: Box): typeof MAX_GAP {
  const both = enclose([a, b]);
  const unit = Math.min(a.height, b.height);
  return {
    down: (both.height - a.height - b.height) / unit,
    across: (both.width - a.width - b.width) / unit,
  };
}

function shareRow(a: Box, b: Box): boolean {
  return gapBetween(a, b).down < -0.5 && gapBetween(a, b).across >= 0;
}

function belongTogether(a: Box, b: Box): boolean {
  const { down, across } = gapBetween(a, b);
  const isSameSize =
    Math.max(a.height, b.height) <= MAX_HEIGHT_RATIO * Math.min(a.height, b.height);
  return (
    isSameSize && (shareRow(a, b) ? across < MAX_GAP.across : across < 0 && down < MAX_GAP.down)
  );
}

function joinLines(lines: TextBlock[], lang: Language): TextBlock {
  const forwards = directionOf(lang) === 'ltr' ? 1 : -1;
  const spaced = lines
    .toSorted(({ box: a }, { box: b }) => (shareRow(a, b) ? forwards * (a.x - b.x) : a.y - b.y))
    .map(({ text }) => text)
    .join('\n')
    .replace(/(?<=\p{L})-\n(?=\p{Ll})/gu, '')
    .replaceAll('\n', ' ');
  // The engine puts spaces between the characters of scripts that have none.
  const text = writesSpaces(lang) ? spaced : spaced.replace(/(?<!\w) +| +(?!\w)/g, '');
  return { text, box: enclose(lines.map(({ box }) => box)) };
}

/** Drops what is not text, and joins lines of one size that stand together. The top block is first. */
export function toBlocks(lines: ReadLine[], lang: Language): TextBlock[] {
  let groups: TextBlock[][] = [];
  for (const line of lines.filter((each) => isText(each, lang))) {
    const touched = groups.filter((group) =>
      group.some(({ box }) => belongTogether(box, line.box)),
    );
    groups = [...groups.filter((group) => !touched.includes(group)), [...touched.flat(), line]];
  }
  return groups.map((group) => joinLines(group, lang)).sort((a, b) => a.box.y - b.box.y);
}
