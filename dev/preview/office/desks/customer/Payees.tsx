import type { PaymentKind } from '../../../../../domain/payments/model';
import { payeeLine } from '../../../../../domain/payments/wording';
import { formatMoment } from '../../../../../domain/time/format';
import { ActionForm, type Entered } from '../../ActionForm';
import { Input } from '../../inputs';
import { asAgent, useAgentRead } from '../../server';
import { usePaging } from '../../usePaging';

const TITLES: Record<PaymentKind, string> = {
  domestic: 'UK payees',
  international: 'Payees abroad',
};

export function Payees({ userId, kind }: { userId: string; kind: PaymentKind }) {
  const { cursor, buttons } = usePaging();
  const { data, error } = useAgentRead('listCustomerPayees', { userId, kind, cursor });
  const hasAny = !!data?.items.length;
  const remove = ({ text }: Entered) =>
    asAgent('removeCustomerPayee', { userId, payeeId: text('payeeId'), reason: text('reason') });
  return (
    <ActionForm title={TITLES[kind]} actions={hasAny ? { 'Remove the payee': remove } : {}}>
      {error && <p role="alert">{error.message}</p>}
      {data?.items.length === 0 && <p>None.</p>}
      {data?.items.map(payee => (
        <label key={payee.id}>
          <input type="radio" name="payeeId" value={payee.id} required />
          <span>
            {payee.name}, {payeeLine(payee)}
            <small>
              Added {formatMoment(payee.addedAt)}. Name check: {payee.nameCheck.replace('_', ' ')}
            </small>
          </span>
        </label>
      ))}
      {buttons(data?.next)}
      {hasAny && <Input label="Reason" name="reason" required />}
    </ActionForm>
  );
}
