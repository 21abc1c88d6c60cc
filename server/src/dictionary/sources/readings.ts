import { scriptOf, type Language, type Script } from '@wordwren/core';
import leven from 'leven';
import { transliterate } from 'transliteration';

import { isWrittenIn } from './spelling';

/** These are read off the spelling, in the learner's system rather than Wiktionary's. */
const SCRIPTS_READ_BY_RULE: Script[] = ['Latn', 'Cyrl', 'Grek'];
const SAME_SOUND = 0.75;
const VOICELESS: Record<string, string> = { b: 'p', d: 't', g: 'k', j: 'c' };

function plainLetters(text: string): string {
  return (/^[ -~]*$/.test(text) ? text : transliterate(text)).toLowerCase().replace(/[^a-z]/g, '');
}

/** Some scripts write few vowels, and romanisations disagree on voicing. */
function consonants(letters: string): string {
  return letters
    .replace(/[aeiouyh]/g, '')
    .replace(/[bdgj]/g, (letter) => VOICELESS[letter] ?? letter);
}

function likeness(a: string, b: string): number {
  return 1 - leven(a, b) / Math.max(a.length, b.length, 1);
}

export function soundsLike(a: string, b: string): boolean {
  return likeness(plainLetters(a), plainLetters(b)) >= SAME_SOUND;
}

/** Picks the word's own romanisation from a list that may also hold those of its forms. */
export function chooseReading(word: string, listed: string[], lang: Language): string | undefined {
  if (SCRIPTS_READ_BY_RULE.includes(scriptOf(lang))) return undefined;
  const romanised = listed.filter((text) => isWrittenIn('Latn', text) && !/[/=:]/.test(text));
  if (romanised.length < 2) return romanised[0];
  const spelt = plainLetters(word);
  const scores = romanised
    .map(plainLetters)
    .map((read) => 2 * likeness(consonants(read), consonants(spelt)) + likeness(read, spelt));
  return romanised[scores.indexOf(Math.max(...scores))];
}
