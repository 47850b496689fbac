import * as logger from 'firebase-functions/logger';
import { SORT_CODE } from '../../../domain/accounts/model';
import { notFound, Refusal } from '../../../domain/core/refusal';
import type { paymentCalls } from '../../../domain/payments/calls';
import { bankDetailsIn, destinationsFor } from '../../../domain/payments/destinations';
import { compareNames, type NameVerdict } from '../../../domain/payments/nameCheck';
import type { Handlers } from '../access/handler';
import { accounts } from '../accounts/records';
import type { Bank } from '../core/bank';
import { markChanged } from '../core/changes';
import { derivedId } from '../core/derivedId';
import { allOf, readAll, readOne } from '../core/documents';
import { readPage } from '../core/paging';
import type { NamedAccount } from '../core/paymentNetwork';
import { connected } from '../core/providers';
import { transact } from '../core/transact';
import { businesses, type UserRecord, users } from '../people/records';
import { coppiceAccountIdOf, type PayeeRecord, payeesOf, readRates } from './records';

const IN_THE_UK = {
  kind: 'domestic',
  country: 'GB',
  countryName: 'United Kingdom',
  currency: 'GBP',
  iban: null,
  bic: null,
} as const;

const noSuchAccount = () =>
  new Refusal(
    'invalid_input',
    "That sort code and account number don't go together. Check both with the payee.",
  );

/** A name check can reveal a customer's full name, so it is only for those whom the bank has approved. */
async function requireOpenAccount(bank: Bank, { accountIds }: UserRecord) {
  const refs = Object.values(accountIds).map(id => accounts(bank).doc(id));
  const { own } = await readAll(bank.db, { own: allOf(refs) });
  if (own.every(({ status }) => status === 'closed')) {
    throw new Refusal('not_allowed', 'You need an open Coppice account to add a payee.');
  }
}

async function checkNameHere(bank: Bank, accountId: string | null, name: string) {
  const account = accountId && (await readOne(accounts(bank).doc(accountId)));
  if (!account || account.status === 'closed') throw noSuchAccount();
  const { business, owner } = await readAll(bank.db, {
    business: businesses(bank).doc(account.businessId),
    owner: users(bank).doc(account.ownerUserId),
  });
  if (!business || !owner) throw noSuchAccount();
  return compareNames(
    name,
    business.type === 'soleTrader' ? [business.name, owner.fullName] : [business.name],
  );
}

const checkNameElsewhere = (bank: Bank, account: NamedAccount) =>
  connected(bank, 'network')
    .checkName(account)
    .catch((error: unknown): NameVerdict => {
      logger.warn('A name was not checked', error);
      return { nameCheck: 'unavailable' };
    });

/** The same bank details are the same payee, so adding them again makes no second one. */
function savePayee(
  bank: Bank,
  user: UserRecord,
  details: Omit<PayeeRecord, 'id' | 'businessId' | 'addedAt'>,
) {
  const { sortCode, accountNumber, iban, bic, currency } = details;
  const id = derivedId(sortCode, accountNumber, iban, bic, currency);
  const payee = { ...details, id, businessId: user.businessId, addedAt: bank.clock.now() };
  return transact(bank, async tx => {
    tx.set(payeesOf(bank, user.id).doc(id), payee);
    markChanged(tx, bank, user.id, 'payments');
    return payee;
  });
}

export const payeeHandlers = {
  listPayees: (bank, { uid }, { kind, cursor }) =>
    readPage(payeesOf(bank, uid).where('kind', '==', kind), { by: 'addedAt', cursor }),

  async addPayee(bank, { user }, { despite, ...account }) {
    await requireOpenAccount(bank, user);
    // Loaded here, so that its table of sort codes doesn't slow every cold start.
    const { passesModulusCheck } = await import('../../../domain/payments/modulus');
    if (!passesModulusCheck(account.sortCode, account.accountNumber)) throw noSuchAccount();
    const coppiceAccountId = await coppiceAccountIdOf(bank, account);
    if (coppiceAccountId && Object.values(user.accountIds).includes(coppiceAccountId)) {
      throw new Refusal(
        'against_rules',
        "That's your own Coppice account, so it can't be a payee.",
      );
    }
    const verdict = await (account.sortCode === SORT_CODE
      ? checkNameHere(bank, coppiceAccountId, account.name)
      : checkNameElsewhere(bank, account));
    const { nameCheck } = verdict;
    const isAccepted = nameCheck === 'match' || nameCheck === despite;
    const details = { ...IN_THE_UK, ...account, nameCheck, coppiceAccountId };
    return {
      nameCheck,
      actualName: verdict.nameCheck === 'close' ? verdict.actualName : null,
      payee: isAccepted ? await savePayee(bank, user, details) : null,
    };
  },

  async addInternationalPayee(bank, { user }, { country, currency, name, account, bic }) {
    const destination = destinationsFor(await readRates(bank)).find(
      each => each.country === country,
    );
    if (!destination) throw notFound('country');
    if (!destination.currencies.includes(currency)) {
      throw new Refusal('against_rules', `We can't send ${currency} to ${destination.name}.`);
    }
    return savePayee(bank, user, {
      ...bankDetailsIn(destination, account, bic),
      kind: 'international',
      name,
      country,
      countryName: destination.name,
      currency,
      sortCode: null,
      nameCheck: 'unavailable',
      coppiceAccountId: null,
    });
  },
} satisfies Partial<Handlers<typeof paymentCalls>>;
