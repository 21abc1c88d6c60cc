import { leagueContract } from '@wordwren/core';

import {
  Button,
  EmptyState,
  Loaded,
  Notice,
  Screen,
  SignInInvitation,
  TitleBar,
} from '@/components/ui';
import { useRewardsQuery } from '@/hooks/progress/use-rewards-query';
import { useOpenTab } from '@/hooks/routes';
import { useText } from '@/hooks/use-text';
import { useSessionStore } from '@/stores/session-store';

import { Standings } from './standings';
import { TierPanel } from './tier-panel';

export function LeaguesScreen() {
  const { common, leagues } = useText();
  const isSignedIn = useSessionStore(({ token }) => token !== null);

  return (
    <Screen header={<TitleBar title={common.tabs.Leagues} />}>
      {isSignedIn ? <ThisWeek /> : <SignInInvitation {...leagues.guest} />}
    </Screen>
  );
}

function ThisWeek() {
  const { leagues } = useText();
  const query = useRewardsQuery(leagueContract, {});

  return (
    <Loaded query={query}>
      {(league) => (
        <>
          <TierPanel league={league} onWeekEnded={() => void query.refetch()} />
          {query.isError && <Notice tone="offline" message={leagues.outOfDate} />}
          {league.members.length > 0 ? <Standings league={league} /> : <NotJoined />}
        </>
      )}
    </Loaded>
  );
}

function NotJoined() {
  const { leagues } = useText();
  const openTab = useOpenTab();
  return (
    <EmptyState {...leagues.notJoined}>
      <Button label={leagues.earnXp} onPress={() => openTab({ screen: 'Home' })} />
    </EmptyState>
  );
}
