import { Screen } from '../../components/common';
import { StoredPhoto } from '../../components/photos/StoredPhoto';
import type { ScreenProps } from '../../types/navigation';

export const SentPhotoScreen = ({ route }: ScreenProps<'SentPhoto'>) => (
  <Screen isHelp title="Photo" scrolls={false}>
    <StoredPhoto mediaKey={route.params.photoKey} label="Your photo" frame="flex-1" />
  </Screen>
);
