import { afterAll, describe, expect, it } from 'vitest';

import { firstTranslations, highlights, lookUpsOn } from '@/test/support/look-up';
import { SAMPLE_DICTIONARIES, SAMPLE_LANGUAGES } from '@/test/support/sample-dictionaries';
import { createScratchFolder } from '@/test/support/scratch-folder';
import { startTestServer } from '@/test/support/test-server';

import { importLanguage } from './import/import-language';

const folder = createScratchFolder(SAMPLE_DICTIONARIES);
const server = await startTestServer();
const { entries, answer } = lookUpsOn(server);
for (const lang of SAMPLE_LANGUAGES) await importLanguage(server.db, folder.path, lang);
afterAll(folder.remove);
afterAll(server.close);

describe('an imported word', () => {
  it('starts with the sense that sentences use, whatever the order of the file', async () => {
    const [seal] = await entries('seal', 'en-es');
    expect(firstTranslations(seal)).toEqual(['foca', 'sello']);
    expect(seal.senses[0]).toMatchObject({ gloss: 'sea mammal', translations: [{ gender: 'f' }] });
    expect(await answer('seal', 'en-es')).toMatchObject({
      translatedText: 'foca',
      origin: 'dictionary',
      gender: 'f',
    });
  });

  it('has clean examples, with the word marked as each sentence inflects it', async () => {
    const [seal] = await entries('seal', 'en-es');
    expect(seal.examples.map(highlights).sort()).toEqual([
      ['seal', 'foca'],
      ['seals', 'focas'],
    ]);
  });

  it.each([
    ['truck', 'en-es', 'camión'],
    ['gallo', 'es-en', 'rooster'],
    ['Imker', 'de-en', 'beekeeper'],
    ['bra', 'en-es', 'sostén'],
  ])('holds back only slang and coarse answers: %s', async (word, pair, translatedText) => {
    expect(await answer(word, pair)).toMatchObject({ translatedText });
  });

  it('has no answer sooner than a vulgar one', async () => {
    expect(await entries('go awry', 'en-es')).toEqual([]);
    expect(await answer('joderse', 'es-en')).toMatchObject({ translatedText: 'go awry' });
  });

  it.each([
    [' SEAL! ', 'en-es', 'foca'],
    ['camion', 'es-en', 'truck'],
    ['Kroete', 'de-en', 'toad'],
    ['harbour', 'en-es', 'puerto'],
    ['to found', 'en-es', 'fundar'],
    ['a hundred', 'en-es', 'cien'],
    ['όρασή', 'el-en', 'eyesight'],
    ['Weg', 'de-en', 'path'],
    ['weg', 'de-en', 'away'],
    ['かむ', 'ja-en', 'chew'],
    ['餃子', 'zh-en', 'dumpling'],
  ])('is found as people type it: %s', async (word, pair, translatedText) => {
    expect(await answer(word, pair)).toMatchObject({ translatedText });
  });

  it('is not mistaken for a word that was typed with an accent it lacks', async () => {
    expect(await entries('selló', 'es-en')).toEqual([]);
  });

  it.each([
    ['dumpling', 'en-zh', { text: '饺子', reading: expect.stringMatching(/^jiǎo/) }],
    ['chew', 'en-ja', { text: '噛む', reading: 'kamu' }],
    ['frog', 'en-th', { text: 'กบ', reading: 'gòp' }],
    ['deadline', 'en-uk', { text: 'строк', reading: 'strok' }],
  ])('has a reading in another script: %s, %s', async (word, pair, term) => {
    const [entry] = await entries(word, pair);
    expect(entry.senses[0].translations).toEqual([term]);
  });

  it('is known in its own language only', async () => {
    const { knows } = server.dictionary;
    expect([await knows('focas', 'es'), await knows('seals', 'en')]).toEqual([true, true]);
    expect([await knows('focas', 'en'), await knows('seals', 'es')]).toEqual([false, false]);
  });
});

