import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Panel } from '@/components/ui';
import { BORDER, RADIUS, SPACE } from '@/constants/tokens';

type Props = { children?: ReactNode; corner?: ReactNode };

/** The card that fills a review's field. What does not fit scrolls. */
export function LargeCard({ children, corner }: Props) {
  return (
    <Panel style={styles.card}>
      {children && (
        <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
      )}
      <View style={styles.corner}>{corner}</View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, padding: 0, borderWidth: BORDER.rule, borderRadius: RADIUS.button },
  content: { flexGrow: 1, justifyContent: 'center', padding: SPACE.lg },
  corner: { position: 'absolute', top: SPACE.sm, right: SPACE.sm },
});
