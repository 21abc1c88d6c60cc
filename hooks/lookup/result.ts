import {
  matchKey,
  writesSpaces,
  type CardDraft,
  type Entry,
  type Language,
  type Sense,
  type Span,
  type Term,
  type Translation,
  type TranslationQuery,
  type TranslationWarning,
} from '@wordwren/core';

/** One translation of one sense of a dictionary entry. */
export type Choice = { entry: Entry; sense: Sense; term: Term };

/** What is shown as the translation. It carries its own texts and languages, and Save keeps those. */
export type Result = {
  draft: CardDraft;
  origin: Translation['origin'] | Entry['origin'] | 'history';
  warnings: TranslationWarning[];
  /** The words of the draft's back that can be looked up. */
  words: Span[];
  viaEnglish?: string;
};

export function choicesOf(entry: Entry): Choice[] {
  return entry.senses.flatMap((sense) =>
    sense.translations.map((term) => ({ entry, sense, term })),
  );
}

/** A base never stands for its inflected form unless the user chooses it. */
function ownChoices(entries: Entry[]): Choice[] {
  return entries.filter((entry) => !entry.inflectedForm).flatMap(choicesOf);
}

/** Where the entries list this translation. */
export function findListed(entries: Entry[], text: string, lang: Language): Choice | undefined {
  const key = matchKey(text, lang);
  return ownChoices(entries).find(({ term }) => matchKey(term.text, lang) === key);
}

/** A form in which one text includes another only as whole words. */
function asWords(text: string, lang: Language): string {
  const key = matchKey(text, lang);
  return writesSpaces(lang) ? ` ${key.replace(/[^\p{L}\p{M}\p{N}]+/gu, ' ')} ` : key;
}

/** The commonest sense whose translation occurs in the text. */
export function findUsedIn(entries: Entry[], text: string, lang: Language): Choice | undefined {
  const words = asWords(text, lang);
  return ownChoices(entries).find(({ term }) => words.includes(asWords(term.text, lang)));
}

export function resultOfTranslation(query: TranslationQuery, translation: Translation): Result {
  const { origin, warnings, words, viaEnglish, reading, gender } = translation;
  const front = {
    text: query.text,
    lang: query.sourceLang,
    reading: translation.sourceReading,
    gender: translation.sourceGender,
  };
  const back = { text: translation.translatedText, lang: query.targetLang, reading, gender };
  return { draft: { front, back }, origin, warnings, words, viaEnglish };
}

/** The front is the headword, so a word typed without its accents is learnt with them. */
export function resultOfChoice(query: TranslationQuery, { entry, sense, term }: Choice): Result {
  const { word, lang, reading, gender, origin } = entry;
  const [example] = sense.examples;
  const illustration = term === sense.translations[0] ? example : undefined;
  return {
    draft: {
      front: { text: word, lang, reading, gender, example: illustration?.source },
      back: { ...term, lang: query.targetLang, example: illustration?.target },
    },
    origin,
    warnings: [],
    words: [[0, term.text.length]],
    viaEnglish: sense.viaEnglish,
  };
}
