import type { Language } from '../languages';
import { codePointCount } from '../text';
import { matchKey } from '../text-keys';
import { MAX_BACK_LENGTH } from './card';

type Back = { back: string; backLang?: Language };

function splitMeanings(back: string): string[] {
  return back
    .split(/[;；؛]/)
    .map((meaning) => meaning.trim())
    .filter(Boolean);
}

function missingMeanings({ back, backLang }: Back, meanings: string): string[] {
  const known = new Set(splitMeanings(back).map((meaning) => matchKey(meaning, backLang)));
  return splitMeanings(meanings).filter((meaning) => !known.has(matchKey(meaning, backLang)));
}

export function hasMeaning(card: Back, meaning: string): boolean {
  return missingMeanings(card, meaning).length === 0;
}

/** The card's back with the meaning added, as in `bank; bench`. */
export function backWithMeaning(card: Back, meaning: string): string {
  return [card.back, ...missingMeanings(card, meaning)].join('; ');
}

/** A meaning can be added if it is new, is in the back's language, and fits. */
export function canAddMeaning(card: Back, { back, backLang }: Back): boolean {
  return (
    card.backLang === backLang &&
    !hasMeaning(card, back) &&
    codePointCount(backWithMeaning(card, back)) <= MAX_BACK_LENGTH
  );
}
