import { directionOf, scriptOf, type Language, type Script } from '@wordwren/core';
import type { TextStyle } from 'react-native';

import { FONTS, TYPE, type TextVariant } from '@/constants/tokens';

const NUNITO_SCRIPTS: Script[] = ['Latn', 'Cyrl'];
// Thai, Arabic and Indic marks stack above and below the line.
const TALL_SCRIPT_LEADING = 1.15;

/** The font for a variant, and the direction that the language asks for. */
export function textStyle(variant: TextVariant, lang?: Language): TextStyle {
  const { size, lineHeight, weight } = TYPE[variant];
  const font: TextStyle =
    !lang || NUNITO_SCRIPTS.includes(scriptOf(lang))
      ? { fontSize: size, lineHeight, fontFamily: FONTS[weight] }
      : {
          fontSize: size,
          lineHeight: lineHeight * TALL_SCRIPT_LEADING,
          fontFamily: 'System',
          fontWeight: weight > 600 ? '700' : '400',
        };
  if (!lang) return font;
  const direction = directionOf(lang);
  return {
    ...font,
    writingDirection: direction,
    textAlign: direction === 'rtl' ? 'right' : 'left',
  };
}
