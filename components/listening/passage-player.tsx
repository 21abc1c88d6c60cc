import type { ListeningSet } from '@wordwren/core';

import { PlayButton } from '@/components/audio/play-button';
import { AppText, Column, Panel, Row } from '@/components/ui';
import { useText } from '@/hooks/use-text';

const BUTTON_SIZE = 56;

type Props = { set: ListeningSet };

export function PassagePlayer({ set }: Props) {
  const { listening } = useText();
  return (
    <Panel fill="primary">
      <Row gap="lg">
        <Column grow>
          <AppText variant="title" colour="onFill">
            {listening.instruction}
          </AppText>
        </Column>
        {(['normal', 'slow'] as const).map((speed) => (
          <Column key={speed} gap="xs">
            <PlayButton
              text={set.passage}
              lang={set.lang}
              slow={speed === 'slow'}
              size={BUTTON_SIZE}
            />
            <AppText aria-hidden variant="small" colour="onFill" centred>
              {listening.speeds[speed]}
            </AppText>
          </Column>
        ))}
      </Row>
    </Panel>
  );
}
