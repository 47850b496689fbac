import { formatRecentDate } from '../../../domain/time/format';
import { ukDate } from '../../../domain/time/ukTime';
import { useToday } from '../../hooks/useBankTime';
import { useTransactions } from '../../hooks/useTransactions';
import { PagedList } from '../common';
import { NoTransactions } from './NoTransactions';
import { TransactionRow } from './TransactionRow';

export function TransactionList({ accountId }: { accountId: string }) {
  const today = useToday();
  return (
    <PagedList
      reading={useTransactions(accountId)}
      what="your transactions"
      headingOf={({ postedAt }) => formatRecentDate(ukDate(postedAt), today)}
      renderItem={item => <TransactionRow transaction={item} aside={item.reference} />}
      empty={<NoTransactions />}
    />
  );
}
