import type { Language, LanguagePair } from '@wordwren/core';
import { StyleSheet } from 'react-native';

import { LanguageSelect, RoundButton, Row } from '@/components/ui';
import { useText } from '@/hooks/use-text';

type Props = {
  pair: LanguagePair;
  recent: Language[];
  onPick: (change: Partial<LanguagePair>) => void;
  onSwap: () => void;
};

export function LanguageBar({ pair, recent, onPick, onSwap }: Props) {
  const { translate } = useText();
  return (
    <Row gap="sm">
      <LanguageSelect
        label={translate.from}
        value={pair.sourceLang}
        recent={recent}
        onChange={(sourceLang) => onPick({ sourceLang })}
        style={styles.select}
      />
      <RoundButton icon="swap-horizontal" label={translate.swap} onPress={onSwap} />
      <LanguageSelect
        label={translate.to}
        value={pair.targetLang}
        recent={recent}
        onChange={(targetLang) => onPick({ targetLang })}
        style={styles.select}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  select: { flex: 1 },
});
