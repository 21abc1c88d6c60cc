import { expect, test } from 'vitest';

import { readingOf } from './reading';

test.each([
  ['zh', '我喜欢银行。', 'wǒ xǐhuan yínháng.'],
  ['zh', '😀咖啡3.5元，再见！', 'kāfēi 3.5 yuán, zàijiàn!'],
  ['ja', '私は東京へ行きました。', 'watashi wa tōkyō e ikimashita.'],
  ['ja', 'コーヒーを買って', 'kōhī o katte'],
  ['ja', 'パーティーのフォーク', 'pātī no fōku'],
  ['ja', 'これは何ですか？', 'kore wa nan desu ka?'],
  ['ko', '감사합니다', 'gamsahamnida'],
  ['ko', '한국어 좋아요?', 'hangugeo joayo?'],
  ['ko', '신라 종로 같이 좋다 어디', 'silla jongno gachi jota eodi'],
  ['ru', 'Я ещё не ел. 😀', 'Ya yeshcho ne yel.'],
  ['ru', 'сегодня много нового', 'sevodnya mnogo novovo'],
  ['uk', 'Гарний Київ', 'Harnyi Kyyiv'],
  ['bg', 'къща', 'kăshta'],
  ['sr', 'Љубав и ноћ', 'Ljubav i noć'],
  ['el', 'Γιατί παίζει;', 'Yiatí pézi?'],
  ['el', 'Ευχαριστώ, πού είναι η μπύρα', 'Efcharistó, poú íne i bíra'],
])('reads %s: %s', async (lang, text, reading) => {
  expect(await readingOf(text, lang)).toBe(reading);
});

test.each([
  ['es', 'perro'],
  ['zh', 'WiFi 55'],
  ['ru', '你好'],
  ['ar', 'كتب'],
  ['he', 'ספר'],
  ['th', 'แมว'],
  ['hi', 'कमरा'],
  ['ja', '三百円です'],
])('gives no reading for %s: %s', async (lang, text) => {
  expect(await readingOf(text, lang)).toBeUndefined();
});
