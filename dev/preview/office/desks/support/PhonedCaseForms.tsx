import { useState } from 'react';
import * as v from 'valibot';
import { TOPIC_LABELS } from '../../../../../domain/cases/complaints';
import { PROBLEM_LABELS, problemsWith } from '../../../../../domain/cases/disputes';
import { type Case, problemSchema, topicSchema } from '../../../../../domain/cases/model';
import { formatPence } from '../../../../../domain/money/format';
import { formatDate, formatMoment } from '../../../../../domain/time/format';
import { ActionForm, type Entered } from '../../ActionForm';
import { Input, Select } from '../../inputs';
import { asAgent, useAgentRead } from '../../server';
import { messageOptions } from './RaiseComplaintForm';

/** The id is kept until the bank has the case, so that trying again can't open a second. */
function useOpening(open: (id: string, entered: Entered) => Promise<Case>) {
  const [id, setId] = useState(() => crypto.randomUUID());
  return async (entered: Entered) => {
    const { reference, dueOn } = await open(id, entered);
    setId(crypto.randomUUID());
    return `Tell them: it is ${reference}, and we will answer by ${formatDate(dueOn)}.`;
  };
}

export function PhonedComplaintForm({ userId }: { userId: string }) {
  const record = useOpening((id, { text }) =>
    asAgent('recordComplaint', {
      userId,
      id,
      topic: v.parse(topicSchema, text('topic')),
      body: text('body'),
    }),
  );
  return (
    <ActionForm title="A complaint made by phone" actions={{ 'Open a complaint': record }}>
      <Select label="What it is about" name="topic" options={TOPIC_LABELS} />
      <Input label="Their complaint" name="body" required />
    </ActionForm>
  );
}

export function PhonedProblemForm({ userId, accountId }: { userId: string; accountId: string }) {
  const [search, setSearch] = useState('');
  const entries = useAgentRead('listCustomerTransactions', { accountId, search }).data?.items ?? [];
  const messages = useAgentRead('getSupportCase', { userId }).data?.messages ?? [];
  const options = entries
    .filter(entry => problemsWith(entry).length > 0)
    .map(
      ({ id, amountPence, counterparty, postedAt }) =>
        [id, `${formatPence(amountPence)}, ${counterparty}, ${formatMoment(postedAt)}`] as const,
    );
  const record = useOpening((id, { text }) =>
    asAgent('recordProblem', {
      userId,
      id: text('messageId') || id,
      transactionId: text('transactionId'),
      problem: v.parse(problemSchema, text('problem')),
      body: text('body'),
    }),
  );
  return (
    <ActionForm title="A problem that they told us of" actions={{ 'Open a case': record }}>
      <Select
        label="Where they reported it"
        name="messageId"
        options={{ '': 'By phone, just now', ...messageOptions(messages) }}
      />
      <Input
        label="Look further back for a name or amount"
        onBlur={event => setSearch(event.target.value)}
      />
      <Select
        label="Payment or fee"
        name="transactionId"
        options={{ '': 'Choose one', ...Object.fromEntries(options) }}
        required
      />
      <Select label="What happened" name="problem" options={PROBLEM_LABELS} />
      <Input label="What they said" name="body" required />
    </ActionForm>
  );
}
