import { StyleSheet } from 'react-native';

import { AppText } from './app-text';

type Props = { children: string };

/** The small upper-case heading above a section. */
export function Eyebrow({ children }: Props) {
  return (
    <AppText role="heading" aria-level={2} variant="small" colour="muted" style={styles.eyebrow}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  eyebrow: { textTransform: 'uppercase', letterSpacing: 1 },
});
