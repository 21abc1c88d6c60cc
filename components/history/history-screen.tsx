import { useState } from 'react';
import { FlatList, Keyboard, StyleSheet, View } from 'react-native';

import {
  Button,
  ConfirmSheet,
  EmptyState,
  Loaded,
  RoundButton,
  Screen,
  screenContentStyle,
  TextField,
  TitleBar,
} from '@/components/ui';
import { SPACE } from '@/constants/tokens';
import { useClearHistory } from '@/hooks/history/use-clear-history';
import { useHistory } from '@/hooks/history/use-history';
import { useOpenTab } from '@/hooks/routes';
import { useText } from '@/hooks/use-text';

import { HistoryRow } from './history-row';

export function HistoryScreen() {
  const { history } = useText();
  const openTab = useOpenTab();
  const everything = useHistory('');
  const [isClearing, setClearing] = useState(false);

  const clearButton = Boolean(everything.data?.length) && (
    <RoundButton icon="trash-outline" label={history.clear} onPress={() => setClearing(true)} />
  );

  return (
    <Screen
      scrolls={false}
      header={<TitleBar title={history.title} exit="back" action={clearButton} />}
    >
      <Loaded query={everything}>
        {(entries) =>
          entries.length > 0 ? (
            <SearchableList />
          ) : (
            <EmptyState title={history.emptyTitle} message={history.emptyMessage}>
              <Button
                label={history.emptyAction}
                onPress={() => openTab({ screen: 'Translate' })}
              />
            </EmptyState>
          )
        }
      </Loaded>
      {isClearing && <ClearSheet onClose={() => setClearing(false)} />}
    </Screen>
  );
}

function SearchableList() {
  const { history } = useText();
  const [search, setSearch] = useState('');
  const found = useHistory(search);

  return (
    <>
      <View style={styles.search}>
        <TextField
          label={history.search}
          labelInside
          inputMode="search"
          autoCapitalize="none"
          autoCorrect={false}
          value={search}
          onChangeText={setSearch}
        />
      </View>
      <FlatList
        data={found.data}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => <HistoryRow entry={item} position={index} />}
        ListEmptyComponent={<EmptyState title={history.noMatch} message={history.noMatchAdvice} />}
        onEndReached={found.loadMore}
        onScrollBeginDrag={Keyboard.dismiss}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={screenContentStyle}
      />
    </>
  );
}

function ClearSheet({ onClose }: { onClose: () => void }) {
  const { history } = useText();
  const clearing = useClearHistory(onClose);
  return (
    <ConfirmSheet
      title={history.clear}
      message={history.clearWarning}
      confirmLabel={history.confirmClear}
      busy={clearing.isRunning}
      onConfirm={clearing.run}
      onClose={onClose}
    />
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.lg },
});
