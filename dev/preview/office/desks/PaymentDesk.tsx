import { ibanOf } from '../../../../domain/accounts/bankDetails';
import { formatSortCode } from '../../../../domain/accounts/model';
import { formatPence } from '../../../../domain/money/format';
import type { Payment } from '../../../../domain/payments/model';
import { convert } from '../../../../domain/payments/rates';
import { payeeLine } from '../../../../domain/payments/wording';
import { formatMoment } from '../../../../domain/time/format';
import type { NamedAccount, Outcome } from '../../../../functions/src/core/paymentNetwork';
import { OTHER_BANKS, UNUSUAL_ACCOUNTS } from '../../../otherBanks';
import { SAMPLE_RATES } from '../../../seed/rates';
import { ActionForm, type Entered } from '../ActionForm';
import { AccountSelect, Input, Select } from '../inputs';
import { asAgent, control, useAgentRead, useOverview } from '../server';
import { ModulusForm } from './payments/ModulusForm';
import { NetworkQueue } from './payments/NetworkQueue';

const OutcomeForm = ({ payment: { id: paymentId, amountPence, payee } }: { payment: Payment }) => (
  <ActionForm
    title={`${formatPence(amountPence)} to ${payee.name}`}
    actions={{
      Complete: () => control('reportOutcome', { type: 'completed', paymentId }),
      Reject: ({ text }) =>
        control('reportOutcome', { type: 'rejected', paymentId, reason: text('reason') }),
    }}
  >
    <p>{payeeLine(payee)}</p>
    <Input
      label="Reason, if rejected"
      name="reason"
      defaultValue="The account has been closed."
      required
    />
  </ActionForm>
);

function inEuros(amountPence: number) {
  const quote = convert({ rates: SAMPLE_RATES, publishedAt: 0 }, amountPence, 'EUR', 0);
  return { amount: quote.amountReceived, currency: 'EUR', rate: quote.fxRate };
}

const reportLate =
  (type: Outcome['type']) =>
  ({ text }: Entered) =>
    control('reportOutcome', {
      type,
      paymentId: text('paymentId').trim(),
      reason: 'Their bank sent it back.',
    });

const LateOutcomeForm = () => (
  <ActionForm
    title="A second outcome"
    actions={{
      'Report as paid': reportLate('completed'),
      'Report as unpaid': reportLate('rejected'),
    }}
  >
    <Input label="Payment ID, from its receipt" name="paymentId" required />
  </ActionForm>
);

const accountLine = ({ name, sortCode, accountNumber }: NamedAccount) =>
  `${name}, ${formatSortCode(sortCode)}, ${accountNumber}`;

function IncomingForm() {
  const accounts = useOverview()?.accounts ?? [];

  async function send({ text, pence }: Entered) {
    const account = accounts.find(({ id }) => id === text('accountId'));
    if (!account) throw new Error('Choose an account.');
    const amountPence = pence('amount');
    const { wasSentBack } = await control('sendIncoming', {
      ...(text('kind') === 'international'
        ? { kind: 'international', iban: ibanOf(account), original: inEuros(amountPence) }
        : { kind: 'domestic', sortCode: account.sortCode, accountNumber: account.accountNumber }),
      amountPence,
      payerName: text('payer'),
      reference: text('reference'),
    });
    return wasSentBack ? 'Sent back to the payer.' : 'Received.';
  }

  return (
    <ActionForm title="Incoming payment" actions={{ 'Send it in': send }}>
      <AccountSelect />
      <Select label="From" name="kind" options={{ domestic: 'The UK', international: 'Abroad' }} />
      <Input label="Payer" name="payer" defaultValue="Marsh Lane Café" required />
      <Input label="Amount in pounds" name="amount" required />
      <Input label="Reference" name="reference" />
    </ActionForm>
  );
}

function RateForm() {
  const table = useAgentRead('getRates', {}).data;
  if (!table) return null;
  const publish = ({ text }: Entered) =>
    asAgent('publishRates', {
      rates: table.rates.map(each =>
        each.currency === text('currency') ? { ...each, rate: text('rate').trim() } : each,
      ),
    });
  const options = table.rates.map(({ currency, rate }) => [currency, `${currency}, now ${rate}`]);
  return (
    <ActionForm title="Exchange rates" actions={{ Publish: publish }}>
      <p>Published {formatMoment(table.publishedAt)}.</p>
      <Select
        label="Currency"
        name="currency"
        defaultValue="EUR"
        options={Object.fromEntries(options)}
      />
      <Input label="£1 buys" name="rate" required />
    </ActionForm>
  );
}

export function PaymentDesk() {
  const submitted = useAgentRead('listSubmittedPayments', {}).data?.items;
  return (
    <>
      <NetworkQueue />
      {submitted?.map(payment => (
        <OutcomeForm key={payment.id} payment={payment} />
      ))}
      <section>
        <h2>Other banks</h2>
        <p>
          A payment waits here for a minute or two, then completes by itself. These names can be
          checked:
        </p>
        {Object.values(OTHER_BANKS).map(account => (
          <p key={account.name}>{accountLine(account)}</p>
        ))}
        {Object.entries(UNUSUAL_ACCOUNTS).map(([kind, account]) => (
          <p key={kind}>
            {accountLine(account)} ({kind})
          </p>
        ))}
      </section>
      <IncomingForm />
      <LateOutcomeForm />
      <RateForm />
      <ModulusForm />
    </>
  );
}
