import { afterAll, beforeAll, beforeEach, describe, expect, test, vi } from 'vitest';

import { startTestServer } from '@/test/support/test-server';

import { ApiError } from '../http/api-error';

const engine = vi.fn(async (sentences) => sentences.map((sentence) => `<to ${sentence}>`));
const translator = { engineFor: () => ({ origin: 'embedded-model', translate: engine }) };
const batches = () => engine.mock.calls.map(([sentences]) => sentences);

let server;
beforeAll(async () => {
  server = await startTestServer({ replace: () => ({ translator }) });
});
afterAll(() => server.close());
beforeEach(() => void engine.mockReset());

function post(text, sourceLang = 'en', targetLang = 'es') {
  return server.guest.post('/translate').send({ text, sourceLang, targetLang });
}
const translate = async (...query) => (await post(...query).expect(200)).body;

describe('words', () => {
  test.each(['Hello', ' hello ', 'HELLO', 'hello!'])('%j finds the dictionary', async (text) => {
    expect(await translate(text)).toEqual({
      translatedText: 'hola',
      origin: 'starter',
      warnings: [],
      words: [[0, 4]],
    });
    expect(engine).not.toHaveBeenCalled();
  });

  test.each([['55'], ['😀 12:30!'], ['A quiet day', 'en', 'en']])(
    '%j comes back unchanged, with no engine call',
    async (text, ...pair) => {
      expect(await translate(text, ...pair)).toMatchObject({
        translatedText: text,
        origin: 'unchanged',
      });
      expect(engine).not.toHaveBeenCalled();
    },
  );

  test('a list is looked up line by line', async () => {
    expect(await translate('soup\n\n- Bread 🍞')).toMatchObject({
      translatedText: 'sopa\n\n- Pan 🍞',
      origin: 'starter',
    });
  });

  test('text of the target language suggests the other direction', async () => {
    expect((await translate('perro')).suggestedSourceLang).toBe('es');
    expect((await translate('Мы гуляли в лесу', 'en', 'ru')).suggestedSourceLang).toBe('ru');
    expect((await translate('Dobar dan svima', 'sr', 'en')).suggestedSourceLang).toBeUndefined();
    expect((await translate('hotel')).suggestedSourceLang).toBeUndefined();
  });
});

describe('sentences', () => {
  test.each([
    ['Thanks. 😀 See you at dawn.', '<to Thanks.> 😀 <to See you at dawn.>'],
    ['soup\n\ngrilled hake\n12.50', 'sopa\n\n<to grilled hake>\n12.50'],
    ['The pizza 🍕 was   great 👍🏽!', '<to The pizza was great !> 🍕👍🏽'],
    ['Right.\n(soup)', '<to Right.>\n<to (soup)>'],
  ])('nothing of %j is dropped', async (text, translatedText) => {
    expect(await translate(text)).toMatchObject({ translatedText, origin: 'embedded-model' });
  });

  test('a long text goes in batches of like length, and comes back in order', async () => {
    const sentences = Array.from(
      { length: 20 },
      (_, index) => `Stop ${7 ** (index % 10)}-${index}.`,
    );
    const { translatedText } = await translate(sentences.join(' '));
    expect(translatedText).toBe(sentences.map((sentence) => `<to ${sentence}>`).join(' '));
    expect(batches().map((batch) => batch.length)).toEqual([8, 8, 4]);
    const lengths = batches().flatMap((batch) => batch.map((sentence) => sentence.length));
    expect(lengths).toEqual(lengths.toSorted((a, b) => b - a));
  });

  test('a third sentence does not translate the first two again', async () => {
    await translate('Owls hunt. Bats hang.');
    await translate('Owls hunt. Bats hang. Moles dig. Moles dig.');
    await translate('Owls hunt.', 'en', 'fr');
    expect(batches()).toEqual([['Owls hunt.', 'Bats hang.'], ['Moles dig.'], ['Owls hunt.']]);
  });

  test('a result in another script has its reading and its words', async () => {
    engine.mockResolvedValue(['我喜欢银行。']);
    const { reading, words, translatedText } = await translate('I am fond of banks.', 'en', 'zh');
    expect(reading).toMatch(/^wǒ .* yínháng\.$/);
    expect(words.map((span) => translatedText.slice(...span))).toEqual(['我', '喜欢', '银行']);
  });
});

describe('a faulty engine', () => {
  test.each([
    ['It cost 1.250.300', 'Costó 1,250,30', 'numbers-changed'],
    ['A homestead', 'casa casa casa', 'repetition'],
    ['Blorp', 'Blorp', 'untranslated'],
  ])('%j as %j is flagged and not cached', async (text, answer, warning) => {
    engine.mockResolvedValueOnce([answer]);
    expect((await translate(text)).warnings).toEqual([warning]);
    expect((await translate(text)).warnings).toEqual([]);
  });

  test('a sentence that sticks in a batch is tried again alone', async () => {
    engine.mockResolvedValueOnce(['no no no no', 'Nevó.']);
    expect(await translate('The pass was shut. It snowed.')).toMatchObject({
      translatedText: '<to The pass was shut.> Nevó.',
      warnings: [],
    });
  });

  test('a name on a line of its own raises no warning', async () => {
    engine.mockResolvedValue(['Un cordial saludo,', 'Marta Ruiz']);
    expect((await translate('With kind regards,\nMarta Ruiz')).warnings).toEqual([]);
  });

  test.each([[[]], [[' ']], [['....']]])('the answer %j is an error', async (answers) => {
    engine.mockResolvedValue(answers);
    const { body } = await post('The kettle sang.').expect(502);
    expect(body).toEqual({ error: { code: 'engine_failed', message: expect.any(String) } });
  });

  test('its timeout is passed on, and the next try works', async () => {
    engine.mockRejectedValueOnce(new ApiError('engine_timeout', 'Too slow.'));
    await post('The tide turned.').expect(504);
    expect((await translate('The tide turned.')).translatedText).toBe('<to The tide turned.>');
  });
});

describe('limits', () => {
  test('length counts code points, and an emoji at the limit stays whole', async () => {
    const text = `${'a'.repeat(1999)}😀`;
    const { translatedText } = await translate(text);
    expect(translatedText.replace(/<to |>| /g, '')).toBe(text);
    const { body } = await post(`${text}xyz`).expect(400);
    expect(body.error.message).toBe('text: must be at most 2000 characters');
  });

  test('blank text and an unknown language are refused by name', async () => {
    expect((await post(' \n').expect(400)).body.error.message).toBe('text: must not be empty');
    expect((await post('dog', 'en', 'xx').expect(400)).body.error.message).toContain('targetLang');
  });
});
