import { ActivityIndicator } from 'react-native-paper';

import type { Colour } from '@/constants/palette';
import { usePalette } from '@/hooks/use-palette';
import { useText } from '@/hooks/use-text';

type Props = { size?: number; colour?: Colour };

export function Spinner({ size = 28, colour = 'accent' }: Props) {
  return (
    <ActivityIndicator
      aria-label={useText().common.loading}
      size={size}
      color={usePalette()[colour]}
    />
  );
}
