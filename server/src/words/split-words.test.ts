import { expect, test } from 'vitest';

import { splitWords } from './split-words';

test.each([
  ['en', "Don't pay 25 euros! 😀", ["Don't", 'pay', 'euros']],
  ['fr', "Aujourd'hui j’ai bu l'eau.", ["Aujourd'hui", 'j’', 'ai', 'bu', "l'", 'eau']],
  ['ca', "L'escola és un col·legi.", ["L'", 'escola', 'és', 'un', 'col·legi']],
  ['fa', 'من می‌روم', ['من', 'می‌روم']],
  ['he', 'הוא בחו"ל.', ['הוא', 'בחו"ל']],
  ['ko', '7층에 살아요.', ['층에', '살아요']],
  ['ar', 'WiFi مجاني (24 ساعة).', ['WiFi', 'مجاني', 'ساعة']],
  ['zh', '我喜欢学习中文。', ['我', '喜欢', '学习', '中文']],
  ['th', 'ฉันชอบแมว', ['ฉัน', 'ชอบ', 'แมว']],
  ['ja', '昨日、寿司を食べました。', ['昨日', '寿司', 'を', '食べました']],
  ['ja', '猫😀😀と犬。\n\n👨‍👩‍👧 水を飲んで', ['猫', 'と', '犬', '水', 'を', '飲んで']],
  ['ja', '', []],
])('finds the words of %s: %j', async (lang, text, words) => {
  const spans = await splitWords(text, lang);
  expect(spans.map((span) => text.slice(...span))).toEqual(words);
});
