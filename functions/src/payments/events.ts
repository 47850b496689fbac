import * as v from 'valibot';
import type { NameVerdict } from '../../../domain/payments/model';
import type { Bank } from '../core/bank';
import { readAll, readOne } from '../core/documents';
import type { NetworkRequest, Outcome } from '../core/paymentNetwork';
import { connected } from '../core/providers';
import { transact } from '../core/transact';
import { amountAndCharge, bookOf } from '../ledger/book';
import { concludePayment } from './conclude';
import { warnMayBePaid } from './correct';
import { eventSchema, paymentInSchema } from './eventSchema';
import { raiseException } from './exceptions';
import { particularsOf, receivePayment } from './incoming';
import { answerNameCheck } from './nameCheck';
import { type PaymentRecord, payments } from './records';

function problemWith(payment: PaymentRecord | undefined, { type }: Outcome) {
  // A corrected payment has had both outcomes, so either one is a repeat.
  if (payment?.status === type || payment?.isCorrected) return null;
  if (!payment?.confirmedAt || payment.payee.coppiceAccountId) return 'unknown_payment';
  return type === 'completed' ? 'paid_after_rejection' : 'rejected_after_payment';
}

/** The first outcome stands. One that disagrees with our record goes to an agent. */
async function recordOutcome(bank: Bank, outcome: Outcome, sent: unknown) {
  const ref = payments(bank).doc(outcome.paymentId);
  const accountId = (await readOne(ref))?.accountId;
  const recorded = await transact(bank, async tx => {
    const { payment, book } = await readAll(tx, {
      payment: ref,
      book: accountId ? bookOf(bank, accountId, amountAndCharge('payment', ref.id)) : null,
    });
    if (book && payment?.status === 'submitted') return concludePayment(tx, book, payment, outcome);
    if (payment && problemWith(payment, outcome) === 'paid_after_rejection')
      warnMayBePaid(tx, bank, payment);
    return payment;
  });
  const problem = problemWith(recorded, outcome);
  if (!problem) return;
  await raiseException(bank, [ref.id, outcome.type], sent, {
    problem,
    rejectReason: outcome.type === 'rejected' ? outcome.reason : null,
    ...(recorded && {
      paymentId: recorded.id,
      userId: recorded.ownerUserId,
      amountPence: recorded.amountPence,
    }),
  });
}

function queueUnreadable(bank: Bank, sent: unknown) {
  const readable = v.safeParse(paymentInSchema, sent);
  const incoming = readable.success ? particularsOf(readable.output) : null;
  return raiseException(bank, incoming?.id ?? sent, sent, { problem: 'unreadable', incoming });
}

type Reply = { status: 204 | 401; verdict?: never } | { status: 200; verdict: NameVerdict };

/** Acts on one request from the network, and gives the HTTP reply. A repeat is harmless. */
export async function receiveFromNetwork(bank: Bank, request: NetworkRequest): Promise<Reply> {
  const sent: unknown = bank.network && (await connected(bank, 'network').readEvent(request));
  if (!sent) return { status: 401 };
  const { success, output: event } = v.safeParse(eventSchema, sent);
  if (!success) await queueUnreadable(bank, sent);
  else if (event.type === 'nameCheck')
    return { status: 200, verdict: await answerNameCheck(bank, event) };
  else if (event.type === 'incoming') await receivePayment(bank, event, sent);
  else await recordOutcome(bank, event, sent);
  return { status: 204 };
}
