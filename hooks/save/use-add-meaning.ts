import { addMeaning } from '@/db/cards';
import { usePrefetchCardAudio } from '@/hooks/audio/use-prefetch-card-audio';
import { useDatabase } from '@/hooks/library/use-database';
import { useAction } from '@/hooks/use-action';
import { useText } from '@/hooks/use-text';
import { haptics } from '@/services/haptics';
import { showToast } from '@/services/toast';
import { endSave, type DuplicateChoice } from '@/stores/save-store';

export function useAddMeaning({
  existing,
  onMeaningAdded,
}: DuplicateChoice): (meaning: string) => void {
  const db = useDatabase();
  const { save } = useText();
  const prefetchAudio = usePrefetchCardAudio();

  return useAction((meaning: string) => addMeaning(db, existing.id, meaning), {
    onSuccess(card) {
      endSave();
      haptics.succeed();
      prefetchAudio([card]);
      showToast({ tone: 'success', message: save.meaningAdded });
      onMeaningAdded?.();
    },
  }).run;
}
