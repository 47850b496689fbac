import { randomUUID } from 'node:crypto';
import { notFound, Refusal } from '../../../domain/core/refusal';
import { compareNames } from '../../../domain/payments/nameCheck';
import { accounts } from '../accounts/records';
import type { Bank } from '../core/bank';
import { markChanged } from '../core/changes';
import { allOf, readAll } from '../core/documents';
import { transact } from '../core/transact';
import { type UserRecord, users } from '../people/records';
import { type PayeeRecord, payeesOf } from './records';

type NewPayee = Omit<PayeeRecord, 'id' | 'businessId' | 'addedAt'>;

const MOST_WITH_ONE_NUMBER = 25;

const BANK_DETAILS = ['sortCode', 'accountNumber', 'iban', 'bic', 'currency'] as const;

/** A renamed payee is left alone, so that "HMRC" can be added once for each tax. */
const isSamePayee = (saved: PayeeRecord, added: NewPayee) =>
  BANK_DETAILS.every(field => saved[field] === added[field]) &&
  !saved.nickname &&
  compareNames(added.name, [saved.name]).nameCheck === 'match';

/** Payees can share an account. Adding the same name and account again makes no second one. */
export const savePayee = (bank: Bank, user: UserRecord, added: NewPayee) =>
  transact(bank, async tx => {
    const payees = payeesOf(bank, user.id);
    const field = added.iban ? 'iban' : 'accountNumber';
    const { docs } = await tx.get(
      payees.where(field, '==', added[field]).limit(MOST_WITH_ONE_NUMBER),
    );
    const same = docs.find(doc => isSamePayee(doc.data(), added));
    if (!same && docs.length === MOST_WITH_ONE_NUMBER) {
      throw new Refusal(
        'over_limit',
        `You already have ${MOST_WITH_ONE_NUMBER} payees with this account number. Remove one first.`,
      );
    }
    // An id is never used again, or a new payee would inherit a removed one's last reference.
    const id = same?.id ?? randomUUID();
    const addedAt = same?.data().addedAt ?? bank.clock.now();
    const payee = { ...added, id, businessId: user.businessId, addedAt };
    tx.set(payees.doc(id), payee);
    markChanged(tx, bank, user.id, 'payments');
    return payee;
  });

export const renamePayee = (bank: Bank, userId: string, payeeId: string, name: string) =>
  transact(bank, async tx => {
    const ref = payeesOf(bank, userId).doc(payeeId);
    const { payee } = await readAll(tx, { payee: ref });
    if (!payee) throw notFound('payee');
    const nickname = name === '' || name === payee.name ? null : name;
    tx.update(ref, { nickname });
    markChanged(tx, bank, userId, 'payments');
    return { ...payee, nickname };
  });

/** Gives the payee that was removed. Their past payments keep their own copy of the details. */
export const removePayee = (bank: Bank, userId: string, payeeId: string) =>
  transact(bank, async tx => {
    const ref = payeesOf(bank, userId).doc(payeeId);
    const { payee, user } = await readAll(tx, { payee: ref, user: users(bank).doc(userId) });
    if (!payee || !user) throw notFound('payee');
    const { own } = await readAll(tx, {
      own: allOf(Object.values(user.accountIds).map(id => accounts(bank).doc(id))),
    });
    if (own.some(each => each.nominatedPayeeId === payeeId && each.status !== 'closed')) {
      throw new Refusal(
        'against_rules',
        "Savings are paid to this nominated account, so it can't be removed until we have changed that.",
      );
    }
    tx.delete(ref);
    markChanged(tx, bank, userId, 'payments');
    return payee;
  });
