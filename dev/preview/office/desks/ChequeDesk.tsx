import unionBy from 'lodash-es/unionBy';
import { CHEQUE_STATUS_LABELS } from '../../../../domain/cheques/model';
import type { Answer } from '../../../../domain/contract';
import { formatPence } from '../../../../domain/money/format';
import { formatMoment } from '../../../../domain/time/format';
import { sampleCodeLine } from '../../../otherBanks';
import { ActionForm, type Entered } from '../ActionForm';
import { Input } from '../inputs';
import { asAgent, useAgentRead } from '../server';
import { StoredPhoto } from '../StoredPhoto';

function ChequeForm({ id: chequeId, ...cheque }: Answer<'listChequeQueue'>['items'][number]) {
  const { similar, clearedAlike } = cheque;
  const unread = clearedAlike.map(({ id }) => id);
  const clear = ({ text }: Entered) =>
    asAgent('clearCheque', {
      chequeId,
      codeLine: text(chequeId),
      earlier: unread.filter(text).map(id => ({ chequeId: id, codeLine: text(id) })),
    });
  return (
    <ActionForm
      title={`${formatPence(cheque.amountPence)} for ${cheque.businessName}`}
      actions={{
        ...(cheque.status === 'uploaded' && {
          'Start review': () => asAgent('reviewCheque', { chequeId }),
        }),
        Reject: ({ text }) => asAgent('rejectCheque', { chequeId, reason: text('reason') }),
        Clear: clear,
      }}
    >
      <p>
        {CHEQUE_STATUS_LABELS[cheque.status]}. Paid in {formatMoment(cheque.createdAt)}.
      </p>
      {cheque.payerName && <p>From {cheque.payerName}.</p>}
      {cheque.branchName && <p>The {cheque.branchName} branch has the paper cheque.</p>}
      {cheque.frontKey && <StoredPhoto mediaKey={cheque.frontKey} label="Front of the cheque" />}
      {cheque.backKey && <StoredPhoto mediaKey={cheque.backKey} label="Back of the cheque" />}
      <Input label="Code line" name={chequeId} defaultValue={sampleCodeLine(chequeId)} />
      {unionBy(similar, clearedAlike, 'id').map(other => (
        <div key={other.id}>
          <p role="alert">
            Same {similar.includes(other) && 'payer and '}amount: paid in{' '}
            {formatMoment(other.createdAt)}. {CHEQUE_STATUS_LABELS[other.status]}.
          </p>
          {other.frontKey && <StoredPhoto mediaKey={other.frontKey} label="Front of that cheque" />}
          {unread.includes(other.id) && <Input label="Code line of that cheque" name={other.id} />}
        </div>
      ))}
      <Input label="Reason, if rejected" name="reason" />
    </ActionForm>
  );
}

export function ChequeDesk() {
  const { data, error } = useAgentRead('listChequeQueue', {});
  if (!data) return <p>{error?.message ?? 'Loading the cheques…'}</p>;
  if (data.items.length === 0) return <p>No cheques are waiting.</p>;
  return data.items.map(cheque => <ChequeForm key={cheque.id} {...cheque} />);
}
