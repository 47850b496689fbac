import type { ReactElement, ReactNode } from 'react';
import { isStayingOpen } from '../../../domain/accounts/status';
import { formatDayHeading } from '../../../domain/time/format';
import { ukDate } from '../../../domain/time/ukTime';
import { isFiltering, type TransactionFilter } from '../../../domain/transactions/filter';
import { useToday } from '../../hooks/useBankTime';
import { useOwnAccount } from '../../hooks/useHome';
import { alongWith, type Reading } from '../../hooks/useRead';
import { useTransactions } from '../../hooks/useTransactions';
import { PagedList, Placeholder } from '../common';
import { TransactionRow } from './TransactionRow';

export function NoTransactions() {
  const account = useOwnAccount()?.account;
  return (
    <Placeholder
      icon="receipt-long"
      {...(account && !isStayingOpen(account)
        ? { title: 'No transactions', text: 'Nothing went into or out of this account.' }
        : {
            title: 'No transactions yet',
            text: 'Give your customers your sort code and account number, and their payments will show here.',
          })}
    />
  );
}

interface TransactionListProps {
  accountId: string;
  filter?: TransactionFilter;
  header?: ReactNode;
  /** The read that `header` shows, so that the list's age and Retry cover it too. */
  headerReading?: Reading<unknown>;
  otherHeight?: number;
  empty?: ReactElement;
}

export function TransactionList(props: TransactionListProps) {
  const { accountId, filter = {}, header, headerReading, empty = <NoTransactions /> } = props;
  const today = useToday();
  const list = useTransactions(accountId, filter);
  return (
    <PagedList
      reading={headerReading ? alongWith(list, headerReading) : list}
      what={isFiltering(filter) ? 'the transactions that match' : 'your transactions'}
      headingOf={({ postedAt }) => formatDayHeading(ukDate(postedAt), today)}
      renderItem={item => <TransactionRow transaction={item} aside={item.reference} />}
      header={header}
      otherHeight={props.otherHeight}
      empty={empty}
    />
  );
}
