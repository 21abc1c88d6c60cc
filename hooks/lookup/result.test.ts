import { expect, test } from 'vitest';

import { choicesOf, findListed, findUsedIn, resultOfChoice } from './result';

const query = { text: 'Found', sourceLang: 'en', targetLang: 'es' };
const example = { source: 'They want to found a school.', target: 'Quieren fundar una escuela.' };

function entry(word, translations, fields = {}) {
  const sense = { translations: translations.map((text) => ({ text })), examples: [example] };
  return { word, lang: 'en', origin: 'dictionary', senses: [sense], ...fields };
}

const headword = entry('found', ['fundar', 'establecer']);
const base = entry('find', ['encontrar'], { inflectedForm: 'found' });

test('a translation is found among the senses, whatever its case or full stop', () => {
  const listed = findListed([base, headword], 'Establecer.', 'es');
  expect(listed).toMatchObject({ entry: headword, term: { text: 'establecer' } });
});

test('a base is never taken for its inflected form', () => {
  expect(findListed([base, headword], 'encontrar', 'es')).toBeUndefined();
});

test('a sentence shows which sense is meant, by whole words where there are spaces', () => {
  const bank = entry('banco', ['bench', 'bank']);
  expect(findUsedIn([bank], 'The Bank, my benchmark.', 'en').term.text).toBe('bank');
  expect(findUsedIn([bank], 'Banking is dull.', 'en')).toBeUndefined();
  const chinese = entry('bank', ['河岸', '银行']);
  expect(findUsedIn([chinese], '这家银行九点开门。', 'zh').term.text).toBe('银行');
});

test('a card keeps the headword, and an example only of the translation that it shows', () => {
  const [everyday, other] = choicesOf(headword).map((choice) => resultOfChoice(query, choice));
  expect(everyday.draft).toEqual({
    front: { text: 'found', lang: 'en', example: example.source },
    back: { text: 'fundar', lang: 'es', example: example.target },
  });
  expect(other.draft.back).toEqual({ text: 'establecer', lang: 'es' });
});
