import type { Language } from '@wordwren/core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { BORDER, DISABLED_OPACITY, SIZE, SPACE } from '@/constants/tokens';
import { haptics } from '@/services/haptics';

import { AppText } from './app-text';
import { Column, Row } from './layout';
import { Panel } from './panel';
import { RadioMark } from './radio-mark';

type Props = {
  title: string;
  titleLang?: Language;
  subtitle?: string;
  subtitleLang?: Language;
  /** Cuts the title and the subtitle after this many lines each. */
  numberOfLines?: number;
  /** More lines under the subtitle. */
  children?: ReactNode;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Buttons of their own, beside the part that `onPress` covers. */
  actions?: ReactNode;
  /** Makes the row one of a set of choices. */
  selected?: boolean;
  disabled?: boolean;
  onPress?: () => void;
};

export function ListRow({
  title,
  titleLang,
  subtitle,
  subtitleLang,
  numberOfLines,
  children,
  leading,
  trailing,
  actions,
  selected,
  disabled,
  onPress,
}: Props) {
  const isChoice = selected !== undefined;

  function press() {
    haptics.pick();
    onPress?.();
  }

  const content = (
    <Row style={styles.content}>
      {leading}
      <Column grow gap="none">
        <AppText variant="strong" lang={titleLang} numberOfLines={numberOfLines}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText
            variant="caption"
            colour="muted"
            lang={subtitleLang}
            numberOfLines={numberOfLines}
          >
            {subtitle}
          </AppText>
        ) : null}
        {children}
      </Column>
      {trailing}
      {isChoice && <RadioMark selected={selected} />}
    </Row>
  );

  return (
    <Panel fill={selected ? 'wash' : 'surface'} style={[styles.row, disabled && styles.disabled]}>
      <Column grow>
        {onPress ? (
          <TouchableRipple
            role={isChoice ? 'radio' : 'button'}
            aria-checked={selected}
            disabled={disabled}
            onPress={press}
          >
            {content}
          </TouchableRipple>
        ) : (
          content
        )}
      </Column>
      {actions}
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', padding: 0, gap: 0, overflow: 'hidden' },
  content: {
    minHeight: SIZE.row - 2 * BORDER.outline,
    paddingHorizontal: SPACE.lg - BORDER.outline,
    paddingVertical: SPACE.sm,
  },
  disabled: { opacity: DISABLED_OPACITY },
});
