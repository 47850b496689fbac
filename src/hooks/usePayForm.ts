import { useEffect, useRef } from 'react';
import * as v from 'valibot';
import { positivePence, typedPounds } from '../../domain/core/fields';
import { formatPence } from '../../domain/money/format';
import { purpose, referenceFor, typedForeign } from '../../domain/payments/fields';
import type { Payee, Payment } from '../../domain/payments/model';
import type { PaymentParams } from '../navigation/routes/paymentRoutes';
import { useForm } from './useForm';
import { usePayee, useQuoteInternational, useReviewPayment } from './usePayments';

/** Which amount the customer fixes: the pounds that are sent, or what the payee receives. */
export type Side = 'sent' | 'received';

const valuesOf = (again?: Payment) => ({
  side: (again?.isReceivedFixed ? 'received' : 'sent') as Side,
  amountPence:
    again && !again.isReceivedFixed ? formatPence(again.amountPence).replace('£', '') : '',
  amountReceived: (again?.isReceivedFixed && again.amountReceived) || '',
  reference: again?.reference ?? '',
  purpose: again?.purpose ?? '',
});

function schemaFor({ kind, currency }: Payee) {
  const rest = {
    reference: referenceFor(kind),
    purpose: kind === 'international' ? purpose : v.literal(''),
  };
  return v.variant('side', [
    v.object({ ...rest, side: v.literal('sent'), amountPence: v.pipe(typedPounds, positivePence) }),
    v.object({
      ...rest,
      side: v.literal('received'),
      amountReceived: typedForeign(currency),
      purpose,
    }),
  ]);
}

/** The amount step's form. It asks for a review, or for a quote if the payee is abroad. */
export function usePayForm(
  { accountId, payee, again }: PaymentParams['PayAmount'],
  onSuccess: (payment: Payment) => void,
) {
  const review = useReviewPayment();
  const quote = useQuoteInternational();
  const hasOwnReference = useRef(again !== undefined);
  const form = useForm({
    schema: schemaFor(payee),
    initialValues: valuesOf(again),
    onSubmit(entered) {
      const to = { accountId, payeeId: payee.id, reference: entered.reference };
      if (entered.side === 'received') {
        const { amountReceived, purpose } = entered;
        return quote.mutateAsync({ ...to, amountReceived, purpose }, { onSuccess });
      }
      const { amountPence, purpose } = entered;
      return purpose
        ? quote.mutateAsync({ ...to, amountPence, purpose }, { onSuccess })
        : review.mutateAsync({ ...to, amountPence }, { onSuccess });
    },
  });

  // The last reference may arrive after the form is drawn, and never replaces one that was typed.
  const field = form.field('reference');
  const lastReference = usePayee(payee.id).data?.lastPayment?.reference;
  const { fill } = form;
  useEffect(() => {
    if (lastReference !== undefined && !hasOwnReference.current) fill('reference', lastReference);
  }, [fill, lastReference]);

  return {
    ...form,
    referenceField: {
      ...field,
      onChange(typed: string) {
        hasOwnReference.current = true;
        field.onChange(typed);
      },
    },
    isLastReference: !!lastReference && lastReference === field.value,
  };
}
