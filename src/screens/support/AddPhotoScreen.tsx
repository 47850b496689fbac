import { Problem, Screen } from '../../components/common';
import { PhotoCapture } from '../../components/photos/PhotoCapture';
import { useAction } from '../../hooks/useAction';
import { attachPhoto } from '../../services/attachmentService';
import type { ScreenProps } from '../../types/navigation';

export function AddPhotoScreen({ navigation }: ScreenProps<'AddPhoto'>) {
  const attach = useAction(attachPhoto);
  return (
    <Screen isHelp title="Take a photo">
      <Problem error={attach.error} />
      <PhotoCapture
        guidance="Show us a letter, invoice or receipt. Keep passwords and codes out of the picture."
        onUse={photo => attach.mutate(photo, { onSuccess: () => navigation.goBack() })}
      />
    </Screen>
  );
}
