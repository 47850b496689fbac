import * as v from 'valibot';
import { positivePence, typedPounds } from '../../../domain/core/fields';
import { formatPence } from '../../../domain/money/format';
import { LONGEST_REFERENCE, purpose, PURPOSES, reference } from '../../../domain/payments/fields';
import type { Payment } from '../../../domain/payments/model';
import { payeeLine, PURPOSE_LABELS } from '../../../domain/payments/wording';
import { Screen } from '../../components/common';
import { Funds } from '../../components/payments/Funds';
import { OnlineAction } from '../../components/payments/OnlineAction';
import { NAME_CHECKS, PAYEE_EMBLEMS } from '../../components/payments/paymentLook';
import { AmountField, Dropdown, Row, TextField } from '../../components/ui';
import { useForm } from '../../hooks/useForm';
import {
  useIsSendingPayment,
  useQuoteInternational,
  useReviewPayment,
} from '../../hooks/usePayments';
import type { ScreenProps } from '../../types/navigation';

const PURPOSE_OPTIONS = PURPOSES.map(value => ({ value, label: PURPOSE_LABELS[value] }));

const valuesOf = (again?: Payment) => ({
  amountPence: again ? formatPence(again.amountPence).replace('£', '') : '',
  reference: again?.reference ?? '',
  purpose: again?.purpose ?? '',
});

const schemaFor = (isAbroad: boolean) =>
  v.object({
    amountPence: v.pipe(typedPounds, positivePence),
    reference,
    purpose: isAbroad ? purpose : v.literal(''),
  });

export function PayAmountScreen({ navigation, route }: ScreenProps<'PayAmount'>) {
  const { accountId, payee, again } = route.params;
  const isAbroad = payee.kind === 'international';
  const review = useReviewPayment();
  const quote = useQuoteInternational();
  // Someone who comes back here from a slow confirmation waits for its receipt, so can't pay twice.
  const isSending = useIsSendingPayment();
  const form = useForm({
    schema: schemaFor(isAbroad),
    initialValues: valuesOf(again),
    onSubmit({ purpose, ...entered }) {
      const instruction = { ...entered, accountId, payeeId: payee.id };
      const onSuccess = (payment: Payment) => navigation.navigate('ReviewPayment', { payment });
      return purpose
        ? quote.mutateAsync({ ...instruction, purpose }, { onSuccess })
        : review.mutateAsync(instruction, { onSuccess });
    },
  });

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
        title={payee.name}
        subtitle={payeeLine(payee)}
        status={isAbroad ? undefined : NAME_CHECKS[payee.nameCheck]}
      />
      <AmountField
        {...form.field('amountPence')}
        label="Amount"
        hint={isAbroad ? 'In pounds, before our fee' : undefined}
      />
      {isAbroad && (
        <Dropdown {...form.field('purpose')} label="Purpose" options={PURPOSE_OPTIONS} />
      )}
      <TextField
        {...form.field('reference')}
        label="Reference"
        hint={`Optional. The payee sees it. Up to ${LONGEST_REFERENCE} characters.`}
        autoComplete="off"
        autoCorrect={false}
      />
      <Funds accountId={accountId} />
    </Screen>
  );
}
