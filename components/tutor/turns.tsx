import type { Language, Turn, TutorReply } from '@wordwren/core';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';

import { PlayButton } from '@/components/audio/play-button';
import { SaveButton } from '@/components/save/save-button';
import { AppText, Column, Icon, Panel, Row, Spinner } from '@/components/ui';
import { useText } from '@/hooks/use-text';

import { LearnerBubble, TutorBubble } from './bubble';

type Languages = { lang: Language; nativeLang: Language };

export function WaitingTurn({ text, lang }: { text: string; lang: Language }) {
  const { tutor } = useText();
  return (
    <Column>
      <LearnerBubble text={text} lang={lang} />
      <TutorBubble>
        <Row>
          <Spinner size={18} />
          <AppText colour="muted">{tutor.writing}</AppText>
        </Row>
      </TutorBubble>
    </Column>
  );
}

export function AnsweredTurn({ turn: { text, reply }, ...languages }: Languages & { turn: Turn }) {
  const { lang } = languages;
  return (
    <Column>
      <LearnerBubble text={text} lang={lang} />
      {reply.correction && <Correction {...reply.correction} {...languages} />}
      <TutorBubble>
        <Row>
          <Column grow>
            <AppText variant="strong" lang={lang}>
              {reply.text}
            </AppText>
          </Column>
          <PlayButton text={reply.text} lang={lang} />
        </Row>
        {reply.newWords.length > 0 && <Divider />}
        {reply.newWords.map((entry) => (
          <NewWord key={entry.word} {...entry} {...languages} />
        ))}
      </TutorBubble>
    </Column>
  );
}

function Correction({
  text,
  explanation,
  lang,
  nativeLang,
}: Languages & NonNullable<TutorReply['correction']>) {
  const { tutor } = useText();
  return (
    <Panel fill="wash" style={styles.correction}>
      <Row gap="xs">
        <Icon name="pencil" size={14} colour="good" />
        <AppText variant="small" colour="good">
          {tutor.correction}
        </AppText>
      </Row>
      <AppText variant="strong" lang={lang}>
        {text}
      </AppText>
      <AppText variant="caption" colour="muted" lang={nativeLang}>
        {explanation}
      </AppText>
    </Panel>
  );
}

function NewWord({
  word,
  reading,
  translation,
  lang,
  nativeLang,
}: Languages & TutorReply['newWords'][number]) {
  return (
    <Row>
      <Column grow gap="none">
        <AppText variant="strong" colour="accent" lang={lang}>
          {word}
        </AppText>
        <AppText variant="caption" colour="muted" lang={nativeLang}>
          {reading ? `${reading} · ${translation}` : translation}
        </AppText>
      </Column>
      <SaveButton
        draft={{
          front: { text: word, lang, reading },
          back: { text: translation, lang: nativeLang },
        }}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  correction: { alignSelf: 'flex-end', maxWidth: '88%', gap: 0, borderWidth: 0 },
});
