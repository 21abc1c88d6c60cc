import type { Language } from '@wordwren/core';
import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { AppText, Column, RadioMark, Row } from '@/components/ui';
import { BORDER, SIZE, SPACE } from '@/constants/tokens';
import { haptics } from '@/services/haptics';

type Props = {
  title: string;
  lang: Language;
  notes?: (string | undefined)[];
  selected: boolean;
  onPress: () => void;
};

export function SenseRow({ title, lang, notes = [], selected, onPress }: Props) {
  const note = notes.filter(Boolean).join(' · ');

  function press() {
    haptics.pick();
    onPress();
  }

  return (
    <TouchableRipple role="radio" aria-checked={selected} onPress={press}>
      <Row style={styles.row}>
        <Column grow gap="none" style={styles.words}>
          <AppText variant="strong" lang={lang}>
            {title}
          </AppText>
          {note ? (
            <AppText variant="caption" colour="muted" numberOfLines={selected ? undefined : 2}>
              {note}
            </AppText>
          ) : null}
        </Column>
        <RadioMark selected={selected} />
      </Row>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZE.touch,
    paddingHorizontal: SPACE.lg - BORDER.outline,
    paddingVertical: SPACE.sm,
  },
  words: { alignItems: 'flex-start' },
});
