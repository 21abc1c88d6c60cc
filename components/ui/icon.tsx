import Ionicons from '@expo/vector-icons/Ionicons';

import type { Colour } from '@/constants/palette';
import { usePalette } from '@/hooks/use-palette';

export type IconName = keyof typeof Ionicons.glyphMap;

type Props = { name: IconName; size?: number; colour?: Colour };

/** Decoration only: whatever holds it carries the label. */
export function Icon({ name, size = 20, colour = 'text' }: Props) {
  return <Ionicons aria-hidden name={name} size={size} color={usePalette()[colour]} />;
}
