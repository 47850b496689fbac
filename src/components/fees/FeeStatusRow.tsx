import type { CurrentAccount } from '../../../domain/accounts/calls';
import { formatPence } from '../../../domain/money/format';
import { formatDate } from '../../../domain/time/format';
import { useToday } from '../../hooks/useBankTime';
import { Row } from '../ui';

export function FeeStatusRow({ current: { account, nextFee } }: { current: CurrentAccount }) {
  const today = useToday();
  if (!nextFee) return null;
  const { feeFreeUntil } = account;
  const fee = `${formatPence(nextFee.amountPence)} fee on ${formatDate(nextFee.dueOn)}`;
  return feeFreeUntil && today <= feeFreeUntil ? (
    <Row
      bare
      emblem={{ icon: 'event-available', tone: 'green' }}
      title={`Fee-free until ${formatDate(feeFreeUntil)}`}
      subtitle={`First ${fee}`}
    />
  ) : (
    <Row
      bare
      emblem={{ icon: 'event-repeat', tone: 'blue' }}
      title={`${formatPence(account.monthlyFeePence)} monthly fee`}
      subtitle={`Next ${fee}`}
    />
  );
}
