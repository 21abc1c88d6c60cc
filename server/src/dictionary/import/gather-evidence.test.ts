import { expect, it, onTestFinished } from 'vitest';

import { dictionaryFiles, glossLine } from '@/test/support/dictionary-files';
import { createScratchFolder } from '@/test/support/scratch-folder';

import { readLanguage } from '../sources/read-language';
import { gatherEvidence } from './gather-evidence';
import { pairRows } from './pair-rows';

// prettier-ignore
const VERBS = [
  ['sing', 'cant'], ['dance', 'bail'], ['swim', 'nad'], ['jump', 'salt'], ['cook', 'cocin'],
  ['paint', 'pint'], ['walk', 'camin'], ['shout', 'grit'], ['travel', 'viaj'],
];

async function evidenceOf(lines, otherFiles = {}) {
  const folder = createScratchFolder({ ...dictionaryFiles('es', lines), ...otherFiles });
  onTestFinished(folder.remove);
  return gatherEvidence(await readLanguage(folder.path, 'es'));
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

it('drops an auxiliary that is listed among the forms of every verb', async () => {
  const { forms } = await evidenceOf({
    glosses: VERBS.map(([english, stem]) =>
      glossLine(`${stem}ar|haber|${stem}o`, { verb: [english] }),
    ),
  });
  expect([...forms].map(({ form }) => form)).toEqual(VERBS.map(([, stem]) => `${stem}o`));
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
