import { formatPence } from '../../../domain/money/format';
import { useHome } from '../../hooks/useAccount';
import { DetailCard } from '../ui';

/** The two figures that a payment from the current account must fit within. */
export function Funds({ accountId }: { accountId: string }) {
  const current = useHome().data?.current;
  if (current?.account.id !== accountId) return null;
  return (
    <DetailCard
      details={{
        Available: formatPence(current.account.availablePence),
        'Left to pay today': formatPence(current.allowanceLeftPence),
      }}
    />
  );
}
