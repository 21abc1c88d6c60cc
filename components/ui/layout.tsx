import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACE } from '@/constants/tokens';

type Props = ViewProps & {
  gap?: keyof typeof SPACE | 'none';
  /** Takes the room that its siblings leave. */
  grow?: boolean;
};

export function Column({ gap = 'md', grow, style, ...props }: Props) {
  return (
    <View {...props} style={[gap !== 'none' && { gap: SPACE[gap] }, grow && styles.grow, style]} />
  );
}

export function Row({ wrap, style, ...props }: Props & { wrap?: boolean }) {
  return <Column {...props} style={[styles.row, wrap && styles.wrap, style]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  grow: { flex: 1 },
});
