import { formatMoment } from '../../../domain/time/format';
import type { Reading } from '../../hooks/useRead';
import { Text } from '../ui';

export const DirectoryAge = ({ reading: { updatedAt } }: { reading: Reading<unknown> }) =>
  updatedAt !== undefined && (
    <Text variant="caption" color="secondary" centred>
      UK times, with closures announced by {formatMoment(updatedAt)}.
    </Text>
  );
