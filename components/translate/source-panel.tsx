import { MAX_TEXT_LENGTH, type LanguagePair } from '@wordwren/core';
import { useRef } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';

import { MicrophoneDenied } from '@/components/audio/microphone-denied';
import { AppText, GrowingInput, Notice, Panel, RoundButton, Row } from '@/components/ui';
import { SIZE, SPACE } from '@/constants/tokens';
import { useVoiceInput } from '@/hooks/audio/use-voice-input';
import type { SourceText } from '@/hooks/translate/use-source-text';
import { useText } from '@/hooks/use-text';

import { SourceTools } from './source-tools';

/** About five lines, which leaves the result in view above the keyboard. */
const MAX_FIELD_HEIGHT = 160;

type Props = { source: SourceText; pair: LanguagePair; reading: string | undefined };

export function SourcePanel({ source, pair, reading }: Props) {
  const { translate } = useText();
  const voice = useVoiceInput(pair.sourceLang, (heard) => source.enter(heard, 'voice'));
  const field = useRef<TextInput>(null);
  const isEmpty = source.text === '';

  function clear() {
    source.type('');
    field.current?.focus();
  }

  const clearButton = (
    <RoundButton bare icon="close-circle" colour="muted" label={translate.clear} onPress={clear} />
  );

  return (
    <>
      <Panel style={styles.panel}>
        <Row gap="none" style={styles.top}>
          <GrowingInput
            ref={field}
            aria-label={translate.field}
            placeholder={translate.placeholder}
            variant="passage"
            lang={pair.sourceLang}
            maxHeight={MAX_FIELD_HEIGHT}
            autoCapitalize="none"
            autoCorrect={false}
            value={source.text}
            onChangeText={source.type}
          />
          <View style={styles.corner}>{!isEmpty && clearButton}</View>
        </Row>
        {reading ? (
          <AppText colour="muted" numberOfLines={3}>
            {reading}
          </AppText>
        ) : null}
        <View style={styles.tools}>
          <SourceTools text={source.text} pair={pair} voice={voice} />
        </View>
      </Panel>
      {source.wasCut && <Notice tone="warning" message={translate.wasCut(MAX_TEXT_LENGTH)} />}
      {voice.isDenied && <MicrophoneDenied />}
    </>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 0, paddingTop: SPACE.sm },
  top: { alignItems: 'flex-start' },
  corner: { width: SIZE.touch, marginRight: -SPACE.md },
  tools: { minHeight: SIZE.touch, justifyContent: 'center' },
});
