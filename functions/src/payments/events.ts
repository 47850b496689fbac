import * as logger from 'firebase-functions/logger';
import * as v from 'valibot';
import { id as idSchema, LONGEST_CODE } from '../../../domain/core/fields';
import { accountPricesOn } from '../../../domain/fees/accountPrices';
import { LONGEST_NAME } from '../../../domain/payments/fields';
import { cleanCode, fitLine } from '../../../domain/text/clean';
import { type Bank, today } from '../core/bank';
import { derivedId } from '../core/derivedId';
import { readAll, readOne } from '../core/documents';
import type {
  IncomingPayment,
  NetworkEvent,
  NetworkRequest,
  Outcome,
  ReturnedPayment,
} from '../core/paymentNetwork';
import { connected } from '../core/providers';
import { transact } from '../core/transact';
import { amountAndCharge, bookOf, entryIn } from '../ledger/book';
import { priceVersions } from '../prices/records';
import { concludePayment } from './conclude';
import { credit } from './postings';
import { coppiceAccountIdOf, payments, returnedPayments } from './records';

/** The longest that ISO 20022 carries. A reference from abroad can be longer than one of ours. */
const LONGEST_INCOMING_REFERENCE = 140;
const LONGEST_REASON = 500;
const LONGEST_NETWORK_ID = 500;

/** The money has already moved, so an event is never refused for its wording. */
function withCleanText(event: NetworkEvent): NetworkEvent {
  switch (event.type) {
    case 'completed':
      return event;
    case 'rejected':
      return {
        ...event,
        reason: fitLine(event.reason, LONGEST_REASON) || 'The other bank gave no reason.',
      };
    case 'incoming':
      return {
        ...event,
        sortCode: cleanCode(fitLine(event.sortCode, LONGEST_CODE)),
        accountNumber: cleanCode(fitLine(event.accountNumber, LONGEST_CODE)),
        payerName: fitLine(event.payerName, LONGEST_NAME) || 'Unnamed payer',
        reference: fitLine(event.reference, LONGEST_INCOMING_REFERENCE),
      };
  }
}

/** The first outcome stands. One that disagrees with our record is logged for a person to look at. */
async function recordOutcome(bank: Bank, outcome: Outcome) {
  if (!v.is(idSchema, outcome.paymentId)) {
    logger.error(`The network ${outcome.type} a payment whose id can't be one of ours`);
    return;
  }
  const ref = payments(bank).doc(outcome.paymentId);
  const accountId = (await readOne(ref))?.accountId;
  const recorded = await transact(bank, async tx => {
    const { payment, book } = await readAll(tx, {
      payment: ref,
      book: accountId ? bookOf(bank, accountId, amountAndCharge('payment', ref.id)) : null,
    });
    return book && payment?.status === 'submitted'
      ? concludePayment(tx, book, payment, outcome)
      : payment;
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
        id: fitLine(incoming.id, LONGEST_NETWORK_ID),
        reason: book ? 'account_closed' : 'no_such_account',
      };
      tx.create(returnedRef, refused);
      return refused;
    }
    const listedFee =
      incoming.kind === 'international'
        ? accountPricesOn(book.account, versions, today(bank)).incomingInternationalFeePence
        : 0;
    credit(tx, book, { ...incoming, id, feePence: Math.min(listedFee, incoming.amountPence) });
    return null;
  });
  // The network knows the payment only by its id exactly as it was sent.
  if (toSendBack) await connected(bank, 'network').sendBack({ ...toSendBack, id: incoming.id });
}

/** Acts on one request from the network, and says whether it was genuine. A repeat is harmless. */
export async function receiveFromNetwork(bank: Bank, request: NetworkRequest): Promise<boolean> {
  const sent = bank.network && (await connected(bank, 'network').readEvent(request));
  if (!sent) return false;
  const event = withCleanText(sent);
  await (event.type === 'incoming' ? receivePayment(bank, event) : recordOutcome(bank, event));
  return true;
}
