import { expect, test } from 'vitest';

import { symbolsOf, TINY_VOICE_CONFIG } from '@/test/support/tiny-voice';

import { toPhonemeIds } from './phonemes';

function phonemise(text, voice, config = {}) {
  return symbolsOf(toPhonemeIds(text, { ...TINY_VOICE_CONFIG, espeak: { voice }, ...config }));
}

test('puts a gap after every symbol, between the start and end marks', () => {
  expect(phonemise('sí', 'es').join('')).toBe('^_s_ˈ_i_$');
});

test.each([
  ['es', '«Sí», ¿no?', 'sˈi, nˈo?'],
  ['es', 'días', 'dˈiʲas'],
  ['de', 'Brot', 'brˈoːt'],
  ['it', 'treno', 'tɾˈɛno'],
  ['pt-br', 'conta', 'kˈo\u0303ntɐ'],
  ['pt-br', 'tarde', 'tˈaɾdʒɪ'],
])("gives Piper's own phonemes in %s for %s", (voice, text, expected) => {
  expect(phonemise(text, voice).join('').replace(/[_^$]/g, '')).toBe(expected);
});

test('joins a vowel cluster only for a voice that learnt it', () => {
  expect(phonemise('drei', 'de')).not.toContain('aɪ');
  expect(phonemise('drei', 'de', { vowel_clusters: [['a', 'ɪ']] })).toContain('aɪ');
});

test('does not say the name of the language that a loanword comes from', () => {
  expect(phonemise('football', 'fr').join('')).toMatch(/^\^_f_.*_l_\$$/);
});

test('refuses a voice that eSpeak lacks, rather than keep the last one', () => {
  expect(() => phonemise('oui', 'xx')).toThrow('no voice named xx');
});
