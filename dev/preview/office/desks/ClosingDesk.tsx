import type { Wait } from '../../../../domain/accounts/closing';
import { formatSortCode } from '../../../../domain/accounts/model';
import {
  CLOSING_NOTICE_DAYS,
  NOTICE_EXCEPTIONS,
  type NoticeException,
} from '../../../../domain/closing/rules';
import { formatPence } from '../../../../domain/money/format';
import { formatDate } from '../../../../domain/time/format';
import { OWN_ACCOUNTS } from '../../../otherBanks';
import { ActionForm, type Entered } from '../ActionForm';
import { AccountSelect, Input, Select } from '../inputs';
import { asAgent, useAgentRead } from '../server';

const WAITS: Record<Wait, string> = {
  freeze: 'a freeze to end',
  payOut: 'its pay-out to arrive',
  pending: 'a payment or cheque',
  debt: 'its debt to be paid or written off',
  stop: 'a stop to be lifted',
  destination: 'the customer to say where the money goes',
  release: 'its balance to be released',
  allowance: "tomorrow's allowance",
  dispute: 'a reported problem to be decided',
};

const Reason = () => <Input label="Reason" name="reason" required />;

const about = ({ text }: Entered) => ({ accountId: text('accountId'), reason: text('reason') });

const release = (entered: Entered) => asAgent('releaseClosingBalance', about(entered));

async function writeOff(entered: Entered) {
  const { writtenOffPence, closesOn } = await asAgent('writeOffAccount', about(entered));
  return `${formatPence(writtenOffPence)} is written off. It closes on ${formatDate(closesOn)}.`;
}

async function giveNotice(entered: Entered) {
  const { closesOn } = await asAgent('giveClosingNotice', {
    ...about(entered),
    explanation: entered.text('explanation'),
    exception: (entered.text('exception') as NoticeException) || undefined,
  });
  return `It closes on ${formatDate(closesOn)}.`;
}

function Queue({ queue, title }: { queue: 'closing' | 'abandoned'; title: string }) {
  const accounts = useAgentRead('listAccountQueue', { queue }).data?.items ?? [];
  return accounts.map(({ id, businessName, kind, balancePence, closing }) => {
    const actions = {
      ...(closing?.waitingFor === 'release' && { Release: release }),
      ...(balancePence < 0 && { 'Write off': writeOff }),
    };
    return (
      <ActionForm key={id} title={`${title}: ${businessName}`} actions={actions}>
        <input type="hidden" name="accountId" value={id} />
        <p>
          The {kind} account holds {formatPence(balancePence)}.
          {closing?.waitingFor && ` It is waiting for ${WAITS[closing.waitingFor]}.`}
        </p>
        {Object.keys(actions).length > 0 && <Reason />}
      </ActionForm>
    );
  });
}

/** Without an `accountId`, the agent picks the account. */
export const NoticeForm = ({ accountId }: { accountId?: string }) => (
  <ActionForm
    title="The bank closes an account"
    actions={{
      'Give notice': giveNotice,
      'Withdraw notice': entered => asAgent('withdrawClosingNotice', about(entered)),
    }}
  >
    <AccountSelect only={accountId} />
    <Input label="What the customer is told" name="explanation" />
    <Select
      label="Exception"
      name="exception"
      options={{ '': `None: give ${CLOSING_NOTICE_DAYS} days' notice`, ...NOTICE_EXCEPTIONS }}
    />
    <Reason />
  </ActionForm>
);

function recordRequest(entered: Entered) {
  const { text } = entered;
  const to = {
    name: text('name'),
    sortCode: text('sortCode'),
    accountNumber: text('accountNumber'),
  };
  const isGiven = Object.values(to).some(Boolean);
  return asAgent('recordClosingRequest', { ...about(entered), ...(isGiven && { to }) });
}

export const ClosingRequestForm = ({ accountId }: { accountId?: string }) => (
  <ActionForm
    title="A customer closes without the app"
    actions={{ 'Record request': recordRequest }}
  >
    <AccountSelect only={accountId} />
    <Input label="Balance goes to (name)" name="name" />
    <Input label="Their sort code" name="sortCode" />
    <Input label="Their 8-digit number" name="accountNumber" />
    <Reason />
  </ActionForm>
);

export const ClosingDesk = () => (
  <>
    <Queue queue="closing" title="Closing" />
    <Queue queue="abandoned" title="Abandoned" />
    <NoticeForm />
    <ClosingRequestForm />
    <section>
      <h2>Customers' accounts at other banks</h2>
      {Object.values(OWN_ACCOUNTS).map(({ name, sortCode, accountNumber }) => (
        <p key={name}>
          {name}: <code>{formatSortCode(sortCode)}</code> <code>{accountNumber}</code>
        </p>
      ))}
    </section>
  </>
);
