import type { Progress } from '@wordwren/core';

import { AppText, Pill, Row, TopBar, Wren } from '@/components/ui';
import { useAppNavigation } from '@/hooks/routes';
import { useText } from '@/hooks/use-text';

type Props = { progress: Progress | undefined };

export function HomeBar({ progress }: Props) {
  const { common, home } = useText();
  const navigation = useAppNavigation();

  return (
    <TopBar>
      <Row grow gap="xs">
        <Wren size={38} />
        <AppText role="heading" variant="title" numberOfLines={1}>
          {common.appName}
        </AppText>
      </Row>
      {progress && (
        <Pill
          icon="flame"
          iconColour={progress.todayXp > 0 ? 'flame' : 'muted'}
          label={String(progress.streak.current)}
          spokenLabel={home.streakButton(progress.streak.current)}
          onPress={() => navigation.navigate('Achievements')}
        />
      )}
    </TopBar>
  );
}
