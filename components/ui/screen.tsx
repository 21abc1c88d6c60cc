import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Colour } from '@/constants/palette';
import { SIZE, SPACE } from '@/constants/tokens';
import { usePalette } from '@/hooks/use-palette';

/** The padding and spacing of a screen's content, for a list's `contentContainerStyle`. */
export const screenContentStyle: ViewStyle = { flexGrow: 1, padding: SPACE.lg, gap: SPACE.md };

type Props = {
  header?: ReactNode;
  children: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** Off where the content is a list that scrolls by itself. */
  scrolls?: boolean;
  fill?: Colour;
};

/** Keeps content clear of the notch, the home bar and the keyboard. */
export function Screen({ header, children, footer, scrolls = true, fill = 'background' }: Props) {
  const insets = useSafeAreaInsets();
  const isAboveTabBar = use(BottomTabBarHeightContext) !== undefined;
  const safeArea = { paddingTop: insets.top, paddingBottom: isAboveTabBar ? 0 : insets.bottom };

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the home bar, so that gap counts towards its height.
      keyboardVerticalOffset={-safeArea.paddingBottom}
      style={[styles.fill, { backgroundColor: usePalette()[fill] }]}
    >
      <View style={[styles.column, safeArea]}>
        {header}
        {scrolls ? (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={screenContentStyle}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer && <ScreenFooter>{footer}</ScreenFooter>}
      </View>
    </KeyboardAvoidingView>
  );
}

export function ScreenFooter({ children }: { children: ReactNode }) {
  return <View style={[styles.footer, { borderColor: usePalette().divider }]}>{children}</View>;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { flex: 1, width: '100%', maxWidth: SIZE.column, alignSelf: 'center' },
  footer: { padding: SPACE.lg, paddingTop: SPACE.md, gap: SPACE.md, borderTopWidth: 1 },
});
