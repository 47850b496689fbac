import { View } from 'react-native';
import { useKeptFile } from '../../hooks/usePhotos';
import { useTheme } from '../../theme';
import { PHOTO_FRAME, Picture, type PictureProps } from './Picture';

interface KeptPhotoProps extends Pick<PictureProps, 'label' | 'frame'> {
  fileName: string;
}

/** A photo from this phone's own files. */
export function KeptPhoto({ fileName, label, frame = PHOTO_FRAME }: KeptPhotoProps) {
  const { tw } = useTheme();
  const uri = useKeptFile(fileName);
  if (!uri) return <View style={tw`${frame} bg-sunken`} />;
  return <Picture uri={uri} label={label} frame={frame} />;
}
