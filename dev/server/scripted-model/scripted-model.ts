import { LANGUAGES, type Language, type Scenario } from '@wordwren/core';

import { CONCEPTS, starterRow } from '../../../server/src/dictionary/starter/starter-files';
import type {
  ModelRequest,
  ModelServer,
} from '../../../server/src/engines/model-server/model-server';
import { languageName } from '../../../server/src/engines/model-server/prompt';
import { LISTENING_SETS, OPENERS, STORY, TUTOR_LINES, type ScriptedPassage } from './scripts';

const NEW_WORDS = 2;
const GAP = '____';

/** Turns starter dictionary ids into text in one language. */
type Say = (ids: string) => string;
type Voices = { target: Say; native: Say };

function sayIn(name: string | undefined): Say {
  const lang = LANGUAGES.find((code) => languageName(code) === name) as Language;
  return (ids) =>
    ids
      .split(' ')
      .map((id) => starterRow(id, lang).term.text)
      .join(' ');
}

function tutorReply({ target, native }: Voices, { values, messages }: ModelRequest<unknown>) {
  const scenario = values.scenario as Scenario;
  const lines = TUTOR_LINES[scenario];
  const lastReply = messages.at(-2)?.content;
  const lastIndex = lines.findIndex((ids) => lastReply?.includes(target(ids)));
  const line = lines[(lastIndex + 1) % lines.length] ?? '';
  const words = [...CONCEPTS.values()].filter(({ exampleIds }) =>
    line.split(' ').some((id) => exampleIds.includes(id)),
  );
  const opener = OPENERS[scenario];
  return {
    text: target(line),
    correction: lastReply ? null : { text: target(opener), explanation: native(opener) },
    newWords: words
      .slice(0, NEW_WORDS)
      .map(({ id }) => ({ word: target(id), translation: native(id) })),
  };
}

/** Where the sentence inflects the word, the question is only "what?". */
function gapQuestion(native: Say, sentence: string, word: string): string {
  const gapped = native(sentence).replace(native(word), GAP);
  return gapped.includes(GAP) ? gapped : `${native('what')}?`;
}

function listeningSet({ target, native }: Voices, setsWritten: number) {
  const facts = LISTENING_SETS[setsWritten % LISTENING_SETS.length] ?? [];
  return {
    passage: facts.map(({ sentence }) => target(sentence)).join(' '),
    questions: facts.map(({ sentence, right, wrong }) => ({
      prompt: gapQuestion(native, sentence, right),
      rightAnswer: native(right),
      wrongAnswers: wrong.split(' ').map(native),
    })),
  };
}

function passage(say: Say, { text, choices = {} }: ScriptedPassage): object {
  return {
    text: say(text),
    choices: Object.entries(choices).map(([label, next]) => ({
      label: say(label),
      next: passage(say, next),
    })),
  };
}

/** Gives fixed replies to the three practice prompts, and answers no other. */
export function createScriptedModel(): ModelServer {
  let setsWritten = 0;

  function replyTo(request: ModelRequest<unknown>): object {
    const voices = {
      target: sayIn(request.values.language),
      native: sayIn(request.values.nativeLanguage),
    };
    switch (request.prompt) {
      case 'tutor':
        return tutorReply(voices, request);
      case 'listening':
        return listeningSet(voices, setsWritten++);
      case 'story':
        return {
          title: voices.target(STORY.title),
          opening: passage(voices.target, STORY.opening),
        };
      default:
        throw new Error(`There is no script for the prompt ${request.prompt}`);
    }
  }

  return { ask: async (request) => request.reply.parse(replyTo(request)) };
}
