import { useState } from 'react';
import { useAction } from '../../hooks/useAction';
import { useRuntime } from '../../hooks/useRuntime';
import { NO_MEDIA_STORE } from '../../services/photoService';
import type { Photo, ViewfinderProps } from '../../types/camera';
import { Placeholder, Problem } from '../common';
import { Button, ButtonPair, Callout, Sheet, Text } from '../ui';
import { CAMERA_FRAME, CameraView } from './CameraView';
import { Picture } from './Picture';

interface PhotoCaptureProps {
  /** What to point the camera at. */
  guidance: string;
  facing?: ViewfinderProps['facing'];
  /** Says what is wrong with a photo that can't be used. */
  findFault?(photo: Photo): Promise<string | undefined>;
  /** Given the name that `device.files` keeps the photo under. */
  onUse(fileName: string): void;
}

/** The photo that has been taken, until it is used or retaken. */
function useTakenPhoto() {
  const [taken, setTaken] = useState<{ photo: Photo; fault?: string }>();
  const keep = useAction(({ device }, { uri }: Photo) => device.files.keep(uri));
  return { taken, setTaken, keep };
}

function CaptureSteps(props: PhotoCaptureProps & ReturnType<typeof useTakenPhoto>) {
  const { guidance, facing = 'back', findFault, onUse, taken, setTaken, keep } = props;
  const { backend } = useRuntime();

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
      <Problem error={keep.error} />
      <ButtonPair>
        <Button
          label="Retake"
          kind="outline"
          onPress={() => {
            keep.reset();
            setTaken(undefined);
          }}
        />
        <Button
          label="Use photo"
          disabled={!!fault}
          busy={keep.isPending}
          onPress={() => keep.mutate(photo, { onSuccess: fileName => onUse(fileName) })}
        />
      </ButtonPair>
    </>
  );
}

/** Takes a photo and shows it, to be used or retaken. */
export function PhotoCapture(props: PhotoCaptureProps) {
  return <CaptureSteps {...props} {...useTakenPhoto()} />;
}

/** `PhotoCapture` in a sheet. Locking the app empties a sheet, so the photo is held outside it. */
export function PhotoSheet({
  title,
  onClose,
  ...props
}: PhotoCaptureProps & { title: string; onClose(): void }) {
  const photo = useTakenPhoto();
  return (
    <Sheet title={title} onClose={onClose}>
      <CaptureSteps {...props} {...photo} />
    </Sheet>
  );
}
