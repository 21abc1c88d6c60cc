import { toIpa } from '../espeak/espeak';
import { repairPhonemes } from './phoneme-repairs';
import type { VoiceConfig } from './voice-config';

const START = '^';
const GAP = '_';
const END = '$';

const CLAUSE_BREAK = /(?<=[,;:،؛]["\p{Pi}\p{Pf}\p{Pe}]?)\s+/u;
const CLOSING_MARK = /([.,;:!?،؛؟])[\p{P}\s]*$/u;
/** The voices know only Latin punctuation. */
const LATIN_MARKS: Record<string, string> = { '،': ',', '؛': ';', '؟': '?' };

type Phonetics = Pick<VoiceConfig, 'espeak' | 'phoneme_id_map' | 'vowel_clusters'>;

/** eSpeak drops a clause's closing mark, from which a voice takes its tune and pause. */
function phonemiseClause(clause: string, voice: string): string {
  const mark = CLOSING_MARK.exec(clause)?.[1] ?? '';
  return repairPhonemes(toIpa(clause, voice), voice) + (LATIN_MARKS[mark] ?? mark);
}

/** Each code point is a symbol, except in the vowel clusters that the voice learnt as one. */
function toSymbols(ipa: string, vowelClusters: string[][]): string[] {
  const longestFirst = vowelClusters
    .map((parts) => parts.join(''))
    .sort((a, b) => b.length - a.length);
  const symbols: string[] = [];
  for (let place = 0; place < ipa.length;) {
    const symbol =
      longestFirst.find((cluster) => ipa.startsWith(cluster, place)) ?? ipa.charAt(place);
    symbols.push(symbol);
    place += symbol.length;
  }
  return symbols;
}

/** A sentence as the model's input. Symbols that the voice does not know are left out. */
export function toPhonemeIds(sentence: string, config: Phonetics): number[] {
  const clauses = sentence.trim().split(CLAUSE_BREAK);
  const ipa = clauses.map((clause) => phonemiseClause(clause, config.espeak.voice)).join(' ');
  const ids = config.phoneme_id_map;
  const known = toSymbols(ipa, config.vowel_clusters ?? []).filter((symbol) => symbol in ids);
  const spaced = [START, ...known].flatMap((symbol) => [symbol, GAP]);
  return [...spaced, END].flatMap((symbol) => ids[symbol] ?? []);
}
