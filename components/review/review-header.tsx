import type { ReactNode } from 'react';

import { AppText, Column, ProgressBar, RoundButton, Row } from '@/components/ui';
import { useText } from '@/hooks/use-text';

type Props = { done: number; total: number; onClose: () => void; action?: ReactNode };

export function ReviewHeader({ done, total, onClose, action }: Props) {
  const { common, review } = useText();
  return (
    <Row>
      <RoundButton icon="close" label={common.close} onPress={onClose} />
      <Column grow>
        <ProgressBar fraction={done / total} label={review.progress} />
      </Column>
      <AppText variant="button" colour="onFill">{`${done + 1} / ${total}`}</AppText>
      {action}
    </Row>
  );
}
