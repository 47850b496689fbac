import { useState } from 'react';
import { formatSignedPence } from '../../../../../domain/money/format';
import { formatMoment } from '../../../../../domain/time/format';
import { signedAmount } from '../../../../../domain/transactions/model';
import { useDebounced } from '../../../../../src/hooks/useDebounced';
import { Fold } from '../../Fold';
import { Input } from '../../inputs';
import { useAgentRead } from '../../server';
import { usePaging } from '../../usePaging';
import { SubjectDetails } from '../support/CaseMessage';

interface OneAccount {
  userId: string;
  accountId: string;
}

function Entries({ userId, ...asked }: OneAccount & { search: string }) {
  const { cursor, buttons } = usePaging();
  const { data, error } = useAgentRead('listCustomerTransactions', { ...asked, cursor });
  if (!data) return <p role={error ? 'alert' : undefined}>{error?.message ?? 'Loading…'}</p>;
  return (
    <>
      {data.items.length === 0 && <p>{data.next ? 'None so far.' : 'None.'}</p>}
      {data.items.map(entry => (
        <Fold
          key={entry.id}
          title={`${formatSignedPence(signedAmount(entry))} ${entry.counterparty}, ${entry.status}, ${formatMoment(entry.postedAt)}`}
        >
          <SubjectDetails userId={userId} about={{ kind: 'transaction', id: entry.id }} />
        </Fold>
      ))}
      {buttons(data.next)}
    </>
  );
}

export function Transactions(account: OneAccount) {
  const [typed, setTyped] = useState('');
  const search = useDebounced(typed);
  return (
    <section aria-label="Transactions">
      <h2>Transactions</h2>
      <Input label="Search" type="search" onChange={event => setTyped(event.target.value)} />
      <Entries key={search} search={search} {...account} />
    </section>
  );
}
