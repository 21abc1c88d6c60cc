import type { CardText } from '@wordwren/core';

import { GoneScreen } from '@/components/decks/gone-screen';
import { LanguagePairRow, Loaded } from '@/components/ui';
import { useBlankCard } from '@/hooks/card-editor/use-blank-card';
import { useCardForm } from '@/hooks/card-editor/use-card-form';
import { useCardLanguages } from '@/hooks/card-editor/use-card-languages';
import { useLeaveGuard } from '@/hooks/card-editor/use-leave-guard';
import { useSuggestedBack } from '@/hooks/card-editor/use-suggested-back';
import { useDeck } from '@/hooks/decks/use-decks';
import type { ScreenProps } from '@/hooks/routes';
import { useSaveToDeck } from '@/hooks/save/use-save-to-deck';
import { useText } from '@/hooks/use-text';

import { CardEditor } from './card-editor';

export function AddCardScreen({ route }: ScreenProps<'AddCard'>) {
  const { deckId } = route.params;
  return (
    <Loaded query={useBlankCard(deckId)}>
      {(blank) => <NewCard deckId={deckId} blank={blank} />}
    </Loaded>
  );
}

type Props = { deckId: string; blank: CardText };

function NewCard({ deckId, blank }: Props) {
  const text = useText().cardEditor;
  const deck = useDeck(deckId);
  const form = useCardForm(blank);
  const guard = useLeaveGuard(form);
  const { pair, pick, swap } = useCardLanguages(form);
  const isSuggested = useSuggestedBack(form);
  const saveToDeck = useSaveToDeck(guard.leave);

  if (deck === null) return <GoneScreen />;
  return (
    <CardEditor
      title={text.addTitle}
      form={form}
      guard={guard}
      backHint={isSuggested ? text.suggested : undefined}
      onSave={(card) => deck && saveToDeck(card, deck)}
    >
      <LanguagePairRow pair={pair} labels={text.pair} onPick={pick} onSwap={swap} />
    </CardEditor>
  );
}
