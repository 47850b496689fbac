import { type ReactNode, useState } from 'react';
import { LONGEST_SEARCH } from '../../../domain/payments/fields';
import type { Payee, PaymentKind } from '../../../domain/payments/model';
import { payeeLine, payeeTitle } from '../../../domain/payments/wording';
import { useDebounced } from '../../hooks/useDebounced';
import { usePayees } from '../../hooks/usePayments';
import { PagedList, Placeholder } from '../common';
import { Row, SearchField } from '../ui';
import { nameWarningFor, PAYEE_EMBLEMS } from './paymentLook';

interface SavedPayeesProps {
  /** Left out, it lists both kinds. */
  kind?: PaymentKind;
  header?: ReactNode;
  onPress(payee: Payee): void;
}

/** The customer's payees under a search. It goes in a `<Screen scrolls={false}>`. */
export function SavedPayees({ kind, header, onPress }: SavedPayeesProps) {
  const [typed, setTyped] = useState('');
  const search = useDebounced(typed.trim());
  const reading = usePayees(kind, search);
  return (
    <PagedList
      reading={reading}
      what="your payees"
      header={
        <>
          <SearchField
            label="Search payees"
            maxLength={LONGEST_SEARCH}
            value={typed}
            onChange={setTyped}
          />
          {typed === '' && header}
        </>
      }
      headingOf={() => 'Your payees'}
      renderItem={payee => (
        <Row
          emblem={PAYEE_EMBLEMS[payee.kind]}
          title={payeeTitle(payee)}
          subtitle={payeeLine(payee)}
          status={nameWarningFor(payee)}
          onPress={() => onPress(payee)}
        />
      )}
      empty={
        search ? (
          <Placeholder
            icon="search-off"
            title="No payee matches"
            text="Try part of their name or account number."
          />
        ) : (
          <Placeholder
            icon="people-outline"
            title="No payees yet"
            text="Add one, and we'll keep them here for next time."
          />
        )
      }
    />
  );
}
