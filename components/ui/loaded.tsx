import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/constants/tokens';
import type { Loadable } from '@/hooks/loadable';
import { useFailure } from '@/hooks/use-failure';
import { useText } from '@/hooks/use-text';

import { Button } from './button';
import { EmptyState } from './empty-state';
import { Spinner } from './spinner';

type Props<Data> = {
  query: Loadable<Data>;
  children: (data: Data) => ReactNode;
};

/** Shows a query's data, and until there is some, its loading or error state. */
export function Loaded<Data>({ query, children }: Props<Data>) {
  const { common } = useText();
  const failure = useFailure();

  if (query.data !== undefined) return children(query.data);
  if (query.error) {
    return (
      <EmptyState title={common.couldNotLoad} message={failure.describe(query.error)}>
        <Button label={common.retry} onPress={() => void query.refetch()} />
      </EmptyState>
    );
  }
  return (
    <View style={styles.loading}>
      <Spinner />
    </View>
  );
}

const styles = StyleSheet.create({
  loading: { flexGrow: 1, justifyContent: 'center', padding: SPACE.xxl },
});
