import * as logger from 'firebase-functions/logger';
import { pricesOn } from '../../../domain/fees/prices';
import { type Bank, today } from '../core/bank';
import { derivedId } from '../core/derivedId';
import { readAll, readOne } from '../core/documents';
import type {
  IncomingPayment,
  NetworkRequest,
  Outcome,
  ReturnedPayment,
} from '../core/paymentNetwork';
import { connected } from '../core/providers';
import { transact } from '../core/transact';
import { amountAndCharge, bookOf, entryIn } from '../ledger/book';
import { priceVersions } from '../prices/records';
import { conclude } from './conclude';
import { credit } from './postings';
import { coppiceAccountIdOf, payments, returnedPayments } from './records';

/** The first outcome stands. One that disagrees with our record is logged for a person to look at. */
async function recordOutcome(bank: Bank, outcome: Outcome) {
  const ref = payments(bank).doc(outcome.paymentId);
  const accountId = (await readOne(ref))?.accountId;
  const recorded = await transact(bank, async tx => {
    const { payment, book } = await readAll(tx, {
      payment: ref,
      book: accountId ? bookOf(bank, accountId, amountAndCharge('payment', ref.id)) : null,
    });
    return book && payment?.status === 'submitted' ? conclude(tx, book, payment, outcome) : payment;
  });
  if (recorded?.status !== outcome.type) {
    logger.error(
      `The network ${outcome.type} ${ref.path}, which is ${recorded?.status ?? 'unknown'}`,
    );
  }
}

async function receivePayment(bank: Bank, incoming: IncomingPayment) {
  const id = derivedId(incoming.id);
  const accountId = await coppiceAccountIdOf(bank, incoming);
  const returnedRef = returnedPayments(bank).doc(id);
  const toSendBack = await transact(bank, async tx => {
    const { book, returned, versions } = await readAll(tx, {
      book: accountId ? bookOf(bank, accountId, amountAndCharge('external', id)) : null,
      returned: returnedRef,
      versions: priceVersions(bank),
    });
    if (returned) return returned;
    if (book && entryIn(book, { cause: 'external', causeId: id, leg: 'amount' })) return null;
    if (!book || book.account.status === 'closed') {
      const refused: ReturnedPayment = {
        id: incoming.id,
        reason: book ? 'account_closed' : 'no_such_account',
      };
      tx.create(returnedRef, refused);
      return refused;
    }
    const listedFee =
      incoming.kind === 'international'
        ? pricesOn(versions, today(bank)).incomingInternationalFeePence
        : 0;
    credit(tx, book, { ...incoming, id, feePence: Math.min(listedFee, incoming.amountPence) });
    return null;
  });
  if (toSendBack) await connected(bank, 'network').sendBack(toSendBack);
}

/** Acts on one request from the network, and says whether it was genuine. A repeat is harmless. */
export async function receiveFromNetwork(bank: Bank, request: NetworkRequest): Promise<boolean> {
  const event = await bank.network?.readEvent(request);
  if (!event) return false;
  await (event.type === 'incoming' ? receivePayment(bank, event) : recordOutcome(bank, event));
  return true;
}
