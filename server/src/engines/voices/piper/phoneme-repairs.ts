type Repair = [pattern: RegExp, replacement: string];

/** These come first, while `_` still parts the phonemes. */
const COMMON_REPAIRS: Repair[] = [
  // The glide from an i into the next vowel, which our eSpeak leaves blank.
  [/(?<=[iɪ]ː?)_(?=[_ ][ˈˌ]?[aeiouyæøœɐɑɒɔəɛɜɨɪʊʌ])/g, 'ʲ'],
  // Switches of language, such as (en), and the separators.
  [/\([^)]+\)|_/g, ''],
];

/** By eSpeak voice. U+0303 is the tilde of a nasal vowel. */
const VOICE_REPAIRS: Record<string, Repair[]> = {
  de: [[/(?<=[bdfkptɡʃ])ɾ/g, 'r']],
  it: [
    [/(?<=[bdfkptvɡ]ː?)r|r(?![ˈˌ]?[aeiouɔɛɪʊɾ])/g, 'ɾ'],
    [/ʲ /g, ' '],
  ],
  'pt-br': [
    [/æ/g, 'ɐ'],
    [/y/g, 'ɪ'],
    [/r|ɾə/g, 'ɾ'],
    [/lj/g, 'ʎ'],
    [/ow/g, 'oʊ'],
    [/ʊ(?= ˌ?[aeiouɐɛɔ])/g, 'w'],
    [/ɪ(?= [ˈˌ]?[aeiouɐɛɔʊ])/g, 'ɪʲ'],
    [/eɪ(?=ŋ\S|m[bp])/g, 'e\u0303'],
    [/(?<=[io])(?=ŋ|m[bp])/g, '\u0303'],
    [/ŋ(?= ?[dflnstvzʃʒ])/g, 'n'],
    [/ŋ(?= ?[bmp]|$)/g, 'm'],
  ],
  ro: [[/(?<=[bdfkptvɡ])r/g, 'ɾ']],
  vi: [[/[17]/g, '']],
};

/** Turns our eSpeak's IPA into that of the eSpeak with which Piper's voices were trained. */
export function repairPhonemes(ipa: string, voice: string): string {
  return [...COMMON_REPAIRS, ...(VOICE_REPAIRS[voice] ?? [])].reduce(
    (repaired, [pattern, replacement]) => repaired.replace(pattern, replacement),
    ipa.normalize('NFD'),
  );
}
