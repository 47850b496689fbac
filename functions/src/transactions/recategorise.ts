import type { DocumentReference } from 'firebase-admin/firestore';
import reject from 'lodash-es/reject';
import { notFound, Refusal } from '../../../domain/core/refusal';
import { carbonOf } from '../../../domain/transactions/carbon';
import type { Category } from '../../../domain/transactions/categories';
import { accountIdOf, hasFixedCategory } from '../../../domain/transactions/model';
import { appliesTo, isNamed, overrideFor } from '../../../domain/transactions/overrides';
import { accounts } from '../accounts/records';
import type { Bank } from '../core/bank';
import { readAll, type Tx } from '../core/documents';
import { saveEdited } from '../ledger/recent';
import { overridesOf, type TransactionRecord } from '../ledger/records';
import { moveInTotals } from '../ledger/totals';

/** Keeps an account's overrides well inside the size of one document. */
export const MAX_OVERRIDES = 2000;

/** Changes one entry's category, carbon and totals, and remembers the choice for later ones. */
export async function recategorise(
  tx: Tx,
  bank: Bank,
  entryRef: DocumentReference<TransactionRecord>,
  category: Category,
): Promise<TransactionRecord> {
  const accountId = accountIdOf(entryRef.id);
  const rulesRef = overridesOf(bank, accountId);
  const { before, rules, account } = await readAll(tx, {
    before: entryRef,
    rules: rulesRef,
    account: accounts(bank).doc(accountId),
  });
  if (!before || !account) throw notFound('transaction');
  if (hasFixedCategory(before)) {
    throw new Refusal(
      'against_rules',
      'Fees, interest and moves between your accounts keep their category.',
    );
  }

  const others = reject(rules?.overrides, appliesTo(before));
  if (isNamed(before) && others.length >= MAX_OVERRIDES) {
    throw new Refusal(
      'over_limit',
      `You can choose the category for up to ${MAX_OVERRIDES} names.`,
    );
  }

  const carbonKg = carbonOf({ ...before, category });
  const after = { ...before, category, carbonKg, userCategory: true };
  saveEdited(tx, bank, account, after);
  if (isNamed(before)) tx.set(rulesRef, { overrides: [...others, overrideFor(before, category)] });
  moveInTotals(tx, bank, before, after);
  return after;
}
