import { afterAll, beforeEach, expect, it, vi } from 'vitest';

import { highlights, lookUpsOn } from '@/test/support/look-up';
import { startTestServer } from '@/test/support/test-server';

import { renderPrompt } from '../engines/model-server/prompt';
import { ApiError } from '../http/api-error';
import { createDictionary } from './dictionary';

const HEDGEHOG = {
  headword: 'hedgehog',
  partOfSpeech: 'noun',
  gender: 'none',
  senses: [
    {
      gloss: 'small spiny animal',
      translation: 'erizo',
      translationGender: 'm',
      example: { source: 'A hedgehog lives here.', target: 'Aquí vive un erizo.' },
    },
  ],
};

const ask = vi.fn();
const server = await startTestServer({
  replace: (real) => ({ dictionary: createDictionary(real, { ask }) }),
});
const { entries } = lookUpsOn(server);
afterAll(server.close);
beforeEach(() => void ask.mockReset().mockResolvedValue(HEDGEHOG));

it('asks once for a word that no dictionary has, and marks its entry', async () => {
  const [entry] = await entries('hedgehog', 'en-es');
  await entries('Hedgehog!', 'en-es');

  expect(entry.origin).toBe('generated');
  expect(entry.senses[0].translations).toEqual([{ text: 'erizo', gender: 'm' }]);
  expect(highlights(entry.examples[0])).toEqual(['hedgehog', 'erizo']);
  expect(ask).toHaveBeenCalledOnce();
});

it("keeps the user's text out of the prompt, and says when it is an inflected form", async () => {
  const [entry] = await entries('hedgehogs', 'en-es');
  const [{ prompt, values, messages }] = ask.mock.lastCall;

  expect(await renderPrompt(prompt, values)).not.toContain('hedgehog');
  expect(messages).toEqual([{ role: 'user', content: 'hedgehogs' }]);
  expect(entry).toMatchObject({ word: 'hedgehog', inflectedForm: 'hedgehogs' });
});

it.each(['hello', 'My aunt keeps bees.', '55'])('does not ask about %j', async (text) => {
  await entries(text, 'en-es');
  expect(ask).not.toHaveBeenCalled();
});

it('gives no entry for what the model does not know', async () => {
  ask.mockResolvedValue({ ...HEDGEHOG, senses: [] });
  expect(await entries('hedgeh', 'en-es')).toEqual([]);
});

it('reports a failure and does not remember it', async () => {
  ask.mockRejectedValueOnce(new ApiError('engine_failed', 'The model server failed.'));
  await server.guest.get('/lexical?word=hedgehog&lang=en&targetLang=fr').expect(502);
  expect(await entries('hedgehog', 'en-fr')).toHaveLength(1);
});
