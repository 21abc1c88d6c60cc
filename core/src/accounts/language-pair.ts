import type { ProfileLanguages } from '../profile';

/** Nobody learns their own language, so picking the other side's swaps the two. */
export function changeProfileLanguage(
  { nativeLang, targetLang }: ProfileLanguages,
  change: Partial<ProfileLanguages>,
): ProfileLanguages {
  const changed = { nativeLang, targetLang, ...change };
  return changed.nativeLang === changed.targetLang
    ? { nativeLang: targetLang, targetLang: nativeLang }
    : changed;
}
