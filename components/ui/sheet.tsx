import { NavigationRouteContext } from '@react-navigation/native';
import { use, useEffect, useId, useRef, useState, type ReactNode } from 'react';
import { BackHandler, Keyboard, StyleSheet } from 'react-native';
import ActionSheet, { ScrollView, type ActionSheetRef } from 'react-native-actions-sheet';
import { Portal } from 'react-native-paper';
import { useReducedMotion } from 'react-native-reanimated';

import { BORDER, DURATION, RADIUS, SIZE, SPACE } from '@/constants/tokens';
import { useCurrentRoute } from '@/hooks/use-current-route';
import { usePalette } from '@/hooks/use-palette';
import { useText } from '@/hooks/use-text';
import { hideToast } from '@/services/toast';
import { stackSheet, useSheetStore } from '@/stores/sheet-store';

import { DoubleTapGuard } from './double-tap-guard';
import { Eyebrow } from './eyebrow';

const SCRIM_OPACITY = 0.6;
const OPENING = { duration: DURATION.normal, dampingRatio: 1 };

type Props = {
  title: string;
  onClose: () => void;
  children: ReactNode;
  /** Off where dragging up and down means something else. */
  draggable?: boolean;
};

/**
 * A bottom sheet, open while it is rendered and its screen is on top. It is drawn in a portal rather
 * than a native modal, so that toasts show above it and one sheet can follow another. A portal
 * renders a moment late: keep a text field's state in a component inside the sheet.
 */
export function Sheet(props: Props) {
  const currentScreen = useCurrentRoute('key');
  const [ownScreen] = useState(use(NavigationRouteContext)?.key ?? currentScreen);

  // Either would cover the sheet.
  useEffect(() => {
    Keyboard.dismiss();
    hideToast();
  }, []);

  if (currentScreen !== ownScreen) return null;
  return (
    <Portal>
      <OpenSheet {...props} />
    </Portal>
  );
}

function OpenSheet({ title, onClose, children, draggable = true }: Props) {
  const palette = usePalette();
  const sheet = useRef<ActionSheetRef>(null);
  const id = useId();
  const isCovered = useSheetStore(({ open }) => open.slice(0, -1).includes(id));

  useEffect(() => stackSheet(id), [id]);
  useEffect(() => {
    sheet.current?.show();
    // The library's own handler would outlive a sheet that is closed by no longer being rendered.
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      sheet.current?.hide();
      return true;
    });
    return () => subscription.remove();
  }, []);

  return (
    <DoubleTapGuard
      after={title}
      role="dialog"
      aria-modal
      aria-label={title}
      aria-hidden={isCovered}
      onAccessibilityEscape={() => sheet.current?.hide()}
      collapsable={false}
      style={StyleSheet.absoluteFill}
    >
      <ActionSheet
        ref={sheet}
        isModal={false}
        gestureEnabled={draggable}
        headerAlwaysVisible
        disableElevation
        closeOnPressBack={false}
        animated={!useReducedMotion()}
        openAnimationConfig={OPENING}
        overlayColor={palette.scrim}
        defaultOverlayOpacity={SCRIM_OPACITY}
        backdropProps={{ role: 'button', 'aria-label': useText().common.close }}
        containerStyle={{
          ...styles.sheet,
          backgroundColor: palette.background,
          borderColor: palette.outline,
        }}
        indicatorStyle={[styles.handle, { backgroundColor: palette.outline }]}
        onClose={() => onClose()}
      >
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <Eyebrow>{title}</Eyebrow>
          {children}
        </ScrollView>
      </ActionSheet>
    </DoubleTapGuard>
  );
}

const styles = StyleSheet.create({
  sheet: {
    maxWidth: SIZE.column,
    borderTopWidth: BORDER.rule,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  handle: { width: SIZE.touch, height: 5, marginTop: SPACE.md },
  content: { padding: SPACE.lg, paddingTop: SPACE.sm, paddingBottom: SPACE.xl, gap: SPACE.md },
});
