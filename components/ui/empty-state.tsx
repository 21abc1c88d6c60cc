import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACE } from '@/constants/tokens';

import { AppText } from './app-text';
import { Column } from './layout';
import { Wren } from './wren';

type Props = {
  title: string;
  message?: string;
  /** Buttons for what to do next. */
  children?: ReactNode;
};

export function EmptyState({ title, message, children }: Props) {
  return (
    <Column gap="xl" style={styles.state}>
      <Column style={styles.words}>
        <Wren size={96} />
        <AppText role="heading" aria-level={2} variant="title" centred>
          {title}
        </AppText>
        {message ? (
          <AppText colour="muted" centred>
            {message}
          </AppText>
        ) : null}
      </Column>
      {children && <Column>{children}</Column>}
    </Column>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, justifyContent: 'center', padding: SPACE.xl },
  words: { alignItems: 'center' },
});
