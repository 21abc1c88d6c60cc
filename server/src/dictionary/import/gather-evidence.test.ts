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
  const [best] = [...pairRows(evidence)].sort((a, b) => b.fromEnglish - a.fromEnglish);
  expect(best.word).toBe('grúa');
});
