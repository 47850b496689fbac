// Most areas sit below support/ and can't write to the thread, so what an agent has done in them is
// put into words here.
import * as logger from 'firebase-functions/logger';
import type { InferOutput } from 'valibot';
import type { CallName, Contract, Output } from '../../../domain/contract';
import { formatPence } from '../../../domain/money/format';
import { formatDate } from '../../../domain/time/format';
import type { Agent } from '../access/gate';
import type { Bank } from '../core/bank';
import { readAll } from '../core/documents';
import { transact } from '../core/transact';
import type { UserRecord } from '../people/records';
import { tellCustomer } from '../support/messages';
import { threadOf } from '../support/thread';
import { customersNamedIn } from './ownAffairs';

interface Done<Name extends CallName> {
  /** Without the agent's `reason`, which is for the audit record and never for the customer. */
  input: Omit<InferOutput<Contract[Name]['input']>, 'reason'>;
  output: Output<Name>;
  customer: UserRecord;
}

const theAccount = ({ input, customer }: { input: { accountId: string }; customer: UserRecord }) =>
  `your ${input.accountId === customer.accountIds.savings ? 'savings' : 'current'} account`;

/**
 * Calls that write their own line, such as those on cases, are not listed. Nor are decisions on
 * cheques and applications, which each have a screen that follows them.
 */
const LINES: { [Name in CallName]?: (done: Done<Name>) => string } = {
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
 * Runs an agent's call and, if it changed anything, adds its line to the customer's thread. The line
 * follows the call and is not part of its commit, because a call can take several commits and fail
 * between them. It is quiet, since anything urgent raises its own notice or text.
 */
export async function withThreadLine(
  bank: Bank,
  { call, agent, input }: { call: CallName; agent: Agent; input: object },
  run: (bank: Bank) => Promise<unknown>,
): Promise<unknown> {
  // `LINES` is checked call by call, but a name in a variable loses that link.
  const lineFor = LINES[call] as ((done: object) => string) | undefined;
  if (!lineFor) return run(bank);

  let hasChanged = false;
  const output = await run({ ...bank, afterChange: () => (hasChanged = true) });

  const tell = (customer: UserRecord) =>
    transact({ ...bank, guards: [] }, async tx => {
      const { open } = await readAll(tx, { open: threadOf(bank, customer.id) });
      const line = lineFor({ input, output, customer });
      tellCustomer(tx, open, line, { agentName: agent.staff.firstName, quiet: true });
    });

  // The change is made, so the agent must not be told that it failed, or they would make it again.
  if (hasChanged) {
    await customersNamedIn(bank, input)
      .then(customers => Promise.all(customers.map(tell)))
      .catch(() => logger.error(`${call} left no line in the customer's thread`));
  }
  return output;
}
