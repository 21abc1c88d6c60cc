import { StyleSheet } from 'react-native';

import { AppText, Button, Column, Panel, ProgressRing, Row } from '@/components/ui';
import { SPACE } from '@/constants/tokens';
import { useDueCounts } from '@/hooks/decks/use-due-counts';
import { useSyncStatus } from '@/hooks/library/use-sync-status';
import { useAppNavigation, useOpenTab } from '@/hooks/routes';
import { useHasAccount } from '@/hooks/use-has-account';
import { useProfile } from '@/hooks/use-profile';
import { useText } from '@/hooks/use-text';

const RING_SIZE = 74;

type Props = { todayXp: number };

export function TodayPanel({ todayXp }: Props) {
  const { home, decks } = useText();
  const { dailyGoalXp } = useProfile();
  const { data: due } = useDueCounts();
  const hasAllCards = useSyncStatus()?.firstSyncProgress === null;
  const isCountKnown = due !== undefined && (hasAllCards || due.dueCount > 0);

  return (
    <Panel fill="primary" style={styles.panel}>
      <Row>
        <Column grow gap="none">
          <AppText variant="headline" colour="onFill">
            {isCountKnown ? home.cardsDue(due.dueCount) : home.today}
          </AppText>
          <AppText colour="onFill">{home.xpToday(todayXp, dailyGoalXp)}</AppText>
          {due && due.newWaiting > 0 && (
            <AppText variant="caption" colour="onFill">
              {decks.newWaiting(due.newWaiting)}
            </AppText>
          )}
        </Column>
        <ProgressRing fraction={todayXp / dailyGoalXp} label={home.dailyGoal} size={RING_SIZE}>
          <AppText variant="button" allowFontScaling={false}>
            {todayXp}
          </AppText>
        </ProgressRing>
      </Row>
      <NextStepButton isCaughtUp={due?.dueCount === 0} />
    </Panel>
  );
}

function NextStepButton({ isCaughtUp }: { isCaughtUp: boolean }) {
  const { home } = useText();
  const hasAccount = useHasAccount();
  const { navigate } = useAppNavigation();
  const openTab = useOpenTab();

  if (!hasAccount) {
    return <Button tone="plain" label={home.signInToSave} onPress={() => navigate('SignIn')} />;
  }
  if (isCaughtUp) {
    const openTranslate = () => openTab({ screen: 'Translate' });
    return <Button tone="plain" icon="search" label={home.findWords} onPress={openTranslate} />;
  }
  return (
    <Button tone="plain" icon="play" label={home.startReview} onPress={() => navigate('Review')} />
  );
}

const styles = StyleSheet.create({
  panel: { padding: SPACE.lg, gap: SPACE.lg },
});
