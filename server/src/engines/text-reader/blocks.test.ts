import { expect, test } from 'vitest';

import { toBlocks } from './blocks';

const line = (text, x, y, { height = 20, confidence = 95 } = {}) => ({
  text,
  confidence,
  box: { x, y, width: 100, height },
});
const texts = (lines, lang = 'es') => toBlocks(lines, lang).map(({ text }) => text);

test('close lines join into one box, and a split word is mended', () => {
  expect(toBlocks([line('gencia', 10, 30), line('Salida de emer-', 0, 0)], 'es')).toEqual([
    { text: 'Salida de emergencia', box: { x: 0, y: 0, width: 110, height: 50 } },
  ]);
});

test('a heading, a far line and another column stay apart', () => {
  const lines = [
    line('Menú', 0, 0, { height: 50 }),
    line('Sopa', 0, 55),
    line('Flan', 300, 56),
    line('Arroz', 0, 120),
  ];
  expect(texts(lines)).toEqual(['Menú', 'Sopa', 'Flan', 'Arroz']);
});

test('pieces of a row join in the language’s direction', () => {
  expect(texts([line('الطوارئ', 0, 0), line('مخرج', 110, 2)], 'ar')).toEqual(['مخرج الطوارئ']);
});

test('Japanese loses the spaces that the engine adds', () => {
  expect(texts([line('非 常 口 Exit B', 0, 0)], 'ja')).toEqual(['非常口Exit B']);
});

test('doubtful lines, stray letters and bare prices are dropped', () => {
  const lines = [
    line('Salida', 0, 0, { confidence: 59 }),
    line('Ea', 0, 100, { confidence: 75 }),
    line('y', 0, 200),
    line('4,50', 0, 300),
  ];
  expect(texts(lines)).toEqual([]);
});
