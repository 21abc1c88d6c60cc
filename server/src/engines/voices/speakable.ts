import { withoutEmoji } from '../../words/emoji';

// eSpeak reads [[ ]] as phonemes, and control characters as commands that outlast the text.
const BRACKETS_AND_CONTROLS = /[[\]]|(?!\n)\p{Cc}/gu;
// The joiners stay: they belong to Persian and Indic spelling.
const INVISIBLE_MARKS = /(?!\p{Join_Control})\p{Cf}/gu;

/** The text without what no voice should read out or obey. */
export function toSpeakable(text: string): string {
  return withoutEmoji(text)
    .replace(INVISIBLE_MARKS, '')
    .replace(BRACKETS_AND_CONTROLS, ' ')
    .replace(/\p{Zs}+/gu, ' ')
    .trim();
}
