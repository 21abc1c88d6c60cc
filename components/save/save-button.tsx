import type { CardDraft, TranslationWarning } from '@wordwren/core';

import { DoubleTapGuard, RoundButton } from '@/components/ui';
import { useSaveDraft } from '@/hooks/save/use-save-draft';
import { useText } from '@/hooks/use-text';

type Props = { draft: CardDraft; warnings?: TranslationWarning[]; bare?: boolean };

/** A round bookmark that saves in one tap, and is filled once the draft is a card. */
export function SaveButton({ draft, warnings, bare }: Props) {
  const text = useText().save;
  const { isSaved, tapCount, saveInOneTap } = useSaveDraft(draft, warnings);
  return (
    <DoubleTapGuard after={tapCount}>
      <RoundButton
        bare={bare}
        icon={isSaved ? 'bookmark' : 'bookmark-outline'}
        colour={isSaved ? 'accent' : 'text'}
        label={(isSaved ? text.isSaved : text.saveNamed)(draft.front.text)}
        onPress={saveInOneTap}
      />
    </DoubleTapGuard>
  );
}
