import {
  cleanText,
  codePointCount,
  MAX_MESSAGE_LENGTH,
  type Language,
  type Scenario,
} from '@wordwren/core';
import { StyleSheet } from 'react-native';

import { MicrophoneDenied } from '@/components/audio/microphone-denied';
import { RecordingTimer } from '@/components/audio/recording-bar';
import { Column, GrowingInput, Notice, Panel, RoundButton } from '@/components/ui';
import { BORDER, RADIUS, SPACE } from '@/constants/tokens';
import { useVoiceInput } from '@/hooks/audio/use-voice-input';
import { useText } from '@/hooks/use-text';
import { editDraft, useTutorDraftStore } from '@/stores/tutor-draft-store';

import { AllowanceLine } from './allowance-line';
import { HoldToSpeak } from './hold-to-speak';

const MAX_FIELD_HEIGHT = 120;

type Props = {
  scenario: Scenario;
  lang: Language;
  isWaiting: boolean;
  onSend: (text: string) => void;
};

/** Speech goes into the draft first, so that a mishearing costs no free message. */
export function Composer({ scenario, lang, isWaiting, onSend }: Props) {
  const { tutor, failures } = useText();
  const draft = useTutorDraftStore((drafts) => drafts[scenario] ?? '');
  const voice = useVoiceInput(lang, (heard) =>
    editDraft(scenario, (typed) => `${typed} ${heard}`.trim()),
  );
  const message = cleanText(draft);
  const excess = codePointCount(message) - MAX_MESSAGE_LENGTH;

  return (
    <Column gap="xs">
      {voice.isDenied && !message && <MicrophoneDenied />}
      {voice.isWaitingForEngine && <Notice message={failures.engine_loading} />}
      {excess > 0 ? <Notice tone="error" message={tutor.tooLong(excess)} /> : <AllowanceLine />}
      <Panel style={styles.shell}>
        {voice.isRecording ? (
          <RecordingTimer />
        ) : (
          <GrowingInput
            aria-label={tutor.message}
            placeholder={tutor.message}
            variant="body"
            lang={lang}
            maxHeight={MAX_FIELD_HEIGHT}
            value={draft}
            onChangeText={(typed) => editDraft(scenario, () => typed)}
          />
        )}
        {voice.isOffered && !message ? (
          <HoldToSpeak voice={voice} disabled={isWaiting} />
        ) : (
          <RoundButton
            icon="arrow-up"
            label={tutor.send}
            fill="primary"
            colour="onFill"
            disabled={!message || excess > 0 || isWaiting}
            onPress={() => onSend(message)}
          />
        )}
      </Panel>
    </Column>
  );
}

const styles = StyleSheet.create({
  shell: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACE.sm,
    paddingLeft: SPACE.lg,
    borderRadius: RADIUS.button,
    borderBottomWidth: BORDER.edge,
  },
});
