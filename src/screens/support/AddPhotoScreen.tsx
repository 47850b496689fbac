import { Screen } from '../../components/common';
import { PhotoCapture } from '../../components/photos/PhotoCapture';
import { useAppDispatch } from '../../store';
import { draftChanged } from '../../store/supportSlice';
import type { ScreenProps } from '../../types/navigation';

export function AddPhotoScreen({ navigation }: ScreenProps<'AddPhoto'>) {
  const dispatch = useAppDispatch();
  return (
    <Screen isHelp title="Take a photo">
      <PhotoCapture
        guidance="Show us a letter, invoice or receipt. Keep passwords and codes out of the picture."
        onUse={fileName => {
          dispatch(draftChanged({ attachment: { kind: 'photo', fileName } }));
          navigation.goBack();
        }}
      />
    </Screen>
  );
}
