import * as v from 'valibot';
import { TOPIC_LABELS } from '../../../../../domain/cases/complaints';
import { topicSchema } from '../../../../../domain/cases/model';
import type { Output } from '../../../../../domain/contract';
import { cutText } from '../../../../../domain/text/characters';
import { ActionForm, type Entered } from '../../ActionForm';
import { Select } from '../../inputs';
import { asAgent } from '../../server';

export function RaiseComplaintForm({ userId, messages }: Output<'getSupportCase'>) {
  const fromCustomer = messages.filter(({ fromAgent }) => !fromAgent).reverse();
  const raise = ({ text }: Entered) =>
    asAgent('raiseComplaint', {
      userId,
      messageId: text('messageId'),
      topic: v.parse(topicSchema, text('topic')),
    });

  return (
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
  );
}
