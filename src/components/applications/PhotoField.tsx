import { useState } from 'react';
import type { Upload } from '../../../domain/applications/answers';
import { useAction } from '../../hooks/useAction';
import type { FieldProps } from '../../hooks/useForm';
import { uploadFile } from '../../services/photoService';
import type { MediaKind } from '../../types/media';
import { Problem } from '../common';
import { KeptPhoto } from '../photos/KeptPhoto';
import { PhotoSheet } from '../photos/PhotoCapture';
import { Button, Card, Field, StatusPill } from '../ui';

interface PhotoFieldProps extends FieldProps<Upload | null> {
  kind: MediaKind;
  label: string;
  /** Fits "Take …" and "Retake …". */
  noun: string;
  guidance: string;
  removable?: boolean;
}

/** Takes a photo and uploads it. The photo is the field's value first, so a failure loses nothing. */
export function PhotoField(props: PhotoFieldProps) {
  const { kind, label, noun, guidance, removable, value, onChange, error } = props;
  const [isTaking, setIsTaking] = useState(false);
  const upload = useAction((runtime, fileName: string) => uploadFile(runtime, kind, fileName));

  function send(fileName: string) {
    onChange({ fileName, key: null });
    // A callback given to `mutate` doesn't run after unmounting, when the draft may be someone
    // else's.
    upload.mutate(fileName, { onSuccess: key => onChange({ fileName, key }) });
  }

  return (
    <Card>
      <Field label={label} hint={guidance} error={error} />
      {value && (
        <KeptPhoto
          fileName={value.fileName}
          label={label}
          frame="w-full h-36 rounded-control overflow-hidden"
        />
      )}
      {!!value?.key && <StatusPill label="Uploaded" tone="green" />}
      {value && !value.key && (
        <>
          <Problem error={upload.error} />
          <Button
            label={upload.isPending ? 'Uploading' : 'Retry upload'}
            busy={upload.isPending}
            onPress={() => send(value.fileName)}
          />
        </>
      )}
      <Button
        label={`${value ? 'Retake' : 'Take'} ${noun}`}
        kind={value ? 'link' : 'outline'}
        icon="photo-camera"
        disabled={upload.isPending}
        onPress={() => setIsTaking(true)}
      />
      {value && removable && (
        <Button
          label={`Remove ${noun}`}
          kind="link"
          disabled={upload.isPending}
          onPress={() => onChange(null)}
        />
      )}
      {isTaking && (
        <PhotoSheet
          title={label}
          guidance={guidance}
          facing={kind === 'selfie' ? 'front' : 'back'}
          onClose={() => setIsTaking(false)}
          onUse={fileName => {
            setIsTaking(false);
            send(fileName);
          }}
        />
      )}
    </Card>
  );
}
