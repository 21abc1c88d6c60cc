import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type AccessibilityProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import type { Colour } from '@/constants/palette';
import { BORDER, DISABLED_OPACITY, RADIUS, SIZE, SPACE } from '@/constants/tokens';
import { usePalette } from '@/hooks/use-palette';
import { haptics } from '@/services/haptics';

const SINK = BORDER.edge - BORDER.outline;

type Props = AccessibilityProps & {
  onPress: () => void;
  children: ReactNode;
  fill?: Colour;
  edge?: Colour;
  disabled?: boolean;
  tabIndex?: 0 | -1;
  style?: StyleProp<ViewStyle>;
};

/** The outlined key with a thick bottom edge that every button is made of. */
export function RaisedPressable({
  onPress,
  fill = 'surface',
  edge = 'primaryEdge',
  style,
  ...props
}: Props) {
  const palette = usePalette();
  const colours = {
    backgroundColor: palette[fill],
    borderColor: palette.outline,
    borderBottomColor: palette[edge],
  };

  function press() {
    haptics.press();
    onPress();
  }

  return (
    <Pressable
      role="button"
      {...props}
      onPress={press}
      style={({ pressed }) => [
        styles.key,
        colours,
        style,
        pressed && styles.sunk,
        props.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  key: {
    minHeight: SIZE.button,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderWidth: BORDER.outline,
    borderBottomWidth: BORDER.edge,
    borderRadius: RADIUS.button,
  },
  sunk: { marginTop: SINK, minHeight: SIZE.button - SINK, borderBottomWidth: BORDER.outline },
  disabled: { opacity: DISABLED_OPACITY },
});
