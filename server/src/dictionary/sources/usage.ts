import type { Language } from '@wordwren/core';

/** What Wiktionary's labels say about who would use a word. */
export type Usage = 'plain' | 'technical' | 'marked' | 'rare' | 'coarse' | 'other-variety';

const OTHER_VARIETIES: Partial<Record<Language, RegExp>> = {
  zh: /^(?!.*(?<!dialectal )Mandarin).*\b(Cantonese|Min|Hakka|Hokkien|Teochew|Wu|Xiang|Gan|Jin|\w+nese|dialectal)\b/,
  hr: /^(?!.*Croatia).*(Serbia|Bosnia|Ekavian|Kajkavian|Chakavian)/,
  sr: /^(?!.*Serbia).*(Croatia|Bosnia|Ijekavian|Kajkavian|Chakavian)/,
};

const STANDARD_REGIONS =
  /Brazil\w*|Spain|Latin America|France|Germany|Mainland China|Mandarin|Bokmål|Croatia\w*|Serbia\w*|\w+kavian/g;
const GRAMMAR =
  /\[.*?\]|\b(\w*transitive|reflexive|pronominal|\w*countable|\w*perfective|impersonal|auxiliary|copulative|plural|singular|with|takes|of|classifier|also|usually|often|chiefly|especially|in the|or|and|polite|male|general\w*|literally)\b[^,]*/g;

// prettier-ignore
const LABELS: [Usage, RegExp][] = [
  ['coarse', /vulgar|offensive|derogatory|pejorative|slur|obscene|taboo|\brude|\bcrude|^\(?sex\b/i],
  ['rare', /archaic|obsolete|dated|rare|uncommon|less common|historical|poetic|literary|classical|dialect|nonstandard|proscribed/i],
  ['marked', /colloq|formal|familiar|slang|regional|humorous|childish|euphemis|honorific|humble|diminutive|female|feminine|♀|\p{Lu}/u],
  ['technical', /\p{L}/u],
];

export function usageOf(label: string, lang: Language): Usage {
  if (!label) return 'plain';
  if (OTHER_VARIETIES[lang]?.test(label)) return 'other-variety';
  const anywhere = label.replace(STANDARD_REGIONS, '');
  const match = LABELS.find(([usage, pattern]) =>
    pattern.test(usage === 'technical' ? anywhere.replace(GRAMMAR, '') : anywhere),
  );
  return match?.[0] ?? 'plain';
}
