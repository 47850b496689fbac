import { Refusal } from '../../../domain/core/refusal';
import { formatPence } from '../../../domain/money/format';
import type { paymentCalls } from '../../../domain/payments/calls';
import type { Payment } from '../../../domain/payments/model';
import { quotedName } from '../../../domain/text/quotedName';
import type { Instant } from '../../../domain/time/clock';
import type { Handlers } from '../access/handler';
import type { Bank } from '../core/bank';
import { sendCodeAfterPassword } from '../signIn/codeAfterPassword';
import { issueChallenge } from '../signIn/proof';
import { payments, readPayment } from './records';

/** What a code or a signature allows: this amount, to this payee, once. */
export const purposeOf = ({ id, amountPence, payeeId }: Payment): string =>
  `pay:${id}:${amountPence}:${payeeId}`;

const EXPIRED: Record<Payment['kind'], string> = {
  domestic: 'This review has expired, and nothing was paid. Go back and review it again.',
  international: 'This quote has expired, and nothing was paid. Go back for a new one.',
};

export function refuseIfExpired({ kind, expiresAt }: Payment, now: Instant): void {
  if (now >= expiresAt) throw new Refusal('expired', EXPIRED[kind]);
}

async function readUnconfirmed(bank: Bank, userId: string, paymentId: string) {
  const payment = await readPayment(bank, userId, paymentId);
  if (payment.status !== 'awaiting_confirmation') {
    throw new Refusal('conflict', "You've already confirmed this payment.");
  }
  refuseIfExpired(payment, bank.clock.now());
  return payment;
}

export const authoriseHandlers = {
  async requestPaymentCode(bank, caller, { paymentId, passwordToken }) {
    const payment = await readUnconfirmed(bank, caller.uid, paymentId);
    return sendCodeAfterPassword(bank, caller.user, {
      kind: 'confirm',
      passwordToken,
      purpose: purposeOf(payment),
      action: `pay ${formatPence(payment.amountPence)} to ${quotedName(payment.payee.name) ?? 'your payee'}`,
    });
  },

  async requestPaymentChallenge(bank, caller, { paymentId }) {
    const purpose = purposeOf(await readUnconfirmed(bank, caller.uid, paymentId));
    const issuedAt = bank.securityClock.now();
    const { challenge } = await issueChallenge(bank, caller, purpose);
    await payments(bank)
      .doc(paymentId)
      .update({ challenge: { purpose, issuedAt, text: challenge } });
    return { challenge };
  },
} satisfies Partial<Handlers<typeof paymentCalls>>;
