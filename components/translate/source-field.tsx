import type { Language } from '@wordwren/core';
import type { Ref } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { AppText, textStyle } from '@/components/ui';
import { SIZE } from '@/constants/tokens';
import { usePalette } from '@/hooks/use-palette';
import { useText } from '@/hooks/use-text';

/** About five lines, which leaves the result in view above the keyboard. */
const MAX_HEIGHT = 160;
const MAX_FONT_SCALE = 2;

type Props = {
  ref: Ref<TextInput>;
  text: string;
  lang: Language;
  onType: (text: string) => void;
};

/** Has no `maxLength`, which counts UTF-16 units and would break off a composition. */
export function SourceField({ ref, text, lang, onType }: Props) {
  const { translate } = useText();
  const palette = usePalette();

  return (
    <View style={styles.frame}>
      {/* An unseen copy of the text makes the field grow and shrink with it. */}
      <AppText
        aria-hidden
        variant="passage"
        lang={lang}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.sizer}
      >
        {`${text}\u2060`}
      </AppText>
      <TextInput
        ref={ref}
        aria-label={translate.field}
        accessibilityLanguage={lang}
        multiline
        autoCapitalize="none"
        autoCorrect={false}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholder={translate.placeholder}
        placeholderTextColor={palette.muted}
        value={text}
        onChangeText={onType}
        style={[
          StyleSheet.absoluteFill,
          styles.input,
          textStyle('passage', lang),
          { color: palette.text },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, minHeight: SIZE.touch, maxHeight: MAX_HEIGHT, overflow: 'hidden' },
  sizer: { opacity: 0 },
  input: { padding: 0, textAlignVertical: 'top', outlineStyle: 'solid', outlineWidth: 0 },
});
