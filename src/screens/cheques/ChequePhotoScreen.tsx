import { SIDE_LABELS } from '../../components/cheques/ChequeSide';
import { Screen } from '../../components/common';
import { PhotoCapture } from '../../components/photos/PhotoCapture';
import { useFindPhotoFault } from '../../hooks/useCheques';
import { useAppDispatch } from '../../store';
import { chequeDrafted, type Side } from '../../store/chequeSlice';
import type { ScreenProps } from '../../types/navigation';

const GUIDANCE: Record<Side, string> = {
  front: 'Lay the cheque flat on a dark surface, with all four corners in the picture.',
  back: "Turn it over and keep all four corners in the picture. We need the back even if it's blank.",
};

export function ChequePhotoScreen({ navigation, route }: ScreenProps<'ChequePhoto'>) {
  const { side } = route.params;
  const dispatch = useAppDispatch();
  const findFault = useFindPhotoFault();
  return (
    <Screen title={SIDE_LABELS[side]}>
      <PhotoCapture
        guidance={GUIDANCE[side]}
        findFault={findFault.mutateAsync}
        onUse={fileName => {
          dispatch(chequeDrafted({ [side]: { fileName } }));
          navigation.goBack();
        }}
      />
    </Screen>
  );
}
