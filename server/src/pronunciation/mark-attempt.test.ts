import { expect, test } from 'vitest';

import { markAttempt } from './mark-attempt';

test.each([
  ['es', 'buenos días', 'Buenos di\u0301as.', 100, []],
  ['es', '¿Dónde está el baño?', 'dónde está el banco', 75, ['baño']],
  ['es', 'La cuenta, por favor.', 'cuenta por favor', 75, ['La']],
  ['es', 'muy buenos días', 'muy eh buenos días', 67, []],
  ['es', 'hola', 'no sé qué decir', 0, ['hola']],
  ['es', 'Una mesa para dos.', 'Una mesa para 2', 100, []],
  ['fr', 'L’addition, s’il vous plaît.', "l'addition s'il vous plaît", 100, []],
  ['tr', 'İyi akşamlar', 'iyi akşamlar', 100, []],
  ['zh', '我喜欢咖啡。', '我 喜 欢咖啡', 100, []],
  ['zh', '我喜欢咖啡。', '我喜欢咖喱', 67, ['咖啡']],
  ['zh', '我喜欢咖啡。', '我非常喜欢咖啡', 67, []],
  ['ja', '水をください。', '店をください', 67, ['水']],
  ['th', 'ขอบคุณมาก', 'ขอบ คุณ', 50, ['มาก']],
])('%s: "%s" heard as "%s" scores %i', async (lang, phrase, transcript, score, missed) => {
  const marks = await markAttempt(phrase, transcript, lang);
  expect(marks.score).toBe(score);
  expect(marks.mismatches.map((span) => phrase.slice(...span))).toEqual(missed);
});
