import { formatPence } from '../../../domain/money/format';
import type { Payment } from '../../../domain/payments/model';
import type { FromAbroad, Transaction } from '../../../domain/transactions/model';
import type { Tx } from '../core/documents';
import type { Book } from '../ledger/book';
import { post } from '../ledger/post';
import { raiseNotice } from '../notices/raise';

/** Holds, takes or gives back a payment and its fee. */
export function debit(tx: Tx, book: Book, payment: Payment, status: Transaction['status']): void {
  const { id, payee, amountPence, feePence, reference } = payment;
  const entry = { cause: 'payment', causeId: id, direction: 'out', status } as const;
  post(tx, book, { ...entry, leg: 'amount', amountPence, counterparty: payee.name, reference });
  if (feePence === 0) return;
  post(tx, book, {
    ...entry,
    leg: 'charge',
    amountPence: feePence,
    counterparty: 'International payment fee',
    reference: payee.name,
  });
}

export interface Credit extends Pick<Payment, 'id' | 'amountPence' | 'feePence' | 'reference'> {
  payerName: string;
  isFromAbroad?: boolean;
  original?: FromAbroad['original'];
}

/** Posts money from someone else, with any fee for receiving it, and tells the customer. */
export function credit(
  tx: Tx,
  book: Book,
  { id, amountPence, feePence, payerName, reference, isFromAbroad, original = null }: Credit,
): void {
  const key = { cause: 'external', causeId: id } as const;
  const entry = post(tx, book, {
    ...key,
    leg: 'amount',
    direction: 'in',
    amountPence,
    counterparty: payerName,
    reference,
    ...(isFromAbroad && { fromAbroad: { original, feePence } }),
  });
  if (feePence > 0) {
    post(tx, book, {
      ...key,
      leg: 'charge',
      direction: 'out',
      amountPence: feePence,
      counterparty: 'Fee for money from abroad',
      reference: payerName,
    });
  }
  const fee = feePence > 0 ? ` The fee for money from abroad was ${formatPence(feePence)}.` : '';
  raiseNotice(tx, book.bank, book.account.ownerUserId, {
    id: `received_${id}`,
    topic: 'payments',
    title: `You received ${formatPence(amountPence)}`,
    body: `It came from ${payerName}.${fee}`,
    link: { to: 'transaction', id: entry.id },
  });
}
