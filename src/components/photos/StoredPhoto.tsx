import { useCallback, useState } from 'react';
import { View } from 'react-native';
import { useStoredPhoto } from '../../hooks/usePhotos';
import { useTheme } from '../../theme';
import { Button, Spinner, Tappable, Text } from '../ui';
import { PHOTO_FRAME, Picture, type PictureProps } from './Picture';

interface StoredPhotoProps extends Pick<PictureProps, 'label' | 'frame'> {
  mediaKey: string;
  onPress?(): void;
}

export function StoredPhoto({ mediaKey, label, frame = PHOTO_FRAME, onPress }: StoredPhotoProps) {
  const { tw } = useTheme();
  const { data: uri, isError, refetch } = useStoredPhoto(mediaKey);
  const [isBroken, setIsBroken] = useState(false);
  const onError = useCallback(() => setIsBroken(true), []);

  if (isBroken || (isError && !uri)) {
    return (
      <View style={tw`items-center p-3 rounded-control bg-sunken`}>
        <Text variant="small" centred>
          We couldn't load this photo.
        </Text>
        <Button
          label="Load it again"
          kind="link"
          onPress={() => refetch().then(() => setIsBroken(false))}
        />
      </View>
    );
  }
  if (!uri) {
    return (
      <View
        role="status"
        aria-label="Loading a photo"
        style={tw`${frame} items-center justify-center bg-sunken`}
      >
        <Spinner />
      </View>
    );
  }
  const picture = <Picture uri={uri} label={label} frame={frame} onError={onError} />;
  return onPress ? (
    <Tappable aria-label={`${label}. Enlarge`} pressedClasses="opacity-75" onPress={onPress}>
      {picture}
    </Tappable>
  ) : (
    picture
  );
}
