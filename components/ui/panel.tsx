import { StyleSheet, View, type ViewProps } from 'react-native';

import type { Colour } from '@/constants/palette';
import { BORDER, RADIUS, SPACE } from '@/constants/tokens';
import { usePalette } from '@/hooks/use-palette';

type Props = ViewProps & { fill?: Colour };

/** An outlined surface. */
export function Panel({ fill = 'surface', style, ...props }: Props) {
  const palette = usePalette();
  return (
    <View
      {...props}
      style={[
        styles.panel,
        { backgroundColor: palette[fill], borderColor: palette.outline },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  panel: {
    borderWidth: BORDER.outline,
    borderRadius: RADIUS.surface,
    padding: SPACE.lg - BORDER.outline,
    gap: SPACE.sm,
  },
});
