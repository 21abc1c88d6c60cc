import { describe, expect, it } from 'vitest';

import { glossLine } from '@/test/support/dictionary-files';

import { isCoarse } from './decency';
import { parseGlosses } from './parse-glosses';
import { parseSentences } from './parse-sentences';
import { parseTranslations } from './parse-translations';

describe('a line of translations', () => {
  it('gives the sense, and each term with its gender and usage', () => {
    const line =
      'bus {n} /bʌs/ (large (public) vehicle ) :: autobús {m}, guagua {f} [Cuba, Canaries]';
    expect(parseTranslations(line, 'es')).toMatchObject({
      english: 'bus',
      partOfSpeech: 'noun',
      gloss: 'large (public) vehicle',
      terms: [
        { text: 'autobús', gender: 'm', usage: 'plain' },
        { text: 'guagua', gender: 'f', usage: 'marked' },
      ],
    });
  });

  it.each([
    ['zh', '鴨, 鸭 /yā/', [{ text: '鸭', reading: 'yā' }]],
    ['ja', '鴨 /かも, kamo/', [{ text: '鴨', reading: 'kamo', kana: 'かも' }]],
    ['ar', 'بَطَّة {f} /baṭṭa/, plural: بط', [{ text: 'بطة', reading: 'baṭṭa' }]],
    ['sr', 'па̏тка {f}; pȁtka {f}', [{ text: 'патка' }]],
    ['hr', 'па̏тка {f}; pȁtka {f}, plovka [Serbia]', [{ text: 'patka' }]],
    ['nb', '[Bokmål] and {m} {f}; [Nynorsk] ond {f}', [{ text: 'and', gender: undefined }]],
  ])('keeps what is written in %s', (lang, list, terms) => {
    expect(parseTranslations(`duck {n} (bird) :: ${list}`, lang).terms).toMatchObject(terms);
  });

  it.each([
    'por favor; Would you sit down? - ¿Se sienta, por favor?',
    'Conditional form of deber',
    'e.g. Iría contigo.',
  ])('takes no term from a note on grammar: %s', (list) => {
    expect(parseTranslations(`would {v} (in requests) :: ${list}`, 'es').terms).toEqual([]);
  });

  it.each(['# Size :: 3 {n} :: x', '-ish {suffix} :: -oso', ''])('is skipped: %j', (line) => {
    expect(parseTranslations(line, 'es')).toBeUndefined();
  });
});

describe('a line of glosses', () => {
  const parse = (tag, sense) => parseGlosses(glossLine('palabra', { [tag]: [sense] }), 'es');

  it.each([
    [
      'verb',
      '(transitive with de) to mend, to fix (a fault); To patch.',
      ['mend', 'fix', 'patch'],
      'plain',
    ],
    ['noun', '(nautical) a rope, any of those that hold a sail up', ['rope'], 'technical'],
    ['noun', '(dated) a form of transport', ['form of transport'], 'rare'],
    ['noun', '(slang, vulgar) fish &amp; chips', ['fish & chips'], 'coarse'],
    ['noun', 'mum (mom); mother (parent)', ['mum', 'mom', 'mother'], 'plain'],
    ['verb', 'I untie, I am free', ['untie', 'be free'], 'plain'],
    ['particle', 'Used to soften a request', [], 'plain'],
  ])('gives the terms of a %s: %s', (tag, sense, terms, usage) => {
    expect(parse(tag, sense).definitions).toMatchObject([{ terms, usage }]);
  });

  it.each([
    ['third-person singular indicative of dar', { base: 'dar', inflected: true }],
    ['Alternative spelling of quizá', { base: 'quizá', inflected: false }],
  ])('knows a pointer from a meaning: %s', (sense, pointer) => {
    expect(parse('verb', sense)).toMatchObject({ definitions: [], pointers: [pointer] });
  });

  it.each([
    ['es', 'quejar', 'reflexive, intransitive', ['quejarse']],
    ['es', 'mudar', 'transitive, reflexive', ['mudar', 'mudarse']],
    ['es', 'dar prisa', 'takes a reflexive pronoun', ['darse prisa']],
    ['it', 'porre', 'reflexive', ['porsi']],
    ['it', 'alzarsi', 'reflexive', ['alzarsi']],
    ['it', 'opporsi', 'reflexive', ['opporsi']],
    ['it', 'andarsene', 'pronominal', ['andarsene']],
    ['fr', 'habiller', 'reflexive', ["s'habiller"]],
    ['fr', 'hâter', 'reflexive', ['se hâter']],
    ['fr', "s'enfuir", 'reflexive', ["s'enfuir"]],
    ['de', 'waschen', 'transitive or reflexive', ['waschen', 'sich waschen']],
    ['nb', 'legge', 'non-reflexive', ['legge']],
    ['cs', 'přát', 'reflexive, used with si', ['přát si']],
    ['uk', 'митися', 'reflexive', ['митися']],
    ['ja', '説明', 'transitive', ['説明する']],
  ])('cites a verb as it is said: %s %s (%s)', (lang, verb, label, citedAs) => {
    const { definitions } = parseGlosses(glossLine(verb, { verb: [`(${label}) to act`] }), lang);
    expect(definitions.map((definition) => definition.citedAs)).toEqual(citedAs);
  });

  it('leaves out the senses of other varieties', () => {
    const line = glossLine('貓', { character: ['cat', '(Cantonese) to get drunk'] });
    expect(parseGlosses(line, 'zh')).toMatchObject({
      word: '猫',
      definitions: [{ terms: ['cat'] }],
    });
  });
});

describe('a line of sentences', () => {
  it('has the same id wherever the English stands', () => {
    const german = parseSentences('deu\teng\tEs schneit.\tIt is snowing.', 'de', 'deu');
    const spanish = parseSentences('eng\tspa\tIt is snowing.\tNieva.', 'es', 'spa');
    expect(german).toEqual({ id: spanish.id, english: 'It is snowing.', text: 'Es schneit.' });
  });

  it('is skipped if it is in another variety', () => {
    expect(parseSentences('eng\tnno\tI sing.\tEg syng.', 'nb', 'nob')).toBeUndefined();
  });
});

it('finds no coarse word inside an ordinary one', () => {
  expect(
    ['cucumber', 'cockpit', 'assess', 'analysis', 'title', 'grape', 'shitty'].filter(isCoarse),
  ).toEqual(['shitty']);
});
