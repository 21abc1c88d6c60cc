import type { Language } from '@wordwren/core';

import { reflexiveVerb } from '../reflexives';

const REFLEXIVE = /(?<!non-)reflexive|pronominal/;
const DATIVE_PRONOUN = /(?<= )(si|си)(?=[,)])/;
const ALSO_PLAIN = /\b(or|also|often|sometimes|optionally)\b|\btransitive.*(reflexive|pronominal)/;

/**
 * How a learner should learn a verb in the sense that has this label.
 * Wiktionary files "sentarse" under "sentar", and 説明する under 説明.
 */
export function citationForms(verb: string, label: string, lang: Language): string[] {
  if (lang === 'ja') return [/\p{sc=Hira}$/u.test(verb) ? verb : `${verb}する`];
  const reflexive = REFLEXIVE.test(label)
    ? reflexiveVerb(verb, lang, DATIVE_PRONOUN.exec(label)?.[0])
    : verb;
  return reflexive !== verb && ALSO_PLAIN.test(label) ? [verb, reflexive] : [reflexive];
}
