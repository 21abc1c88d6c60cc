import type { SaveOptions, SaveResult } from '@/db/cards';
import { usePrefetchCardAudio } from '@/hooks/audio/use-prefetch-card-audio';
import { useAction, type Action } from '@/hooks/use-action';
import { haptics } from '@/services/haptics';
import { endSave, goToSaveStep } from '@/stores/save-store';

export type Saved = Extract<SaveResult, { outcome: 'saved' }>;

type CheckedWrite = SaveOptions & {
  write: (options: SaveOptions) => Promise<SaveResult>;
  /** The back being written, which a duplicate can take as one more meaning. */
  back: string;
  onSaved: (saved: Saved) => void;
  onMeaningAdded?: () => void;
};

/** Saves, edits or moves a card. If a duplicate is in the way, the user chooses what happens. */
export function useCheckedWrite(): Action<CheckedWrite, SaveResult> {
  const prefetchAudio = usePrefetchCardAudio();

  const action: Action<CheckedWrite, SaveResult> = useAction(
    ({ write, anyway }: CheckedWrite) => write({ anyway }),
    {
      onSuccess(result, attempt) {
        if (result.outcome === 'saved') {
          endSave();
          haptics.succeed();
          prefetchAudio([result.card]);
          attempt.onSaved(result);
          return;
        }
        const saveAnyway = () => action.run({ ...attempt, anyway: true });
        goToSaveStep({
          name: 'duplicate',
          choice: {
            existing: result.existing,
            newMeaning: result.canAddMeaning ? attempt.back : undefined,
            onMeaningAdded: attempt.onMeaningAdded,
            saveAnyway: result.verdict === 'similar' ? saveAnyway : undefined,
          },
        });
      },
    },
  );
  return action;
}
