import type { PartOfSpeech } from '@wordwren/core';
import leven from 'leven';

import { isWordOf } from './spelling';

const MAX_TERM_WORDS = 4;
const BRACKETS = /\((?:[^()]|\((?:[^()]|\([^()]*\))*\))*\)/;
const LABEL = new RegExp(`^(?:${BRACKETS.source}:? *)+`);
const ASIDE = new RegExp(` *(?:${BRACKETS.source}|\\[[^\\]]*\\])`, 'g');
const BRACKETED_WORD = /(?<=^|[,;] )([a-z]{3,}) \(([a-z]{3,})\)(?=$|[,;])/g;

const INFLECTION =
  /\b(plural|singular|participle|gerund|imperative|infinitive|indicative|subjunctive|possessive|feminine|masculine|neuter|comparative|superlative|inflection|inflected|conjugation|genitive|dative|accusative|(past|present|future) tense|\w+ (aspect|degree) of \S+$|^compound of)\b/i;
const VARIANT =
  /^(?!an? |the |to ).*\b(\S+ form|spelling|misspelling|synonym|transcription|abbreviation|initialism|acronym|clipping|contraction|ellipsis|alternative (name|term)|short|variant|reading) (of|for) /i;
const POINTER = /^(?!an? |to )[^;]*? (?:of|for) (?:the \w+ )?([^,;:.]+)/i;
/** Says how a word is used, not what it means. */
const EXPLANATION =
  /^(only )?used\b|^(see|classifier|counter for|indicates|denotes|expresses)\b.|\b(surname|given name|letter of|etc|e\.g|i\.e)\b/i;

export type Pointer = { base: string; inflected: boolean };

/** Splits "(colloquial) a cat" into its label and the rest. */
export function splitLabel(definition: string): { label: string; text: string } {
  const label = LABEL.exec(definition)?.[0] ?? '';
  return { label, text: definition.slice(label.length).trim() };
}

/** Reads "plural of casa" and "Alternative form of colour". */
export function parsePointer(definition: string): Pointer | undefined {
  const text = definition.replace(ASIDE, '');
  const [pointer, base] = POINTER.exec(text) ?? [];
  if (!pointer || !base) return undefined;
  const inflected = INFLECTION.test(pointer);
  if (!inflected && !VARIANT.test(pointer)) return undefined;
  return { base: base.replace(/ (and|with|combined) .*/, '').trim(), inflected };
}

/** A clause is a list of equivalents, an equivalent and its explanation, or one long phrase. */
function splitClause(clause: string): string[] {
  const parts = clause.split(/, +| \/ |(?<=[!?]) +/);
  const firstLong = parts.findIndex((part) => part.trim().split(' ').length > MAX_TERM_WORDS);
  if (firstLong === 0) return [clause];
  return firstLong < 0 ? parts : parts.slice(0, firstLong);
}

function dictionaryForm(term: string, partOfSpeech: PartOfSpeech): string {
  const bare = term
    .replace(/["“”]/g, '')
    .replaceAll('’', "'")
    .replace(/[.!? ]+$/, '')
    .trim();
  // Greek verbs are cited in the first person, and some are defined in it.
  if (partOfSpeech === 'verb') return bare.replace(/^I am /, 'be ').replace(/^([Tt]o|I) /, '');
  if (partOfSpeech === 'adjective') return bare.replace(/^(to )?be /i, '');
  if (partOfSpeech === 'noun') return bare.replace(/^(an?|the) (?!lot|bit|little$|few)/i, '');
  return bare;
}

/** The brackets in "grey (gray)" hold another spelling, not an aside. */
function unbracketSpellings(definition: string): string {
  return definition.replace(BRACKETED_WORD, (whole, word: string, other: string) =>
    leven(word, other) === 1 ? `${word}, ${other}` : whole,
  );
}

/** The English words and phrases that a definition offers as translations. */
export function termsOf(definition: string, partOfSpeech: PartOfSpeech): string[] {
  return unbracketSpellings(definition)
    .replace(ASIDE, '')
    .replace(/^.*: /, '')
    .split(/;|\. (?=[A-Z])/)
    .flatMap(splitClause)
    .map((term) => dictionaryForm(term, partOfSpeech))
    .filter((term) => isWordOf('en', term) && (term === 'used' || !EXPLANATION.test(term)));
}
