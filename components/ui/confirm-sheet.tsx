import { useText } from '@/hooks/use-text';

import { AppText } from './app-text';
import { Button } from './button';
import { Sheet } from './sheet';

type Props = {
  title: string;
  message: string;
  confirmLabel: string;
  busy?: boolean;
  onConfirm: () => void;
  onClose: () => void;
};

/** Asks before something that cannot be undone. */
export function ConfirmSheet({ title, message, confirmLabel, busy, onConfirm, onClose }: Props) {
  return (
    <Sheet title={title} onClose={onClose}>
      <AppText variant="strong">{message}</AppText>
      <Button tone="danger" label={confirmLabel} busy={busy} onPress={onConfirm} />
      <Button tone="plain" label={useText().common.cancel} onPress={onClose} />
    </Sheet>
  );
}
