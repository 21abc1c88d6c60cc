import lemmatize from 'wink-lemmatizer';

/** They are no longer the past of "will", "shall" and "may". */
const MODALS_OF_THEIR_OWN = ['would', 'should', 'might'];

type EnglishBase = { base: string; partOfSpeech: keyof typeof lemmatize };

/** The lemmatiser reads "hoped" as "hop", which would have doubled its consonant. */
function verbBase(word: string): string {
  if (MODALS_OF_THEIR_OWN.includes(word)) return word;
  const base = lemmatize.verb(word);
  const lostItsE =
    /^[^aeiou]+[aeiou][^aeiouwxy]$/.test(base) && [`${base}ed`, `${base}ing`].includes(word);
  return lostItsE ? `${base}e` : base;
}

/** The dictionary forms of which a lower-case English word or phrase may be an inflection. */
export function englishBases(text: string): EnglishBase[] {
  const bases: EnglishBase[] = [
    { partOfSpeech: 'noun', base: text.replace(/[a-z]{4,}$|\bmen$/, lemmatize.noun) },
    { partOfSpeech: 'verb', base: text.replace(/^[a-z]+(?!\S)/, verbBase) },
    { partOfSpeech: 'adjective', base: text.replace(/^[a-z]+$/, lemmatize.adjective) },
  ];
  return bases.filter(({ base }) => base !== text);
}
