import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';

import {
  Button,
  DoubleTapGuard,
  EmptyState,
  Loaded,
  Screen,
  SignInInvitation,
  TitleBar,
} from '@/components/ui';
import { useEntitlement } from '@/hooks/pro/use-entitlement';
import {
  usePracticeObstacle,
  type Obstacle,
  type PracticeNeeds,
} from '@/hooks/pro/use-practice-obstacle';
import { useAppNavigation } from '@/hooks/routes';
import { useText } from '@/hooks/use-text';

type Props = PracticeNeeds &
  Omit<ComponentProps<typeof Screen>, 'header'> & {
    title: string;
    /** A new step starts at the top, and a double tap does not carry over into it. */
    step?: string;
  };

/**
 * A screen that needs an account and a connection, and says so when it lacks one.
 * Its children are unmounted meanwhile, so keep a draft in the component that renders it.
 */
export function PracticeScreen({ title, step, needsPro, needsModel, ...content }: Props) {
  const obstacle = usePracticeObstacle({ needsPro, needsModel });
  const header = <TitleBar title={title} exit="back" />;

  if (obstacle) {
    return (
      <Screen header={header}>
        <ObstacleState obstacle={obstacle} />
      </Screen>
    );
  }
  return (
    <DoubleTapGuard after={step ?? title} style={styles.fill}>
      <Screen key={step} header={header} {...content} />
    </DoubleTapGuard>
  );
}

function ObstacleState({ obstacle }: { obstacle: Obstacle }) {
  const { pro } = useText();
  const navigation = useAppNavigation();
  const entitlement = useEntitlement();
  const words = pro.obstacles[obstacle];

  if (obstacle === 'guest') return <SignInInvitation {...words} />;
  if (obstacle !== 'not-pro') return <EmptyState {...words} />;
  return (
    <Loaded query={entitlement}>
      {() => (
        <EmptyState {...words}>
          <Button tone="reward" label={pro.seePro} onPress={() => navigation.navigate('Paywall')} />
        </EmptyState>
      )}
    </Loaded>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
