import type { Closing, Wait } from '../../../domain/accounts/closing';
import { withoutDestination } from '../../../domain/closing/rules';
import { isRefusal } from '../../../domain/core/refusal';
import { DAY, MINUTE } from '../../../domain/time/clock';
import { accounts } from '../accounts/records';
import { saveStatus } from '../accountStatus/saveStatus';
import type { Bank } from '../core/bank';
import { markChanged } from '../core/changes';
import { readAll, type Tx } from '../core/documents';
import { type Job, sweep } from '../core/job';
import { transact } from '../core/transact';
import { takeDueFees } from '../fees/reviewAccount';
import { blockedPayeesOf } from '../payments/blockedPayees';
import type { PayeeRecord, PaymentRecord } from '../payments/records';
import { handOver, newPayment, payeeBookOf, submitPayment } from '../payments/submit';
import { postInterest } from '../products/interest';
import { postMove } from '../products/savings';
import { tellOfWait } from './notices';
import { type ClosingState, readClosing } from './state';

/** Any other wait ends with a posting, a request or a release, each of which books the next look. */
const ENDS_UNANNOUNCED: (Wait | null)[] = ['freeze', 'stop', 'allowance', 'dispute'];

const lookAgainAfter = ({ waitingFor }: Closing) =>
  ENDS_UNANNOUNCED.includes(waitingFor) ? 5 * MINUTE : DAY;

interface Progress {
  closing: Closing;
  payment?: PaymentRecord;
}

/** Pays the last interest, and lets the pay-out, and nothing else, past `requireMayLeave`. */
function beginPayOut(
  tx: Tx,
  { book, interest, payOutId }: ClosingState,
  closing: Closing,
): Closing {
  if (interest) postInterest(tx, book, interest);
  const payingOut = {
    ...closing,
    paymentId: payOutId,
    releasedPence: 0,
    waitingFor: 'payOut' as const,
  };
  book.account = { ...book.account, closing: payingOut };
  return payingOut;
}

async function payAway(
  tx: Tx,
  state: ClosingState,
  closing: Closing,
  payee: PayeeRecord,
): Promise<Progress> {
  const { account, book, business, payOutId, payOutPence, allowance, now } = state;
  const { bank } = book;
  const reviewed = newPayment(
    { account, business, payee },
    {
      id: payOutId,
      createdAt: now,
      // Money that came in after a release was not released, and follows in a payment of its own.
      amountPence: Math.min(payOutPence, closing.releasedPence || payOutPence),
      reference: 'Closing balance',
    },
  );
  const { blocked } = await readAll(tx, { blocked: blockedPayeesOf(bank, account.ownerUserId) });
  let payeeBook;
  try {
    blocked.refuse(payee);
    payeeBook = await payeeBookOf(tx, bank, reviewed);
  } catch (error) {
    if (!isRefusal(error, 'against_rules')) throw error;
    return {
      closing: { ...withoutDestination(closing, error.message), waitingFor: 'destination' },
    };
  }
  return {
    closing: beginPayOut(tx, state, closing),
    payment: submitPayment(tx, { book, payeeBook, now, ...allowance }, reviewed),
  };
}

async function payOutIfReady(tx: Tx, state: ClosingState, closing: Closing): Promise<Progress> {
  const { waitingFor, book, currentBook, payee, payOutId, payOutPence } = state;
  if (!waitingFor && payee) return payAway(tx, state, closing, payee);
  if (waitingFor || !currentBook) return { closing: { ...closing, waitingFor } };
  beginPayOut(tx, state, closing);
  postMove(tx, { from: book, to: currentBook }, payOutId, payOutPence);
  return { closing: { ...closing, hasPaidOut: true, waitingFor } };
}

/** Takes a closing one step on, and says whether money moved, so that there may be another. */
async function takeStep(tx: Tx, bank: Bank, accountId: string) {
  const state = await readClosing(tx, bank, accountId);
  const { account, book, versions, waitingFor, payOutPence } = state;
  if (!account.closing || account.status === 'closed' || state.feeDuePence > 0) return null;
  if (!waitingFor && payOutPence === 0) {
    saveStatus(
      tx,
      bank,
      { ...account, closing: { ...account.closing, waitingFor } },
      versions,
      'closed',
    );
    return null;
  }

  const before = book.account;
  const { closing, payment } = await payOutIfReady(tx, state, account.closing);
  const hasMoved = book.account !== before;
  const now = bank.clock.now();
  tx.update(accounts(bank).doc(accountId), {
    closing,
    closingSince: before.closingSince ?? now,
    closingReviewAt: hasMoved ? now : now + lookAgainAfter(closing),
    ...(hasMoved && { payOutCount: (before.payOutCount ?? 0) + 1 }),
  });
  tellOfWait(tx, bank, before, closing);
  if (closing.waitingFor !== before.closing?.waitingFor)
    markChanged(tx, bank, account.ownerUserId, 'account');
  return hasMoved ? { payment } : null;
}

async function advanceClosing(bank: Bank, accountId: string): Promise<void> {
  await takeDueFees(bank, accountId);
  const step = () => transact(bank, tx => takeStep(tx, bank, accountId));
  for (let moved = await step(); moved; moved = await step()) {
    if (moved.payment) await handOver(bank, moved.payment);
  }
}

const closeAccounts = (bank: Bank) =>
  sweep(bank, {
    name: 'closeAccounts',
    query: accounts(bank).where('closingReviewAt', '<=', bank.clock.now()),
    by: 'closingReviewAt',
    work: doc => advanceClosing(bank, doc.id),
  });

export const closingJobs = {
  closeAccounts: { schedule: 'everyMinute', run: closeAccounts },
} satisfies Record<string, Job>;
