import { LONGEST_REFERENCE, PURPOSES } from '../../../domain/payments/fields';
import { payeeLine, payeeTitle, PURPOSE_LABELS } from '../../../domain/payments/wording';
import { Screen } from '../../components/common';
import { Funds } from '../../components/payments/Funds';
import { OnlineAction } from '../../components/payments/OnlineAction';
import { NAME_CHECKS, PAYEE_EMBLEMS } from '../../components/payments/paymentLook';
import {
  AmountField,
  Dropdown,
  type Option,
  Pill,
  PillRow,
  Row,
  TextField,
} from '../../components/ui';
import { type Side, usePayForm } from '../../hooks/usePayForm';
import { useIsSendingPayment } from '../../hooks/usePayments';
import { useTheme } from '../../theme';
import type { ScreenProps } from '../../types/navigation';

const PURPOSE_OPTIONS = PURPOSES.map(value => ({ value, label: PURPOSE_LABELS[value] }));

const SIDES: Option<Side>[] = [
  { value: 'sent', label: 'You send' },
  { value: 'received', label: 'They receive' },
];

export function PayAmountScreen({ navigation, route }: ScreenProps<'PayAmount'>) {
  const { accountId, payee } = route.params;
  const { isLargeText } = useTheme();
  const isAbroad = payee.kind === 'international';
  // Someone who comes back here from a slow confirmation waits for its receipt, so can't pay twice.
  const isSending = useIsSendingPayment();
  const form = usePayForm(route.params, payment =>
    navigation.navigate('ReviewPayment', { payment }),
  );
  const side = form.field('side');

  return (
    <Screen
      title="How much?"
      footer={
        <OnlineAction
          label={isAbroad ? 'Get a quote' : 'Review payment'}
          error={form.error}
          busy={form.isSubmitting || isSending}
          onPress={form.submit}
        />
      }
    >
      <Row
        emblem={PAYEE_EMBLEMS[payee.kind]}
        title={payeeTitle(payee)}
        subtitle={payeeLine(payee)}
        status={isAbroad ? undefined : NAME_CHECKS[payee.nameCheck]}
      />
      {payee.currency !== 'GBP' && (
        <PillRow role="radiogroup" label="Which amount to enter">
          {SIDES.map(({ value, label }) => (
            <Pill
              key={value}
              role="radio"
              label={label}
              checked={value === side.value}
              onPress={() => side.onChange(value)}
            />
          ))}
        </PillRow>
      )}
      {side.value === 'sent' ? (
        <AmountField
          {...form.field('amountPence')}
          label="Amount"
          hint={isAbroad ? 'In pounds, before our fee' : undefined}
        />
      ) : (
        <AmountField
          key="received"
          {...form.field('amountReceived')}
          currency={payee.currency}
          label={`Amount in ${payee.currency}`}
          hint="We send exactly this, and show you its cost first"
          // At large text, three letters would leave no room for the figure.
          unit={isLargeText ? undefined : payee.currency}
        />
      )}
      {isAbroad && (
        <Dropdown {...form.field('purpose')} label="Purpose" options={PURPOSE_OPTIONS} />
      )}
      <TextField
        {...form.referenceField}
        label="Reference"
        hint={`${form.isLastReference ? 'The same as last time' : 'Optional'}. The payee sees it. Up to ${LONGEST_REFERENCE} characters.`}
        autoComplete="off"
        autoCorrect={false}
      />
      <Funds accountId={accountId} />
    </Screen>
  );
}
