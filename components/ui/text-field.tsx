import type { Language } from '@wordwren/core';
import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import { TextInput } from 'react-native-paper';

import { BORDER, RADIUS, SIZE } from '@/constants/tokens';
import { usePalette } from '@/hooks/use-palette';

import { AppText } from './app-text';
import { Column } from './layout';
import { textStyle } from './text-style';

export type TextFieldProps = Omit<ComponentProps<typeof TextInput>, 'label' | 'error' | 'mode'> & {
  label: string;
  /** Shows the label as the placeholder, as a search field does. */
  labelInside?: boolean;
  error?: string;
  hint?: string;
  lang?: Language;
};

export function TextField({ label, labelInside, error, hint, lang, ...props }: TextFieldProps) {
  const palette = usePalette();
  // iOS sets a line of input off centre when it is given a line height.
  const { lineHeight, ...font } = textStyle('body', lang);
  const note = error ?? hint;

  return (
    <Column gap="xs">
      {!labelInside && (
        <AppText aria-hidden variant="label">
          {label}
        </AppText>
      )}
      <TextInput
        mode="outlined"
        dense
        accessibilityLabel={label}
        placeholder={labelInside ? label : undefined}
        error={Boolean(error)}
        style={{ backgroundColor: palette.surface }}
        contentStyle={[font, styles.input]}
        outlineStyle={styles.outline}
        {...props}
      />
      {note ? (
        <AppText variant="caption" colour={error ? 'again' : 'muted'} aria-live="polite">
          {note}
        </AppText>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: SIZE.button },
  outline: { borderWidth: BORDER.outline, borderRadius: RADIUS.surface },
});
