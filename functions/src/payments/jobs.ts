import clamp from 'lodash-es/clamp';
import { HOUR, type Instant, MINUTE } from '../../../domain/time/clock';
import type { Bank } from '../core/bank';
import { readAll } from '../core/documents';
import { type Job, sweep } from '../core/job';
import { connected } from '../core/providers';
import { transact } from '../core/transact';
import { type PaymentRecord, payments } from './records';
import { speltFor } from './spelling';

/** Each wait is as long as all those before it, from two minutes up to an hour. */
export const nextResend = (confirmedAt: Instant, now: Instant): Instant =>
  now + clamp(now - confirmedAt, 2 * MINUTE, HOUR);

export async function handToNetwork(bank: Bank, payment: PaymentRecord): Promise<void> {
  const { id, kind, payer, amountPence, currency, amountReceived, reference, purpose } = payment;
  const { addedAt, coppiceAccountId, nickname, ...payee } = payment.payee;
  await connected(bank, 'network').send({
    id,
    payer: { ...payer, name: await speltFor(kind, payer.name) },
    payee: { ...payee, name: await speltFor(kind, payee.name) },
    amountPence,
    currency,
    amountReceived,
    reference: await speltFor(kind, reference),
    purpose,
  });
}

async function resend(bank: Bank, paymentId: string) {
  // With no network, the next try is not put back, so the payment goes as soon as there is one.
  connected(bank, 'network');
  const ref = payments(bank).doc(paymentId);
  const claimed = await transact(bank, async tx => {
    const { payment } = await readAll(tx, { payment: ref });
    const now = bank.clock.now();
    if (!payment?.resendAt || payment.resendAt > now) return null;
    tx.update(ref, { resendAt: nextResend(payment.confirmedAt ?? now, now) });
    return payment;
  });
  if (claimed) await handToNetwork(bank, claimed);
}

const resendPayments = (bank: Bank) =>
  sweep(bank, {
    name: 'resendPayments',
    query: payments(bank).where('resendAt', '<=', bank.clock.now()),
    by: 'resendAt',
    work: doc => resend(bank, doc.id),
  });

export const paymentJobs = {
  resendPayments: { schedule: 'everyMinute', run: resendPayments },
} satisfies Record<string, Job>;
