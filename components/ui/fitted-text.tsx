import type { ComponentProps } from 'react';
import { useWindowDimensions } from 'react-native';

import { BORDER, SIZE, SPACE } from '@/constants/tokens';

import { AppText } from './app-text';
import { fittingVariant, type LargeVariant } from './fitting-variant';

/** What a screen and a panel in it take from both sides. */
const MARGINS = 2 * (2 * SPACE.lg + BORDER.rule);

type Props = Omit<ComponentProps<typeof AppText>, 'variant'> & {
  text: string;
  largest: LargeVariant;
};

/** Studied text, as large as its length allows. Children may mark the same text up. */
export function FittedText({ text, largest, children, ...props }: Props) {
  const { width, fontScale } = useWindowDimensions();
  const room = (Math.min(width, SIZE.column) - MARGINS) / fontScale;
  return (
    <AppText variant={fittingVariant(text, largest, room)} {...props}>
      {children ?? text}
    </AppText>
  );
}
