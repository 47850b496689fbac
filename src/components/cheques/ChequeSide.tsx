import { useNavigation } from '@react-navigation/native';
import { useChequeDraft } from '../../hooks/useCheques';
import type { Side } from '../../store/chequeSlice';
import { KeptPhoto } from '../photos/KeptPhoto';
import { Button, Field } from '../ui';

export const SIDE_LABELS: Record<Side, string> = {
  front: 'Front of the cheque',
  back: 'Back of the cheque',
};

interface ChequeSideProps {
  side: Side;
  /** Whether to show an error if the photo is missing. */
  showsErrors: boolean;
  disabled: boolean;
}

export function ChequeSide({ side, showsErrors, disabled }: ChequeSideProps) {
  const navigation = useNavigation();
  const photo = useChequeDraft()[side];
  return (
    <Field
      label={SIDE_LABELS[side]}
      error={showsErrors && !photo ? `We need a photo of the ${side}` : undefined}
    >
      {photo && (
        <KeptPhoto
          fileName={photo.fileName}
          label={SIDE_LABELS[side]}
          frame="w-full h-32 rounded-control overflow-hidden"
        />
      )}
      <Button
        label={`${photo ? 'Retake' : 'Photograph'} the ${side}`}
        icon="photo-camera"
        kind={photo ? 'link' : 'outline'}
        disabled={disabled}
        onPress={() => navigation.navigate('ChequePhoto', { side })}
      />
    </Field>
  );
}
