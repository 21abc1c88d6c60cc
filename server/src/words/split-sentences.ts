import type { Language } from '@wordwren/core';

/** A title or an initial, whose full stop ends no sentence. */
const ABBREVIATION =
  /(?:^|[\s(.])(?:Mrs?|Ms|Dra?|Prof|Sra?|Srta|Mme|Mlle|Sig|Dott|Hr|Fr|St|Mt|Nr|vs|e\.g|i\.e|bzw|z|ул|(?!I)\p{Lu})\. *$/u;
const ORDINAL = /(?:^|\s)\d{1,2}\. *$/;
const UNFINISHED_LINK = /(?:https?:\/\/|www\.)[!-~]*$/;
const QUOTATION_END = /["”“’'»«] +$/;
// prettier-ignore
const DOTTED_ORDINAL_LANGUAGES: Language[] = [
  'de', 'da', 'nb', 'fi', 'is', 'pl', 'cs', 'sk', 'sl', 'hr', 'sr', 'hu', 'tr', 'lv', 'et',
];

/** Where a long sentence may be cut, the best kind of place first. */
const BREAKS = [/[;:؛]\s+|[；：]|\s[–—-]\s+/gu, /[,،]\s+|[，、]/gu, /\s+/gu, /.(?=\P{M})/gu];

const defaultSegmenter = new Intl.Segmenter('en', { granularity: 'sentence' });
// Greek ends a question with a semicolon.
const greekSegmenter = new Intl.Segmenter('el', { granularity: 'sentence' });

function runsOn(sentence: string, next: string, lang: Language): boolean {
  return (
    ABBREVIATION.test(sentence) ||
    UNFINISHED_LINK.test(sentence) ||
    (QUOTATION_END.test(sentence) && /^\p{Ll}/u.test(next)) ||
    (DOTTED_ORDINAL_LANGUAGES.includes(lang) && ORDINAL.test(sentence))
  );
}

/** The best break in the middle half of the sentence, so that neither part is a stub. */
function bestBreak(sentence: string): number | undefined {
  const offCentre = (place: number) => Math.abs(place - sentence.length / 2);
  for (const pattern of BREAKS) {
    const [place] = Array.from(sentence.matchAll(pattern), (match) => match.index + match[0].length)
      .filter((candidate) => offCentre(candidate) <= sentence.length / 4)
      .sort((a, b) => offCentre(a) - offCentre(b));
    if (place) return place;
  }
  return undefined;
}

function splitAtClauses(sentence: string, maxLength: number): string[] {
  const place = sentence.trim().length > maxLength && bestBreak(sentence);
  if (!place) return [sentence];
  return [sentence.slice(0, place), sentence.slice(place)].flatMap((part) =>
    splitAtClauses(part, maxLength),
  );
}

/**
 * Cuts a text at sentence ends and line breaks, and sentences over `maxLength` at clauses.
 * The parts keep their white space, so joined they are the text again; a part may be blank.
 */
export function splitSentences(text: string, lang: Language, maxLength: number): string[] {
  const sentences: string[] = [];
  for (const { segment } of (lang === 'el' ? greekSegmenter : defaultSegmenter).segment(text)) {
    const start = runsOn(sentences.at(-1) ?? '', segment, lang) ? sentences.pop() : '';
    sentences.push(start + segment);
  }
  return sentences.flatMap((sentence) => splitAtClauses(sentence, maxLength));
}
