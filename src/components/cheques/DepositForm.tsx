import { CommonActions, useNavigation } from '@react-navigation/native';
import type { Prices } from '../../../domain/fees/prices';
import { formatPence, formatPrice } from '../../../domain/money/format';
import { useDepositForm } from '../../hooks/useDepositForm';
import { Placeholder, Screen } from '../common';
import { OnlineAction } from '../payments/OnlineAction';
import { AmountField, Button, DetailCard } from '../ui';
import { ChequeSide } from './ChequeSide';

interface DepositFormProps {
  title: string;
  accountId: string;
  prices: Prices;
}

export function DepositForm({ title, accountId, prices }: DepositFormProps) {
  const navigation = useNavigation();
  // By the time that the bank answers, the form may be covered, closed or opened again.
  const form = useDepositForm(accountId, prices, ({ id }) =>
    navigation.dispatch(({ routes }) =>
      CommonActions.reset({
        routes: routes.map(({ name, key, params }) =>
          name === 'DepositCheque'
            ? { name: 'Cheque', params: { chequeId: id } }
            : { name, key, params },
        ),
      }),
    ),
  );
  const { inDoubt, isBusy, leftTodayPence } = form;

  return (
    <Screen
      title={title}
      footer={
        <OnlineAction
          label={inDoubt ? 'Try again' : 'Deposit cheque'}
          error={form.error}
          busy={isBusy}
          onPress={form.submit}
        />
      }
    >
      {inDoubt ? (
        <Placeholder
          icon="sync-problem"
          tone="amber"
          title="We may already have this cheque"
          text={`We lost the connection as you sent your cheque for ${formatPence(inDoubt.amountPence)}. Try again: it can't be paid in twice.`}
        />
      ) : (
        <>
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
            }}
          />
          <ChequeSide side="front" isDue={form.showsErrors} disabled={isBusy} />
          <ChequeSide side="back" isDue={form.showsErrors} disabled={isBusy} />
          <Button
            label="See your cheques"
            kind="link"
            onPress={() => navigation.navigate('Cheques', undefined, { pop: true })}
          />
        </>
      )}
    </Screen>
  );
}
