import { StyleSheet } from 'react-native';

import { AppText, Column, Wren } from '@/components/ui';
import { SPACE } from '@/constants/tokens';
import { useIsShortScreen } from '@/hooks/use-is-short-screen';

type Props = {
  title: string;
  message: string;
  /** Leaves room for a form and the keyboard. */
  compact?: boolean;
};

export function WrenGreeting({ title, message, compact }: Props) {
  const isShortScreen = useIsShortScreen();
  const isSmall = compact || isShortScreen;
  const hasRoomForWren = !(compact && isShortScreen);
  return (
    <Column gap="xs" style={[styles.greeting, !compact && styles.roomy]}>
      {hasRoomForWren && <Wren size={isSmall ? 64 : 112} />}
      <AppText role="heading" aria-level={2} variant={isSmall ? 'title' : 'headline'} centred>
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
