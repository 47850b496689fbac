import type { ReactElement, ReactNode } from 'react';
import { formatRecentDate } from '../../../domain/time/format';
import { ukDate } from '../../../domain/time/ukTime';
import { isFiltering, type TransactionFilter } from '../../../domain/transactions/filter';
import { useToday } from '../../hooks/useBankTime';
import { useTransactions } from '../../hooks/useTransactions';
import { PagedList } from '../common';
import { NoTransactions } from './NoTransactions';
import { TransactionRow } from './TransactionRow';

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
      headingOf={({ postedAt }) => formatRecentDate(ukDate(postedAt), today)}
      renderItem={item => <TransactionRow transaction={item} aside={item.reference} />}
      header={header}
      empty={empty}
    />
  );
}
