// Most areas sit below support/ and can't write to the thread, so what an agent has done in them is
// put into words here.
import { randomUUID } from 'node:crypto';
import type { InferOutput } from 'valibot';
import type { CallName, Contract, Output, ReadName } from '../../../domain/contract';
import type { Role } from '../../../domain/core/define';
import { formatPence } from '../../../domain/money/format';
import { formatDate } from '../../../domain/time/format';
import type { Agent } from '../access/gate';
import type { Bank } from '../core/bank';
import { readAll } from '../core/documents';
import { withHook } from '../core/transact';
import type { UserRecord } from '../people/records';
import { tellCustomer } from '../support/messages';
import { messagesOf } from '../support/records';
import { threadOf } from '../support/thread';
import { customersNamedIn } from './ownAffairs';

interface Done<Name extends CallName> {
  /** Without the agent's `reason`, which is for the audit record and never for the customer. */
  input: Omit<InferOutput<Contract[Name]['input']>, 'reason'>;
  /** What its transaction returned. A row may use it only if the handler answers with just that. */
  output: Output<Name>;
  customer: UserRecord;
}

const theAccount = ({ input, customer }: { input: { accountId: string }; customer: UserRecord }) =>
  `your ${input.accountId === customer.accountIds.savings ? 'savings' : 'current'} account`;

/** Every call with which an agent can change something of one customer's. */
type ChangeForCustomer = {
  [Name in CallName]: Contract[Name] extends { role: Exclude<Role, 'publishing'> }
    ? Exclude<Name, ReadName>
    : never;
}[CallName];

type WritesOwnLine =
  | 'amendCustomer'
  | 'answerComplaint'
  | 'correctComplaintTopic'
  | 'creditCustomer'
  | 'decideDispute'
  | 'extendCase'
  | 'liftCustomerStop'
  | 'raiseComplaint'
  | 'recordComplaint'
  | 'recordProblem'
  | 'replyToSupportCase'
  | 'resolveSupportCase'
  | 'stopCustomerPayments'
  | 'unblockPayee';

/** The ordinary progress of an application, a case, a cheque, a deposit or a payment. */
type ShownOnOwnScreen =
  | 'approveApplication'
  | 'askApplicant'
  | 'clearCheque'
  | 'creditCounterDeposit'
  | 'declineApplication'
  | 'investigateComplaint'
  | 'investigateDispute'
  | 'rejectCheque'
  | 'reviewCheque'
  | 'settleNetworkException'
  | 'settlePayment'
  | 'startApplicationReview';

type ForStaffOnly =
  | 'addCustomerNote'
  | 'approveCall'
  | 'declineCall'
  | 'markSupportCaseRead'
  | 'recordApplicationCheck';

type NeedsLine = Exclude<ChangeForCustomer, WritesOwnLine | ShownOnOwnScreen | ForStaffOnly>;

/** The type check fails for a new call until it has a row here, or a place in a list above. */
const LINES: { [Name in NeedsLine]: (done: Done<Name>) => string } = {
  changeMobile: ({ input }) =>
    `We've changed your mobile number to the one ending ${input.mobile.slice(-3)}. Your codes now go there.`,
  changeEmail: ({ input }) => `We've changed your e-mail address to ${input.email}.`,
  restoreSignIn: () => "We've restored your sign-in.",
  endSessions: () => "We've signed out every device on your account.",
  liftLockOut: () => "We've lifted the lock-out, so you can ask for a code again.",
  refundFee: ({ output }) =>
    `We've refunded a charge of ${formatPence(output.amountPence)}. It's back in your account.`,
  waiveFees: ({ output }) =>
    `We've waived your monthly fee up to ${formatDate(output.waivedThrough)}.`,
  freezeAccount: done => `We've frozen ${theAccount(done)}, so you can't move money for now.`,
  unfreezeAccount: done => `We've unfrozen ${theAccount(done)}.`,
  closeAccount: done => `We've closed ${theAccount(done)}.`,
  giveClosingNotice: done =>
    `We've given notice that ${theAccount(done)} will close on ${formatDate(done.output.closesOn)}.`,
  withdrawClosingNotice: done => `We've withdrawn our notice to close ${theAccount(done)}.`,
  recordClosingRequest: done => `We've recorded your instructions for closing ${theAccount(done)}.`,
  releaseClosingBalance: ({ output }) =>
    `We've released your closing balance of ${formatPence(output.releasedPence)}, to be paid out.`,
  writeOffAccount: done =>
    `We've written off what you owed on ${theAccount(done)}, which closes on ${formatDate(done.output.closesOn)}.`,
  removeCustomerPayee: ({ output }) => `We've removed ${output.name} from your payees.`,
  clearNominatedAccount: () =>
    "We've cleared the nominated account for your savings. Your next withdrawal will nominate another.",
  setLoanStatus: ({ input }) =>
    `We've marked your loan as ${input.status === 'active' ? 'started' : 'repaid'}.`,
};

/**
 * The same bank, but the first commit that changes anything also adds the call's line to the
 * customer's thread. The line is quiet, since anything urgent raises its own notice or text.
 */
export async function withThreadLine(
  bank: Bank,
  { call, agent, input }: { call: CallName; agent: Agent; input: object },
): Promise<Bank> {
  // `LINES` is checked call by call, but a name in a variable loses that link.
  const lineFor = LINES[call as NeedsLine] as ((done: object) => string) | undefined;
  if (!lineFor) return bank;
  const [customer] = await customersNamedIn(bank, input);
  if (!customer) return bank;

  const id = randomUUID();
  return withHook(bank, async tx => {
    const { open, sent } = await readAll(tx, {
      open: threadOf(bank, customer.id),
      sent: messagesOf(bank, customer.id).doc(id),
    });
    return {
      beforeCommit({ change }) {
        if (!change || sent) return;
        const line = lineFor({ input, output: change.result, customer });
        tellCustomer(tx, open, line, { id, agentName: agent.staff.firstName, quiet: true });
      },
    };
  });
}
