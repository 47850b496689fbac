import { useState } from 'react';
import { formatMobile } from '../../../../../domain/people/phoneNumbers';
import { formatDate } from '../../../../../domain/time/format';
import { Input } from '../../inputs';
import { useAgentRead } from '../../server';

interface Opening {
  openId?: string;
  onOpen(userId: string): void;
}

function Matches({ query, openId, onOpen }: Opening & { query: string }) {
  const { data, error } = useAgentRead('findCustomers', { query });
  if (error) return <p role="alert">{error.message}</p>;
  if (!data) return <p>Looking…</p>;
  return (
    <>
      {data.matches.length === 0 && <p>Nobody matches. Names are matched by whole words.</p>}
      {data.matches.map(({ userId, fullName, businessName, dob, mobile, email }) => (
        <div key={userId}>
          <button type="button" aria-current={userId === openId} onClick={() => onOpen(userId)}>
            {[fullName, businessName].filter(Boolean).join(', ')}
          </button>
          <small>
            Born {formatDate(dob)} · {formatMobile(mobile)} · {email}
          </small>
        </div>
      ))}
      {data.hasMore && <p>There are more. Add a word, or try another detail.</p>}
    </>
  );
}

export function FindCustomer(opening: Opening) {
  const [query, setQuery] = useState('');
  return (
    <form
      aria-label="Find a customer"
      onSubmit={event => {
        event.preventDefault();
        setQuery(String(new FormData(event.currentTarget).get('query')));
      }}
    >
      <h2>Find a customer</h2>
      <Input
        label="Name, mobile, e-mail address, account number or case reference"
        name="query"
        type="search"
        required
      />
      <div className="buttons">
        <button>Find</button>
      </div>
      {query && <Matches query={query} {...opening} />}
    </form>
  );
}
