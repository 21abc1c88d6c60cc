import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import type { Colour } from '@/constants/palette';
import { BORDER } from '@/constants/tokens';
import { usePalette } from '@/hooks/use-palette';

import { progressProps, toPercent } from './progress';

const BAND_SHARE = 0.15;

type Props = {
  fraction: number;
  label: string;
  size: number;
  colour?: Colour;
  children: ReactNode;
};

export function ProgressRing({ fraction, label, size, colour = 'reward', children }: Props) {
  const palette = usePalette();
  const band = size * BAND_SHARE;
  const outerRadius = (size - BORDER.outline) / 2;
  const bandRadius = outerRadius - band / 2;
  const length = 2 * Math.PI * bandRadius;
  const centre = { cx: size / 2, cy: size / 2 };
  const outline = { stroke: palette.outline, strokeWidth: BORDER.outline };

  return (
    <View {...progressProps(fraction, label)} style={[styles.ring, { width: size, height: size }]}>
      <View style={styles.drawing}>
        <Svg width={size} height={size}>
          <Circle {...centre} r={outerRadius} fill={palette.wash} />
          <Circle
            {...centre}
            r={bandRadius}
            fill="none"
            stroke={palette[colour]}
            strokeWidth={band}
            strokeDasharray={[(length * toPercent(fraction)) / 100, length]}
          />
          <Circle {...centre} {...outline} r={outerRadius} fill="none" />
          <Circle {...centre} {...outline} r={outerRadius - band} fill={palette.surface} />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  // A circle's stroke starts at three o'clock.
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
