import { MAX_TEXT_LENGTH, type LanguagePair } from '@wordwren/core';

import { RecordingBar } from '@/components/audio/recording-bar';
import { ListenButtons } from '@/components/lookup/listen-buttons';
import { AppText, Column, RoundButton, Row, Spinner } from '@/components/ui';
import type { VoiceInput } from '@/hooks/audio/use-voice-input';
import { countedLength } from '@/hooks/translate/text-limit';
import { useProfile } from '@/hooks/use-profile';
import { useText } from '@/hooks/use-text';

import { ScanButton } from './scan-button';

type Props = { text: string; pair: LanguagePair; voice: VoiceInput };

/** The line under the field, which a recording takes over. */
export function SourceTools({ text, pair, voice }: Props) {
  const { lookup, translate } = useText();
  const isForeign = pair.sourceLang !== useProfile().nativeLang;

  if (voice.isRecording) return <RecordingBar recorder={voice} />;
  if (voice.isTranscribing) {
    return (
      <Row>
        <Spinner size={20} />
        <AppText variant="caption" colour="muted">
          {voice.isWaitingForEngine ? lookup.loadingModel : translate.transcribing}
        </AppText>
      </Row>
    );
  }
  return (
    <Row gap="sm">
      <Row grow gap="none">
        <Column grow>
          <AppText variant="caption" colour="muted">
            {translate.length(countedLength(text), MAX_TEXT_LENGTH)}
          </AppText>
        </Column>
        {isForeign && <ListenButtons bare text={text} lang={pair.sourceLang} />}
      </Row>
      <ScanButton pair={pair} />
      {voice.isOffered && (
        <RoundButton icon="mic-outline" label={translate.speak} onPress={voice.start} />
      )}
    </Row>
  );
}
