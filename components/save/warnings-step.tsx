import { Button, Notice, Sheet } from '@/components/ui';
import { useSavePath } from '@/hooks/save/use-save-path';
import { useText } from '@/hooks/use-text';
import { endSave, type SaveRequest } from '@/stores/save-store';

type Props = { request: SaveRequest };

export function WarningsStep({ request }: Props) {
  const { common, save: text } = useText();
  const save = useSavePath();
  return (
    <Sheet title={text.checkFirst} onClose={endSave}>
      {request.warnings.map((warning) => (
        <Notice key={warning} tone="warning" message={text.warnings[warning]} />
      ))}
      <Button label={text.saveAnyway} onPress={() => save({ ...request, warnings: [] })} />
      <Button tone="plain" label={common.cancel} onPress={endSave} />
    </Sheet>
  );
}
