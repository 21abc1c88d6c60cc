import type { Queryable } from '../../database/pool';
import type { FoundEntry, Languages, SentencePair } from '../found-entry';
import type { RankedEntry } from './full-entries';
import { findSentences } from './queries';

export async function withExamples(
  db: Queryable,
  entries: RankedEntry[],
  { lang, targetLang }: Languages,
): Promise<FoundEntry[]> {
  const ids = entries.flatMap(({ senses }) => senses.flatMap(({ exampleIds }) => exampleIds));
  const sources = await findSentences(db, lang, ids);
  const targets = await findSentences(db, targetLang, ids);

  const exampleOf = (id: number, word: string, translation = ''): SentencePair[] => {
    const [source, target] = [sources.get(id), targets.get(id)];
    const english = (source ?? target)?.english;
    if (!english) return [];
    return [
      {
        source: source?.text ?? english,
        target: target?.text ?? english,
        sourceForm: source?.forms[word],
        targetForm: target?.forms[translation],
      },
    ];
  };
  return entries.map(({ score: _score, ...entry }) => ({
    ...entry,
    senses: entry.senses.map(({ exampleIds, ...sense }) => ({
      ...sense,
      examples: exampleIds.flatMap((id) => exampleOf(id, entry.word, sense.translations[0]?.text)),
    })),
  }));
}
