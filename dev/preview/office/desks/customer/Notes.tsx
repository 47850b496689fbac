import { useState } from 'react';
import { formatMoment } from '../../../../../domain/time/format';
import { ActionForm } from '../../ActionForm';
import { asAgent, useAgentRead } from '../../server';
import { usePaging } from '../../usePaging';

const newNote = (body = '') => ({ id: crypto.randomUUID(), body });

export function Notes({ userId }: { userId: string }) {
  const { cursor, buttons } = usePaging();
  const { data, error } = useAgentRead('listCustomerNotes', { userId, cursor });
  const [note, setNote] = useState(newNote);
  const save = () =>
    asAgent('addCustomerNote', { userId, ...note }).then(() =>
      setNote(now => (now === note ? newNote() : now)),
    );
  return (
    <ActionForm title="Private notes" actions={{ 'Save note': save }}>
      {error && <p role="alert">{error.message}</p>}
      {data?.items.map(({ id, agentName, writtenAt, body }) => (
        <div key={id}>
          <small>
            {agentName}, {formatMoment(writtenAt)}
          </small>
          <p dir="auto">{body}</p>
        </div>
      ))}
      {buttons(data?.next)}
      <textarea
        aria-label="A note that the customer never sees"
        placeholder="The customer never sees these."
        dir="auto"
        value={note.body}
        onChange={event => setNote(newNote(event.target.value))}
      />
    </ActionForm>
  );
}
