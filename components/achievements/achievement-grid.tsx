import { achievementsContract } from '@wordwren/core';
import { StyleSheet } from 'react-native';

import { Eyebrow, Loaded, Notice, Row } from '@/components/ui';
import { useRewardsQuery } from '@/hooks/progress/use-rewards-query';
import { useText } from '@/hooks/use-text';

import { AchievementTile } from './achievement-tile';

export function AchievementGrid() {
  const words = useText().achievements;
  const query = useRewardsQuery(achievementsContract, {});

  return (
    <Loaded query={query}>
      {({ achievements }) => {
        const unlocked = achievements.filter(({ unlockedAt }) => unlockedAt);
        return (
          <>
            {query.isError && <Notice tone="offline" message={words.outOfDate} />}
            <Eyebrow>{words.tally(unlocked.length, achievements.length)}</Eyebrow>
            <Row wrap role="list" style={styles.grid}>
              {achievements.map((achievement) => (
                <AchievementTile key={achievement.key} achievement={achievement} />
              ))}
            </Row>
          </>
        );
      }}
    </Loaded>
  );
}

const styles = StyleSheet.create({
  grid: { alignItems: 'stretch' },
});
