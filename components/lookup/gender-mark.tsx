import type { Gender } from '@wordwren/core';

import { AppText } from '@/components/ui';
import { useText } from '@/hooks/use-text';

type Props = { gender: Gender | undefined };

export function GenderMark({ gender }: Props) {
  const { common } = useText();
  if (!gender) return null;
  return (
    <AppText variant="caption" colour="muted">
      {common.genders[gender]}
    </AppText>
  );
}
