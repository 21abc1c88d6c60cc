import type { Language, PartOfSpeech } from '@wordwren/core';
import { decodeHTML } from 'entities';

import { citationForms } from './citation';
import { parsePointer, splitLabel, termsOf, type Pointer } from './definitions';
import { TAGGED_PARTS } from './parts-of-speech';
import { chooseReading } from './readings';
import { everydaySpelling, isWordOf } from './spelling';
import { usageOf, type Usage } from './usage';

const SECTION = /<i>([^<]*)<\/i><br><ol>(.*?)<\/ol>/g;
const LIST_ITEM = /(?<=<li>).*?(?=<\/li>)/g;
/** As in "映画: a film", the definition of えいが. */
const USUAL_SPELLING = /^[^a-z]+: /i;
const QUOTED_MEANING = /“(.+?)”|: (.+)$/;

export type Definition = {
  /** The headword as it is said in this sense. */
  citedAs: string;
  partOfSpeech: PartOfSpeech;
  text: string;
  terms: string[];
  usage: Usage;
};

export type Headword = {
  word: string;
  /** As the file has it: for Chinese, in traditional characters. */
  listedAs: string;
  reading?: string;
  definitions: Definition[];
  /** The words that this one is only a form or another spelling of. */
  pointers: Pointer[];
};

/** Chinese words of one character are filed under no part of speech. */
function partOfSpeechOf(tag: string, text: string, lang: Language): PartOfSpeech | undefined {
  if (lang === 'zh' && tag === 'character') return text.startsWith('to ') ? 'verb' : 'other';
  return TAGGED_PARTS[tag];
}

type Item = { word: string; tag: string; html: string };

function parseItem({ word, tag, html }: Item, lang: Language): (Definition | Pointer)[] {
  const { label, text: written } = splitLabel(decodeHTML(html));
  const usage = usageOf(label, lang);
  if (usage === 'other-variety') return [];

  const pointer = parsePointer(written);
  const quoted = pointer && !pointer.inflected ? QUOTED_MEANING.exec(written) : null;
  if (pointer && !quoted) return [{ ...pointer, base: everydaySpelling(pointer.base, lang) }];

  const text = quoted?.[1] ?? quoted?.[2] ?? written;
  const partOfSpeech = partOfSpeechOf(tag, text, lang);
  if (!partOfSpeech) return [];
  const terms = termsOf(text, partOfSpeech);
  const standsForAnother = quoted !== null || tag === 'character' || USUAL_SPELLING.test(text);
  return (tag === 'verb' ? citationForms(word, label, lang) : [word]).map((citedAs) => ({
    citedAs,
    partOfSpeech,
    text,
    terms,
    usage: standsForAnother && usage === 'plain' ? 'marked' : usage,
  }));
}

/** Reads `headword|form|form`, a tab, then `<i>pos</i><br><ol><li>sense</li></ol>`. */
export function parseGlosses(
  line: string,
  lang: Language,
): (Headword & { forms: string[] }) | undefined {
  const [head = '', body = ''] = line.split('\t');
  const [listedAs = '', ...forms] = head.split('|');
  const word = everydaySpelling(listedAs, lang);
  const items = Array.from(body.matchAll(SECTION)).flatMap(([, tag = '', list = '']) =>
    (list.match(LIST_ITEM) ?? []).flatMap((html) => parseItem({ word, tag, html }, lang)),
  );
  const definitions = isWordOf(lang, word) ? items.filter((item) => 'terms' in item) : [];
  const pointers = items.filter((item) => 'base' in item);
  if (definitions.length + pointers.length === 0) return undefined;
  return {
    word,
    listedAs,
    reading: chooseReading(word, forms, lang),
    forms,
    definitions,
    pointers,
  };
}
