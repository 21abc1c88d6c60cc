import { LANGUAGES, SCENARIOS } from '@wordwren/core';
import { expect, test } from 'vitest';

import { writeSet } from '../../../server/src/listening/write-set';
import { writeStory } from '../../../server/src/stories/write-story';
import { writeReply } from '../../../server/src/tutor/write-reply';
import { createScriptedModel } from './scripted-model';
import { LISTENING_SETS, TUTOR_LINES } from './scripts';

test.each(LANGUAGES)("every script passes the server's checks in %s", async (lang) => {
  const model = createScriptedModel();
  const learner = { targetLang: lang, nativeLang: lang, level: 'A1' };

  for (const scenario of SCENARIOS) {
    const history = [];
    const question = {
      setting: { scenario, lang, nativeLang: lang },
      level: 'A1',
      history,
      text: '…',
    };
    while (history.length < TUTOR_LINES[scenario].length)
      history.push({ text: '…', reply: await writeReply(model, question) });
    expect(new Set(history.map(({ reply }) => reply.text)).size).toBe(history.length);
  }

  const sets = await Promise.all(LISTENING_SETS.map(() => writeSet(model, learner)));
  expect(new Set(sets.map(({ passage }) => passage)).size).toBe(sets.length);
  expect((await writeStory(model, learner)).nodes).toHaveLength(7);
});
