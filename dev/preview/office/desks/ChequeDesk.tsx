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
      {cheque.branchName && <p>The {cheque.branchName} branch has the paper cheque.</p>}
      {cheque.frontKey && <StoredPhoto mediaKey={cheque.frontKey} label="Front of the cheque" />}
      {cheque.backKey && <StoredPhoto mediaKey={cheque.backKey} label="Back of the cheque" />}
      <Input label="Reason, if rejected" name="reason" />
    </ActionForm>
  ));
}
