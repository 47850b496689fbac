import { useState } from 'react';
import { MOST_FEES_WAIVED } from '../../../../domain/fees/billing';
import { formatPence } from '../../../../domain/money/format';
import { formatDate } from '../../../../domain/time/format';
import { ActionForm, type Entered } from '../ActionForm';
import { AccountSelect, Input, Select } from '../inputs';
import { asAgent, useAgentRead, useOverview } from '../server';
import { PriceForm } from './PriceForm';

const Reason = () => <Input label="Reason" name="reason" required />;

function RefundForm({ accountId }: { accountId: string }) {
  const entries = useAgentRead('listCustomerCharges', { accountId }).data?.items ?? [];
  const charges = entries
    .filter(({ leg }) => leg === 'charge')
    .map(fee => [fee.id, `${formatPence(fee.amountPence)} ${fee.counterparty}, ${fee.reference}`]);
  const refund = ({ text }: Entered) =>
    asAgent('refundFee', { transactionId: text('fee'), reason: text('reason') });
  return (
    <ActionForm title="Refund a fee" actions={{ Refund: refund }}>
      <Select label="Fee" name="fee" required options={Object.fromEntries(charges)} />
      <Reason />
    </ActionForm>
  );
}

export function AccountActions({ accountId }: { accountId: string }) {
  const about = ({ text }: Entered) => ({ accountId, reason: text('reason') });

  async function waive(entered: Entered) {
    const count = Number(entered.text('count'));
    const { waivedThrough } = await asAgent('waiveFees', {
      ...about(entered),
      count,
      explanation: entered.text('explanation'),
    });
    return `Waived up to ${formatDate(waivedThrough)}.`;
  }

  return (
    <>
      <RefundForm accountId={accountId} />
      <ActionForm title="Waive coming fees" actions={{ Waive: waive }}>
        <Input
          label="How many, from the next"
          name="count"
          type="number"
          min={1}
          max={MOST_FEES_WAIVED}
          defaultValue={1}
        />
        <Input label="What the customer is told" name="explanation" />
        <Reason />
      </ActionForm>
      <ActionForm
        title="Change the status"
        actions={{
          Freeze: entered => asAgent('freezeAccount', about(entered)),
          Unfreeze: entered => asAgent('unfreezeAccount', about(entered)),
          Close: entered => asAgent('closeAccount', about(entered)),
        }}
      >
        <small>Close only at the customer's request. Otherwise give notice, under Closing.</small>
        <Reason />
      </ActionForm>
    </>
  );
}

export function FeeDesk() {
  const accounts = useOverview()?.accounts ?? [];
  const [chosenId, setChosenId] = useState<string>();
  const account = accounts.find(({ id }) => id === chosenId) ?? accounts[0];
  return (
    <>
      {account && (
        <>
          <section>
            <h2>Customer</h2>
            <AccountSelect value={account.id} onChange={event => setChosenId(event.target.value)} />
            <p>
              The account is {account.status}, with {formatPence(account.balancePence)}.
            </p>
            {account.feeFreeUntil && <p>Fee-free until {formatDate(account.feeFreeUntil)}.</p>}
            {account.nextFeeOn && <p>Next fee date {formatDate(account.nextFeeOn)}.</p>}
            {account.waivedThrough && (
              <p>Fees are waived up to {formatDate(account.waivedThrough)}.</p>
            )}
          </section>
          <AccountActions key={account.id} accountId={account.id} />
        </>
      )}
      <PriceForm />
    </>
  );
}
