import type { Language, Span } from '@wordwren/core';
import { Fragment } from 'react';
import { StyleSheet, Text } from 'react-native';

import { PlayButton } from '@/components/audio/play-button';
import { AppText, Column, Eyebrow, FittedText, Panel, Row } from '@/components/ui';
import type { SourcedPhrase } from '@/hooks/pronunciation/use-phrases';
import { usePalette } from '@/hooks/use-palette';
import { useText } from '@/hooks/use-text';

type Props = { phrase: SourcedPhrase; lang: Language; mismatches: Span[] };

export function PhrasePanel({ phrase, lang, mismatches }: Props) {
  const { sources, mismatched } = useText().pronunciation;
  const { again } = usePalette();
  const { text } = phrase;

  return (
    <Panel fill="wash">
      <Row gap="sm">
        <Column grow>
          <Eyebrow>{sources[phrase.source]}</Eyebrow>
        </Column>
        <PlayButton text={text} lang={lang} slow />
        <PlayButton text={text} lang={lang} />
      </Row>
      <FittedText text={text} lang={lang} largest="headline">
        {text.slice(0, mismatches[0]?.[0])}
        {mismatches.map(([start, end], index) => (
          <Fragment key={start}>
            <Text style={[styles.mismatch, { color: again }]}>{text.slice(start, end)}</Text>
            {text.slice(end, mismatches[index + 1]?.[0])}
          </Fragment>
        ))}
      </FittedText>
      {phrase.reading ? <AppText>{phrase.reading}</AppText> : null}
      <AppText colour="muted" lang={phrase.meaningLang}>
        {phrase.meaning}
      </AppText>
      {mismatches.length > 0 && (
        <Column gap="none">
          <Eyebrow>{mismatched}</Eyebrow>
          <AppText variant="label" colour="again" lang={lang}>
            {mismatches.map((span) => text.slice(...span)).join(' · ')}
          </AppText>
        </Column>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  mismatch: { textDecorationLine: 'underline' },
});
