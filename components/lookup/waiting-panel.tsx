import { StyleSheet } from 'react-native';

import { AppText, Panel, Spinner } from '@/components/ui';
import { useText } from '@/hooks/use-text';

/** That of a one-word result, which then takes its place without a jump. */
const HEIGHT = 154;

type Props = { isWaitingForEngine: boolean };

export function WaitingPanel({ isWaitingForEngine }: Props) {
  const { lookup } = useText();
  return (
    <Panel fill="wash" aria-live="polite" style={styles.panel}>
      <Spinner />
      <AppText variant="caption" colour="muted" centred>
        {isWaitingForEngine ? lookup.loadingModel : lookup.translating}
      </AppText>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { minHeight: HEIGHT, justifyContent: 'center' },
});
