import { formatSortCode } from '../../../domain/accounts/model';
import { notFound, Refusal } from '../../../domain/core/refusal';
import type { Payee } from '../../../domain/payments/model';
import type { BlockedPayee } from '../../../domain/stops/calls';
import type { Bank } from '../core/bank';
import { derivedId } from '../core/derivedId';
import { type CombinedRead, documentAt, type Tx } from '../core/documents';

export interface BlockedPayees {
  all: BlockedPayee[];
  refuse(payee: Payee): void;
  add(tx: Tx, payee: Payee): void;
  remove(tx: Tx, blockId: string): BlockedPayee;
}

/**
 * Made of the bank details alone, so a block holds when the payee is removed, or is added again
 * under another name, currency or BIC.
 */
const blockIdOf = ({ iban, country, sortCode, accountNumber }: Payee) =>
  iban ? derivedId(iban) : derivedId(country, sortCode, accountNumber);

const bankDetailsOf = ({ iban, sortCode, accountNumber }: Payee) =>
  iban ?? [sortCode && formatSortCode(sortCode), accountNumber].filter(Boolean).join(' ');

/**
 * For `readAll`: the accounts that a customer has reported as scams. They share one document, so
 * that a payment can read them before it knows its payee.
 */
export function blockedPayeesOf(bank: Bank, userId: string): CombinedRead<BlockedPayees> {
  const ref = documentAt<{ payees: BlockedPayee[] }>(bank, `users/${userId}/blocks/payees`);
  return {
    refs: [ref],
    build(dataAt) {
      const all = dataAt(ref)?.payees ?? [];
      const find = (blockId: string) => all.find(({ id }) => id === blockId);
      return {
        all,
        refuse(payee) {
          if (!find(blockIdOf(payee))) return;
          throw new Refusal(
            'against_rules',
            "You told us that you were tricked into paying this account, so it's blocked. If you now trust it, message us to unblock it.",
          );
        },
        add(tx, payee) {
          const block = { id: blockIdOf(payee), name: payee.name, account: bankDetailsOf(payee) };
          if (!find(block.id)) tx.set(ref, { payees: [...all, block] });
        },
        remove(tx, blockId) {
          const block = find(blockId);
          if (!block) throw notFound('blocked payee');
          tx.set(ref, { payees: all.filter(other => other !== block) });
          return block;
        },
      };
    },
  };
}
