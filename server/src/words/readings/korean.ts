const FIRST_SYLLABLE = 0xac00;

// Each list is in Unicode's order, from which a syllable's code is built.
// prettier-ignore
const INITIALS = [
  'g', 'kk', 'n', 'd', 'tt', 'r', 'm', 'b', 'pp', 's', 'ss', '', 'j', 'jj', 'ch', 'k', 't', 'p', 'h',
];
// prettier-ignore
const VOWELS = [
  'a', 'ae', 'ya', 'yae', 'eo', 'e', 'yeo', 'ye', 'o', 'wa', 'wae', 'oe', 'yo', 'u', 'wo', 'we',
  'wi', 'yu', 'eu', 'ui', 'i',
];
// prettier-ignore
const FINALS = [
  '', 'k', 'k', 'k', 'n', 'n', 'nH', 't', 'l', 'k', 'm', 'l', 'l', 'l', 'p', 'lH', 'm', 'p', 'p',
  't', 't', 'ng', 't', 't', 'k', 't', 'p', 'H',
];
// prettier-ignore
const FINALS_BEFORE_A_VOWEL = [
  '', 'g', 'kk', 'ks', 'n', 'nj', 'n', 'd', 'r', 'lg', 'lm', 'lb', 'ls', 'lt', 'lp', 'r', 'm', 'b',
  'ps', 's', 'ss', 'ng', 'j', 'ch', 'k', 't', 'p', '',
];

/** How sounds change where syllables meet, in order. `-` is the joint and `H` a final ㅎ. */
// prettier-ignore
const SOUND_CHANGES: [RegExp, string][] = [
  [/H-g/g, '-k'], [/H-d/g, '-t'], [/H-j/g, '-ch'], [/(?<=[nl])H|H(?=-s)/g, ''], [/H/g, 't'],
  [/d-i(?=-|$)/g, '-ji'], [/t-h?i(?=-|$)/g, '-chi'], [/[ln]-r|l-n/g, 'l-l'],
  [/(?<=[kmpt]|ng)-r/g, '-n'], [/k(?=-[nm])/g, 'ng'], [/t(?=-[nm])/g, 'n'], [/p(?=-[nm])/g, 'm'],
  [/(?<=[ktp])-h|-/g, ''],
];

function lettersOf(syllable: string) {
  const code = syllable.charCodeAt(0) - FIRST_SYLLABLE;
  const withoutFinal = Math.floor(code / FINALS.length);
  return {
    initial: INITIALS[Math.floor(withoutFinal / VOWELS.length)],
    vowel: VOWELS[withoutFinal % VOWELS.length],
    finalIndex: code % FINALS.length,
  };
}

function readWord(word: string): string {
  const syllables = Array.from(word, lettersOf);
  const spelled = syllables.map(({ initial, vowel, finalIndex }, index) => {
    const finals = syllables[index + 1]?.initial === '' ? FINALS_BEFORE_A_VOWEL : FINALS;
    return `${initial}${vowel}${finals[finalIndex]}`;
  });
  return SOUND_CHANGES.reduce(
    (text, [pattern, sound]) => text.replace(pattern, sound),
    spelled.join('-'),
  );
}

/** The Revised Romanization, which follows the sound: 합니다 is hamnida. */
export function readKorean(text: string): string {
  return text.replace(/[가-힣]+/g, readWord);
}
