import type { LanguagePair } from '@wordwren/core';

import { RoundButton } from '@/components/ui';
import { useProGate } from '@/hooks/pro/use-pro-gate';
import { useAppNavigation } from '@/hooks/routes';
import { useLanguageSupport } from '@/hooks/use-language-support';
import { useText } from '@/hooks/use-text';

type Props = { pair: LanguagePair };

export function ScanButton({ pair }: Props) {
  const { translate } = useText();
  const navigation = useAppNavigation();
  const gate = useProGate();
  if (!useLanguageSupport(pair.sourceLang).scan) return null;
  return (
    <RoundButton
      icon="camera-outline"
      label={translate.scan}
      onPress={() => gate(() => navigation.navigate('Scan', pair))}
    />
  );
}
