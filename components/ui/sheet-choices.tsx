import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { ScrollView } from 'react-native-actions-sheet';

import { Column } from './layout';

const MAX_SCREEN_SHARE = 0.33;

type Props = { label: string; children: ReactNode };

/** Choices that scroll by themselves when they are many, so that the sheet's buttons stay in view. */
export function SheetChoices({ label, children }: Props) {
  const maxHeight = useWindowDimensions().height * MAX_SCREEN_SHARE;
  return (
    <ScrollView nestedScrollEnabled style={{ maxHeight }}>
      <Column role="radiogroup" aria-label={label}>
        {children}
      </Column>
    </ScrollView>
  );
}
