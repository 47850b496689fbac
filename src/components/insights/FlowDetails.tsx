import type { Flow } from '../../../domain/insights/model';
import { netOf } from '../../../domain/insights/model';
import { formatPence, formatSignedPence } from '../../../domain/money/format';
import { Detail, Text } from '../ui';

export const FlowDetails = ({ flow }: { flow: Flow }) => (
  <>
    <Text variant="small" color="secondary">
      Cash flow
    </Text>
    <Text variant="display">{formatSignedPence(netOf(flow))}</Text>
    <Detail label="Money in" value={formatPence(flow.inPence)} color="green" />
    <Detail label="Money out" value={formatPence(flow.outPence)} />
  </>
);
