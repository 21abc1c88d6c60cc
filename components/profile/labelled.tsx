import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { AppText, Column } from '@/components/ui';

type Props = { label: string; children: ReactNode; style?: StyleProp<ViewStyle> };

/** Shows a label above a control that already speaks it. */
export function Labelled({ label, children, style }: Props) {
  return (
    <Column gap="xs" style={style}>
      <AppText aria-hidden variant="label">
        {label}
      </AppText>
      {children}
    </Column>
  );
}
