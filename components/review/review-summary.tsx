import type { Card } from '@wordwren/core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import {
  AppText,
  Button,
  Column,
  DoubleTapGuard,
  Panel,
  ProgressRing,
  Row,
  Wren,
} from '@/components/ui';
import { SIZE, SPACE } from '@/constants/tokens';
import type { Grading } from '@/db/grades';
import { useReviewSummary } from '@/hooks/review/use-review-summary';
import { useIsShortScreen } from '@/hooks/use-is-short-screen';
import { useText } from '@/hooks/use-text';

import { ForecastChart } from './forecast-chart';
import { LargeCard } from './large-card';
import { ReviewField } from './review-field';

type Props = {
  deckId: string | null;
  gradings: Grading[];
  corner: ReactNode;
  onPractise: (missed: Card[]) => void;
  onDone: () => void;
};

export function ReviewSummary({ deckId, gradings, corner, onPractise, onDone }: Props) {
  const {
    common,
    review: { summary: text },
  } = useText();
  const { missed, rememberedShare, xp, streak, forecast } = useReviewSummary(deckId, gradings);
  const isShortScreen = useIsShortScreen();
  const variant = isShortScreen ? 'title' : 'headline';

  return (
    <ReviewField>
      <LargeCard corner={corner}>
        <Column gap="lg" style={styles.content}>
          <Column gap="lg" style={styles.result}>
            {!isShortScreen && <Wren size={96} />}
            <AppText role="heading" variant={variant} centred>
              {deckId ? text.deckDone : text.dayDone}
            </AppText>
            <ProgressRing
              fraction={rememberedShare}
              label={text.remembered}
              size={isShortScreen ? 96 : 126}
              colour="success"
            >
              <AppText
                variant={variant}
                maxFontSizeMultiplier={1}
              >{`${Math.round(rememberedShare * 100)}%`}</AppText>
            </ProgressRing>
          </Column>
          <Row gap="sm" style={styles.figures}>
            <Figure value={String(gradings.length)} label={text.reviewed(gradings.length)} />
            <Figure value={`+${xp}`} label={text.xp} />
            <Figure value={String(streak)} label={text.streak(streak)} />
          </Row>
          <ForecastChart days={forecast} />
        </Column>
      </LargeCard>
      <DoubleTapGuard after={gradings.length} style={styles.buttons}>
        {missed.length > 0 && (
          <Button
            tone="plain"
            label={text.practise(missed.length)}
            onPress={() => onPractise(missed)}
          />
        )}
        <Button tone="reward" label={common.done} onPress={onDone} />
      </DoubleTapGuard>
    </ReviewField>
  );
}

function Figure({ value, label }: { value: string; label: string }) {
  return (
    <Panel
      accessible
      role="group"
      aria-label={`${value} ${label}`}
      fill="wash"
      style={styles.figure}
    >
      <AppText variant="title">{value}</AppText>
      <AppText variant="caption" colour="muted" centred>
        {label}
      </AppText>
    </Panel>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'space-evenly' },
  result: { alignItems: 'center', paddingHorizontal: SIZE.touch },
  figures: { alignItems: 'stretch' },
  figure: { flex: 1, alignItems: 'center', gap: 0, paddingHorizontal: SPACE.xs },
  buttons: { gap: SPACE.md },
});
