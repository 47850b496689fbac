import { notFound, Refusal } from '../../../domain/core/refusal';
import type { paymentCalls } from '../../../domain/payments/calls';
import { bankDetailsIn, destinationsFor } from '../../../domain/payments/destinations';
import { kindSchema } from '../../../domain/payments/model';
import { payeeSearch } from '../../../domain/payments/payeeSearch';
import type { Handlers } from '../access/handler';
import { accounts, allAccountIds } from '../accounts/records';
import type { Bank } from '../core/bank';
import { allOf, readAll, readOne } from '../core/documents';
import { readMatches } from '../core/paging';
import type { NameQuestion } from '../core/paymentNetwork';
import type { UserRecord } from '../people/records';
import { checkName } from './nameCheck';
import { lastPaymentTo, payeesOf, readRates } from './records';
import { removePayee, renamePayee, savePayee } from './savedPayees';

const IN_THE_UK = {
  kind: 'domestic',
  country: 'GB',
  countryName: 'United Kingdom',
  currency: 'GBP',
  iban: null,
  bic: null,
} as const;

/** A name check can reveal a customer's full name, so it is only for those whom the bank has approved. */
async function requireOpenAccount(bank: Bank, { accountIds }: UserRecord) {
  const refs = Object.values(accountIds).map(id => accounts(bank).doc(id));
  const { own } = await readAll(bank.db, { own: allOf(refs) });
  if (own.every(({ status }) => status === 'closed')) {
    throw new Refusal('not_allowed', 'You need an open Coppice account to add a payee.');
  }
}

/** Asks the account's bank about the name, and gives the details that a payee would have. */
export async function checkUkPayee(bank: Bank, user: UserRecord, asked: NameQuestion) {
  const { nameCheck, actualName, coppiceAccountId } = await checkName(bank, asked);
  if (coppiceAccountId && allAccountIds(user).includes(coppiceAccountId)) {
    throw new Refusal('against_rules', "That's your own Coppice account, so it can't be a payee.");
  }
  const { accountType, ...account } = asked;
  return { actualName, details: { ...IN_THE_UK, ...account, nameCheck, coppiceAccountId } };
}

export const payeeHandlers = {
  listPayees: (bank, { uid }, { kind, search = '', cursor }) =>
    readMatches(
      [payeesOf(bank, uid).where('kind', 'in', kind ? [kind] : kindSchema.options)],
      payeeSearch(search),
      { by: 'addedAt', cursor },
    ),

  async getPayee(bank, { uid }, { payeeId }) {
    const [payee, lastPayment] = await Promise.all([
      readOne(payeesOf(bank, uid).doc(payeeId)),
      lastPaymentTo(bank, uid, payeeId),
    ]);
    if (!payee) throw notFound('payee');
    return { payee, lastPayment };
  },

  renamePayee: (bank, { uid }, { payeeId, nickname }) => renamePayee(bank, uid, payeeId, nickname),

  removePayee: (bank, { uid }, { payeeId }) => removePayee(bank, uid, payeeId),

  async addPayee(bank, { user }, { despite, ...asked }) {
    await requireOpenAccount(bank, user);
    const { actualName, details } = await checkUkPayee(bank, user, asked);
    const { nameCheck } = details;
    if (nameCheck !== 'match' && nameCheck !== despite)
      return { nameCheck, actualName, payee: null };
    return { nameCheck, actualName, payee: await savePayee(bank, user, { ...details, nameCheck }) };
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
