import { formatPence } from '../../../domain/money/format';
import { useHome } from '../../hooks/useHome';
import { useLastUpdated } from '../../hooks/useLastUpdated';
import { DetailCard } from '../ui';

/** The available balance and what is left of the daily limit. */
export function Funds({ accountId, showsAge = true }: { accountId: string; showsAge?: boolean }) {
  const home = useHome();
  const lastUpdated = useLastUpdated(home);
  const { current, savings } = home.data ?? {};
  const source = [current, savings].find(each => each?.account.id === accountId);
  if (!source) return null;
  return (
    <DetailCard
      details={{
        Available: formatPence(source.account.availablePence),
        'Daily limit left':
          source.allowanceLeftPence !== undefined && formatPence(source.allowanceLeftPence),
        'Last updated': showsAge && lastUpdated,
      }}
    />
  );
}
