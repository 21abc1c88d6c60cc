import { StyleSheet } from 'react-native';

import { AppText, Panel } from '@/components/ui';

export function SampleBanner() {
  return (
    <Panel fill="wash" style={styles.banner}>
      <AppText variant="caption" colour="muted" centred>
        Sample advertisement
      </AppText>
    </Panel>
  );
}

const styles = StyleSheet.create({
  banner: { borderStyle: 'dashed' },
});
