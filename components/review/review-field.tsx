import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Screen } from '@/components/ui';
import { SPACE } from '@/constants/tokens';

type Props = { header?: ReactNode; children: ReactNode };

/** The blue ground of a review. */
export function ReviewField({ header, children }: Props) {
  return (
    <Screen fill="primary" scrolls={false}>
      {useIsFocused() && <StatusBar style="light" />}
      <Column grow gap="lg" style={styles.field}>
        {header}
        {children}
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: { padding: SPACE.lg, paddingBottom: SPACE.xl },
});
