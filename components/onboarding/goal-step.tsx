import { DAILY_GOALS } from '@wordwren/core';

import { Column, IconTile, ListRow } from '@/components/ui';
import { useProfile } from '@/hooks/use-profile';
import { useText } from '@/hooks/use-text';
import { patchProfile } from '@/stores/settings-store';

const TILES = {
  10: { icon: 'walk', colour: 'green' },
  20: { icon: 'bicycle', colour: 'primary' },
  50: { icon: 'rocket', colour: 'red' },
} as const;

export function GoalStep() {
  const text = useText().profile;
  const { dailyGoalXp } = useProfile();
  return (
    <Column role="radiogroup" aria-label={text.dailyGoal}>
      {DAILY_GOALS.map((goal) => (
        <ListRow
          key={goal}
          leading={<IconTile {...TILES[goal]} />}
          title={text.goals[goal]}
          subtitle={text.xpPerDay(goal)}
          selected={goal === dailyGoalXp}
          onPress={() => patchProfile({ dailyGoalXp: goal })}
        />
      ))}
    </Column>
  );
}
