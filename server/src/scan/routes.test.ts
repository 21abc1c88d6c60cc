import sharp from 'sharp';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { photoOfSign, SIGN } from '@/test/support/photos';
import { startTestServer } from '@/test/support/test-server';

let server, pro, sign;

beforeAll(async () => {
  server = await startTestServer();
  pro = await server.signUp({ isPro: true });
  sign = await photoOfSign(['Salida de', 'emergencia'], 2400);
});
afterAll(() => server.close());

const scan = async (photo, lang = 'es') =>
  (await pro.http.post('/scan').query({ lang }).send(photo)).body;

test('a sign is read as one block, in the same place when the photo is stored on its side', async () => {
  const onItsSide = await sharp(sign).rotate(270).withMetadata({ orientation: 6 }).toBuffer();
  for (const photo of [sign, onItsSide]) {
    const { width, height, blocks } = await scan(photo);
    expect({ width, height, blocks }).toMatchObject({
      width: 2400,
      height: 1800,
      blocks: [{ text: 'Salida de emergencia' }],
    });
    const { box } = blocks[0];
    expect((box.x + box.width / 2) / width).toBeCloseTo((SIGN.left + SIGN.right) / 2, 1);
    expect((box.y + box.height / 2) / height).toBeCloseTo((SIGN.top + SIGN.bottom) / 2, 1);
  }
});

test('a photo with no text gives no blocks', async () => {
  expect((await scan(await photoOfSign([]))).blocks).toEqual([]);
});

test('junk, an empty body, half a photo and a drawing are refused', async () => {
  const drawing = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>');
  for (const photo of [
    Buffer.from('junk'),
    Buffer.alloc(0),
    sign.subarray(0, sign.length / 2),
    drawing,
  ]) {
    expect((await scan(photo)).error.code).toBe('unreadable_media');
  }
});

test('too many bytes or pixels are refused', async () => {
  const claimsToBeHuge = Buffer.from(sign);
  claimsToBeHuge.writeUInt32BE(
    (20_000 << 16) + 20_000,
    sign.indexOf(Buffer.from([0xff, 0xc0])) + 5,
  );
  expect((await scan(claimsToBeHuge)).error.message).toBe('The photo has more than 50 megapixels.');
  expect((await scan(Buffer.alloc(17 * 1024 * 1024))).error.code).toBe('too_large');
});

test('a language with no trained data says so', async () => {
  expect((await scan(sign, 'ru')).error.code).toBe('unsupported_language');
});
