import { useState } from 'react';

import {
  Button,
  EmptyState,
  Loaded,
  RoundButton,
  Screen,
  Sheet,
  SignInInvitation,
  TitleBar,
} from '@/components/ui';
import { useCreateDeck } from '@/hooks/decks/use-deck-actions';
import { useDecks } from '@/hooks/decks/use-decks';
import { useOpenTab } from '@/hooks/routes';
import { useHasAccount } from '@/hooks/use-has-account';
import { useText } from '@/hooks/use-text';

import { DeckList } from './deck-list';
import { DeckNameForm } from './deck-name-form';

export function DecksScreen() {
  const text = useText().decks;
  const hasAccount = useHasAccount();
  const decks = useDecks();
  const openTab = useOpenTab();
  const [isNaming, setNaming] = useState(false);
  const startNaming = () => setNaming(true);
  const stopNaming = () => setNaming(false);
  const createDeck = useCreateDeck(stopNaming);

  if (!hasAccount) {
    return (
      <Screen header={<TitleBar title={text.title} />}>
        <SignInInvitation {...text.guest} />
      </Screen>
    );
  }

  const empty = (
    <EmptyState {...text.empty}>
      <Button
        icon="language"
        label={text.translateSomething}
        onPress={() => openTab({ screen: 'Translate' })}
      />
    </EmptyState>
  );

  return (
    <Screen
      scrolls={false}
      header={
        <TitleBar
          title={text.title}
          action={<RoundButton icon="add" label={text.newDeck} onPress={startNaming} />}
        />
      }
    >
      <Loaded query={decks}>{(all) => <DeckList decks={all} empty={empty} />}</Loaded>
      {isNaming && (
        <Sheet title={text.newDeck} onClose={stopNaming}>
          <DeckNameForm submitLabel={text.create} onSubmit={createDeck} onCancel={stopNaming} />
        </Sheet>
      )}
    </Screen>
  );
}
