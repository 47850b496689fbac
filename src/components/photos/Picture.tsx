import { Image } from 'react-native';
import { useTheme } from '../../theme';

export const PHOTO_FRAME = 'w-full aspect-4/3 rounded-control overflow-hidden';

export interface PictureProps {
  uri: string;
  label: string;
  /** Its size and shape. */
  frame?: string;
  onError?(): void;
}

/** A whole photo, never cropped. */
export function Picture({ uri, label, frame = PHOTO_FRAME, onError }: PictureProps) {
  const { tw } = useTheme();
  return (
    <Image
      accessible
      accessibilityLabel={label}
      accessibilityIgnoresInvertColors
      role="img"
      source={{ uri }}
      resizeMode="contain"
      style={tw`${frame} bg-sunken`}
      onError={onError}
    />
  );
}
