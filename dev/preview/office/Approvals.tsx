import lowerCase from 'lodash-es/lowerCase';
import upperFirst from 'lodash-es/upperFirst';
import { formatPence } from '../../../domain/money/format';
import type { Approval } from '../../../domain/staff/approvals';
import { firstNameOf } from '../../../domain/text/words';
import { formatMoment } from '../../../domain/time/format';
import { SECOND_AGENT } from '../../logins';
import { ActionForm } from './ActionForm';
import { Input } from './inputs';
import { asSecondAgent, useAgentRead } from './server';

const APPROVER = firstNameOf(SECOND_AGENT.fullName);

const inWords = (name: string) => upperFirst(lowerCase(name));

const titleOf = ({ call, customers }: Approval) =>
  [inWords(call), ...customers.map(({ name }) => name)].join(' · ');

function Request({ request }: { request: Approval }) {
  const { number: approvalNumber, amountPence, requestedBy, requestedAt } = request;
  const details = Object.entries(JSON.parse(request.input) as object).filter(
    ([field]) => !/(^id|Id|Pence)$/.test(field),
  );
  return (
    <ActionForm
      title={titleOf(request)}
      actions={{
        [`Approve as ${APPROVER}`]: () => asSecondAgent('approveCall', { approvalNumber }),
        [`Decline as ${APPROVER}`]: ({ text }) =>
          asSecondAgent('declineCall', { approvalNumber, reason: text('reason') }),
      }}
    >
      <small>
        Asked by {requestedBy.name}, {formatMoment(requestedAt)}
      </small>
      {amountPence !== null && <strong>{formatPence(amountPence)}</strong>}
      {details.map(([field, value]) => (
        <p key={field}>
          {inWords(field)}: {typeof value === 'string' ? value : JSON.stringify(value)}
        </p>
      ))}
      <Input label="Why, if you decline" name="reason" />
    </ActionForm>
  );
}

/** The calls that wait for the second agent, or else what became of the latest. */
export function Approvals() {
  const requests = useAgentRead('listApprovals', { show: 'all' }).data?.items ?? [];
  const waiting = requests.filter(({ status }) => status === 'waiting');
  const decided = requests.find(({ status }) => status !== 'waiting');
  if (requests.length === 0) return null;
  return (
    <section aria-label="Approvals">
      <h2>Approvals</h2>
      {waiting.length > 0 && (
        <div className="cards">
          {waiting.map(request => (
            <Request key={request.number} request={request} />
          ))}
        </div>
      )}
      {decided && (
        <p>
          {titleOf(decided)}: {decided.status}. {decided.reason}
        </p>
      )}
    </section>
  );
}
