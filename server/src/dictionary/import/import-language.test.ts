import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { describe, expect, it, onTestFinished } from 'vitest';

import { dictionaryFiles, glossLine } from '@/test/support/dictionary-files';
import { firstTranslations, lookUpsOn } from '@/test/support/look-up';
import { startLoopbackServer } from '@/test/support/loopback-server';
import { createScratchFolder } from '@/test/support/scratch-folder';
import { createTestDependencies, startTestServer } from '@/test/support/test-server';

import { createLog } from '../../log';
import { importLanguage } from './import-language';

const PATIENTLY = { timeout: 55_000 };

function spanishWith(...translations: string[]) {
  return dictionaryFiles('es', {
    translations,
    sentences: [['Otters swim.', 'Las nutrias nadan.']],
  });
}

/** Serves `files`, and the other languages' files as empty ones. */
async function startMirror() {
  const mirror = {
    files: spanishWith('otter {n} :: nutria'),
    downloads: 0,
    send: (response, content) => response.end(content),
    ...(await startLoopbackServer((request, response) => {
      if (request.url.endsWith('en-es-enwiktionary.txt')) mirror.downloads++;
      mirror.send(response, mirror.files[decodeURIComponent(request.url.slice(1))] ?? '');
    })),
  };
  onTestFinished(mirror.close);
  return mirror;
}

async function startServer(settings = {}) {
  const logLines = [];
  const log = createLog('info', { write: (line) => logLines.push(JSON.parse(line)) });
  const server = await createTestDependencies({ settings, infrastructure: { log } });
  onTestFinished(server.close);
  const inSpanish = async (word) => (await lookUpsOn(server).answer(word, 'en-es'))?.translatedText;
  return { ...server, logLines, inSpanish };
}

const refuse = (response) => response.writeHead(503).end();

describe('an import', () => {
  it('replaces the language whole, or not at all', async () => {
    const [mirror, { db, inSpanish }] = [await startMirror(), await startServer()];
    const working = { send: mirror.send, files: spanishWith('badger {n} :: tejón') };
    const faults = [
      { send: refuse },
      { send: (response) => response.end('<html>Sign in to this network</html>') },
      { send: (response, content) => response.write(content, () => response.destroy()) },
      { files: spanishWith() },
      { files: spanishWith('badger {n} :: tejón', 'mole {n} :: to\0po') },
    ];
    await importLanguage(db, mirror.url, 'es');

    for (const fault of faults) {
      Object.assign(mirror, working, fault);
      await expect(importLanguage(db, mirror.url, 'es')).rejects.toThrow();
      expect([await inSpanish('otter'), await inSpanish('badger')]).toEqual(['nutria', undefined]);
    }

    Object.assign(mirror, working);
    await Promise.all([importLanguage(db, mirror.url, 'es'), importLanguage(db, mirror.url, 'es')]);
    expect((await db.query('SELECT word FROM dictionary_pairs')).rows).toEqual([{ word: 'tejón' }]);
  });

  it('shows at once in the entry of a word that was looked up before it', async () => {
    const [mirror, server] = [await startMirror(), await startServer()];
    const meaningsOfDog = async () =>
      (await server.dictionary.entries({ word: 'dog', lang: 'en', targetLang: 'es' })).flatMap(
        firstTranslations,
      );
    mirror.files = spanishWith('dog {v} (to follow) :: acosar');

    expect(await meaningsOfDog()).toEqual(['perro']);
    await importLanguage(server.db, mirror.url, 'es');
    expect(await meaningsOfDog()).toEqual(['perro', 'acosar']);
  });

  it('keeps the listed forms, but not an auxiliary that every verb lists', async () => {
    const [mirror, { db }] = [await startMirror(), await startServer()];
    const stems = ['bail', 'camin', 'cant', 'cocin', 'grit', 'nad', 'pint', 'salt', 'viaj'];
    mirror.files = dictionaryFiles('es', {
      glosses: stems.map((stem) => glossLine(`${stem}ar|haber|${stem}o`, { verb: ['to act'] })),
    });
    await importLanguage(db, mirror.url, 'es');

    mirror.send = (response, content) =>
      content.includes('haber')
        ? response.write(content, () => response.destroy())
        : response.end(content);
    await expect(importLanguage(db, mirror.url, 'es')).rejects.toThrow();

    const { rows } = await db.query('SELECT form FROM dictionary_forms ORDER BY form');
    expect(rows.map(({ form }) => form)).toEqual(stems.map((stem) => `${stem}o`));
  });

  it('runs from the command line, and names what it could not do', async () => {
    const folder = createScratchFolder(spanishWith('otter {n} :: nutria'));
    onTestFinished(folder.remove);
    const { settings, inSpanish } = await startServer();
    const env = {
      ...process.env,
      DATABASE_URL: settings.DATABASE_URL,
      DICTIONARY_SOURCE: folder.path,
    };
    const run = (...args) =>
      promisify(execFile)(
        process.execPath,
        ['--import', 'tsx', 'server/src/dictionary/import-command.ts', ...args],
        { env },
      );

    await expect(run('fr', 'ES')).rejects.toMatchObject({
      code: 1,
      stdout: expect.stringContaining('es: imported'),
      stderr: expect.stringContaining('fr: left as it was'),
    });
    expect(await inSpanish('otter')).toBe('nutria');
    await expect(run('xx')).rejects.toThrow('There is no dictionary for "xx"');
  });
});

describe('the first use of a language', () => {
  it('imports it once across servers, while the starter dictionary answers', async () => {
    const mirror = await startMirror();
    const first = await startServer({ DICTIONARY_SOURCE: mirror.url });
    const second = await startServer({
      DICTIONARY_SOURCE: mirror.url,
      DATABASE_URL: first.settings.DATABASE_URL,
    });

    expect(await Promise.all([first.inSpanish('dog'), second.inSpanish('dog')])).toEqual([
      'perro',
      'perro',
    ]);
    await expect.poll(() => second.inSpanish('otter'), PATIENTLY).toBe('nutria');
    expect(mirror.downloads).toBe(1);
  });

  it('tries a failed download again later', async () => {
    const mirror = await startMirror();
    const { send } = mirror;
    const { clock, logLines, inSpanish } = await startServer({ DICTIONARY_SOURCE: mirror.url });

    mirror.send = refuse;
    await inSpanish('otter');
    await expect.poll(() => logLines.at(-1)?.reason, PATIENTLY).toContain('answered 503');
    expect(await inSpanish('dog')).toBe('perro');

    mirror.send = send;
    clock.advance(10 * 60_000);
    await expect.poll(() => inSpanish('otter'), PATIENTLY).toBe('nutria');
  });
});

it('asks the caller of an unknown word to wait until the import has ended', async () => {
  const mirror = await startMirror();
  let release;
  const released = new Promise((resolve) => (release = resolve));
  mirror.send = (response, content) => void released.then(() => response.end(content));
  const server = await startTestServer({ settings: { DICTIONARY_SOURCE: mirror.url } });
  onTestFinished(server.close);
  const translate = async (text) =>
    (await server.guest.post('/translate').send({ text, sourceLang: 'en', targetLang: 'es' })).body;

  expect((await translate('otter')).error.code).toBe('engine_loading');
  release();
  await expect
    .poll(async () => (await translate('zork')).error.code, { ...PATIENTLY, interval: 500 })
    .toBe('no_translation');
  expect((await translate('otter')).translatedText).toBe('nutria');
});
