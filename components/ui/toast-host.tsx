import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { BORDER, DURATION, RADIUS, SIZE, SPACE } from '@/constants/tokens';
import { hideToast, type ToastContent } from '@/services/toast';

import { AppText } from './app-text';
import { Icon } from './icon';
import { Column } from './layout';
import { Panel } from './panel';
import { Pill } from './pill';

const TONES = {
  info: { name: 'information-circle', colour: 'accent' },
  success: { name: 'checkmark-circle', colour: 'good' },
  error: { name: 'alert-circle', colour: 'again' },
} as const;

// Clears the tab bar, and the buttons at the foot of a screen.
const LIFT = 88;

const config: ToastConfig = {
  // A hidden toast only moves off screen, where a screen reader would still find it.
  outlined: ({ isVisible, props }: ToastConfigParams<ToastContent>) =>
    isVisible && <OutlinedToast {...props} />,
};

export function ToastHost() {
  const insets = useSafeAreaInsets();
  const duration = useReducedMotion() ? 0 : DURATION.normal;
  return (
    <Toast
      animationConfig={{ type: 'timing', duration }}
      config={config}
      type="outlined"
      topOffset={insets.top + SPACE.sm}
      bottomOffset={insets.bottom + LIFT}
    />
  );
}

function OutlinedToast({ message, detail, tone = 'info', action }: ToastContent) {
  function act() {
    hideToast();
    action?.onPress();
  }

  return (
    <Panel role="alert" style={styles.toast}>
      <Icon {...TONES[tone]} size={24} />
      <Column gap="none" style={styles.words}>
        <AppText variant="label">{message}</AppText>
        {detail ? (
          <AppText variant="caption" colour="muted">
            {detail}
          </AppText>
        ) : null}
      </Column>
      {action && <Pill label={action.label} fill="reward" colour="onReward" onPress={act} />}
    </Panel>
  );
}

const styles = StyleSheet.create({
  toast: {
    width: '92%',
    maxWidth: SIZE.column,
    minHeight: SIZE.titleBar,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'flex-end',
    rowGap: 0,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.button,
    borderBottomWidth: BORDER.edge,
  },
  // With less room than this, the action goes under the words.
  words: { flexGrow: 1, flexBasis: 150, paddingVertical: SPACE.xs },
});
