/** Matches one whole emoji, with its skin tone or joined parts. It needs the `v` flag. */
export const EMOJI = String.raw`\p{RGI_Emoji}|(?![©®™])\p{Extended_Pictographic}\uFE0F?\u200D?`;

const EVERY_EMOJI = new RegExp(EMOJI, 'gv');

export function emojiIn(text: string): string {
  return text.match(EVERY_EMOJI)?.join('') ?? '';
}

export function withoutEmoji(text: string): string {
  return text.replace(EVERY_EMOJI, '');
}
