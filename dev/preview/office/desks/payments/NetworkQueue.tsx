import { formatPence } from '../../../../../domain/money/format';
import {
  NETWORK_PROBLEMS,
  type NetworkException,
  type Settlement,
} from '../../../../../domain/payments/exceptions';
import { formatMoment } from '../../../../../domain/time/format';
import { ActionForm, type Entered } from '../../ActionForm';
import { Input } from '../../inputs';
import { asAgent, useAgentRead } from '../../server';

const LABELS: Record<Settlement, string> = {
  apply: 'Apply the later outcome',
  cover: 'Apply it, and cover any shortfall',
  credit: 'Credit it',
  send_back: 'Send it back',
  dismiss: 'Dismiss',
};

function ExceptionForm({ id, problem, event, amountPence, raisedAt }: NetworkException) {
  const { label, settlements } = NETWORK_PROBLEMS[problem];
  const settleBy =
    (settlement: Settlement) =>
    ({ text, pence }: Entered) =>
      asAgent('settleNetworkException', {
        exceptionId: id,
        settlement,
        reason: text('reason'),
        ...(settlement === 'credit' && {
          accountNumber: text('accountNumber'),
          amountPence: pence('amount'),
        }),
      });
  return (
    <ActionForm
      title={label}
      actions={Object.fromEntries(settlements.map(each => [LABELS[each], settleBy(each)]))}
    >
      <p>
        {formatMoment(raisedAt)}
        {amountPence !== null && ` · ${formatPence(amountPence)}`}
      </p>
      <p style={{ overflowWrap: 'anywhere' }}>
        <code>{event}</code>
      </p>
      {settlements.includes('credit') && (
        <>
          <Input label="Account number to credit" name="accountNumber" />
          <Input label="Pounds to credit" name="amount" />
        </>
      )}
      <Input label="What the network confirmed" name="reason" required />
    </ActionForm>
  );
}

export function NetworkQueue() {
  const queue = useAgentRead('listNetworkExceptions', {}).data?.items;
  return queue?.map(exception => <ExceptionForm key={exception.id} {...exception} />);
}
