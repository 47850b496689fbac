import { CHEQUE_STATUS_LABELS } from '../../../../domain/cheques/model';
import { formatPence } from '../../../../domain/money/format';
import { formatMoment } from '../../../../domain/time/format';
import { ActionForm } from '../ActionForm';
import { Input } from '../inputs';
import { asAgent, useAgentRead } from '../server';
import { StoredPhoto } from '../StoredPhoto';

export function ChequeDesk() {
  const { data, error } = useAgentRead('listChequeQueue', {});
  if (!data) return <p>{error?.message ?? 'Loading the cheques…'}</p>;
  if (data.items.length === 0) return <p>No cheques are waiting.</p>;
  return data.items.map(({ id: chequeId, ...cheque }) => (
    <ActionForm
      key={chequeId}
      title={`${formatPence(cheque.amountPence)} for ${cheque.businessName}`}
      actions={{
        ...(cheque.status === 'uploaded' && {
          'Start review': () => asAgent('reviewCheque', { chequeId }),
        }),
        Reject: ({ text }) => asAgent('rejectCheque', { chequeId, reason: text('reason') }),
        Clear: () => asAgent('clearCheque', { chequeId }),
      }}
    >
      <p>
        {CHEQUE_STATUS_LABELS[cheque.status]}. Paid in {formatMoment(cheque.createdAt)}.
      </p>
      {cheque.payerName && <p>From {cheque.payerName}.</p>}
      {cheque.branchName && <p>The {cheque.branchName} branch has the paper cheque.</p>}
      {cheque.frontKey && <StoredPhoto mediaKey={cheque.frontKey} label="Front of the cheque" />}
      {cheque.backKey && <StoredPhoto mediaKey={cheque.backKey} label="Back of the cheque" />}
      {cheque.similar.map(other => (
        <div key={other.id}>
          <p role="alert">
            Same payer and amount: paid in {formatMoment(other.createdAt)}.{' '}
            {CHEQUE_STATUS_LABELS[other.status]}.
          </p>
          {other.frontKey && <StoredPhoto mediaKey={other.frontKey} label="Front of that cheque" />}
        </div>
      ))}
      <Input label="Reason, if rejected" name="reason" />
    </ActionForm>
  ));
}
