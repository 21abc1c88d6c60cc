import { StyleSheet } from 'react-native';

import { ResultPanel } from '@/components/lookup/result-panel';
import { SenseList } from '@/components/lookup/sense-list';
import { WaitingPanel } from '@/components/lookup/waiting-panel';
import { Column, EmptyState, Spinner } from '@/components/ui';
import { DISABLED_OPACITY, SPACE } from '@/constants/tokens';
import type { Outcome } from '@/hooks/translate/use-outcome';
import { useText } from '@/hooks/use-text';

import { ExampleList } from './example-list';
import { ObstacleNotice } from './obstacle-notice';
import { SourcesLink } from './sources-link';
import { SynonymList } from './synonym-list';

type Props = { outcome: Outcome; isOutdated: boolean; onTurnAround: () => void };

/** Everything under the field. What is outdated fades, and takes no taps until it is replaced. */
export function OutcomeView({ outcome, isOutdated, onTurnAround }: Props) {
  const { translate } = useText();
  const { latest, meanings, result, isOfEarlierText } = outcome;

  return (
    <Column style={styles.fill}>
      <Column aria-busy={isOutdated} style={[styles.fill, isOutdated && styles.outdated]}>
        <ObstacleNotice answer={latest} onTurnAround={onTurnAround} />
        {latest.query.text === '' && (
          <EmptyState title={translate.emptyTitle} message={translate.emptyMessage} />
        )}
        {result ? (
          <ResultPanel result={result} lookedUp={meanings.query.text} isOutdated={isOutdated} />
        ) : (
          latest.isLoading && <WaitingPanel isWaitingForEngine={latest.isWaitingForEngine} />
        )}
        <SenseList meanings={meanings} />
        <SynonymList meanings={meanings} />
        <ExampleList meanings={meanings} />
        {meanings.entries.some(({ origin }) => origin !== 'generated') && <SourcesLink />}
      </Column>
      {isOfEarlierText && (
        <Column style={styles.spinner}>
          <Spinner size={20} />
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  outdated: { opacity: DISABLED_OPACITY, pointerEvents: 'none' },
  spinner: { position: 'absolute', top: SPACE.md, right: SPACE.lg },
});
