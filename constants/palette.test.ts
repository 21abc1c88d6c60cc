import { expect, test } from 'vitest';

import { PALETTES } from './palette';

function luminance(hex) {
  const [r, g, b] = hex.match(/\w\w/g).map((pair) => {
    const channel = parseInt(pair, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}

function contrast(a, b) {
  const [darker, lighter] = [luminance(a), luminance(b)].sort((x, y) => x - y);
  return (lighter + 0.05) / (darker + 0.05);
}

const PAIRS = [
  ...['text', 'muted', 'accent', 'good', 'hard', 'again'].flatMap((text) =>
    ['background', 'surface', 'wash'].map((ground) => [text, ground]),
  ),
  ...['primary', 'primaryEdge', 'green', 'amber', 'red'].map((fill) => ['onFill', fill]),
  ['onReward', 'reward'],
];

test.each(Object.entries(PALETTES))('%s text meets WCAG AA', (_name, palette) => {
  expect(PAIRS.filter(([text, ground]) => contrast(palette[text], palette[ground]) < 4.5)).toEqual(
    [],
  );
});
