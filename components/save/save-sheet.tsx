import { useSaveAfterSignIn } from '@/hooks/save/use-save-after-sign-in';
import { useSaveStore } from '@/stores/save-store';

import { DeckStep } from './deck-step';
import { DuplicateStep } from './duplicate-step';
import { WarningsStep } from './warnings-step';

/** Asks whatever the save that is under way needs to know. */
export function SaveSheet() {
  const { step } = useSaveStore();
  useSaveAfterSignIn();

  switch (step?.name) {
    case 'warnings':
      return <WarningsStep request={step.request} />;
    case 'deck':
      return <DeckStep text={step.text} />;
    case 'duplicate':
      return <DuplicateStep choice={step.choice} />;
    default:
      return null;
  }
}
