import { useRef } from 'react';
import { isRefusal } from '../../../../domain/core/refusal';
import { ActionForm, type Entered } from '../ActionForm';
import { AccountSelect, Input, Select } from '../inputs';
import { asAgent } from '../server';

/** `branchNames` is by id. */
export function CounterForm({ branchNames }: { branchNames: Record<string, string> }) {
  // The key is kept until the bank answers, so pressing again after a lost answer credits once.
  const key = useRef(crypto.randomUUID());

  const credit = (kind: 'cash' | 'cheque') => async (entered: Entered) => {
    try {
      await asAgent('creditCounterDeposit', {
        kind,
        idempotencyKey: key.current,
        accountId: entered.text('accountId'),
        branchId: entered.text('branchId'),
        amountPence: entered.pence('amount'),
        ...(entered.text('payerName') && { payerName: entered.text('payerName') }),
      });
      key.current = crypto.randomUUID();
    } catch (error) {
      if (isRefusal(error)) key.current = crypto.randomUUID();
      throw error;
    }
  };

  return (
    <ActionForm
      title="Paid in at a counter"
      actions={{ 'Credit the cash': credit('cash'), 'Take the cheque': credit('cheque') }}
    >
      <AccountSelect />
      <Select label="Paid in at" name="branchId" options={branchNames} />
      <Input label="Amount paid in" name="amount" required />
      <Input label="Who a cheque is from" name="payerName" />
    </ActionForm>
  );
}
