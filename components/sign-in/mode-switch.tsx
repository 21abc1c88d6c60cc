import { Pressable, StyleSheet } from 'react-native';

import { AppText, Row } from '@/components/ui';
import { BORDER, SIZE } from '@/constants/tokens';
import { SIGN_IN_MODES, type SignInMode } from '@/hooks/sign-in/use-password-form';
import { usePalette } from '@/hooks/use-palette';
import { useText } from '@/hooks/use-text';
import { haptics } from '@/services/haptics';

type Props = { mode: SignInMode; onChange: (mode: SignInMode) => void };

export function ModeSwitch({ mode, onChange }: Props) {
  const text = useText().signIn;
  const palette = usePalette();

  function choose(choice: SignInMode) {
    haptics.pick();
    onChange(choice);
  }

  return (
    <Row gap="none" role="radiogroup" aria-label={text.title}>
      {SIGN_IN_MODES.map((choice) => (
        <Pressable
          key={choice}
          role="radio"
          aria-checked={choice === mode}
          onPress={() => choose(choice)}
          style={({ pressed }) => [
            styles.choice,
            { borderColor: choice === mode ? palette.accent : palette.divider },
            pressed && { backgroundColor: palette.wash },
          ]}
        >
          <AppText variant="button" colour={choice === mode ? 'accent' : 'muted'} centred>
            {text.modes[choice]}
          </AppText>
        </Pressable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  choice: {
    flex: 1,
    alignSelf: 'stretch',
    justifyContent: 'center',
    minHeight: SIZE.touch,
    borderBottomWidth: BORDER.rule,
  },
});
