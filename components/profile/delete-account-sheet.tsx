import { AppText, Button, FormField, Notice, Sheet } from '@/components/ui';
import { DELETION_WORD, useDeleteAccountForm } from '@/hooks/profile/use-delete-account-form';
import { useOnline } from '@/hooks/use-online';
import { useText } from '@/hooks/use-text';

type Props = { onClose: () => void };

export function DeleteAccountSheet({ onClose }: Props) {
  const { common, profile: text } = useText();
  return (
    <Sheet title={text.deleteAccount} onClose={onClose}>
      <AppText variant="strong">{text.deleteWarning}</AppText>
      <ConfirmationForm />
      <Button tone="plain" label={common.cancel} onPress={onClose} />
    </Sheet>
  );
}

function ConfirmationForm() {
  const text = useText().profile;
  const isOnline = useOnline();
  const { control, submit, isSending } = useDeleteAccountForm();

  if (!isOnline) return <Notice tone="offline" message={text.deleteOffline} />;
  return (
    <>
      <FormField
        control={control}
        name="word"
        label={text.typeToConfirm(DELETION_WORD)}
        invalidMessage={text.wordDiffers(DELETION_WORD)}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
      <Button tone="danger" label={text.deleteForGood} busy={isSending} onPress={submit} />
    </>
  );
}
