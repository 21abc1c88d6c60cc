import type { Language, ListeningMarks, ListeningSet } from '@wordwren/core';
import { View } from 'react-native';

import { PlayButton } from '@/components/audio/play-button';
import { TappableText } from '@/components/lookup/tappable-text';
import { PracticeScore } from '@/components/pro/practice-score';
import { AppText, Column, Eyebrow, Icon, Panel, Row } from '@/components/ui';
import { useText } from '@/hooks/use-text';

const VERDICTS = {
  right: { icon: 'checkmark-circle', colour: 'good' },
  wrong: { icon: 'close-circle', colour: 'again' },
} as const;

type Props = { set: ListeningSet; marks: ListeningMarks };

export function ListeningResult({ set, marks }: Props) {
  const { listening } = useText();
  const total = set.questions.length;
  return (
    <>
      <PracticeScore
        score={marks.score}
        outOf={total}
        label={listening.score(marks.score, total)}
        xp={marks.xp}
      />
      <Panel fill="wash">
        <Row>
          <Column grow>
            <Eyebrow>{listening.passage}</Eyebrow>
          </Column>
          <PlayButton text={set.passage} lang={set.lang} />
        </Row>
        <TappableText
          variant="passage"
          text={set.passage}
          words={set.words}
          lang={set.lang}
          otherLang={set.nativeLang}
        />
      </Panel>
      <Eyebrow>{listening.answers}</Eyebrow>
      <MarkedQuestions set={set} marks={marks} />
    </>
  );
}

function MarkedQuestions({ set: { questions, nativeLang }, marks }: Props) {
  return questions.map(({ prompt, options }, question) => (
    <Panel key={question}>
      <AppText variant="strong" lang={nativeLang}>
        {prompt}
      </AppText>
      {options.map((text, option) => {
        const isRight = option === marks.rightAnswers[question];
        if (!isRight && option !== marks.answers[question]) return null;
        return (
          <Answer key={text} text={text} lang={nativeLang} verdict={isRight ? 'right' : 'wrong'} />
        );
      })}
    </Panel>
  ));
}

type AnswerProps = { text: string; lang: Language; verdict: keyof typeof VERDICTS };

function Answer({ text, lang, verdict }: AnswerProps) {
  const { verdicts } = useText().listening;
  const { icon, colour } = VERDICTS[verdict];
  return (
    <Row gap="sm">
      <View accessible role="img" aria-label={verdicts[verdict]}>
        <Icon name={icon} colour={colour} />
      </View>
      <AppText colour={colour} lang={lang}>
        {text}
      </AppText>
    </Row>
  );
}
