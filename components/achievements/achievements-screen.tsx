import { Screen, SignInInvitation, TitleBar } from '@/components/ui';
import { useText } from '@/hooks/use-text';
import { useSessionStore } from '@/stores/session-store';

import { AchievementGrid } from './achievement-grid';
import { StreakPanel } from './streak-panel';

export function AchievementsScreen() {
  const { achievements } = useText();
  const isSignedIn = useSessionStore(({ token }) => token !== null);

  return (
    <Screen header={<TitleBar title={achievements.title} exit="back" />}>
      {isSignedIn ? (
        <>
          <StreakPanel />
          <AchievementGrid />
        </>
      ) : (
        <SignInInvitation {...achievements.guest} />
      )}
    </Screen>
  );
}
