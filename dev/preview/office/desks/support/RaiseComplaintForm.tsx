import * as v from 'valibot';
import { TOPIC_LABELS } from '../../../../../domain/cases/complaints';
import { topicSchema } from '../../../../../domain/cases/model';
import type { Output } from '../../../../../domain/contract';
import type { SupportMessage } from '../../../../../domain/support/messages';
import { cutText } from '../../../../../domain/text/characters';
import { ActionForm, type Entered } from '../../ActionForm';
import { Select } from '../../inputs';
import { asAgent } from '../../server';

/** For a `Select`: the customer's own messages, newest first. */
export const messageOptions = (messages: SupportMessage[]) =>
  Object.fromEntries(
    messages
      .filter(({ fromAgent }) => !fromAgent)
      .reverse()
      .map(({ id, seq, body }) => [id, `${seq}. ${cutText(body, 40)}`]),
  );

export function RaiseComplaintForm({ userId, messages }: Output<'getSupportCase'>) {
  const raise = ({ text }: Entered) =>
    asAgent('raiseComplaint', {
      userId,
      messageId: text('messageId'),
      topic: v.parse(topicSchema, text('topic')),
    });

  return (
    <ActionForm title="Turn a message into a complaint" actions={{ 'Record complaint': raise }}>
      <Select label="Message" name="messageId" options={messageOptions(messages)} />
      <Select label="Topic" name="topic" options={TOPIC_LABELS} />
    </ActionForm>
  );
}
