import { useState } from 'react';
import { useRuntime } from '../../hooks/useRuntime';
import { NO_MEDIA_STORE } from '../../services/photoService';
import type { Photo, ViewfinderProps } from '../../types/camera';
import { Placeholder } from '../common';
import { Button, ButtonPair, Callout, Text } from '../ui';
import { CAMERA_FRAME, CameraView } from './CameraView';
import { Picture } from './Picture';

interface PhotoCaptureProps {
  /** What to point the camera at. */
  guidance: string;
  facing?: ViewfinderProps['facing'];
  /** Says what is wrong with a photo that can't be used. */
  findFault?(photo: Photo): Promise<string | undefined>;
  onUse(photo: Photo): void;
}

/** Takes a photo and shows it, to be used or retaken. */
export function PhotoCapture({ guidance, facing = 'back', findFault, onUse }: PhotoCaptureProps) {
  const { backend } = useRuntime();
  const [taken, setTaken] = useState<{ photo: Photo; fault?: string }>();

  if (!backend.media) {
    return <Placeholder icon="hide-image" title="Photos aren't available" text={NO_MEDIA_STORE} />;
  }
  if (!taken) {
    return (
      <>
        <Text color="secondary">{guidance}</Text>
        <CameraView
          facing={facing}
          onTaken={async photo => setTaken({ photo, fault: await findFault?.(photo) })}
        />
      </>
    );
  }
  const { photo, fault } = taken;
  return (
    <>
      <Text color="secondary">Check that it's sharp, and that nothing is cut off.</Text>
      <Picture uri={photo.uri} label="The photo that you took" frame={CAMERA_FRAME} />
      {!!fault && <Callout alert tone="red" icon="error-outline" text={fault} />}
      <ButtonPair>
        <Button label="Retake" kind="outline" onPress={() => setTaken(undefined)} />
        <Button label="Use photo" disabled={!!fault} onPress={() => onUse(photo)} />
      </ButtonPair>
    </>
  );
}
