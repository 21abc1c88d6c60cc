import { AppText } from '@/components/ui';
import { useTutorAllowance } from '@/hooks/tutor/use-tutor-allowance';
import { useText } from '@/hooks/use-text';

export function AllowanceLine() {
  const { hints } = useText().home;
  const messagesLeft = useTutorAllowance();
  if (messagesLeft === null) return null;
  return (
    <AppText variant="caption" colour="muted" centred>
      {hints.freeMessages(messagesLeft)}
    </AppText>
  );
}
