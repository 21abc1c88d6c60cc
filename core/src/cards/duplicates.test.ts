import { expect, test } from 'vitest';

import { duplicateVerdict } from './duplicates';
import { backWithMeaning, canAddMeaning } from './meanings';

/** Reads `front / back`. */
function card(sides: string, frontLang) {
  const [front, back = 'meaning'] = sides.split(' / ');
  return { front, back, frontLang };
}

test.each([
  ['es', 'café', 'cafe\u0301', 'same'],
  ['es', 'buenos días', 'buenos\u00A0días\n', 'same'],
  ['es', 'hola / hello', '¡Hola! / Hello', 'same'],
  ['es', 'banco / bank', 'banco / bench', 'same'],
  ['es', 'banco / bank; bench', 'Banco / Bench', 'same'],
  ['de', 'Essen / food', 'essen / to eat', 'similar'],
  ['de', 'Maße', 'Masse', 'different'],
  ['tr', 'iyi', 'İyi', 'same'],
  ['tr', 'kir', 'KIR', 'different'],
  ['ja', 'パン', 'ﾊﾟﾝ', 'same'],
  ['ja', 'パン', 'ハン', 'different'],
  ['zh', '你好', '你好！', 'same'],
  ['he', 'שלום', 'שלום\u200F', 'same'],
  ['he', 'שלום', 'שָׁלוֹם', 'same'],
  ['ar', 'كَتَبَ / he wrote', 'كُتُب / books', 'similar'],
  ['ar', 'أن', 'إن', 'different'],
  ['fa', 'می\u200Cرود', 'میرود', 'different'],
  ['ru', 'молоко / milk', 'молоко\u0301 / milk', 'same'],
  ['ru', 'за\u0301мок / castle', 'замо\u0301к / lock', 'similar'],
  ['ru', 'мой', 'мои', 'different'],
  ['uk', 'Україна', 'Украї\u0301на', 'same'],
  ['bg', 'вода', 'вода\u0300', 'same'],
  ['bg', 'и', 'ѝ', 'different'],
  ['fr', "l'eau / water", 'l’eau / the water', 'same'],
  ['fr', 'bonjour', 'Bonjour\u202F!', 'same'],
  ['es', 'si', 'sí', 'different'],
  ['es', 'm2', 'm²', 'different'],
  ['es', '?', '!', 'different'],
  ['en', 'C', 'C#', 'different'],
])('%s: %j and %j are %s', (lang, inDeck, saved, verdict) => {
  expect(duplicateVerdict(card(inDeck, lang), card(saved, lang))).toBe(verdict);
  expect(duplicateVerdict(card(saved, lang), card(inDeck, lang))).toBe(verdict);
});

test('fronts in different languages differ', () => {
  expect(duplicateVerdict(card('once', 'es'), card('once', 'en'))).toBe('different');
});

test('only the meanings that a back lacks are added', () => {
  expect(backWithMeaning({ back: 'bank' }, ' Bank; bench ')).toBe('bank; bench');
});

test.each([
  ['bench', 'en', true],
  ['Bank', 'en', false],
  ['banque', 'fr', false],
  ['x'.repeat(16_000), 'en', false],
])('whether a meaning can join "bank", case %#', (back, backLang, expected) => {
  expect(canAddMeaning({ back: 'bank', backLang: 'en' }, { back, backLang })).toBe(expected);
});
