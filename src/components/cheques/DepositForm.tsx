import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { DAYS_TO_CLEAR } from '../../../domain/cheques/model';
import type { Prices } from '../../../domain/fees/prices';
import { formatPrice } from '../../../domain/money/format';
import { type DepositPart, useDepositForm } from '../../hooks/useDepositForm';
import { useScrollToPart } from '../../hooks/useScrollToPart';
import { useTheme } from '../../theme';
import { Screen } from '../common';
import { SendButton } from '../instructions/SendButton';
import { AmountField, Button, DetailCard, TextField } from '../ui';
import { ChequeSide } from './ChequeSide';

interface DepositFormProps {
  title: string;
  accountId: string;
  prices: Prices;
}

export function DepositForm({ title, accountId, prices }: DepositFormProps) {
  const navigation = useNavigation();
  const { tw } = useTheme();
  const form = useDepositForm(accountId, prices);
  const { deposit, leftTodayPence } = form;
  const { isBusy } = deposit;
  const { scrollRef, formRef, refOf, scrollTo } = useScrollToPart<DepositPart>();

  return (
    <Screen
      title={title}
      scrollRef={scrollRef}
      footer={
        <SendButton
          instruction={deposit}
          label="Deposit cheque"
          onPress={() => form.submit(scrollTo)}
        />
      }
    >
      <View ref={formRef} collapsable={false} style={tw`gap-3`}>
        <View ref={refOf('amount')} collapsable={false}>
          <AmountField {...form.amount} label="Amount" readOnly={isBusy} />
        </View>
        {form.isOverLimit && (
          <Button
            label="Find a branch"
            icon="place"
            kind="outline"
            onPress={() => navigation.navigate('BranchFinder')}
          />
        )}
        <View ref={refOf('payer')} collapsable={false}>
          <TextField
            {...form.payer}
            label="Who is it from?"
            autoComplete="off"
            autoCapitalize="words"
            readOnly={isBusy}
          />
        </View>
        <DetailCard
          details={{
            'Should clear in': `${DAYS_TO_CLEAR} working days`,
            'Charge when it clears': formatPrice(prices.chequeChargePence),
            'Largest cheque': formatPrice(prices.chequeLimitPence),
            'Daily limit': formatPrice(prices.dailyChequeLimitPence),
            'Left today': leftTodayPence !== null && formatPrice(leftTodayPence),
            'Last updated': form.lastUpdated,
          }}
        />
        {(['front', 'back'] as const).map(side => (
          <View key={side} ref={refOf(side)} collapsable={false}>
            <ChequeSide side={side} showsErrors={form.showsErrors} disabled={isBusy} />
          </View>
        ))}
        <Button
          label="See your cheques"
          kind="link"
          onPress={() => navigation.navigate('Cheques', undefined, { pop: true })}
        />
      </View>
    </Screen>
  );
}
