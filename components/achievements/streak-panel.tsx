import { AppText, Column, Icon, Panel, Pill, Row } from '@/components/ui';
import { useProgress } from '@/hooks/progress/use-progress';
import { useText } from '@/hooks/use-text';

export function StreakPanel() {
  const words = useText().achievements.streak;
  const streak = useProgress()?.streak;
  if (!streak) return null;

  return (
    <Panel fill="wash">
      <Row gap="sm">
        <Icon name="flame" size={44} colour={streak.current > 0 ? 'flame' : 'muted'} />
        <Column grow gap="none">
          <AppText variant="title">{words.current(streak.current)}</AppText>
          <AppText variant="caption" colour="muted">
            {words.longest(streak.longest)}
          </AppText>
        </Column>
      </Row>
      <Row>
        <Pill icon="snow" iconColour="accent" label={words.freezes(streak.freezesLeft)} />
      </Row>
      <AppText variant="caption" colour="muted">
        {words.aboutFreezes}
      </AppText>
    </Panel>
  );
}
