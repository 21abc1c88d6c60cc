import { Notice } from '@/components/ui';
import { useServices } from '@/hooks/use-services';
import { useText } from '@/hooks/use-text';

export function MicrophoneDenied() {
  const { audio, common } = useText();
  const { openSettings } = useServices();
  return (
    <Notice
      message={audio.microphoneDenied}
      action={{ label: common.openSettings, onPress: openSettings }}
    />
  );
}
