import { View } from 'react-native';
import { formatSize, type SentDocument } from '../../../domain/support/attachments';
import { useKeptFile } from '../../hooks/usePhotos';
import { useTheme } from '../../theme';
import { PHOTO_FRAME, Picture, type PictureProps } from '../photos/Picture';
import { Row } from '../ui';

interface KeptPhotoProps extends Pick<PictureProps, 'label' | 'frame'> {
  fileName: string;
}

/** A photo that is still only on this phone. */
export function KeptPhoto({ fileName, label, frame = PHOTO_FRAME }: KeptPhotoProps) {
  const { tw } = useTheme();
  const uri = useKeptFile(fileName);
  if (!uri) return <View style={tw`${frame} bg-sunken`} />;
  return <Picture uri={uri} label={label} frame={frame} />;
}

interface DocumentRowProps extends Pick<SentDocument, 'name' | 'sizeBytes'> {
  onPress?(): void;
}

export const DocumentRow = ({ name, sizeBytes, onPress }: DocumentRowProps) => (
  <Row
    crowded
    emblem={{ icon: 'picture-as-pdf', tone: 'red' }}
    title={name}
    subtitle={`PDF · ${formatSize(sizeBytes)}`}
    onPress={onPress}
  />
);
