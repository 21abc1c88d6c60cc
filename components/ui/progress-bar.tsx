import { StyleSheet, View } from 'react-native';

import { RADIUS } from '@/constants/tokens';
import { usePalette } from '@/hooks/use-palette';

import { Panel } from './panel';
import { progressProps, toPercent } from './progress';

type Props = { fraction: number; label: string };

export function ProgressBar({ fraction, label }: Props) {
  const { reward } = usePalette();
  return (
    <Panel {...progressProps(fraction, label)} style={styles.track}>
      <View style={{ width: `${toPercent(fraction)}%`, backgroundColor: reward }} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 14,
    padding: 0,
    flexDirection: 'row',
    borderRadius: RADIUS.round,
    overflow: 'hidden',
  },
});
