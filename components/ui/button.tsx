import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { SPACE } from '@/constants/tokens';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { RaisedPressable } from './raised-pressable';
import { Spinner } from './spinner';

const TONES = {
  primary: { fill: 'primary', edge: 'fillEdge', content: 'onFill' },
  plain: { fill: 'surface', edge: 'primaryEdge', content: 'text' },
  reward: { fill: 'reward', edge: 'amber', content: 'onReward' },
  danger: { fill: 'red', edge: 'fillEdge', content: 'onFill' },
} as const;

type Props = {
  label: string;
  onPress: () => void;
  tone?: keyof typeof TONES;
  icon?: IconName;
  disabled?: boolean;
  busy?: boolean;
  /** What a screen reader says, where the label is not enough. */
  spokenLabel?: string;
  numberOfLines?: number;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  onPress,
  tone = 'primary',
  icon,
  disabled,
  busy,
  spokenLabel,
  numberOfLines,
  style,
}: Props) {
  const { fill, edge, content } = TONES[tone];
  return (
    <RaisedPressable
      aria-label={spokenLabel ?? label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={onPress}
      fill={fill}
      edge={edge}
      style={[styles.button, style]}
    >
      {busy ? (
        <Spinner size={18} colour={content} />
      ) : (
        icon && <Icon name={icon} size={18} colour={content} />
      )}
      <AppText variant="button" colour={content} centred numberOfLines={numberOfLines}>
        {label}
      </AppText>
    </RaisedPressable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', gap: SPACE.sm },
});
