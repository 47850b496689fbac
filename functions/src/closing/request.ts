import { requireActive } from '../../../domain/accounts/status';
import { isOwnAccount, newClosing } from '../../../domain/closing/rules';
import { Refusal } from '../../../domain/core/refusal';
import { readAll, type Tx } from '../core/documents';
import { connected } from '../core/providers';
import { saveAndRemind } from '../fees/remind';
import { raiseSecurityAlert } from '../notices/securityAlert';
import { blockedPayeesOf } from '../payments/blockedPayees';
import type { PayeeRecord } from '../payments/records';
import { closingRequestsOf } from './records';
import type { ClosingState } from './state';

async function checkDestination(tx: Tx, state: ClosingState, payee: PayeeRecord) {
  const { account, book, currentBook, ownNames } = state;
  if (currentBook) throw new Refusal('against_rules', 'This balance goes to your current account.');
  if (!isOwnAccount(payee, ownNames)) {
    throw new Refusal(
      'against_rules',
      `The balance can go only to a UK account that its bank confirms is in the name of ${ownNames.join(' or ')}.`,
    );
  }
  const { blocked } = await readAll(tx, {
    blocked: blockedPayeesOf(book.bank, account.ownerUserId),
  });
  blocked.refuse(payee);
  if (!payee.coppiceAccountId) connected(book.bank, 'network');
}

/**
 * Starts a closing, or changes where its balance goes. With no payee, the customer is asked for one
 * if there turns out to be money to send. It reads, so call it before any write.
 */
export async function saveRequest(
  tx: Tx,
  state: ClosingState,
  requestId: string,
  payee: PayeeRecord | null,
) {
  const { account, book, versions, date, now } = state;
  const { id: accountId, ownerUserId, kind, status, closing } = account;
  const { bank } = book;
  requireActive({ status });
  if (closing?.paymentId) throw new Refusal('conflict', 'Your money is already on its way.');
  if (payee) await checkDestination(tx, state, payee);

  const { startedOn, hasPaidOut, byBank } = closing ?? newClosing(date);
  const change = {
    closing: { ...newClosing(startedOn), hasPaidOut, byBank, requestId },
    closingSince: account.closingSince ?? now,
    closingReviewAt: now,
  };
  tx.create(closingRequestsOf(bank, ownerUserId).doc(requestId), { accountId, kind, payee });
  saveAndRemind(tx, bank, { account, prices: versions, date, change });
  raiseSecurityAlert(tx, bank, ownerUserId, {
    id: `closingAsked_${requestId}`,
    title:
      closing && payee
        ? `You told us where to send your ${kind} account's money`
        : `You asked us to close your ${kind} account`,
    body: payee
      ? `Its balance will go to the account ending ${payee.accountNumber?.slice(-4)}.`
      : "We'll tell you when it has closed.",
    link: { to: 'closing', id: accountId },
  });
  return {};
}
