import { useState } from 'react';
import * as v from 'valibot';
import { isLate } from '../../../../../domain/cases/model';
import { openCasesIn, type Queue, queueSchema } from '../../../../../domain/support/agentCalls';
import { formatDate, formatMoment } from '../../../../../domain/time/format';
import { ukDate } from '../../../../../domain/time/ukTime';
import { Select } from '../../inputs';
import { useAgentRead } from '../../server';

const QUEUES: Record<Queue, string> = {
  waiting: 'Waiting for a reply',
  open: 'Not yet resolved',
  complaints: 'Open cases and complaints',
};

export function QueueList({ openId, onOpen }: { openId?: string; onOpen(userId: string): void }) {
  const [asked, setAsked] = useState<{ queue: Queue; cursor?: string }>({ queue: 'waiting' });
  const { data, error } = useAgentRead('listSupportQueue', asked);
  const next = data?.next;
  return (
    <section aria-label="Queue">
      <h2>Queue</h2>
      <Select
        label="Show"
        options={QUEUES}
        onChange={event => setAsked({ queue: v.parse(queueSchema, event.target.value) })}
      />
      {error && <p role="alert">{error.message}</p>}
      {data?.items.length === 0 && <p>Nobody is in this queue.</p>}
      {data?.items.map(thread => (
        <div key={thread.userId}>
          <button aria-current={thread.userId === openId} onClick={() => onOpen(thread.userId)}>
            {thread.customerName}
          </button>
          {thread.hasFraud && <mark>Fraud</mark>}
          {thread.waitingSince !== null && (
            <small>Waiting since {formatMoment(thread.waitingSince)}</small>
          )}
          {openCasesIn(thread).map(each => (
            <small key={each.id}>
              {isLate(each, ukDate(data.serverTime)) && <mark>Late</mark>} {each.reference} is due
              by {formatDate(each.dueOn)}
            </small>
          ))}
        </div>
      ))}
      {next && <button onClick={() => setAsked({ ...asked, cursor: next })}>Next page</button>}
      {asked.cursor && <button onClick={() => setAsked({ queue: asked.queue })}>First page</button>}
    </section>
  );
}
