import { PracticeScreen } from '@/components/pro/practice-screen';
import { AppText, Column, RoundButton, Row, screenContentStyle } from '@/components/ui';
import { useOpenTab, type ScreenProps } from '@/hooks/routes';
import { usePhoto } from '@/hooks/scan/use-photo';
import { useLanguageSupport } from '@/hooks/use-language-support';
import { useText } from '@/hooks/use-text';

import { ScanResult } from './scan-result';
import { Viewfinder } from './viewfinder';

export function ScanScreen({ route, navigation }: ScreenProps<'Scan'>) {
  const { sourceLang, targetLang } = route.params;
  const { common, scan, languages } = useText();
  const photo = usePhoto();
  const openTab = useOpenTab();
  const canSwap = useLanguageSupport(targetLang).scan;

  const swap = () => navigation.setParams({ sourceLang: targetLang, targetLang: sourceLang });
  const sendToTranslate = (text: string) =>
    openTab({ screen: 'Translate', params: { text, sourceLang, targetLang, inputMode: 'camera' } });

  return (
    <PracticeScreen title={scan.title} needsPro scrolls={false}>
      <Column grow style={screenContentStyle}>
        <Row>
          <Column grow>
            <AppText variant="strong">
              {scan.direction(languages[sourceLang], languages[targetLang])}
            </AppText>
          </Column>
          {canSwap && (
            <RoundButton icon="swap-horizontal" label={common.swapLanguages} onPress={swap} />
          )}
        </Row>
        {photo.uri ? (
          <ScanResult
            key={sourceLang}
            uri={photo.uri}
            lang={sourceLang}
            onChoose={sendToTranslate}
            onDiscard={photo.discard}
          />
        ) : (
          <Viewfinder photo={photo} />
        )}
      </Column>
    </PracticeScreen>
  );
}
