import max from 'lodash-es/max';
import sumBy from 'lodash-es/sumBy';
import type { closingCalls } from '../../../domain/closing/calls';
import { closingSubject, whyTooLate } from '../../../domain/closing/rules';
import type { Input } from '../../../domain/contract';
import { notFound, Refusal } from '../../../domain/core/refusal';
import { ukInstant } from '../../../domain/time/ukTime';
import { signedAmount } from '../../../domain/transactions/model';
import type { Handlers } from '../access/handler';
import { requireOwnAccount } from '../accounts/records';
import { requireNotClosed } from '../accountStatus/saveStatus';
import { cheques } from '../cheques/records';
import type { Bank } from '../core/bank';
import { allOf, readAll, readMany, readOne, type Tx } from '../core/documents';
import { transact } from '../core/transact';
import { refuseVoidKey } from '../core/voidKeys';
import { saveAndRemind } from '../fees/remind';
import { takeDueFees } from '../fees/reviewAccount';
import { transactionsOf } from '../ledger/records';
import { raiseNotice } from '../notices/raise';
import { refuseNewPayeeAfterReset } from '../payments/afterReset';
import { payeesOf } from '../payments/records';
import type { UserRecord } from '../people/records';
import { transactWithProof } from '../signIn/freshProof';
import { agentHandlers } from './agentHandlers';
import { closingRequestsOf } from './records';
import { saveRequest } from './request';
import { readClosing } from './state';

const MOST_PENDING_COUNTED = 200;

async function readPending(bank: Bank, accountId: string) {
  const entries = await readMany(
    transactionsOf(bank, accountId)
      .where('status', '==', 'pending')
      .orderBy('postedAt', 'desc')
      .limit(MOST_PENDING_COUNTED),
  );
  const sums = entries.filter(({ leg }) => leg === 'amount');
  const { clearing } = await readAll(bank.db, {
    clearing: allOf(
      sums.flatMap(({ cause, causeId }) => (cause === 'cheque' ? cheques(bank).doc(causeId) : [])),
    ),
  });
  // A cheque's charge is not in the ledger until the cheque clears.
  const chargesPence = sumBy(clearing, 'chargePence');
  return {
    cheques: clearing.length,
    payments: sums.length - clearing.length,
    netPence: sumBy(entries, signedAmount) - chargesPence,
    clearsOn: max(sums.map(({ clearsOn }) => clearsOn)) ?? null,
  };
}

async function takeRequest(tx: Tx, bank: Bank, user: UserRecord, input: Input<'requestClosing'>) {
  const { accountId, payeeId, idempotencyKey } = input;
  const state = await readClosing(tx, bank, accountId);
  const { payee = null } = await readAll(tx, {
    key: refuseVoidKey(bank, user.id, idempotencyKey),
    payee: payeeId ? payeesOf(bank, user.id).doc(payeeId) : null,
  });
  if (payeeId && !payee) throw notFound('payee');
  if (payee) refuseNewPayeeAfterReset(user, payee, state.now);
  return saveRequest(tx, state, idempotencyKey, payee);
}

async function keepOpen(tx: Tx, bank: Bank, accountId: string) {
  const { account, versions, date } = await readClosing(tx, bank, accountId);
  requireNotClosed(account);
  if (!account.closing) return;
  const tooLate = whyTooLate(account, date);
  if (tooLate) throw new Refusal('conflict', tooLate);

  const { closingNotice, ownerUserId, kind } = account;
  const closingReviewAt = closingNotice ? ukInstant(closingNotice.closesOn) : null;
  const change = { closing: null, closingSince: null, closingReviewAt };
  saveAndRemind(tx, bank, { account, prices: versions, date, change });
  raiseNotice(tx, bank, ownerUserId, {
    id: `closingCancelled_${accountId}_${account.closingSince}`,
    topic: 'account',
    title: "You've withdrawn your request to close",
    body: `You can use your ${kind} account as usual, on the same terms as before.`,
  });
}

export const closingHandlers: Handlers<typeof closingCalls> = {
  ...agentHandlers,

  async getClosing(bank, { user }, { accountId }) {
    requireOwnAccount(user, accountId);
    const [state, pending] = await Promise.all([
      bank.db.runTransaction(tx => readClosing(tx, bank, accountId), { readOnly: true }),
      readPending(bank, accountId),
    ]);
    return {
      ...state,
      pending,
      interestPence: state.interest?.amountPence ?? 0,
      limitPence: state.allowance.limitPence,
      goesToCurrentAccount: state.currentBook !== null,
    };
  },

  async requestClosing(bank, caller, input) {
    const { accountId, payeeId, idempotencyKey, proof } = input;
    requireOwnAccount(caller.user, accountId);
    const asked = { purpose: 'closeAccount', subject: closingSubject(accountId, payeeId) } as const;
    // A repeat is answered first, because the first call used up the proof.
    const earlier = await readOne(closingRequestsOf(bank, caller.uid).doc(idempotencyKey));
    const take = (tx: Tx) => takeRequest(tx, bank, caller.user, input);
    if (!earlier) return transactWithProof(bank, caller, asked, proof, take);
    if (closingSubject(earlier.accountId, earlier.payee?.id ?? null) === asked.subject) return {};
    throw new Refusal('conflict', 'That request was already made with other details.');
  },

  async cancelClosing(bank, { user }, { accountId }) {
    requireOwnAccount(user, accountId);
    await transact(bank, tx => keepOpen(tx, bank, accountId));
    await takeDueFees(bank, accountId);
    return {};
  },
};
