import { belowChargeRefusal } from '../../../domain/cheques/limits';
import type { Input } from '../../../domain/contract';
import { notFound, Refusal } from '../../../domain/core/refusal';
import { accountPricesOn } from '../../../domain/fees/accountPrices';
import { formatPence, formatPrice } from '../../../domain/money/format';
import { type Transaction, UNNAMED } from '../../../domain/transactions/model';
import { accounts } from '../accounts/records';
import {
  type ChequeRecord,
  cheques,
  creditFor,
  payerFields,
  readClearingDay,
} from '../cheques/records';
import { type Bank, today } from '../core/bank';
import { markChanged } from '../core/changes';
import { derivedId } from '../core/derivedId';
import { readAll, type Tx } from '../core/documents';
import { transact } from '../core/transact';
import { type Book, bookOf, entryIn } from '../ledger/book';
import { post } from '../ledger/post';
import { raiseNotice } from '../notices/raise';
import { businesses } from '../people/records';
import { priceVersions } from '../prices/records';
import { loadBranches, pointerDoc } from './directory';

interface Deposit {
  id: string;
  amountPence: number;
  branchName: string;
}

function creditCash(tx: Tx, book: Book, { id, amountPence, branchName }: Deposit): Transaction {
  const entry = post(tx, book, {
    cause: 'cash',
    causeId: id,
    leg: 'amount',
    direction: 'in',
    amountPence,
    counterparty: UNNAMED.cash,
    reference: `${branchName} branch`,
  });
  raiseNotice(tx, book.bank, book.account.ownerUserId, {
    id: `counter_${id}`,
    topic: 'payments',
    title: 'Cash paid in',
    body: `${formatPence(amountPence)}, paid in at our ${branchName} branch, is in your account.`,
    link: { to: 'transaction', id: entry.id },
  });
  return entry;
}

/** The cheque joins the same queue as those from the app, but the app's limits don't apply to it. */
function takeCheque(
  tx: Tx,
  book: Book,
  deposit: Deposit &
    Pick<ChequeRecord, 'businessName' | 'chargePence' | 'clearsOn' | 'payerName' | 'payerKey'>,
): Transaction {
  const { bank, account } = book;
  const { id, amountPence, branchName, chargePence } = deposit;
  const cheque: ChequeRecord = {
    ...deposit,
    accountId: account.id,
    ownerUserId: account.ownerUserId,
    frontKey: null,
    backKey: null,
    status: 'in_review',
    rejectReason: null,
    createdAt: bank.clock.now(),
  };
  tx.create(cheques(bank).doc(id), cheque);
  markChanged(tx, bank, account.ownerUserId, 'cheques');
  raiseNotice(tx, bank, account.ownerUserId, {
    id: `counter_${id}`,
    topic: 'payments',
    title: 'Cheque paid in',
    body: `Our ${branchName} branch has your cheque for ${formatPence(amountPence)}. You can spend it once it clears, when the charge is ${formatPrice(chargePence)}.`,
    link: { to: 'cheque', id },
  });
  return post(tx, book, creditFor(cheque, 'pending'));
}

export async function creditCounterDeposit(bank: Bank, input: Input<'creditCounterDeposit'>) {
  const { accountId, branchId, kind, amountPence } = input;
  const id = derivedId(accountId, input.idempotencyKey);
  const keys = (['cash', 'cheque'] as const).map(
    cause => ({ cause, causeId: id, leg: 'amount' }) as const,
  );
  const { pointer, account } = await readAll(bank.db, {
    pointer: pointerDoc(bank),
    account: accounts(bank).doc(accountId),
  });
  if (account?.kind !== 'current') throw notFound('current account');
  const branch = (await loadBranches(bank, pointer)).find(each => each.id === branchId);
  const chequeDetails = kind === 'cheque' && {
    ...payerFields(input.payerName),
    clearsOn: await readClearingDay(bank),
  };

  return transact(bank, async tx => {
    const { book, business, versions } = await readAll(tx, {
      book: bookOf(bank, accountId, keys),
      business: businesses(bank).doc(account.businessId),
      versions: priceVersions(bank),
    });
    const [earlier] = keys.flatMap(key => entryIn(book, key) ?? []);
    if (earlier?.cause === kind && earlier.amountPence === amountPence) return earlier;
    if (earlier) throw new Refusal('conflict', 'That key was used for a different deposit.');
    if (!branch) throw notFound('branch');
    if (!business) throw notFound('business');
    const { status, closing, availablePence } = book.account;
    const isRepayment = kind === 'cash' && availablePence < 0;
    if (status !== 'active' || (closing && !isRepayment)) {
      const state = status === 'active' ? 'closing' : status;
      throw new Refusal('account_inactive', `That account is ${state}, so hand the ${kind} back.`);
    }

    const deposit = { id, amountPence, branchName: branch.name };
    if (!chequeDetails) return creditCash(tx, book, deposit);
    const chargePence = accountPricesOn(book.account, versions, today(bank)).chequeChargePence;
    const refusal = belowChargeRefusal(amountPence, chargePence);
    if (refusal) throw refusal;
    return takeCheque(tx, book, {
      ...deposit,
      ...chequeDetails,
      businessName: business.name,
      chargePence,
    });
  });
}
