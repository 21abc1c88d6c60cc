import type { Language } from '@wordwren/core';
import type { Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { MAX_FONT_SCALE, SIZE, TYPE, type TextVariant } from '@/constants/tokens';
import { usePalette } from '@/hooks/use-palette';

import { AppText } from './app-text';
import { textStyle } from './text-style';

// `maxLength` counts UTF-16 units, and would break off a composition.
type Props = Omit<TextInputProps, 'maxLength' | 'style'> & {
  ref?: Ref<TextInput>;
  placeholder: string;
  variant: TextVariant;
  lang: Language;
  maxHeight: number;
};

/** A bare field that is as tall as its text, by way of an unseen copy of that text. */
export function GrowingInput({ variant, lang, maxHeight, ...props }: Props) {
  const palette = usePalette();
  const touchPadding = { paddingVertical: (SIZE.touch - TYPE[variant].lineHeight) / 2 };
  return (
    <View style={[styles.frame, { maxHeight }]}>
      <AppText aria-hidden variant={variant} lang={lang} style={[styles.sizer, touchPadding]}>
        {`${props.value || props.placeholder}\u2060`}
      </AppText>
      <TextInput
        multiline
        accessibilityLanguage={lang}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={palette.muted}
        {...props}
        style={[
          StyleSheet.absoluteFill,
          styles.input,
          touchPadding,
          textStyle(variant, lang),
          { color: palette.text },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  sizer: { opacity: 0 },
  input: { paddingHorizontal: 0, textAlignVertical: 'top', outlineStyle: 'solid', outlineWidth: 0 },
});
