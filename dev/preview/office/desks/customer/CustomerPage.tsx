import upperFirst from 'lodash-es/upperFirst';
import { Fold } from '../../Fold';
import { useAgentRead } from '../../server';
import { ClosingRequestForm, NoticeForm } from '../ClosingDesk';
import { AccountActions } from '../FeeDesk';
import { NominatedForm } from '../ProductDesk';
import { CaseView } from '../support/CaseView';
import { PhonedComplaintForm, PhonedProblemForm } from '../support/PhonedCaseForms';
import { CreditForm } from './CreditForm';
import { CustomerFacts, Devices } from './CustomerFacts';
import { DetailForms } from './DetailForms';
import { LoanFigures } from './LoanFigures';
import { Notes } from './Notes';
import { Payees } from './Payees';
import { RecoveryForms } from './RecoveryForms';
import { Transactions } from './Transactions';

function Tools({ userId }: { userId: string }) {
  const { data: customer, error } = useAgentRead('getCustomer', { userId });
  if (!customer) return <section>{error?.message ?? 'Loading the customer…'}</section>;
  const loan = customer.applications.find(each => each.loan)?.loan;
  return (
    <>
      <CustomerFacts {...customer} />
      <Notes userId={userId} />
      {customer.accounts.map(({ id, kind, accountNumber, nominatedPayeeId }) => (
        <Fold
          key={id}
          className="tool"
          title={`${upperFirst(kind)} account ${accountNumber}: money and fees`}
        >
          <Transactions userId={userId} accountId={id} />
          <CreditForm accountId={id} />
          {nominatedPayeeId && <NominatedForm accountId={id} />}
          <AccountActions accountId={id} />
          <NoticeForm accountId={id} />
          <ClosingRequestForm accountId={id} />
        </Fold>
      ))}
      {loan && (
        <Fold className="tool" title="Loan">
          <LoanFigures loan={loan} />
        </Fold>
      )}
      <Fold className="tool" title="Open a case for them">
        {customer.accounts.map(({ id }) => (
          <PhonedProblemForm key={id} userId={userId} accountId={id} />
        ))}
        <PhonedComplaintForm userId={userId} />
      </Fold>
      <Fold className="tool" title="Payees">
        <Payees userId={userId} kind="domestic" />
        <Payees userId={userId} kind="international" />
      </Fold>
      <Fold className="tool" title="Change their details">
        <DetailForms userId={userId} />
      </Fold>
      <Fold className="tool" title="Devices and sign-in">
        <Devices {...customer} />
        <RecoveryForms userId={userId} />
      </Fold>
    </>
  );
}

/** One customer: their thread and cases, and beside them all that an agent can see and do. */
export const CustomerPage = ({ userId }: { userId: string }) => (
  <div className="columns">
    <div>
      <CaseView userId={userId} />
    </div>
    <div>
      <Tools userId={userId} />
    </div>
  </div>
);
