import type { Infrastructure } from '../../infrastructure';
import type { ModelServer } from '../model-server/model-server';
import type { ModelStore } from '../models/model-store';

export type Translator = object;

export function createTranslator(
  _infrastructure: Infrastructure,
  _models: ModelStore,
  _modelServer: ModelServer | null,
): Translator {
  return {};
}
