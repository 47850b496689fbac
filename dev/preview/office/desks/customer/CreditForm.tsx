import { Fragment, useState } from 'react';
import * as v from 'valibot';
import { isRefusal } from '../../../../../domain/core/refusal';
import { creditKindSchema } from '../../../../../domain/customers/calls';
import { ActionForm, type Entered } from '../../ActionForm';
import { Input, Select } from '../../inputs';
import { asAgent } from '../../server';

const KINDS = { goodwill: 'Goodwill', redress: 'Redress, for a loss that we caused' };

export function CreditForm({ accountId }: { accountId: string }) {
  // The id is kept until the bank has the credit, so that trying again can't pay twice.
  const [id, setId] = useState(() => crypto.randomUUID());
  const startAnother = () => setId(crypto.randomUUID());

  const pay = async ({ text, pence }: Entered) =>
    asAgent('creditCustomer', {
      id,
      accountId,
      kind: v.parse(creditKindSchema, text('kind')),
      amountPence: pence('amount'),
      reference: text('reference'),
      reason: text('reason'),
    }).then(startAnother, (error: unknown) => {
      if (isRefusal(error, 'needs_approval')) startAnother();
      throw error;
    });

  return (
    <ActionForm title="Goodwill or redress" actions={{ 'Pay the customer': pay }}>
      <Fragment key={id}>
        <Select label="Kind" name="kind" options={KINDS} />
        <Input label="Amount" name="amount" required />
        <Input label="What it is for, which they see" name="reference" required />
        <Input label="Reason, which they don't" name="reason" required />
      </Fragment>
    </ActionForm>
  );
}
