import { useNavigation } from '@react-navigation/native';
import type { Prices } from '../../../domain/fees/prices';
import { formatPrice } from '../../../domain/money/format';
import { useDepositForm } from '../../hooks/useDepositForm';
import { Screen } from '../common';
import { SendButton } from '../instructions/SendButton';
import { AmountField, Button, DetailCard } from '../ui';
import { ChequeSide } from './ChequeSide';

interface DepositFormProps {
  title: string;
  accountId: string;
  prices: Prices;
}

export function DepositForm({ title, accountId, prices }: DepositFormProps) {
  const navigation = useNavigation();
  const form = useDepositForm(accountId, prices);
  const { deposit, leftTodayPence } = form;
  const { isBusy } = deposit;

  return (
    <Screen
      title={title}
      footer={<SendButton instruction={deposit} label="Deposit cheque" onPress={form.submit} />}
    >
      <AmountField {...form.amount} label="Amount" readOnly={isBusy} />
      {form.isOverLimit && (
        <Button
          label="Find a branch"
          icon="place"
          kind="outline"
          onPress={() => navigation.navigate('BranchFinder')}
        />
      )}
      <DetailCard
        details={{
          'Charge when it clears': formatPrice(prices.chequeChargePence),
          'Largest cheque': formatPrice(prices.chequeLimitPence),
          'Daily limit': formatPrice(prices.dailyChequeLimitPence),
          'Left today': leftTodayPence !== null && formatPrice(leftTodayPence),
          'Last updated': form.lastUpdated,
        }}
      />
      <ChequeSide side="front" showsErrors={form.showsErrors} disabled={isBusy} />
      <ChequeSide side="back" showsErrors={form.showsErrors} disabled={isBusy} />
      <Button
        label="See your cheques"
        kind="link"
        onPress={() => navigation.navigate('Cheques', undefined, { pop: true })}
      />
    </Screen>
  );
}
