import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Eyebrow, Panel, Row } from '@/components/ui';

type Props = {
  title: string;
  /** Follows the title on its line. */
  detail?: ReactNode;
  children: ReactNode;
};

export function SenseGroup({ title, detail, children }: Props) {
  return (
    <Column gap="sm">
      <Row wrap gap="sm" style={styles.heading}>
        <Eyebrow>{title}</Eyebrow>
        {detail}
      </Row>
      <Panel style={styles.rows}>{children}</Panel>
    </Column>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'baseline' },
  rows: { padding: 0, gap: 0, overflow: 'hidden' },
});
