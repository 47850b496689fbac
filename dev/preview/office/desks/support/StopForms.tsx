import type { PaymentStop } from '../../../../../domain/accounts/stop';
import { formatMoment } from '../../../../../domain/time/format';
import { ActionForm, type Entered } from '../../ActionForm';
import { Input, Select } from '../../inputs';
import { asAgent, useAgentRead } from '../../server';

const CAUSES: Record<PaymentStop['cause'], string> = {
  customer: 'by the customer',
  lostPhone: 'for a lost phone',
  fraudReport: 'for reported fraud',
};

/** Stops a customer's payments or lifts the stop, and unblocks a payee. */
export function StopForms({ userId }: { userId: string }) {
  const { data, error } = useAgentRead('getCustomerStops', { userId });
  if (!data) return error && <p role="alert">{error.message}</p>;
  const { paymentStop: stop, blockedPayees } = data;
  const why = ({ text }: Entered) => ({ userId, reason: text('reason') });
  return (
    <>
      <ActionForm
        title="Stop on payments"
        actions={{
          'Stop payments': entered => asAgent('stopCustomerPayments', why(entered)),
          ...(stop && {
            'Lift the stop': (entered: Entered) =>
              asAgent('liftCustomerStop', { ...why(entered), since: stop.since }),
          }),
        }}
      >
        <p>
          {stop
            ? `Stopped ${CAUSES[stop.cause]} on ${formatMoment(stop.since)}.`
            : 'Payments are not stopped.'}
        </p>
        <Input label="What you checked" name="reason" required />
      </ActionForm>
      {blockedPayees.length > 0 && (
        <ActionForm
          title="Blocked payees"
          actions={{
            Unblock: entered =>
              asAgent('unblockPayee', { ...why(entered), blockId: entered.text('blockId') }),
          }}
        >
          <Select
            label="Blocked payee"
            name="blockId"
            options={Object.fromEntries(
              blockedPayees.map(({ id, name, account }) => [id, `${name}, ${account}`]),
            )}
          />
          <Input label="Why they can be trusted" name="reason" required />
        </ActionForm>
      )}
    </>
  );
}
