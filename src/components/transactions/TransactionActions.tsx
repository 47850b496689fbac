import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { problemsWith } from '../../../domain/cases/disputes';
import {
  hasFixedCategory,
  isOfPayment,
  type Transaction,
} from '../../../domain/transactions/model';
import { CASE_EMBLEM } from '../cases/CaseRow';
import { DisputeRows } from '../cases/DisputeRows';
import { Row, Rows } from '../ui';
import { CategorySheet, NoteSheet } from './TransactionSheets';

/** Changes a transaction's category or note, links to what is behind it, and reports a problem. */
export function TransactionActions({ transaction }: { transaction: Transaction }) {
  const { cause, causeId, note, userCategory } = transaction;
  const navigation = useNavigation();
  const [editing, setEditing] = useState<'category' | 'note' | null>(null);
  const sheet = { transaction, onClose: () => setEditing(null) };
  return (
    <>
      <Rows>
        {!hasFixedCategory(transaction) && (
          <Row
            emblem={{ icon: 'sell', tone: 'violet' }}
            title="Change category"
            subtitle={userCategory ? 'You chose this one' : 'We chose this one for you'}
            singleTap
            onPress={() => setEditing('category')}
          />
        )}
        <Row
          emblem={{ icon: 'edit-note', tone: 'teal' }}
          title={note ? 'Your note' : 'Add a note'}
          subtitle={note ?? 'For your own records'}
          singleTap
          onPress={() => setEditing('note')}
        />
        {isOfPayment(cause) && (
          <Row
            emblem={{ icon: 'send', tone: 'green' }}
            title="See the payment"
            onPress={() => navigation.navigate('Payment', { paymentId: causeId })}
          />
        )}
        {cause === 'cheque' && (
          <Row
            emblem={{ icon: 'photo-camera', tone: 'blue' }}
            title="See the cheque"
            onPress={() => navigation.navigate('Cheque', { chequeId: causeId })}
          />
        )}
        {cause === 'reimbursement' && (
          <Row
            emblem={CASE_EMBLEM}
            title="See the case"
            onPress={() => navigation.navigate('Case', { caseId: causeId })}
          />
        )}
        {problemsWith(transaction).length > 0 && <DisputeRows transactionId={transaction.id} />}
      </Rows>
      {editing === 'category' && <CategorySheet {...sheet} />}
      {editing === 'note' && <NoteSheet {...sheet} />}
    </>
  );
}
