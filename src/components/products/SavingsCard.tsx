import { formatSortCode } from '../../../domain/accounts/model';
import type { Savings } from '../../../domain/home/calls';
import { formatPence } from '../../../domain/money/format';
import { Card, Detail, Text } from '../ui';
import { SavingsRates } from './SavingsRates';

export const SavingsCard = ({ savings: { account, bankRateBps } }: { savings: Savings }) => (
  <Card lead classes="gap-1">
    <Text variant="small" color="secondary" selectable>
      Savings · {formatSortCode(account.sortCode)} · {account.accountNumber}
    </Text>
    <Text variant="display">{formatPence(account.balancePence)}</Text>
    <Detail label="Available" value={formatPence(account.availablePence)} />
    <SavingsRates savingsRateBps={account.interestRateBps ?? 0} bankRateBps={bankRateBps} />
  </Card>
);
