import { StyleSheet, View, type ViewProps } from 'react-native';

import { DURATION } from '@/constants/tokens';
import { useDebounced } from '@/hooks/use-debounced';

type Props = ViewProps & { after: string | number };

/** Swallows touches for a moment when `after` changes, so that a double tap's second half does nothing. */
export function DoubleTapGuard({ after, children, ...props }: Props) {
  const isGuarding = useDebounced(after, DURATION.normal) !== after;
  return (
    <View {...props}>
      {children}
      {isGuarding && <View collapsable={false} style={[StyleSheet.absoluteFill, styles.shield]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  shield: { zIndex: 10_000 },
});
