import { formatSize, type SentDocument } from '../../../domain/support/attachments';
import { Row } from '../ui';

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
