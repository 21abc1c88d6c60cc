import type { Language } from '@wordwren/core';

import { Button, Notice } from '@/components/ui';
import { useScan } from '@/hooks/scan/use-scan';
import { useText } from '@/hooks/use-text';

import { MarkedPhoto } from './marked-photo';

type Props = {
  uri: string;
  lang: Language;
  onChoose: (text: string) => void;
  onDiscard: () => void;
};

export function ScanResult({ uri, lang, onChoose, onDiscard }: Props) {
  const { scan: text, translate } = useText();
  const { result, hasFailed, run } = useScan(uri, lang);

  function status() {
    if (hasFailed)
      return (
        <Notice
          tone="error"
          message={text.failed}
          action={{ label: translate.tryAgain, onPress: run }}
        />
      );
    if (!result) return <Notice message={text.reading} />;
    return result.blocks.length > 0 ? (
      <Notice message={text.tapBlock} />
    ) : (
      <Notice tone="warning" message={text.noText} />
    );
  }

  return (
    <>
      <MarkedPhoto uri={uri} scan={result} onChoose={onChoose} />
      {status()}
      <Button tone="plain" icon="camera-outline" label={text.again} onPress={onDiscard} />
    </>
  );
}
