import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Eyebrow } from '@/components/ui';
import { SPACE } from '@/constants/tokens';

type Props = { title: string; children: ReactNode };

export function Section({ title, children }: Props) {
  return (
    <Column style={styles.section}>
      <Eyebrow>{title}</Eyebrow>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  section: { paddingVertical: SPACE.xs },
});
