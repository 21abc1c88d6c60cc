import type { Language, LanguagePair } from '@wordwren/core';
import { StyleSheet } from 'react-native';

import { useText } from '@/hooks/use-text';

import { LanguageSelect } from './language-select';
import { Row } from './layout';
import { RoundButton } from './round-button';

type Props = {
  pair: LanguagePair;
  labels: Record<keyof LanguagePair, string>;
  recent?: Language[];
  onPick: (change: Partial<LanguagePair>) => void;
  onSwap: () => void;
};

export function LanguagePairRow({ pair, labels, recent, onPick, onSwap }: Props) {
  const { swapLanguages } = useText().common;
  const selectFor = (side: keyof LanguagePair) => (
    <LanguageSelect
      label={labels[side]}
      value={pair[side]}
      recent={recent}
      onChange={(lang) => onPick({ [side]: lang })}
      style={styles.select}
    />
  );

  return (
    <Row gap="sm">
      {selectFor('sourceLang')}
      <RoundButton icon="swap-horizontal" label={swapLanguages} onPress={onSwap} />
      {selectFor('targetLang')}
    </Row>
  );
}

const styles = StyleSheet.create({
  select: { flex: 1 },
});
