import type { LanguagePair } from '@wordwren/core';

import { RoundButton } from '@/components/ui';
import { useProGate } from '@/hooks/pro/use-pro-gate';
import { useAppNavigation } from '@/hooks/routes';
import { reversed } from '@/hooks/translate/language-pair';
import { useLanguageSupport } from '@/hooks/use-language-support';
import { useText } from '@/hooks/use-text';

type Props = { pair: LanguagePair };

export function ScanButton({ pair }: Props) {
  const { translate } = useText();
  const navigation = useAppNavigation();
  const gate = useProGate();
  const readsSource = useLanguageSupport(pair.sourceLang).scan;
  const readsTarget = useLanguageSupport(pair.targetLang).scan;

  if (!readsSource && !readsTarget) return null;
  return (
    <RoundButton
      icon="camera-outline"
      label={translate.scan}
      onPress={() => gate(() => navigation.navigate('Scan', readsSource ? pair : reversed(pair)))}
    />
  );
}
