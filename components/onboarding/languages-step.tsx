import { LEVELS } from '@wordwren/core';

import { Labelled } from '@/components/profile/labelled';
import { LanguageFields } from '@/components/profile/language-fields';
import { Select } from '@/components/ui';
import type { LevelAnswer } from '@/hooks/onboarding/use-onboarding';
import { useText } from '@/hooks/use-text';
import { patchProfile } from '@/stores/settings-store';

const LEVEL_ANSWERS: LevelAnswer[] = ['unsure', ...LEVELS];

type Props = { level: LevelAnswer; onLevelChange: (level: LevelAnswer) => void };

export function LanguagesStep({ level, onLevelChange }: Props) {
  const text = useText().profile;
  const options = LEVEL_ANSWERS.map((value) => ({ value, label: text.levels[value] }));
  return (
    <>
      <LanguageFields onChange={patchProfile} />
      <Labelled label={text.level}>
        <Select label={text.level} value={level} options={options} onChange={onLevelChange} />
      </Labelled>
    </>
  );
}
