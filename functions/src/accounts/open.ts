import { randomInt, randomUUID } from 'node:crypto';
import { BANK } from '../../../domain/accounts/bankDetails';
import type { Account } from '../../../domain/accounts/model';
import { Refusal } from '../../../domain/core/refusal';
import { newFeeAccount } from '../../../domain/fees/billing';
import { pricesOn } from '../../../domain/fees/prices';
import { latestEdition } from '../../../domain/fees/publishing';
import { reminderPlan } from '../../../domain/fees/reminders';
import { passesModulusCheck } from '../../../domain/payments/modulus';
import { type Bank, today } from '../core/bank';
import { markChanged } from '../core/changes';
import { readAll, type Tx } from '../core/documents';
import { knownUser } from '../people/knownUser';
import { users } from '../people/records';
import { priceVersions } from '../prices/records';
import { accountNumbers, type AccountRecord, accounts } from './records';

interface Opening {
  userId: string;
  businessId: string;
  kind: Account['kind'];
  internalSwitch: boolean;
  /** Like switching in, this means no fee-free period. */
  hadAccountBefore?: boolean;
}

/** With two checks, about one number in 110 passes. */
const MOST_NUMBERS_TRIED = 5000;

async function unusedNumber(tx: Tx, bank: Bank): Promise<string> {
  const table = await (await import('./modulusTable')).readModulusTable(bank);
  for (let tries = 0; tries < MOST_NUMBERS_TRIED; tries += 1) {
    const number = String(randomInt(10_000_000, 100_000_000));
    if (!passesModulusCheck(table, { sortCode: BANK.sortCode, accountNumber: number })) continue;
    if (!(await tx.get(accountNumbers(bank).doc(number))).exists) return number;
  }
  throw new Refusal('not_set_up', 'No unused account number passes the modulus table.');
}

/** Opens an account today. It reads before it writes, so call it before any other write. */
export async function openAccount(tx: Tx, bank: Bank, opening: Opening): Promise<AccountRecord> {
  const { userId, businessId, kind, internalSwitch, hadAccountBefore = false } = opening;
  const userRef = users(bank).doc(userId);
  const { user, prices } = await readAll(tx, {
    user: knownUser(bank, userId),
    prices: priceVersions(bank),
  });
  const formerId = user.accountIds[kind];
  const { former } = await readAll(tx, { former: formerId ? accounts(bank).doc(formerId) : null });
  if (former && former.status !== 'closed') {
    throw new Refusal('conflict', `This customer already has a ${kind} account.`);
  }

  const openedAt = today(bank);
  const terms = {
    ...newFeeAccount(openedAt, internalSwitch || hadAccountBefore),
    ...(kind === 'savings' && { feeFreeUntil: null, nextFeeOn: null }),
  };
  const { reviewOn, nextFee } = reminderPlan(terms, prices, openedAt);
  const account: AccountRecord = {
    id: randomUUID(),
    ownerUserId: userId,
    businessId,
    kind,
    sortCode: BANK.sortCode,
    accountNumber: await unusedNumber(tx, bank),
    paymentStop: user.paymentStop ?? null,
    balancePence: 0,
    lastPostedAt: 0,
    postedCount: 0,
    pendingCount: 0,
    nominatedPayeeId: null,
    searchFormat: 2,
    ...terms,
    nextFee,
    reviewOn,
    reminded: [],
    priceEdition: pricesOn(prices, openedAt).edition,
    openingEdition: latestEdition(prices),
  };
  tx.create(accounts(bank).doc(account.id), account);
  tx.create(accountNumbers(bank).doc(account.accountNumber), { accountId: account.id });
  tx.update(userRef, {
    accountIds: { ...user.accountIds, [kind]: account.id },
    ...(former && { formerAccountIds: [...(user.formerAccountIds ?? []), former.id] }),
  });
  markChanged(tx, bank, userId, 'account');
  return account;
}
