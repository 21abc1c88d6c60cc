import { PASSING_SCORE, type Attempt, type Language } from '@wordwren/core';

import { PracticeScore } from '@/components/pro/practice-score';
import { AppText, Eyebrow, Panel } from '@/components/ui';
import { useText } from '@/hooks/use-text';

type Props = { attempt: Attempt; lang: Language };

export function AttemptResult({ attempt: { score, transcript, xp }, lang }: Props) {
  const text = useText().pronunciation;
  return (
    <Panel aria-live="polite">
      <PracticeScore
        score={score}
        outOf={100}
        label={text.score(score)}
        title={score >= PASSING_SCORE ? text.passed : text.failed}
        xp={xp}
      />
      <Eyebrow>{text.heard}</Eyebrow>
      <AppText variant="passage" lang={lang}>
        {transcript}
      </AppText>
    </Panel>
  );
}
