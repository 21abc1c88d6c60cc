import { NOTICE_TILES } from '@/components/profile/notice-tiles';
import { IconTile, ListRow } from '@/components/ui';
import { useText } from '@/hooks/use-text';

const EXAMPLES = ['notifyStreak', 'notifyWordOfDay', 'notifyLeagues'] as const;

export function RemindersStep() {
  const { notices } = useText().profile;
  return EXAMPLES.map((field) => (
    <ListRow key={field} leading={<IconTile {...NOTICE_TILES[field]} />} {...notices[field]} />
  ));
}
