import {
  matchKey,
  type CardDraft,
  type Entry,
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

/** Where the entries list this translation. A base never stands for its inflected form. */
export function findListed(
  { targetLang }: TranslationQuery,
  { translatedText }: Translation,
  entries: Entry[],
): Choice | undefined {
  const key = matchKey(translatedText, targetLang);
  return entries
    .filter((entry) => !entry.inflectedForm)
    .flatMap(choicesOf)
    .find(({ term }) => matchKey(term.text, targetLang) === key);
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
