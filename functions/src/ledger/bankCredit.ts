import type { BankCredit, PostingKey, Transaction } from '../../../domain/transactions/model';
import type { Tx } from '../core/documents';
import type { Book } from './book';
import { post } from './post';

const COUNTERPARTIES: Record<BankCredit, string> = {
  reimbursement: 'Reimbursement from Coppice',
  goodwill: 'Goodwill from Coppice',
  redress: 'Redress from Coppice',
  writeOff: 'Fees written off',
};

interface CreditKey extends PostingKey {
  cause: BankCredit;
}

export const bankCreditKey = (cause: BankCredit, causeId: string): CreditKey => ({
  cause,
  causeId,
  leg: 'amount',
});

/** Posts money that an agent pays to a customer. */
export const postBankCredit = (
  tx: Tx,
  book: Book,
  credit: CreditKey & Pick<Transaction, 'amountPence' | 'reference'>,
): Transaction =>
  post(tx, book, { ...credit, direction: 'in', counterparty: COUNTERPARTIES[credit.cause] });
