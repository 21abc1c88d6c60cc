import { MAX_TEXT_LENGTH, type LanguagePair } from '@wordwren/core';
import { useRef } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';

import { AppText, Column, Notice, Panel, RoundButton, Row } from '@/components/ui';
import { SIZE, SPACE } from '@/constants/tokens';
import { countedLength } from '@/hooks/translate/text-limit';
import type { SourceText } from '@/hooks/translate/use-source-text';
import { useText } from '@/hooks/use-text';

import { ScanButton } from './scan-button';
import { SourceField } from './source-field';

type Props = { source: SourceText; pair: LanguagePair; reading: string | undefined };

export function SourcePanel({ source, pair, reading }: Props) {
  const { translate } = useText();
  const field = useRef<TextInput>(null);

  function clear() {
    source.type('');
    field.current?.focus();
  }

  return (
    <>
      <Panel style={styles.panel}>
        <Row gap="none" style={styles.top}>
          <SourceField ref={field} text={source.text} lang={pair.sourceLang} onType={source.type} />
          <View style={styles.corner}>
            {source.text !== '' && (
              <RoundButton
                bare
                icon="close-circle"
                colour="muted"
                label={translate.clear}
                onPress={clear}
              />
            )}
          </View>
        </Row>
        {reading ? (
          <AppText colour="muted" numberOfLines={3}>
            {reading}
          </AppText>
        ) : null}
        <Row gap="sm" style={styles.tools}>
          <Column grow>
            <AppText variant="caption" colour="muted">
              {translate.length(countedLength(source.text), MAX_TEXT_LENGTH)}
            </AppText>
          </Column>
          <ScanButton pair={pair} />
        </Row>
      </Panel>
      {source.wasCut && <Notice tone="warning" message={translate.wasCut(MAX_TEXT_LENGTH)} />}
    </>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 0 },
  top: { alignItems: 'flex-start' },
  corner: { width: SIZE.touch, marginTop: -SPACE.sm, marginRight: -SPACE.md },
  tools: { minHeight: SIZE.touch },
});
