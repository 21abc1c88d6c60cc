import { Pressable, StyleSheet } from 'react-native';

import { SIZE, SPACE } from '@/constants/tokens';

import { AppText } from './app-text';

type Props = { label: string; onPress: () => void };

/** A quiet button, for what most people on the screen do not need. */
export function TextLink({ label, onPress }: Props) {
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      style={({ pressed }) => [styles.link, pressed && styles.pressed]}
    >
      <AppText variant="label" colour="accent" centred>
        {label}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: SIZE.touch, justifyContent: 'center', paddingHorizontal: SPACE.sm },
  pressed: { opacity: 0.6 },
});
