import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { WREN } from '@/constants/wren';
import { usePalette } from '@/hooks/use-palette';

type Props = { size: number };

export function Wren({ size }: Props) {
  const { outline } = usePalette();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={WREN.viewBox}>
        <G strokeWidth={WREN.strokeWidth} strokeLinecap="round" strokeLinejoin="round">
          {WREN.shapes.map(({ name, d, fill }) => (
            // The legs are only a line, which a dark background would hide.
            <Path key={name} d={d} fill={fill} stroke={fill === 'none' ? outline : WREN.stroke} />
          ))}
        </G>
      </Svg>
    </View>
  );
}
