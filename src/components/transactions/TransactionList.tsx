import type { ReactElement, ReactNode } from 'react';
import { formatDayHeading } from '../../../domain/time/format';
import { ukDate } from '../../../domain/time/ukTime';
import { isFiltering, type TransactionFilter } from '../../../domain/transactions/filter';
import { useToday } from '../../hooks/useBankTime';
import { useTransactions } from '../../hooks/useTransactions';
import { PagedList, Placeholder } from '../common';
import { TransactionRow } from './TransactionRow';

export const NoTransactions = () => (
  <Placeholder
    icon="receipt-long"
    title="No transactions yet"
    text="Give your customers your sort code and account number, and their payments will show here."
  />
);

interface TransactionListProps {
  accountId: string;
  filter?: TransactionFilter;
  header?: ReactNode;
  empty?: ReactElement;
}

export function TransactionList(props: TransactionListProps) {
  const { accountId, filter = {}, header, empty = <NoTransactions /> } = props;
  const today = useToday();
  return (
    <PagedList
      reading={useTransactions(accountId, filter)}
      what={isFiltering(filter) ? 'the transactions that match' : 'your transactions'}
      headingOf={({ postedAt }) => formatDayHeading(ukDate(postedAt), today)}
      renderItem={item => <TransactionRow transaction={item} aside={item.reference} />}
      header={header}
      empty={empty}
    />
  );
}
