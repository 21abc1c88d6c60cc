import { LEAGUE_TIERS, type League, type LeagueTier } from '@wordwren/core';
import { minutesInDay, minutesInHour } from 'date-fns/constants';
import { StyleSheet } from 'react-native';

import { AppText, Icon, Panel, Pill, Row } from '@/components/ui';
import type { Catalogue } from '@/constants/text/en';
import { RADIUS, SPACE } from '@/constants/tokens';
import { useMinutesLeft } from '@/hooks/leagues/use-minutes-left';
import { useText } from '@/hooks/use-text';

const BADGES = {
  current: { size: 60, fill: 'reward', colour: 'onReward' },
  other: { size: 40, fill: 'wash', colour: 'muted' },
} as const;

type Props = { league: League; onWeekEnded: () => void };

function describeTimeLeft(minutes: number, { timeLeft }: Catalogue['leagues']): string {
  if (minutes >= minutesInDay) return timeLeft.days(Math.floor(minutes / minutesInDay));
  if (minutes >= minutesInHour) return timeLeft.hours(Math.floor(minutes / minutesInHour));
  return minutes > 0 ? timeLeft.minutes(minutes) : timeLeft.none;
}

export function TierPanel({ league: { tier, endsAt, members }, onWeekEnded }: Props) {
  const { leagues } = useText();
  const minutesLeft = useMinutesLeft(endsAt, onWeekEnded);
  const you = members.find(({ isYou }) => isYou);

  return (
    <Panel fill="primary" style={styles.panel}>
      <Row>
        {LEAGUE_TIERS.map((step) => (
          <TierBadge key={step} tier={step} currentTier={tier} />
        ))}
      </Row>
      <AppText role="heading" aria-level={2} variant="headline" colour="onFill" centred>
        {leagues.tiers[tier]}
      </AppText>
      <Row wrap gap="sm" style={styles.facts}>
        {you && <Pill icon="podium" label={leagues.place(you.rank, members.length)} />}
        <Pill icon="time-outline" label={describeTimeLeft(minutesLeft, leagues)} />
      </Row>
    </Panel>
  );
}

function TierBadge({ tier, currentTier }: { tier: LeagueTier; currentTier: LeagueTier }) {
  const { size, fill, colour } = BADGES[tier === currentTier ? 'current' : 'other'];
  const isAhead = LEAGUE_TIERS.indexOf(tier) > LEAGUE_TIERS.indexOf(currentTier);
  return (
    <Panel fill={fill} style={[styles.badge, { width: size, height: size }]}>
      <Icon name={isAhead ? 'lock-closed' : 'trophy'} size={size / 2} colour={colour} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { alignItems: 'center', padding: SPACE.lg },
  facts: { justifyContent: 'center' },
  badge: { padding: 0, borderRadius: RADIUS.round, alignItems: 'center', justifyContent: 'center' },
});
