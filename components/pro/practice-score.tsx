import { AppText, Column, Pill, ProgressRing, Row } from '@/components/ui';

type Props = { score: number; outOf: number; label: string; title?: string; xp: number };

export function PracticeScore({ score, outOf, label, title = label, xp }: Props) {
  return (
    <Row gap="lg">
      <ProgressRing fraction={score / outOf} label={label} size={84} colour="success">
        <AppText variant="title">{score}</AppText>
      </ProgressRing>
      <Column grow gap="xs">
        <AppText variant="title">{title}</AppText>
        <Row>{xp > 0 && <Pill label={`+${xp} XP`} fill="reward" colour="onReward" />}</Row>
      </Column>
    </Row>
  );
}
