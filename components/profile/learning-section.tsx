import { DAILY_GOALS, LEVELS, type Profile } from '@wordwren/core';

import { Select } from '@/components/ui';
import { useProfile } from '@/hooks/use-profile';
import { useText } from '@/hooks/use-text';

import { Labelled } from './labelled';
import { LanguageFields } from './language-fields';
import { Section } from './section';

type Props = { onChange: (fields: Partial<Profile>) => void };

export function LearningSection({ onChange }: Props) {
  const text = useText().profile;
  const profile = useProfile();
  const levels = LEVELS.map((value) => ({ value, label: text.levels[value] }));
  const goals = DAILY_GOALS.map((goal) => ({
    value: String(goal),
    label: `${text.goals[goal]} · ${text.xpPerDay(goal)}`,
  }));

  return (
    <Section title={text.learning}>
      <LanguageFields onChange={onChange} />
      <Labelled label={text.level}>
        <Select
          label={text.level}
          value={profile.level}
          options={levels}
          onChange={(level) => onChange({ level })}
        />
      </Labelled>
      <Labelled label={text.dailyGoal}>
        <Select
          label={text.dailyGoal}
          value={String(profile.dailyGoalXp)}
          options={goals}
          onChange={(goal) => onChange({ dailyGoalXp: Number(goal) as Profile['dailyGoalXp'] })}
        />
      </Labelled>
    </Section>
  );
}
