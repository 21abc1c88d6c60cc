import type { Language } from '@wordwren/core';

import type { Infrastructure } from '../../infrastructure';

export type TextReader = { reads(lang: Language): boolean };

export function createTextReader(_infrastructure: Infrastructure): TextReader {
  return { reads: () => false };
}
