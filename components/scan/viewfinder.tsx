import { CameraView } from 'expo-camera';
import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button, EmptyState, Panel } from '@/components/ui';
import { useCameraAccess } from '@/hooks/scan/use-camera-access';
import type { Photo } from '@/hooks/scan/use-photo';
import { useServices } from '@/hooks/use-services';
import { useText } from '@/hooks/use-text';

type Props = { photo: Photo };

export function Viewfinder({ photo }: Props) {
  const { common, scan: text } = useText();
  const { openSettings } = useServices();
  const isAllowed = useCameraAccess();

  return (
    <>
      {isAllowed === false ? (
        <EmptyState {...text.denied}>
          <Button label={common.openSettings} onPress={openSettings} />
        </EmptyState>
      ) : (
        <LiveCamera photo={photo} isAllowed={isAllowed} />
      )}
      <Button tone="plain" icon="images-outline" label={text.pick} onPress={photo.pick} />
    </>
  );
}

function LiveCamera({ photo, isAllowed }: Props & { isAllowed?: boolean }) {
  const text = useText().scan;
  const camera = useRef<CameraView>(null);
  const [state, setState] = useState<'starting' | 'ready' | 'failed'>('starting');

  if (state === 'failed') return <EmptyState {...text.noCamera} />;
  return (
    <>
      <Panel fill="scrim" style={styles.frame}>
        {isAllowed && (
          <CameraView
            ref={camera}
            responsiveOrientationWhenOrientationLocked
            onCameraReady={() => setState('ready')}
            onMountError={() => setState('failed')}
            style={StyleSheet.absoluteFill}
          />
        )}
      </Panel>
      <Button
        icon="camera"
        label={text.take}
        disabled={state !== 'ready'}
        busy={photo.isBusy}
        onPress={() => photo.take(camera.current)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
});
