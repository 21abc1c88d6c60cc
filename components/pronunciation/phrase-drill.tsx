import { PASSING_SCORE, type Language } from '@wordwren/core';
import { ScrollView } from 'react-native';

import { MicrophoneDenied } from '@/components/audio/microphone-denied';
import { RecordingBar } from '@/components/audio/recording-bar';
import { AppText, Button, Panel, screenContentStyle, ScreenFooter } from '@/components/ui';
import { useAttempt } from '@/hooks/pronunciation/use-attempt';
import type { SourcedPhrase } from '@/hooks/pronunciation/use-phrases';
import { useText } from '@/hooks/use-text';

import { AttemptResult } from './attempt-result';
import { PhrasePanel } from './phrase-panel';

type Props = { phrase: SourcedPhrase; lang: Language; onNext: () => void };

export function PhraseDrill({ phrase, lang, onNext }: Props) {
  const { pronunciation: text, failures } = useText();
  const { recorder, scoring } = useAttempt(phrase.text, lang);
  const attempt = scoring.result;

  function microphone() {
    if (recorder.isDenied) return <MicrophoneDenied />;
    if (recorder.isRecording) {
      return (
        <Panel>
          <RecordingBar recorder={recorder} />
        </Panel>
      );
    }
    return (
      <Button
        icon="mic"
        label={attempt ? text.recordAgain : text.record}
        busy={scoring.isRunning}
        onPress={recorder.start}
      />
    );
  }

  return (
    <>
      {/* A new result starts at the top. */}
      <ScrollView key={attempt?.transcript} tabIndex={0} contentContainerStyle={screenContentStyle}>
        {attempt && <AttemptResult attempt={attempt} lang={lang} />}
        <PhrasePanel phrase={phrase} lang={lang} mismatches={attempt?.mismatches ?? []} />
        {!attempt && (
          <AppText variant="caption" colour="muted" centred>
            {scoring.isWaitingForEngine ? failures.engine_loading : text.advice(PASSING_SCORE)}
          </AppText>
        )}
      </ScrollView>
      <ScreenFooter>
        {microphone()}
        <Button tone="plain" label={text.next} onPress={onNext} />
      </ScreenFooter>
    </>
  );
}
