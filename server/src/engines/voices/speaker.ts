import type { Language } from '@wordwren/core';

import type { Infrastructure } from '../../infrastructure';
import type { ModelStore } from '../models/model-store';

export type Speaker = { speaks(lang: Language): boolean };

export function createSpeaker(_infrastructure: Infrastructure, _models: ModelStore): Speaker {
  return { speaks: () => false };
}
