import { loanLine } from '../../../../domain/products/loan';
import { RATE_CUT_NOTICE_DAYS } from '../../../../domain/products/rates';
import { ActionForm, type Entered } from '../ActionForm';
import { AccountSelect, Input } from '../inputs';
import { asAgent, useAgentRead } from '../server';

// A percentage has basis points as a pound has pence, so it is read in the same way.
const publish = ({ pence }: Entered) =>
  asAgent('publishProductRates', {
    savingsRateBps: pence('savings'),
    bankRateBps: pence('bank'),
    loanAprBps: pence('loan'),
  });

const clear = ({ text }: Entered) =>
  asAgent('clearNominatedAccount', { accountId: text('accountId'), reason: text('reason') });

/** Without an `accountId`, the agent picks the account. */
export const NominatedForm = ({ accountId }: { accountId?: string }) => (
  <ActionForm
    title="Let a saver nominate another account"
    actions={{ 'Clear the nominated account': clear }}
  >
    <AccountSelect only={accountId} />
    <Input label="Reason" name="reason" required />
  </ActionForm>
);

export function ProductDesk() {
  const rates = useAgentRead('getProductRates', {}).data;
  const open = useAgentRead('listOpenLoans', {}).data?.items ?? [];
  return (
    <>
      {rates && (
        <ActionForm title="Rates, from today" actions={{ 'Publish rates': publish }}>
          <small>
            A cut in the savings rate starts {RATE_CUT_NOTICE_DAYS} days after savers are told.
          </small>
          <Input
            label="Savings rate (%)"
            name="savings"
            defaultValue={(rates.comingCut ?? rates).savingsRateBps / 100}
          />
          <Input label="Bank Rate (%)" name="bank" defaultValue={rates.bankRateBps / 100} />
          <Input label="Loan APR (%)" name="loan" defaultValue={rates.loanAprBps / 100} />
        </ActionForm>
      )}
      <NominatedForm />
      {open.map(({ businessName, loan }) => {
        if (!loan) return null;
        const status = loan.status === 'approved' ? 'active' : 'repaid';
        return (
          <ActionForm
            key={loan.id}
            title={`Loan to ${businessName}`}
            actions={{
              [`Mark as ${status}`]: () => asAgent('setLoanStatus', { loanId: loan.id, status }),
            }}
          >
            <p>
              {loanLine(loan)}. It is {loan.status}.
            </p>
          </ActionForm>
        );
      })}
    </>
  );
}
