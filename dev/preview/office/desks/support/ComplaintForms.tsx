import * as v from 'valibot';
import type { Output } from '../../../../../domain/contract';
import {
  OUTCOME_LABELS,
  outcomeSchema,
  STATUS_LABELS,
  TOPIC_LABELS,
  topicSchema,
} from '../../../../../domain/support/complaints';
import { cutText } from '../../../../../domain/text/characters';
import { formatDate } from '../../../../../domain/time/format';
import { ActionForm, type Entered } from '../../ActionForm';
import { Select } from '../../inputs';
import { asAgent } from '../../server';

export function ComplaintForms({ userId, messages, openComplaints }: Output<'getSupportCase'>) {
  const fromCustomer = messages.filter(({ fromAgent }) => !fromAgent).reverse();
  const raise = ({ text }: Entered) =>
    asAgent('raiseComplaint', {
      userId,
      messageId: text('messageId'),
      topic: v.parse(topicSchema, text('topic')),
    });
  const answer = (complaintId: string, { text }: Entered) =>
    asAgent('answerComplaint', {
      userId,
      complaintId,
      outcome: v.parse(outcomeSchema, text('outcome')),
      body: text('body'),
    });

  return (
    <>
      {openComplaints.map(({ id, reference, dueOn, status }) => (
        <ActionForm
          key={id}
          title={`Complaint ${reference}`}
          actions={{
            'Start looking into it': () =>
              asAgent('investigateComplaint', { userId, complaintId: id }),
            'Send final response': entered => answer(id, entered),
          }}
        >
          <p>
            {STATUS_LABELS[status]}. Answer by {formatDate(dueOn)}.
          </p>
          <Select label="Outcome" name="outcome" options={OUTCOME_LABELS} />
          <textarea aria-label="Final response" name="body" rows={3} />
          <small>The customer's right to go to the Ombudsman is added for you.</small>
        </ActionForm>
      ))}
      <ActionForm title="Turn a message into a complaint" actions={{ 'Record complaint': raise }}>
        <Select
          label="Message"
          name="messageId"
          options={Object.fromEntries(
            fromCustomer.map(({ id, seq, body }) => [id, `${seq}. ${cutText(body, 40)}`]),
          )}
        />
        <Select label="Topic" name="topic" options={TOPIC_LABELS} />
      </ActionForm>
    </>
  );
}
