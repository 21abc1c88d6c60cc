import type { Gender, Language, PartOfSpeech, Term } from '@wordwren/core';

import { uniqueBy } from '../collections';
import { TAGGED_PARTS } from './parts-of-speech';
import { chooseReading } from './readings';
import { everydaySpelling, isWordOf } from './spelling';
import { usageOf, type Usage } from './usage';

const LINE = /^([^#].*?) \{(\w+)\}(?: \/[^/]*\/)?(.*?) ::(.*)$/;
const NOTE = /\[[^\]]*\]|\([^)]*\)/g;
const READING = /(?<= )\/(\S[^/]*)\//;
/** Runs to the next comma that is outside a note or a reading. */
const ITEM = new RegExp(`(?:${NOTE.source}|${READING.source}|[^,;،，、])+`, 'g');
/** Written in place of a translation. */
const REMARK =
  /\b(e\.g|not used|not translated|no equivalent|usually|followed by|use (the|either)|form of|subjunctive|in either)\b/i;
/** A sentence and its translation, given where grammar and no word carries the sense. */
const WORKED_EXAMPLE = /[a-z] \w+[.?!]? [-–—] \P{Ll}/u;
const GENDER_ENDING = /(?<=..)..?$/;
const NYNORSK = /\[Nynorsk\].*?(?=\[Bokmål\]|$)/g;

export type EnglishSense = { english: string; partOfSpeech: PartOfSpeech; gloss: string };
type ListedTerm = Term & {
  usage: Usage;
  perfective: boolean;
  kana?: string;
  otherGenders?: string[];
};

/** A sense with its translations, or with the English word under which they are listed. */
export type TranslatedSense = EnglishSense & { terms: ListedTerm[]; see?: string };

function parseTerm(item: string, lang: Language): ListedTerm {
  const [spelling = ''] = item.replace(NOTE, '').split(/\{| \//);
  const text = everydaySpelling(spelling.replace(/\s+/g, ' ').trim(), lang);
  const genders = Array.from(item.matchAll(/\{([mfnc])(?!-[mf])/g), (match) => match[1] as Gender);
  const readings = READING.exec(item)?.[1]?.split(/, */) ?? [];
  return {
    text,
    gender: genders.length === 1 ? genders[0] : undefined,
    perfective: item.includes('{pf}'),
    reading: chooseReading(text, readings, lang),
    kana: lang === 'ja' ? readings.find((reading) => isWordOf(lang, reading)) : undefined,
    usage: usageOf(
      item
        .match(NOTE)
        ?.map((note) => note.slice(1, -1))
        .join(', ') ?? '',
      lang,
    ),
  };
}

/** In "este {m}, esta {f}", the second is a form of the first and no translation of its own. */
function foldGenders(terms: ListedTerm[]): ListedTerm[] {
  const bases: ListedTerm[] = [];
  for (const { gender = 'm', ...term } of terms) {
    if (gender === 'm' || bases.length === 0) {
      bases.push(term);
      continue;
    }
    const base = bases.find(({ text }) => term.text.startsWith(text.replace(GENDER_ENDING, '')));
    if (base) base.otherGenders = [...(base.otherGenders ?? []), term.text];
  }
  return bases;
}

function parseTerms(list: string, partOfSpeech: PartOfSpeech, lang: Language): ListedTerm[] {
  if (WORKED_EXAMPLE.test(list.replace(NOTE, ''))) return [];
  const terms = (list.replace(NYNORSK, '').match(ITEM) ?? [])
    .map((item) => parseTerm(item, lang))
    .filter(
      ({ text, usage }) => isWordOf(lang, text) && !REMARK.test(text) && usage !== 'other-variety',
    );
  // Chinese lists a word twice: traditional, then simplified with its reading.
  const distinct = uniqueBy(terms, ({ text }) => text).map(
    (term) => terms.find(({ text, reading }) => text === term.text && reading) ?? term,
  );
  return partOfSpeech === 'noun' || partOfSpeech === 'name' ? distinct : foldGenders(distinct);
}

export function parseEnglishSense(line: string): EnglishSense | undefined {
  const [, english, tag = '', note = ''] = LINE.exec(line) ?? [];
  const partOfSpeech = TAGGED_PARTS[tag];
  if (!english || !partOfSpeech || !isWordOf('en', english)) return undefined;
  return { english, partOfSpeech, gloss: /\((.*)\)/.exec(note)?.[1]?.trim() ?? '' };
}

/** Reads `word {pos} /ipa/ (sense) :: a {gender} /reading/ [label], b`. */
export function parseTranslations(line: string, lang: Language): TranslatedSense | undefined {
  const sense = parseEnglishSense(line);
  if (!sense) return undefined;
  const see = /SEE: (.+?)(?: ::|$)/.exec(line)?.[1];
  const list = see ? '' : line.slice(line.indexOf('::') + 2);
  return Object.assign(sense, { see, terms: parseTerms(list, sense.partOfSpeech, lang) });
}
