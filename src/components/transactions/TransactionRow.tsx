import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { formatClearingDay } from '../../../domain/cheques/model';
import type { Transaction } from '../../../domain/transactions/model';
import { Row } from '../ui';
import { transactionLook } from './transactionLook';

interface TransactionRowProps {
  transaction: Transaction;
  /** Follows the category: a date where there are no date headings, or else the reference. */
  aside: string;
  opens?: 'Transaction' | 'ReportProblem';
}

export const TransactionRow = memo(function TransactionRow({
  transaction,
  aside,
  opens = 'Transaction',
}: TransactionRowProps) {
  const navigation = useNavigation();
  const { category, status, amount, amountColor } = transactionLook(transaction);
  const clearsOn = transaction.status === 'pending' && transaction.clearsOn;
  return (
    <Row
      emblem={category}
      title={transaction.counterparty}
      subtitle={
        clearsOn
          ? `cheque clears by ${formatClearingDay(clearsOn)}`
          : [category.label, aside].filter(Boolean).join(' · ')
      }
      status={transaction.status === 'posted' ? undefined : status}
      figure={amount}
      figureColor={amountColor}
      onPress={() => navigation.navigate(opens, { transactionId: transaction.id })}
    />
  );
});
