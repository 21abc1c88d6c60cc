import { expect, it, onTestFinished } from 'vitest';

import { dictionaryFiles, glossLine } from '@/test/support/dictionary-files';
import { createScratchFolder } from '@/test/support/scratch-folder';

import { readLanguage } from '../sources/read-language';
import { gatherEvidence } from './gather-evidence';
import { inflectionsIn } from './listed-forms';
import { pairRows } from './pair-rows';

// prettier-ignore
const VERBS = [
  ['sing', 'cant'], ['dance', 'bail'], ['swim', 'nad'], ['jump', 'salt'], ['cook', 'cocin'],
  ['paint', 'pint'], ['walk', 'camin'], ['shout', 'grit'], ['travel', 'viaj'],
];

async function evidenceOf(lines, otherFiles = {}) {
  const folder = createScratchFolder({ ...dictionaryFiles('es', lines), ...otherFiles });
  onTestFinished(folder.remove);
  const inflections = [];
  const sources = await readLanguage(folder.path, 'es', async (lists) => {
    for await (const rows of inflectionsIn(lists, 'es')) inflections.push(...rows);
  });
  return gatherEvidence(sources, async () => inflections);
}

const firstAnswerOf = (evidence, english) =>
  [...pairRows(evidence)]
    .filter((row) => row.english === english)
    .sort((a, b) => b.fromEnglish - a.fromEnglish)[0].word;

const meetingsOf = ({ pairs }) =>
  pairs.map(({ english, word, meetings }) => `${english.text} ${word.text} ${meetings}`);

it('learns an ending that many words take, and no other', async () => {
  const { forms, examples } = await evidenceOf({
    translations: VERBS.map(([english, stem]) => `${english} {v} :: ${stem}ar`),
    sentences: [
      ...VERBS.map(([english, stem]) => [`We ${english}.`, `${stem}amos.`]),
      ['They sing in the canteen.', 'Hay música en la cantina.'],
    ],
  });
  expect([...forms].map(({ form }) => form).sort()).toEqual(
    VERBS.map(([, stem]) => `${stem}amos`).sort(),
  );
  expect(examples.idsByPair.size).toBe(VERBS.length);
});

it('learns a rarer ending from verbs with long stems', async () => {
  const verbs = VERBS.filter(([english]) => ['cook', 'walk', 'swim'].includes(english));
  const { forms } = await evidenceOf({
    translations: verbs.map(([english, stem]) => `${english} {v} :: ${stem}ar`),
    sentences: verbs.map(([english, stem]) => [`I ${english}.`, `${stem}o.`]),
  });
  expect(forms.map(({ form }) => form).sort()).toEqual(['camino', 'cocino']);
});

it('takes the other genders in a list of translations for forms', async () => {
  const { forms, pairs } = await evidenceOf({
    translations: ['that {determiner} :: ese {m}, esa {f}, aquel {m}, aquella {f}'],
  });
  expect(pairs.map(({ word }) => word.text)).toEqual(['ese', 'aquel']);
  expect(forms.map(({ form, base }) => `${form} ${base}`)).toEqual(['esa ese', 'aquella aquel']);
});

it('counts a sentence for the part of speech that it uses', async () => {
  const { pairs } = await evidenceOf({
    glosses: [
      glossLine('duda', { noun: ['doubt'] }),
      glossLine('dudar|duda', { verb: ['to doubt'] }),
    ],
    sentences: [['There is no doubt.', 'No hay duda.']],
  });
  expect(pairs.map(({ word, meetings }) => [word.text, meetings])).toEqual([
    ['duda', 1],
    ['dudar', 0],
  ]);
});

it('prefers the sense that other languages translate too', async () => {
  const evidence = await evidenceOf(
    { translations: ['crane {n} (bird) :: grulla', 'crane {n} (machine) :: grúa'] },
    dictionaryFiles('da', { translations: ['crane {n} (machine) :: kran'] }),
  );
  expect(firstAnswerOf(evidence, 'crane')).toBe('grúa');
});

it('counts a verb with its pronoun as reflexive, unless that is the object', async () => {
  const evidence = await evidenceOf({
    glosses: [glossLine('afeitar|afeito|afeita', { verb: ['(transitive, reflexive) to shave'] })],
    sentences: [
      ['I shave daily.', 'Me afeito a diario.'],
      ['He shaves at night.', 'Se afeita de noche.'],
      ['The barber shaves me.', 'El barbero me afeita.'],
    ],
  });
  expect(meetingsOf(evidence)).toEqual(['shave afeitar 1', 'shave afeitarse 2']);
});

it('counts a sentence for the whole of a phrase, and for no misspelt reflexive', async () => {
  const evidence = await evidenceOf({
    translations: ['abroad {adv} :: extranjero, al extranjero', 'move {v} :: mudar se, mudarse'],
    glosses: [glossLine('mudar|mudó', { verb: ['to molt'] })],
    sentences: [['She moved abroad.', 'Se mudó al extranjero.']],
  });
  expect(meetingsOf(evidence).filter((pair) => pair.endsWith('1'))).toEqual([
    'abroad al extranjero 1',
    'move mudarse 1',
  ]);
});

it('learns a translation from the sentences only if a listed synonym vouches for it', async () => {
  const evidence = await evidenceOf({
    glosses: [glossLine('avión', { noun: ['airplane'] }), glossLine('cabeza', { noun: ['head'] })],
    sentences: [
      ['The plane is late.', 'El avión llega tarde.'],
      ['I have a headache.', 'Me duele la cabeza.'],
      ['Do you have a headache?', '¿Te duele la cabeza?'],
    ],
  });
  expect(meetingsOf(evidence)).toEqual(['airplane avión 0', 'head cabeza 0', 'plane avión 1']);
});

it('takes an example from a longer phrase when the word has no other', async () => {
  const evidence = await evidenceOf({
    translations: ['minimum wage {n} :: salario mínimo', 'wage {n} :: salario'],
    sentences: [
      ['The minimum wage rose.', 'Subió el salario mínimo.'],
      ['Wages are low.', 'Se gana poco.'],
    ],
  });
  expect(meetingsOf(evidence)).toEqual(['minimum wage salario mínimo 1', 'wage salario 0']);
  expect([...pairRows(evidence)].map(({ exampleIds }) => exampleIds.length)).toEqual([1, 1]);
});

it('doubts a listed translation that definitions and sentences both contradict', async () => {
  const evidence = await evidenceOf({
    translations: ['screw {n} (fastener) :: patio'],
    glosses: [glossLine('patio', { noun: ['yard'] }), glossLine('tornillo', { noun: ['screw'] })],
    sentences: [['They play in the yard.', 'Juegan en el patio.']],
  });
  expect(firstAnswerOf(evidence, 'screw')).toBe('tornillo');
});

it('prefers the part of speech that the English word usually is', async () => {
  const evidence = await evidenceOf({
    glosses: [glossLine('tropezar', { verb: ['to trip'] }), glossLine('viaje', { noun: ['trip'] })],
  });
  expect(firstAnswerOf(evidence, 'trip')).toBe('viaje');
});
