import { leagueOutcome, type League, type LeagueMember, type LeagueOutcome } from '@wordwren/core';
import { Fragment } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, Eyebrow, Icon, Panel, Row, type IconName } from '@/components/ui';
import type { Colour } from '@/constants/palette';
import { SIZE, SPACE } from '@/constants/tokens';
import { usePalette } from '@/hooks/use-palette';
import { useText } from '@/hooks/use-text';

const RANK_WIDTH = 24;

const ZONES: { outcome: LeagueOutcome; icon: IconName; colour: Colour }[] = [
  { outcome: 'promoted', icon: 'arrow-up-circle', colour: 'good' },
  { outcome: 'stayed', icon: 'shield-checkmark', colour: 'muted' },
  { outcome: 'demoted', icon: 'arrow-down-circle', colour: 'again' },
];

type Props = { league: League };

/** The ranked list, split by what each place would mean if the week ended now. */
export function Standings({ league: { tier, members } }: Props) {
  const { leagues } = useText();
  const group = { tier, size: members.length };

  return ZONES.map(({ outcome, icon, colour }) => {
    const inZone = members.filter(({ rank }) => leagueOutcome(group, rank) === outcome);
    if (inZone.length === 0) return null;
    return (
      <Fragment key={outcome}>
        <Row gap="xs">
          <Icon name={icon} size={18} colour={colour} />
          <Eyebrow>{leagues.zones[outcome]}</Eyebrow>
        </Row>
        <Panel role="list" aria-label={leagues.zones[outcome]} fill="divider" style={styles.zone}>
          {inZone.map((member) => (
            <MemberRow key={member.rank} member={member} rankColour={colour} />
          ))}
        </Panel>
      </Fragment>
    );
  });
}

function MemberRow({ member, rankColour }: { member: LeagueMember; rankColour: Colour }) {
  const { leagues } = useText();
  const { rank, displayName, weeklyXp, isYou } = member;
  const backgroundColor = usePalette()[isYou ? 'wash' : 'surface'];

  return (
    <Row role="listitem" accessible style={[styles.member, { backgroundColor }]}>
      <AppText variant="button" colour={rankColour} centred style={styles.rank}>
        {rank}
      </AppText>
      <AppText variant={isYou ? 'button' : 'body'} style={styles.name}>
        {isYou ? leagues.you(displayName) : displayName}
      </AppText>
      <AppText variant="label" colour={isYou ? 'accent' : 'muted'}>
        {leagues.xp(weeklyXp)}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  // The fill shows through the gaps as dividers.
  zone: { padding: 0, gap: 1, overflow: 'hidden' },
  member: { minHeight: SIZE.touch, paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm },
  rank: { minWidth: RANK_WIDTH },
  name: { flex: 1 },
});
