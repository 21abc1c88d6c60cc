import { StyleSheet } from 'react-native';

import { AppText, Column, Wren } from '@/components/ui';
import { SPACE } from '@/constants/tokens';

type Props = {
  title: string;
  message: string;
  /** Leaves room for a form and the keyboard. */
  compact?: boolean;
};

export function WrenGreeting({ title, message, compact }: Props) {
  return (
    <Column gap="xs" style={[styles.greeting, !compact && styles.roomy]}>
      <Wren size={compact ? 64 : 112} />
      <AppText role="heading" aria-level={2} variant={compact ? 'title' : 'headline'} centred>
        {title}
      </AppText>
      <AppText colour="muted" centred>
        {message}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  greeting: { alignItems: 'center', paddingBottom: SPACE.sm },
  roomy: { flexGrow: 1, justifyContent: 'center' },
});
