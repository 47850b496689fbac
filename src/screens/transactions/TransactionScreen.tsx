import { formatPence } from '../../../domain/money/format';
import { fromAbroadDetails } from '../../../domain/payments/wording';
import { formatDate, formatMoment, formatPeriod } from '../../../domain/time/format';
import { ukDate } from '../../../domain/time/ukTime';
import { formatKg } from '../../../domain/transactions/carbon';
import type { Transaction } from '../../../domain/transactions/model';
import { Loaded, Receipt, Screen } from '../../components/common';
import { FeeExplanation } from '../../components/fees/FeeExplanation';
import { AskAbout } from '../../components/support/AskAbout';
import { TransactionActions } from '../../components/transactions/TransactionActions';
import { transactionLook } from '../../components/transactions/transactionLook';
import { DetailCard } from '../../components/ui';
import { useTransaction } from '../../hooks/useTransactions';
import type { ScreenProps } from '../../types/navigation';

function Particulars({ transaction }: { transaction: Transaction }) {
  const { category, ...look } = transactionLook(transaction);
  const { period, balanceAfterPence, carbonKg, status } = transaction;
  return (
    <>
      <Receipt emblem={category} title={transaction.counterparty} {...look} />
      <DetailCard
        details={{
          Covers: period && formatPeriod(period),
          Reference: !period && transaction.reference,
          ...(transaction.fromAbroad && fromAbroadDetails(transaction.fromAbroad)),
          When: formatMoment(transaction.postedAt),
          Category: category.label,
          'Carbon estimate': !!carbonKg && status !== 'failed' && `${formatKg(carbonKg)} CO₂e`,
          'Balance after': balanceAfterPence !== null && formatPence(balanceAfterPence),
        }}
      />
      <FeeExplanation transaction={transaction} />
      <TransactionActions transaction={transaction} />
    </>
  );
}

const AskAboutTransaction = ({ transaction }: { transaction: Transaction }) => (
  <AskAbout
    kind="transaction"
    id={transaction.id}
    title={transaction.counterparty}
    subtitle={`${transactionLook(transaction).amount} · ${formatDate(ukDate(transaction.postedAt))}`}
  />
);

export function TransactionScreen({ route }: ScreenProps<'Transaction'>) {
  const reading = useTransaction(route.params.transactionId);
  return (
    <Screen
      title="Transaction"
      footer={reading.data && <AskAboutTransaction transaction={reading.data} />}
    >
      <Loaded reading={reading} what="this transaction">
        {transaction => <Particulars transaction={transaction} />}
      </Loaded>
    </Screen>
  );
}
