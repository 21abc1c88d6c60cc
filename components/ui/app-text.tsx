import { directionOf, type Language } from '@wordwren/core';
import { Platform, StyleSheet, type TextProps } from 'react-native';
import { Text } from 'react-native-paper';

import type { Colour } from '@/constants/palette';
import { MAX_FONT_SCALE, type TextVariant } from '@/constants/tokens';
import { usePalette } from '@/hooks/use-palette';

import { textStyle } from './text-style';

// Android takes a paragraph's direction from its first letter, whatever the style says.
const DIRECTION_MARKS = Platform.OS === 'android' ? { ltr: '\u200e', rtl: '\u200f' } : null;

type Props = TextProps & {
  variant?: TextVariant;
  colour?: Colour;
  /** Set on all text that is translated or studied: it picks the font and the direction. */
  lang?: Language;
  centred?: boolean;
};

/** For a stretch inside it, nest React Native's own `Text`, which inherits this style. */
export function AppText({
  variant = 'body',
  colour = 'text',
  lang,
  centred,
  style,
  children,
  ...props
}: Props) {
  const palette = usePalette();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...(lang && { lang, accessibilityLanguage: lang })}
      {...props}
      style={[
        styles.text,
        textStyle(variant, lang),
        { color: palette[colour] },
        centred && styles.centred,
        style,
      ]}
    >
      {lang && DIRECTION_MARKS?.[directionOf(lang)]}
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, maxWidth: '100%' },
  centred: { textAlign: 'center' },
});