it("adds senses and examples after the starter dictionary's", async () => {
  const [bank] = await entries('bank', 'en-es');
  expect(bank.origin).toBe('starter');
  expect(firstTranslations(bank)).toEqual(['banco', 'orilla', 'bajío']);
  expect(bank.senses[0].examples.at(-1).source).toBe('The bank shuts at two.');
});

describe('an inflected form', () => {
  it.each([
    ['susurró', 'es-en', 'susurrar'],
    ['se dio cuenta', 'es-en', 'darse cuenta'],
    ['me siento', 'es-en', 'sentarse'],
    ["m'évanouis", 'fr-en', "s'évanouir"],
    ['la foca', 'es-en', 'foca'],
    ['mangé', 'fr-en', 'manger'],
    ['строки', 'uk-en', 'строк'],
    ['噛みました', 'ja-en', '噛む'],
    ['gave up', 'en-es', 'give up'],
    ['trucks', 'en-es', 'truck'],
    ['shutting', 'en-es', 'shut'],
  ])('shows its base, and leaves translating to an engine: %s', async (form, pair, base) => {
    expect((await entries(form, pair))[0]).toMatchObject({ word: base, inflectedForm: form });
    expect(await answer(form, pair)).toBeNull();
  });

  it.each([
    ['found', 'en-es', 'find'],
    ['vino', 'es-en', 'venir'],
  ])('that is also a headword shows both readings: %s', async (word, pair, base) => {
    const readings = (await entries(word, pair)).map((entry) => [entry.word, entry.inflectedForm]);
    expect(readings).toEqual([
      [word, undefined],
      [base, word],
    ]);
  });
});

describe('a reflexive verb', () => {
  it('is given with its pronoun', async () => {
    expect(await answer('sit down', 'en-es')).toMatchObject({ translatedText: 'sentarse' });
    expect(await answer('faint', 'en-fr')).toMatchObject({ translatedText: "s'évanouir" });
  });

  it.each(['sentar', 'siento'])('follows the plain verb when %s is typed', async (word) => {
    const found = await entries(word, 'es-en');
    expect(found.map((entry) => [entry.word, ...firstTranslations(entry)])).toEqual([
      ['sentar', 'seat'],
      ['sentarse', 'sit down'],
    ]);
  });
});

describe('an entry with no meaning of its own', () => {
  it.each([
    ['bistrot', 'fr-en', 'small restaurant'],
    ['lorry', 'en-es', 'camión'],
  ])('is followed to the one it points to: %s', async (word, pair, translatedText) => {
    expect(await answer(word, pair)).toMatchObject({ translatedText });
  });

  it.each([
    ['karaage', 'ja-en'],
    ['からあげ', 'ja-en'],
    ['ส้มตำ', 'th-en'],
    ['avoir + past participle', 'fr-en'],
    ['vite fait', 'fr-en'],
  ])('is left to the next step: %s', async (word, pair) => {
    expect(await entries(word, pair)).toEqual([]);
    expect(await answer(word, pair)).toBeNull();
  });

  it('gives the meaning that follows a transliteration', async () => {
    expect(await answer('唐揚げ', 'ja-en')).toMatchObject({ translatedText: 'fried chicken' });
  });
});

describe('between two other languages', () => {
  it('keeps to the sense that both translate', async () => {
    const [[foca], [sello]] = [await entries('foca', 'es-fr'), await entries('sello', 'es-fr')];
    expect([foca, sello].map(firstTranslations)).toEqual([['phoque'], ['sceau']]);
    expect(foca.senses[0].viaEnglish).toBeUndefined();
    expect(foca.examples.map(highlights)).toEqual([['foca', 'phoque']]);
  });

  it('prefers a translation that two English words lead to', async () => {
    expect(await answer('dennoch', 'de-uk')).toMatchObject({ translatedText: 'однак' });
  });

  it('names the English word where they share no sense', async () => {
    const [termin] = await entries('Termin', 'de-uk');
    expect(termin.senses.at(-1)).toMatchObject({ viaEnglish: 'deadline' });
    expect(await answer('Frist', 'de-uk')).toMatchObject({
      translatedText: 'строк',
      viaEnglish: 'deadline',
    });
  });
});
