import { directionOf, type CardSide } from '@wordwren/core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, Column, Row } from '@/components/ui';

import { GenderMark } from './gender-mark';

type Props = {
  side: CardSide;
  /** The side's text. */
  children: ReactNode;
  buttons: ReactNode;
};

/** A text with its gender and reading. The buttons sit beside a short one and under a long one. */
export function Headword({ side, children, buttons }: Props) {
  const isRightToLeft = directionOf(side.lang) === 'rtl';
  return (
    <Row wrap gap="sm" style={[styles.ends, isRightToLeft && styles.mirrored]}>
      <Column gap="none" style={styles.text}>
        <Row gap="sm" style={[styles.line, isRightToLeft && styles.mirrored]}>
          {children}
          <GenderMark gender={side.gender} />
        </Row>
        {side.reading ? (
          <AppText colour="muted" style={isRightToLeft && styles.right}>
            {side.reading}
          </AppText>
        ) : null}
      </Column>
      <Row gap="sm">{buttons}</Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  ends: { justifyContent: 'flex-end' },
  text: { flexGrow: 1, flexShrink: 1 },
  line: { alignItems: 'baseline' },
  mirrored: { flexDirection: 'row-reverse' },
  right: { textAlign: 'right' },
});
