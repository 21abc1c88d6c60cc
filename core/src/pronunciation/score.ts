import { writesSpaces, type Language } from '../languages';
import { matchKey } from '../text-keys';
import { align } from './align';

export const PASSING_SCORE = 70;

/** `matched` has an entry for each of the target's words. */
type Scoring = { score: number; matched: boolean[] };

function fold(word: string, lang: Language): string {
  return matchKey(word, lang).replace(/[\p{P}\s]/gu, '');
}

/** Cuts what was heard where the target's words end, since a recogniser may split it otherwise. */
function cutLike(targetWords: string[], heardText: string): string[] {
  const wordAt = targetWords.flatMap((word, index) => Array.from(word, () => index));
  const heard = Array.from(heardText);
  // Letters added between two words make a word of their own, at a place half way between.
  const pieces = new Map<number, string>();
  let passed = -1;

  for (const step of align(Array.from(targetWords.join('')), heard)) {
    passed = step.target ?? passed;
    if (step.heard === undefined) continue;
    const [before = -1, after = targetWords.length] = [
      wordAt[passed],
      wordAt[step.target ?? passed + 1],
    ];
    const place = (before + after) / 2;
    pieces.set(place, (pieces.get(place) ?? '') + heard[step.heard]);
  }
  return [...pieces.values()];
}

/** 100 × (1 − word edits ÷ the target's words), and never below 0. */
export function scorePronunciation(
  targetWords: string[],
  heardWords: string[],
  lang: Language,
): Scoring {
  const target = targetWords.map((word) => fold(word, lang));
  const heard = heardWords.map((word) => fold(word, lang));
  const steps = align(target, writesSpaces(lang) ? heard : cutLike(target, heard.join('')));
  const edits = steps.filter((step) => !step.isMatch).length;
  return {
    score: Math.max(0, Math.round(100 * (1 - edits / target.length))),
    matched: steps.filter((step) => step.target !== undefined).map((step) => step.isMatch),
  };
}
