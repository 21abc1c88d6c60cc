import type { Language, Level } from '@wordwren/core';

import { CONCEPTS, starterRow } from './starter-files';

/** `id` names the same text in every language. */
type StarterText = { id: string; level: Level; text: string; reading?: string };

/** A language's traveller phrases or example sentences, in the same order for every language. */
export function starterTexts(lang: Language, kind: 'phrase' | 'sentence'): StarterText[] {
  return [...CONCEPTS.values()]
    .filter((concept) => concept.kind === kind)
    .map(({ id, level }) => ({ id, level, ...starterRow(id, lang).term }));
}
