import { randomUUID } from 'node:crypto';

import { expect, onTestFinished, test } from 'vitest';

import { startRealServer } from '../support/real-engines';
import { recordingOf, spokenSamples } from '../support/recordings';

test('check 10: the real recogniser passes "buenos días", and fails another phrase', async () => {
  const server = await startRealServer();
  onTestFinished(server.close);
  const { http } = await server.signUp({ isPro: true });

  async function say(words) {
    const recording = await recordingOf(await spokenSamples(words, 'es'), 'm4a');
    const query = { id: randomUUID(), lang: 'es', phrase: 'buenos días' };
    return (await http.post('/pronunciation/score').query(query).send(recording)).body;
  }

  expect(await say('buenos días')).toMatchObject({ score: 100, xp: 5 });
  expect(await say('muchas gracias')).toMatchObject({ score: 0, xp: 0 });
});
