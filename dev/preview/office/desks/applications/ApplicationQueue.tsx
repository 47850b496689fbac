import { useState } from 'react';
import * as v from 'valibot';
import {
  PRODUCT_NAMES,
  STATUS_LABELS,
  statusSchema,
} from '../../../../../domain/applications/model';
import type { Input } from '../../../../../domain/contract';
import { formatMoment } from '../../../../../domain/time/format';
import { Select } from '../../inputs';
import { useAgentRead } from '../../server';

export function ApplicationQueue({
  openId,
  onOpen,
}: {
  openId?: string;
  onOpen(id: string): void;
}) {
  const [asked, setAsked] = useState<Input<'listApplications'>>({ status: 'submitted' });
  const { data, error } = useAgentRead('listApplications', asked);
  const next = data?.next;
  return (
    <section aria-label="Applications">
      <h2>Applications</h2>
      <Select
        label="Show"
        options={STATUS_LABELS}
        onChange={event => setAsked({ status: v.parse(statusSchema, event.target.value) })}
      />
      {error && <p role="alert">{error.message}</p>}
      {data?.items.length === 0 && <p>No application has this status.</p>}
      {data?.items.map(({ id, businessName, product, submittedAt }) => (
        <div key={id}>
          <button aria-current={id === openId} onClick={() => onOpen(id)}>
            {businessName}
          </button>
          <small>
            For a {PRODUCT_NAMES[product]}, sent {formatMoment(submittedAt)}
          </small>
        </div>
      ))}
      {next && <button onClick={() => setAsked({ ...asked, cursor: next })}>Next page</button>}
      {asked.cursor && (
        <button onClick={() => setAsked({ status: asked.status })}>First page</button>
      )}
    </section>
  );
}
