import { FieldValue } from 'firebase-admin/firestore';
import { type ChequeDeposit, UNDECIDED } from '../../../domain/cheques/model';
import type { Input } from '../../../domain/contract';
import { notFound, Refusal } from '../../../domain/core/refusal';
import { formatPence, formatPrice } from '../../../domain/money/format';
import { ukDate } from '../../../domain/time/ukTime';
import { usageOn } from '../accounts/records';
import type { Bank } from '../core/bank';
import { markChanged } from '../core/changes';
import { readAll, readOne, type Tx } from '../core/documents';
import { transact } from '../core/transact';
import { amountAndCharge, type Book, bookOf } from '../ledger/book';
import { post } from '../ledger/post';
import { raiseNotice } from '../notices/raise';
import { requireNotCleared } from './duplicates';
import { cheques, creditFor } from './records';

/** What each step does to the account. Each gives the words of its notice. */
const STEPS = {
  in_review: (_tx, _book, { amountPence }) => ({
    title: 'Cheque in review',
    body: `We're checking your cheque for ${formatPence(amountPence)}.`,
  }),

  cleared(tx, book, cheque) {
    const amount = formatPence(cheque.amountPence);
    const credit = creditFor(cheque, 'posted');
    post(tx, book, credit);
    if (cheque.chargePence > 0) {
      post(tx, book, {
        ...credit,
        leg: 'charge',
        direction: 'out',
        amountPence: cheque.chargePence,
        counterparty: 'Cheque charge',
        reference: `Cheque for ${amount}`,
      });
    }
    return {
      title: 'Cheque cleared',
      body: `${amount} is in your account. The charge was ${formatPrice(cheque.chargePence)}.`,
    };
  },

  rejected(tx, book, cheque) {
    const { accountId, amountPence, createdAt } = cheque;
    post(tx, book, creditFor(cheque, 'failed'));
    // Only cheques from the app count towards the daily limit.
    if (!cheque.branchName) {
      tx.update(usageOn(book.bank, accountId, ukDate(createdAt)), {
        chequesPence: FieldValue.increment(-amountPence),
      });
    }
    return {
      title: 'Cheque rejected',
      body: `We couldn't accept your cheque for ${formatPence(amountPence)}. There's no charge.`,
    };
  },
} satisfies Record<string, (tx: Tx, book: Book, cheque: ChequeDeposit) => object>;

type Decision =
  | ({ status: 'in_review' } & Input<'reviewCheque'>)
  | ({ status: 'cleared' } & Input<'clearCheque'>)
  | ({ status: 'rejected' } & Input<'rejectCheque'>);

/** Moves a cheque on. The same step again changes nothing, and a decision is final. */
export async function moveCheque(bank: Bank, decision: Decision): Promise<ChequeDeposit> {
  const { chequeId, status } = decision;
  const rejectReason = decision.status === 'rejected' ? decision.reason : null;
  const ref = cheques(bank).doc(chequeId);
  const accountId = (await readOne(ref))?.accountId;

  return transact(bank, async tx => {
    const { cheque, book } = await readAll(tx, {
      cheque: ref,
      book: accountId ? bookOf(bank, accountId, amountAndCharge('cheque', chequeId)) : null,
    });
    if (!cheque || !book) throw notFound('cheque');
    if (cheque.status === status) return cheque;
    if (!UNDECIDED.includes(cheque.status)) {
      throw new Refusal('conflict', `That cheque has already been ${cheque.status}.`);
    }
    if (decision.status === 'cleared') await requireNotCleared(tx, bank, cheque, decision);
    const news = STEPS[status](tx, book, cheque);
    tx.update(ref, { status, rejectReason });
    markChanged(tx, bank, cheque.ownerUserId, 'cheques');
    raiseNotice(tx, bank, cheque.ownerUserId, {
      ...news,
      id: `cheque_${chequeId}_${status}`,
      topic: 'payments',
      link: { to: 'cheque', id: chequeId },
    });
    return { ...cheque, status, rejectReason };
  });
}
