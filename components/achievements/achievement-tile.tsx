import type { Achievement, AchievementKey } from '@wordwren/core';
import { StyleSheet, useWindowDimensions } from 'react-native';

import {
  AppText,
  Column,
  Icon,
  IconTile,
  Panel,
  ProgressBar,
  Row,
  type IconName,
  type TileColour,
} from '@/components/ui';
import { useText } from '@/hooks/use-text';

const ONE_COLUMN_FROM_FONT_SCALE = 1.3;

const BADGES: Record<AchievementKey, { icon: IconName; colour: TileColour }> = {
  firstCard: { icon: 'bookmark', colour: 'primary' },
  collector: { icon: 'albums', colour: 'primary' },
  reviewer: { icon: 'repeat', colour: 'green' },
  longMemory: { icon: 'school', colour: 'green' },
  weekStreak: { icon: 'flame', colour: 'red' },
  monthStreak: { icon: 'bonfire', colour: 'red' },
  highFlyer: { icon: 'flash', colour: 'amber' },
  goldLeague: { icon: 'trophy', colour: 'amber' },
  talker: { icon: 'chatbubbles', colour: 'primary' },
  listener: { icon: 'headset', colour: 'green' },
  reader: { icon: 'book', colour: 'red' },
  clearSpeaker: { icon: 'mic', colour: 'amber' },
};

type Props = { achievement: Achievement };

export function AchievementTile({ achievement: { key, progress, threshold, unlockedAt } }: Props) {
  const { achievements } = useText();
  const { fontScale } = useWindowDimensions();
  const { title, goal } = achievements.byKey[key];
  const { icon, colour } = BADGES[key];
  const statusColour = unlockedAt ? 'good' : 'muted';

  return (
    <Panel
      role="listitem"
      accessible
      style={fontScale < ONE_COLUMN_FROM_FONT_SCALE ? styles.half : styles.whole}
    >
      <Row style={styles.top}>
        <IconTile icon={icon} colour={unlockedAt ? colour : 'wash'} />
        <Icon name={unlockedAt ? 'checkmark-circle' : 'lock-closed'} colour={statusColour} />
      </Row>
      <Column gap="none" style={styles.words}>
        <AppText variant="button">{title}</AppText>
        <AppText variant="caption" colour="muted">
          {goal(threshold)}
        </AppText>
      </Column>
      <ProgressBar fraction={progress / threshold} label={title} />
      <AppText variant="small" colour={statusColour}>
        {unlockedAt ? achievements.unlocked : achievements.progress(progress, threshold)}
      </AppText>
    </Panel>
  );
}

const styles = StyleSheet.create({
  half: { flexBasis: '40%', flexGrow: 1 },
  whole: { flexBasis: '100%' },
  top: { alignItems: 'flex-start', justifyContent: 'space-between' },
  words: { flexGrow: 1 },
});
