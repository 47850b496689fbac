import noop from 'lodash-es/noop';
import { useState } from 'react';
import * as v from 'valibot';
import { chequeAllowance, chequeRefusal } from '../../domain/cheques/limits';
import type { ChequeDeposit } from '../../domain/cheques/model';
import { positivePence, typedPounds } from '../../domain/core/fields';
import type { Prices } from '../../domain/fees/prices';
import { useAppDispatch } from '../store';
import { chequeDrafted } from '../store/chequeSlice';
import { useChequeDraft, useChequeUsage, useDepositCheque, useResendDeposit } from './useCheques';

const amountSchema = v.pipe(typedPounds, positivePence);

/** The deposit form, kept in the store so that it outlasts a restart. A limit shows as it is passed. */
export function useDepositForm(
  accountId: string,
  prices: Prices,
  onSuccess: (cheque: ChequeDeposit) => void,
) {
  const dispatch = useAppDispatch();
  const { amount, front, back, unanswered } = useChequeDraft();
  const depositedPence = useChequeUsage(accountId).data?.depositedTodayPence;
  const deposit = useDepositCheque();
  const resend = useResendDeposit();
  const [wasSubmitted, setWasSubmitted] = useState(false);

  const parsed = v.safeParse(amountSchema, amount);
  const refusal = parsed.success ? chequeRefusal(parsed.output, prices, depositedPence ?? 0) : null;
  const isBusy = [deposit, resend].some(({ isPending, isSuccess }) => isPending || isSuccess);
  // The day's total can count this cheque a moment before its answer arrives.
  const isOverLimit = !isBusy && refusal?.code === 'over_limit';
  const showsErrors = wasSubmitted && !isBusy;

  return {
    isBusy,
    isOverLimit,
    showsErrors,
    inDoubt: deposit.isPending ? null : unanswered,
    error: isBusy ? null : (resend.error ?? deposit.error),
    leftTodayPence: depositedPence === undefined ? null : chequeAllowance(prices, depositedPence),
    amount: {
      value: amount,
      onChange: (typed: string) => dispatch(chequeDrafted({ amount: typed })),
      error: isOverLimit || showsErrors ? (refusal ?? parsed.issues?.[0])?.message : undefined,
    },
    submit() {
      resend.reset();
      setWasSubmitted(true);
      if (unanswered) return resend.mutateAsync(unanswered).then(onSuccess, noop);
      if (!parsed.success || refusal || !front || !back) return;
      const shownChargePence = prices.chequeChargePence;
      deposit
        .mutateAsync({ accountId, amountPence: parsed.output, shownChargePence, front, back })
        .then(onSuccess, noop);
    },
  };
}
