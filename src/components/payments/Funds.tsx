import { formatPence } from '../../../domain/money/format';
import { useHome } from '../../hooks/useAccount';
import { DetailCard } from '../ui';

/** The figures that a payment must fit within. */
export function Funds({ accountId }: { accountId: string }) {
  const { current, savings } = useHome().data ?? {};
  const source = [current, savings].find(each => each?.account.id === accountId);
  if (!source) return null;
  return (
    <DetailCard
      details={{
        Available: formatPence(source.account.availablePence),
        'Daily limit left': source === current && formatPence(current.allowanceLeftPence),
      }}
    />
  );
}
