import type { Language } from '@wordwren/core';

import { SPACED_WORD } from './word-keys';

type Grammar = {
  /** The first is the one that a verb is cited with. */
  pronouns: string[];
  cite: (verb: string, pronoun: string) => string;
  /** A verb and its pronoun written as one word, and how to get the verb back. */
  joined?: [word: RegExp, verb: string];
};

const FRENCH_ELISION = /^(?:[aâeéêiîoôu]|h(?!â|aï|arn|as|au|éris|eu|iss|uc))/;

const before = (verb: string, pronoun: string): string => `${pronoun} ${verb}`;
const after = (verb: string, pronoun: string): string => `${verb} ${pronoun}`;

/** Wiktionary's definitions file these languages' reflexive verbs under the plain verb. */
const GRAMMARS: Partial<Record<Language, Grammar>> = {
  es: {
    pronouns: ['se', 'me', 'te', 'nos', 'os'],
    cite: (verb) => verb.replace(/r$/, 'rse'),
    joined: [/^(\S*[aeií]r|\S+ndo)(?:se|me|te|nos)(?!\S)/, '$1'],
  },
  it: {
    pronouns: ['si', 'mi', 'ti', 'ci', 'vi'],
    cite: (verb) => verb.replace(/rr?e$/, 'rsi'),
    joined: [/^(\S+[aei]r)[smtcv]i(?!\S)/, '$1e'],
  },
  ca: {
    pronouns: ['se', 'es', 'em', 'et', 'ens', 'us', "s'", "m'", "t'"],
    cite: (verb) => (verb.endsWith('e') ? `${verb}'s` : `${verb}-se`),
    joined: [/^(\S+e)'s(?!\S)/, '$1'],
  },
  fr: {
    pronouns: ['se', 'me', 'te', 'nous', 'vous', "s'", "m'", "t'", 'toi'],
    cite: (verb) => (FRENCH_ELISION.test(verb) ? `s'${verb}` : `se ${verb}`),
  },
  pt: { pronouns: ['se', 'me', 'te', 'nos'], cite: (verb) => verb.replace(/r$/, 'r-se') },
  ro: { pronouns: ['se', 'mă', 'te', 'ne', 'vă', 's', 'm'], cite: before },
  de: { pronouns: ['sich', 'mich', 'dich', 'uns', 'euch', 'mir', 'dir'], cite: before },
  nl: { pronouns: ['zich', 'me', 'je', 'ons'], cite: before },
  sv: { pronouns: ['sig', 'mig', 'dig', 'oss', 'er'], cite: after },
  da: { pronouns: ['sig', 'mig', 'dig', 'os', 'jer'], cite: after },
  nb: { pronouns: ['seg', 'meg', 'deg', 'oss', 'dere'], cite: after },
  pl: { pronouns: ['się'], cite: after },
  cs: { pronouns: ['se', 'si'], cite: after },
  sk: { pronouns: ['sa', 'si'], cite: after },
  sl: { pronouns: ['se', 'si'], cite: after },
  hr: { pronouns: ['se'], cite: after },
  sr: { pronouns: ['се'], cite: after },
  bg: { pronouns: ['се', 'си'], cite: after },
};

export function isReflexivePronoun(word: string, lang: Language): boolean {
  return GRAMMARS[lang]?.pronouns.includes(word) ?? false;
}

/** "sentar" for "sentarse", "rendre compte" for "se rendre compte", and nothing for a plain verb. */
export function plainVerb(phrase: string, lang: Language): string | undefined {
  const grammar = GRAMMARS[lang];
  if (!grammar) return undefined;
  if (grammar.joined?.[0].test(phrase)) return phrase.replace(...grammar.joined);
  const words = phrase.match(SPACED_WORD) ?? [];
  const others = words.filter((word) => !grammar.pronouns.includes(word));
  return others.length > 0 && others.length < words.length ? others.join(' ') : undefined;
}

/** The verb as a learner should learn it. */
export function reflexiveVerb(phrase: string, lang: Language, pronoun?: string): string {
  const grammar = GRAMMARS[lang];
  if (!grammar || plainVerb(phrase, lang)) return phrase;
  const [usual = ''] = grammar.pronouns;
  return phrase.replace(/^\S+/, (verb) => grammar.cite(verb, pronoun ?? usual));
}

/** Like `plainVerb`, but nothing for a phrase that merely has a pronoun in it, such as "gib mir". */
export function plainVerbOfHeadword(headword: string, lang: Language): string | undefined {
  const plain = plainVerb(headword, lang);
  const isCitedWith = (pronoun: string) =>
    plain && reflexiveVerb(plain, lang, pronoun) === headword;
  return GRAMMARS[lang]?.pronouns.some(isCitedWith) ? plain : undefined;
}
