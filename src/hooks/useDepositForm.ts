import { useState } from 'react';
import * as v from 'valibot';
import { chequeAllowance, chequeRefusal } from '../../domain/cheques/limits';
import { payerName } from '../../domain/cheques/model';
import { positivePence, typedPounds } from '../../domain/core/fields';
import type { Prices } from '../../domain/fees/prices';
import { useAppDispatch } from '../store';
import { chequeDrafted, type Side } from '../store/chequeSlice';
import { useChequeDraft, useChequeUsage } from './useCheques';
import { useInstructionForm } from './useInstructions';
import { useLastUpdated } from './useLastUpdated';
import { usePriceList } from './usePrices';
import { alongWith } from './useRead';

export type DepositPart = 'amount' | 'payer' | Side;

const amountSchema = v.pipe(typedPounds, positivePence);

/** The deposit form, kept in the store so that it outlasts a restart. A limit shows as it is passed. */
export function useDepositForm(accountId: string, prices: Prices) {
  const dispatch = useAppDispatch();
  const { amount, payerName: typedPayer, front, back } = useChequeDraft();
  const usage = useChequeUsage(accountId);
  const depositedPence = usage.data?.depositedTodayPence;
  const lastUpdated = useLastUpdated(alongWith(usage, usePriceList()));
  const deposit = useInstructionForm('cheque', chequeId => ['Cheque', { chequeId }]);
  const [wasSubmitted, setWasSubmitted] = useState(false);

  const parsed = v.safeParse(amountSchema, amount);
  const payer = v.safeParse(payerName, typedPayer);
  const refusal = parsed.success ? chequeRefusal(parsed.output, prices, depositedPence ?? 0) : null;
  const { isBusy } = deposit;
  // The limit is not shown while sending, because the day's total can include this cheque before
  // its answer arrives.
  const isOverLimit = !isBusy && refusal?.code === 'over_limit';
  const showsErrors = wasSubmitted && !isBusy;

  return {
    deposit,
    isOverLimit,
    lastUpdated,
    showsErrors,
    leftTodayPence: depositedPence === undefined ? null : chequeAllowance(prices, depositedPence),
    amount: {
      value: amount,
      onChange: (typed: string) => dispatch(chequeDrafted({ amount: typed })),
      error: isOverLimit || showsErrors ? (refusal ?? parsed.issues?.[0])?.message : undefined,
    },
    payer: {
      value: typedPayer,
      onChange: (typed: string) => dispatch(chequeDrafted({ payerName: typed })),
      error: showsErrors ? payer.issues?.[0].message : undefined,
    },
    /** If the deposit can't be sent, `onFault` is given the first part that says why. */
    submit(onFault: (part: DepositPart) => void) {
      setWasSubmitted(true);
      if (!parsed.success || refusal) return onFault('amount');
      if (!payer.success) return onFault('payer');
      if (!front || !back) return onFault(front ? 'back' : 'front');
      deposit.send({
        accountId,
        amountPence: parsed.output,
        payerName: payer.output,
        shownChargePence: prices.chequeChargePence,
        front,
        back,
      });
    },
  };
}
