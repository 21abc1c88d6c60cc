import type { CardDraft } from '@wordwren/core';
import { StyleSheet } from 'react-native';

import { PlayButton } from '@/components/audio/play-button';
import { SaveButton } from '@/components/save/save-button';
import { AppText, Column, Notice, Panel, Row, Spinner } from '@/components/ui';
import { useWordOfDay } from '@/hooks/home/use-word-of-day';
import { useFailure } from '@/hooks/use-failure';
import { useOnline } from '@/hooks/use-online';
import { useText } from '@/hooks/use-text';

/** That of a word with a one-line example, so that the shortcuts stay put when it arrives. */
const LOADING_HEIGHT = 135;
/** The most that fits beside the buttons on a small phone. */
const MAX_HEADLINE_LENGTH = 10;

export function WordOfDayPanel() {
  const { common, home } = useText();
  const { draft, error, retry } = useWordOfDay();
  const isOnline = useOnline();
  const failure = useFailure();

  if (draft) return <Word draft={draft} />;
  if (!isOnline) return <Notice tone="offline" message={home.wordNeedsConnection} />;
  if (error) {
    return (
      <Notice message={failure.describe(error)} action={{ label: common.retry, onPress: retry }} />
    );
  }
  return (
    <Panel style={styles.loading}>
      <Spinner />
    </Panel>
  );
}

function Word({ draft }: { draft: CardDraft }) {
  const { front, back } = draft;
  const isLong = front.text.length > MAX_HEADLINE_LENGTH;
  return (
    <Panel>
      <Row gap="sm">
        <Column grow gap="none" style={styles.headword}>
          <AppText variant={isLong ? 'title' : 'headline'} lang={front.lang}>
            {front.text}
          </AppText>
          {front.reading ? <AppText colour="muted">{front.reading}</AppText> : null}
          <AppText variant="strong" lang={back.lang}>
            {back.text}
          </AppText>
        </Column>
        <PlayButton text={front.text} lang={front.lang} />
        <SaveButton draft={draft} />
      </Row>
      <Column gap="none">
        <AppText lang={front.lang}>{front.example}</AppText>
        <AppText variant="caption" colour="muted" lang={back.lang}>
          {back.example}
        </AppText>
      </Column>
    </Panel>
  );
}

const styles = StyleSheet.create({
  loading: { minHeight: LOADING_HEIGHT, justifyContent: 'center' },
  headword: { alignItems: 'flex-start' },
});
