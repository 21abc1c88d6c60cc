import type { Language } from '../languages';
import { matchKey, visibleForm } from '../text-keys';
import type { CardText } from './card';
import { hasMeaning } from './meanings';

type DuplicateVerdict = 'same' | 'similar' | 'different';

type Sides = { front: string; back: string; frontLang: Language; backLang?: Language };

/** Compares two cards of one deck and studied language. */
export function duplicateVerdict(a: Sides, b: Sides): DuplicateVerdict {
  if (a.frontLang !== b.frontLang) return 'different';
  if (visibleForm(a.front) === visibleForm(b.front)) return 'same';
  if (matchKey(a.front, a.frontLang) !== matchKey(b.front, b.frontLang)) return 'different';
  return hasMeaning(a, b.back) || hasMeaning(b, a.back) ? 'same' : 'similar';
}

/** Whether the card teaches this pair the other way round. */
export function isReversedPair(card: CardText, text: CardText): boolean {
  return (
    card.frontLang === text.backLang &&
    card.backLang === text.frontLang &&
    hasMeaning(card, text.front) &&
    hasMeaning(text, card.front)
  );
}
