export type DataCredit = {
  id: 'translations' | 'glosses' | 'sentences' | 'meanings';
  name: string;
  authors: string;
  url: string;
  licence: string;
  licenceUrl: string;
};

const WIKTIONARY_LICENCE = {
  licence: 'CC BY-SA 3.0',
  licenceUrl: 'https://creativecommons.org/licenses/by-sa/3.0/',
};

/** The public data that the full dictionary is built from. */
export const DICTIONARY_CREDITS: DataCredit[] = [
  {
    id: 'translations',
    name: 'Wiktionary',
    authors: 'English Wiktionary contributors; extracted by Matthias Buchmeier',
    url: 'https://github.com/open-dsl-dict/wiktionary-dict',
    ...WIKTIONARY_LICENCE,
  },
  {
    id: 'glosses',
    name: 'Wiktionary',
    authors: 'English Wiktionary contributors; extracted by kaikki.org and Vuizur',
    url: 'https://github.com/Vuizur/Wiktionary-Dictionaries',
    ...WIKTIONARY_LICENCE,
  },
  {
    id: 'sentences',
    name: 'Tatoeba',
    authors: 'Tatoeba contributors; collected by Helsinki-NLP',
    url: 'https://tatoeba.org',
    licence: 'CC BY 2.0 FR',
    licenceUrl: 'https://creativecommons.org/licenses/by/2.0/fr/',
  },
  {
    id: 'meanings',
    name: 'WordNet',
    authors: 'Princeton University',
    url: 'https://wordnet.princeton.edu',
    licence: 'WordNet License',
    licenceUrl: 'https://wordnet.princeton.edu/license-and-commercial-use',
  },
];
