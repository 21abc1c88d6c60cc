import type { Example, LanguagePair } from '@wordwren/core';
import { StyleSheet } from 'react-native';

import { PlayButton } from '@/components/audio/play-button';
import { TappableText } from '@/components/lookup/tappable-text';
import { SaveButton } from '@/components/save/save-button';
import { AppText, Column, Eyebrow, Panel, Row } from '@/components/ui';
import { SPACE } from '@/constants/tokens';
import type { Meanings } from '@/hooks/lookup/use-meanings';
import { useIsSourceStudied } from '@/hooks/translate/use-is-source-studied';
import { useText } from '@/hooks/use-text';

type Props = { meanings: Meanings };

/** The chosen sense in use. Until one is chosen, the first entry's examples. */
export function ExampleList({ meanings }: Props) {
  const { translate } = useText();
  const { query, entries, choice } = meanings;
  const examples = (choice?.sense ?? entries[0])?.examples ?? [];
  if (examples.length === 0) return null;

  return (
    <Column gap="sm">
      <Row wrap style={styles.heading}>
        <Eyebrow>{translate.examples}</Eyebrow>
        <AppText variant="small" colour="muted">
          {translate.tapAnyWord}
        </AppText>
      </Row>
      <Column role="list" aria-label={translate.examples} gap="sm">
        {examples.map((example, index) => (
          <ExampleRow key={index} example={example} pair={query} />
        ))}
      </Column>
    </Column>
  );
}

function ExampleRow({ example, pair }: { example: Example; pair: LanguagePair }) {
  const front = { text: example.source, lang: pair.sourceLang };
  const back = { text: example.target, lang: pair.targetLang };
  const source = { ...front, words: example.sourceWords, highlight: example.sourceHighlight };
  const target = { ...back, words: example.targetWords, highlight: example.targetHighlight };
  const [studied, known] = useIsSourceStudied(pair) ? [source, target] : [target, source];

  return (
    <Panel role="listitem" style={styles.example}>
      <Column grow gap="none">
        <TappableText
          {...studied}
          otherLang={known.lang}
          counterpart={known.text}
          variant="strong"
        />
        <TappableText
          {...known}
          otherLang={studied.lang}
          counterpart={studied.text}
          variant="caption"
          colour="muted"
        />
      </Column>
      <PlayButton bare text={studied.text} lang={studied.lang} />
      <SaveButton bare draft={{ front, back }} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  heading: { justifyContent: 'space-between' },
  example: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    paddingVertical: SPACE.md,
    paddingRight: 0,
  },
});
