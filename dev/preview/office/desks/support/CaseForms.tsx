import { useState } from 'react';
import * as v from 'valibot';
import { OUTCOME_LABELS, TOPIC_LABELS } from '../../../../../domain/cases/complaints';
import { EXTENDED_DAYS, mayBeExtended } from '../../../../../domain/cases/deadlines';
import {
  type Case,
  type Complaint,
  type Dispute,
  isLate,
  isOpen,
  outcomeSchema,
  STATUS_LABELS,
  topicSchema,
} from '../../../../../domain/cases/model';
import { caseCard, caseTopic } from '../../../../../domain/cases/wording';
import { formatPence } from '../../../../../domain/money/format';
import { formatDate, formatMoment } from '../../../../../domain/time/format';
import { ukDate } from '../../../../../domain/time/ukTime';
import { ActionForm, type Entered } from '../../ActionForm';
import { Input, Select } from '../../inputs';
import { asAgent, useAgentRead } from '../../server';

interface FormProps<Shown> {
  userId: string;
  shown: Shown;
}

const isExtendable = (shown: Case) => mayBeExtended(shown) && !shown.extendedBecause;

const holdingAction = ({ userId, shown }: FormProps<Case>) =>
  isExtendable(shown) && {
    'Send holding reply': ({ text }: Entered) =>
      asAgent('extendCase', { userId, caseId: shown.id, reason: text('delay') }),
  };

const HoldingInput = ({ shown }: { shown: Case }) =>
  isExtendable(shown) && (
    <Input label={`Why we need ${EXTENDED_DAYS} business days`} name="delay" />
  );

function ComplaintForm({ userId, shown }: FormProps<Complaint>) {
  const which = { userId, complaintId: shown.id };
  return (
    <ActionForm
      title={caseCard(shown).title}
      actions={{
        'Start looking into it': () => asAgent('investigateComplaint', which),
        'Correct the topic': ({ text }) =>
          asAgent('correctComplaintTopic', {
            ...which,
            topic: v.parse(topicSchema, text('topic')),
          }),
        ...holdingAction({ userId, shown }),
        'Send final response': ({ text, data }) =>
          asAgent('answerComplaint', {
            ...which,
            outcome: v.parse(outcomeSchema, text('outcome')),
            body: text('body'),
            waivesTimeLimits: data.has('waives'),
          }),
      }}
    >
      <Select label="It is about" name="topic" options={TOPIC_LABELS} defaultValue={shown.topic} />
      <HoldingInput shown={shown} />
      <Select label="Outcome" name="outcome" options={OUTCOME_LABELS} />
      <textarea aria-label="Final response" name="body" rows={3} />
      <Input label="We waive the Ombudsman's time limits" name="waives" type="checkbox" />
      <small>
        The customer's right to go to the Ombudsman, and its leaflet, are added for you.
      </small>
    </ActionForm>
  );
}

function DisputeForm({ userId, shown }: FormProps<Dispute>) {
  const which = { userId, caseId: shown.id };
  const { amountPence, counterparty, postedAt } = shown.entry;
  const decide = (reimbursePence: number, { text }: Entered) =>
    asAgent('decideDispute', { ...which, reimbursePence, reason: text('reason') });
  return (
    <ActionForm
      title={caseCard(shown).title}
      actions={{
        'Start looking into it': () => asAgent('investigateDispute', which),
        ...holdingAction({ userId, shown }),
        Reimburse: entered => decide(entered.pence('amount'), entered),
        'Decide with no money back': entered => decide(0, entered),
      }}
    >
      <p>
        {caseTopic(shown)}: {formatPence(amountPence)}, {counterparty}, {formatMoment(postedAt)}.
      </p>
      <HoldingInput shown={shown} />
      <Input label="Amount to pay back" name="amount" defaultValue={formatPence(amountPence)} />
      <textarea
        aria-label="Why we decided so"
        placeholder="Why we decided so"
        name="reason"
        rows={3}
      />
      <small>Unless it is paid in full, the way to complain is added for you.</small>
    </ActionForm>
  );
}

/** A customer's cases, newest first, with a form for each that is open. */
export function CaseForms({ userId }: { userId: string }) {
  const [cursor, setCursor] = useState<string>();
  const { data, error } = useAgentRead('listCustomerCases', { userId, cursor });
  const next = data?.next;
  return (
    <>
      <section aria-label="Cases">
        <h2>Cases</h2>
        {error && <p role="alert">{error.message}</p>}
        {data?.items.length === 0 && <p>None.</p>}
        {data?.items.map(shown => (
          <small key={shown.id}>
            {isLate(shown, ukDate(data.serverTime)) && <mark>Late</mark>} {shown.reference},{' '}
            {caseTopic(shown)}. {STATUS_LABELS[shown.status]}.
            {isOpen(shown) && ` Answer by ${formatDate(shown.dueOn)}.`}
            {shown.kind === 'dispute' &&
              shown.decision &&
              ` Paid back ${formatPence(shown.decision.reimbursedPence)}.`}
          </small>
        ))}
        {next && <button onClick={() => setCursor(next)}>Earlier cases</button>}
        {cursor && <button onClick={() => setCursor(undefined)}>Latest cases</button>}
      </section>
      {data?.items
        .filter(isOpen)
        .map(shown =>
          shown.kind === 'complaint' ? (
            <ComplaintForm key={shown.id} userId={userId} shown={shown} />
          ) : (
            <DisputeForm key={shown.id} userId={userId} shown={shown} />
          ),
        )}
    </>
  );
}
