import { accountPricesOn } from '../../../domain/fees/accountPrices';
import { fitLine } from '../../../domain/text/clean';
import { accounts } from '../accounts/records';
import { type Bank, today } from '../core/bank';
import { derivedId } from '../core/derivedId';
import { collectionAt, readAll, readOne, type Tx } from '../core/documents';
import type { ReturnedPayment } from '../core/paymentNetwork';
import { connected } from '../core/providers';
import { transact } from '../core/transact';
import { amountAndCharge, bookOf } from '../ledger/book';
import type { TransactionRecord } from '../ledger/records';
import { priceVersions } from '../prices/records';
import type { Incoming, PaymentIn } from './eventSchema';
import { raiseException } from './exceptions';
import { type Credit, credit } from './postings';
import { coppiceAccountIdOf, returnedPayments } from './records';

const LONGEST_NETWORK_ID = 500;

type Credited = Pick<TransactionRecord, 'accountId' | 'amountPence'>;

/** One document for each of the network's ids that has been credited, to whichever account. */
const creditedPayments = (bank: Bank) => collectionAt<Credited>(bank, 'creditedPayments');

/** What is credited, or kept for an agent. A network's id may hold anything, so ours is derived. */
export const particularsOf = ({ id, kind, payerName, reference, original }: PaymentIn) => ({
  id: derivedId(id),
  networkId: fitLine(id, LONGEST_NETWORK_ID),
  payerName,
  reference,
  isFromAbroad: kind ? kind === 'international' : original !== undefined,
  original: original ?? null,
});

/** What has already been done with an incoming payment, if anything. */
export async function readHistory(tx: Tx, bank: Bank, id: string) {
  const history = await readAll(tx, {
    credited: creditedPayments(bank).doc(id),
    returned: returnedPayments(bank).doc(id),
  });
  if (history.credited || history.returned) return history;
  // Release 1.0.0 recorded a credit only in the ledger, as an amount, a charge and perhaps its refund.
  const entries = bank.db.collectionGroup('transactions');
  const { docs } = await entries.where('causeId', '==', id).limit(3).get();
  const credited = docs
    .map(doc => doc.data() as TransactionRecord)
    .find(({ leg }) => leg === 'amount');
  return { credited, returned: undefined };
}

/** Reads what crediting an account needs. `complete` then does it, less any fee. */
export async function prepareCredit(
  tx: Tx,
  bank: Bank,
  accountId: string,
  payment: Omit<Credit, 'feePence'>,
) {
  const { id, amountPence } = payment;
  const { book, versions } = await readAll(tx, {
    book: bookOf(bank, accountId, amountAndCharge('external', id)),
    versions: priceVersions(bank),
  });
  return {
    isClosed: book.account.status === 'closed',
    complete() {
      const listedFee = payment.isFromAbroad
        ? accountPricesOn(book.account, versions, today(bank)).incomingInternationalFeePence
        : 0;
      credit(tx, book, { ...payment, feePence: Math.min(listedFee, amountPence) });
      tx.create(creditedPayments(bank).doc(id), { accountId, amountPence });
    },
  };
}

/** Credits a payment or sends it back, once for its id. A repeat that differs goes to an agent. */
export async function receivePayment(bank: Bank, event: Incoming, sent: unknown): Promise<void> {
  const { amountPence } = event;
  const incoming = particularsOf(event);
  const accountId = event.to && (await coppiceAccountIdOf(bank, event.to));

  const { credited, returned } = await transact<{
    credited?: Credited;
    returned?: ReturnedPayment;
  }>(bank, async tx => {
    const history = await readHistory(tx, bank, incoming.id);
    if (history.credited || history.returned) return history;
    const crediting = accountId
      ? await prepareCredit(tx, bank, accountId, { ...incoming, amountPence })
      : null;
    if (crediting && !crediting.isClosed) {
      crediting.complete();
      return {};
    }
    const refused: ReturnedPayment = {
      id: incoming.networkId,
      reason: crediting ? 'account_closed' : 'no_such_account',
    };
    tx.create(returnedPayments(bank).doc(incoming.id), refused);
    return { returned: refused };
  });

  // The network knows the payment only by its id exactly as it was sent.
  if (returned) await connected(bank, 'network').sendBack({ ...returned, id: event.id });
  if (credited && (credited.accountId !== accountId || credited.amountPence !== amountPence)) {
    await raiseException(bank, [incoming.id, accountId, amountPence], sent, {
      problem: 'conflicting_repeat',
      userId: (await readOne(accounts(bank).doc(credited.accountId)))?.ownerUserId ?? null,
      amountPence,
      incoming,
    });
  }
}
