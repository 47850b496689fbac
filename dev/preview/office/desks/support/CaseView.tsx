import noop from 'lodash-es/noop';
import { useEffect, useState } from 'react';
import { earlierThan } from '../../../../../domain/support/messages';
import { ActionForm } from '../../ActionForm';
import { asAgent, useAgentRead } from '../../server';
import { CaseForms } from './CaseForms';
import { CaseMessage } from './CaseMessage';
import { RaiseComplaintForm } from './RaiseComplaintForm';
import { StopForms } from './StopForms';

const newReply = (body = '') => ({ id: crypto.randomUUID(), body });

function ReplyForm(seen: { userId: string; seenSeq: number }) {
  const [reply, setReply] = useState(newReply);
  const send = () =>
    asAgent('replyToSupportCase', { ...seen, ...reply }).then(() =>
      setReply(now => (now === reply ? newReply() : now)),
    );
  return (
    <ActionForm
      title="Reply"
      actions={{ 'Send reply': send, Resolve: () => asAgent('resolveSupportCase', seen) }}
    >
      <textarea
        aria-label="Your reply"
        dir="auto"
        rows={4}
        value={reply.body}
        onChange={event => setReply(newReply(event.target.value))}
      />
    </ActionForm>
  );
}

export function CaseView({ userId }: { userId: string }) {
  const [beforeSeq, setBeforeSeq] = useState<number>();
  const { data, error } = useAgentRead('getSupportCase', { userId, beforeSeq });
  const seenSeq = data?.messages.at(-1)?.seq ?? 0;
  const hasUnseen = data?.messages.some(each => !each.fromAgent && each.seq > data.agentReadSeq);

  useEffect(() => {
    if (hasUnseen) asAgent('markSupportCaseRead', { userId, seenSeq }).catch(noop);
  }, [userId, seenSeq, hasUnseen]);

  if (!data) return <section>{error?.message ?? 'Loading the thread…'}</section>;
  const earlier = earlierThan(data.messages);
  return (
    <>
      <section aria-label="Thread">
        <h2>Thread</h2>
        {earlier && <button onClick={() => setBeforeSeq(earlier)}>Earlier messages</button>}
        {data.messages.map(message => (
          <CaseMessage
            key={message.id}
            message={message}
            isUnread={data.unreadSeqs.includes(message.seq)}
          />
        ))}
        {beforeSeq && <button onClick={() => setBeforeSeq(undefined)}>Latest messages</button>}
      </section>
      <ReplyForm userId={userId} seenSeq={seenSeq} />
      <CaseForms userId={userId} />
      <RaiseComplaintForm {...data} />
      <StopForms userId={userId} />
    </>
  );
}
