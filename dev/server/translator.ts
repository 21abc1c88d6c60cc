import type { Dependencies } from '../../server/src/dependencies';
import { readCatalogue } from '../../server/src/engines/models/catalogue';
import type { Translator } from '../../server/src/engines/translator/translator';
import { ApiError } from '../../server/src/http/api-error';
import type { Settings } from '../../server/src/settings';
import type { StandIn } from './stand-in';
import { wordByWordEngine } from './word-by-word';

/** Steps in only where no model is to be had, never while one is on its way. */
function withWordByWord({ translator, dictionary }: Dependencies): Translator {
  return {
    engineFor(pair) {
      try {
        return translator.engineFor(pair);
      } catch (error) {
        if (!(error instanceof ApiError) || error.code === 'engine_loading') throw error;
        return wordByWordEngine(dictionary, pair);
      }
    },
  };
}

function describeSentences({ MODEL_SERVER_URL, MODELS_DIR }: Settings): string {
  if (MODEL_SERVER_URL) return `real: the model server at ${new URL(MODEL_SERVER_URL).host}`;
  if (!MODELS_DIR)
    return 'real: models download on first use; a word-by-word stand-in if that fails';
  const pairs = Object.keys(readCatalogue(MODELS_DIR).translators);
  if (pairs.length === 0) return 'stand-in: word by word, since MODELS_DIR names no translator';
  if (pairs.includes('*')) return 'real: the models in MODELS_DIR';
  return `real for ${pairs.join(', ')}; a word-by-word stand-in for other pairs`;
}

function describeVoiceInput({ MODELS_DIR }: Settings): string {
  const model = readCatalogue(MODELS_DIR).recogniser?.model;
  if (!model) return 'off: MODELS_DIR names no recogniser';
  return `real: ${model}, ${MODELS_DIR ? 'from MODELS_DIR' : 'downloaded on first use'}`;
}

export function translatorStandIn(real: Dependencies): StandIn {
  return {
    replaces: { translator: withWordByWord(real) },
    report: {
      Sentences: describeSentences(real.settings),
      'Voice input': describeVoiceInput(real.settings),
    },
  };
}
