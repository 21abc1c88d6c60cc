import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { BORDER, SIZE, SPACE } from '@/constants/tokens';
import { useAppNavigation } from '@/hooks/routes';
import { usePalette } from '@/hooks/use-palette';
import { useText } from '@/hooks/use-text';

import { AppText } from './app-text';
import { Row } from './layout';
import { RoundButton } from './round-button';

const EXIT_ICONS = { back: 'chevron-back', close: 'close' } as const;

/** The ruled strip at the top of a screen. */
export function TopBar({ children }: { children: ReactNode }) {
  return <Row style={[styles.bar, { borderColor: usePalette().outline }]}>{children}</Row>;
}

type Props = {
  title: string;
  /** The button that leaves the screen. A tab has none. */
  exit?: keyof typeof EXIT_ICONS;
  /** One round button. */
  action?: ReactNode;
};

export function TitleBar({ title, exit, action }: Props) {
  const { common } = useText();
  const navigation = useAppNavigation();
  return (
    <TopBar>
      <Row style={styles.side}>
        {exit && (
          <RoundButton icon={EXIT_ICONS[exit]} label={common[exit]} onPress={navigation.goBack} />
        )}
      </Row>
      <AppText role="heading" variant="button" centred numberOfLines={1} style={styles.title}>
        {title}
      </AppText>
      <Row style={styles.side}>{action}</Row>
    </TopBar>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: SIZE.titleBar, paddingHorizontal: SPACE.lg, borderBottomWidth: BORDER.rule },
  side: { minWidth: SIZE.touch },
  title: { flex: 1, textTransform: 'uppercase', letterSpacing: 1 },
});
