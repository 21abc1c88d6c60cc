import type { Language } from '@wordwren/core';
import { Pressable, StyleSheet } from 'react-native';

import type { Colour } from '@/constants/palette';
import { RADIUS, SIZE, SPACE } from '@/constants/tokens';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { Panel } from './panel';

type Props = {
  label: string;
  lang?: Language;
  icon?: IconName;
  iconColour?: Colour;
  fill?: Colour;
  colour?: Colour;
  onPress?: () => void;
  spokenLabel?: string;
};

/** A badge or, with `onPress`, a chip. */
export function Pill({
  label,
  lang,
  icon,
  fill,
  colour,
  iconColour = colour,
  onPress,
  spokenLabel,
}: Props) {
  const face = (pressed: boolean) => (
    <Panel fill={pressed ? 'wash' : fill} style={styles.pill}>
      {icon && <Icon name={icon} size={16} colour={iconColour} />}
      <AppText variant="label" colour={colour} lang={lang}>
        {label}
      </AppText>
    </Panel>
  );

  if (!onPress) return face(false);
  return (
    <Pressable
      role="button"
      aria-label={spokenLabel ?? label}
      onPress={() => onPress()}
      style={styles.touchArea}
    >
      {({ pressed }) => face(pressed)}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.round,
  },
  touchArea: { minHeight: SIZE.touch, maxWidth: '100%', justifyContent: 'center' },
});
