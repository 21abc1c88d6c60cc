import { Pressable, StyleSheet, type PressableProps } from 'react-native';

import type { Colour } from '@/constants/palette';
import { BORDER, DISABLED_OPACITY, RADIUS, SIZE } from '@/constants/tokens';
import { usePalette } from '@/hooks/use-palette';
import { haptics } from '@/services/haptics';

import { Icon, type IconName } from './icon';
import { Spinner } from './spinner';

const ICON_SHARE = 0.48;

type Props = Omit<PressableProps, 'style' | 'children' | 'onPress'> & {
  icon: IconName;
  label: string;
  onPress?: () => void;
  size?: number;
  fill?: Colour;
  colour?: Colour;
  /** Shows the icon alone, with the same area to touch. */
  bare?: boolean;
  busy?: boolean;
};

export function RoundButton({
  icon,
  label,
  onPress,
  size = SIZE.touch,
  fill = 'surface',
  colour = 'text',
  bare,
  busy,
  ...props
}: Props) {
  const palette = usePalette();
  const ring = {
    borderWidth: BORDER.outline,
    borderColor: palette.outline,
    backgroundColor: palette[fill],
  };
  const iconSize = Math.round(size * ICON_SHARE);

  function press() {
    haptics.press();
    onPress?.();
  }

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={busy}
      {...props}
      onPress={press}
      style={({ pressed }) => [
        styles.button,
        { width: size, height: size },
        !bare && ring,
        pressed && styles.pressed,
        props.disabled && styles.disabled,
      ]}
    >
      {busy ? (
        <Spinner size={iconSize} colour={colour} />
      ) : (
        <Icon name={icon} size={iconSize} colour={colour} />
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.round },
  pressed: { opacity: 0.7, transform: [{ scale: 0.94 }] },
  disabled: { opacity: DISABLED_OPACITY },
});
