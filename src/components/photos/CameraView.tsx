import { useIsFocused } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { View } from 'react-native';
import { useIsCovered } from '../../hooks/useIsCovered';
import { useCameraPermission } from '../../hooks/usePhotos';
import { useDevice } from '../../hooks/useRuntime';
import { useTheme } from '../../theme';
import type { Photo, Shutter, ViewfinderProps } from '../../types/camera';
import { Placeholder } from '../common';
import { Button, Spinner } from '../ui';

export const CAMERA_FRAME = 'w-full aspect-square rounded-card overflow-hidden';

interface CameraViewProps extends Pick<ViewfinderProps, 'facing'> {
  onTaken(photo: Photo): Promise<void>;
}

function LiveCamera({ facing, onTaken }: CameraViewProps) {
  const { tw } = useTheme();
  const { camera } = useDevice();
  const shutter = useRef<Shutter>(null);
  const [state, setState] = useState<'starting' | 'ready' | 'taking' | 'broken'>('starting');
  const onReady = useCallback(() => setState('ready'), []);
  const onError = useCallback(() => setState('broken'), []);

  function take() {
    setState('taking');
    shutter.current?.takePhoto().then(onTaken).then(onReady, onError);
  }

  if (state === 'broken') {
    return (
      <Placeholder
        icon="no-photography"
        tone="red"
        title="The camera didn't work"
        text="Close any other app that is using it, then try again."
      >
        <Button label="Try again" kind="outline" onPress={() => setState('starting')} />
      </Placeholder>
    );
  }
  return (
    <>
      <View style={tw`${CAMERA_FRAME} bg-charcoal`}>
        <camera.Viewfinder ref={shutter} facing={facing} onReady={onReady} onError={onError} />
      </View>
      <Button
        label="Take photo"
        icon="photo-camera"
        disabled={state === 'starting'}
        busy={state === 'taking'}
        onPress={take}
      />
    </>
  );
}

/** The viewfinder and its shutter, once the phone allows them. The camera is off while out of sight. */
export function CameraView(props: CameraViewProps) {
  const { isAllowed, openSettings } = useCameraPermission();
  const isCovered = useIsCovered();
  const isFocused = useIsFocused();
  if (isAllowed === undefined) return <Spinner large />;
  if (isAllowed) return isFocused && !isCovered ? <LiveCamera {...props} /> : null;
  return (
    <Placeholder
      icon="no-photography"
      title="Coppice can't use your camera"
      text="Open your phone's settings, turn on Camera for Coppice, then come back here."
    >
      <Button label="Open phone settings" kind="outline" onPress={openSettings} />
    </Placeholder>
  );
}
