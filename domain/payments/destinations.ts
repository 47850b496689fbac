import { countries } from 'countries-list';
import { isValidBIC } from 'ibantools';
import { wrongField } from '../core/refusal';
import { bankingCountryOf, isIban, usesIban } from './iban';
import type { Destination, Payee } from './model';
import { rateIn, type RateTable } from './rates';

/** The UK itself, and places with no bank. */
const LEFT_OUT = ['GB', 'AQ', 'BV', 'GS', 'HM', 'TF', 'UM'];
const FUND_CODES = ['BOV', 'CHE', 'CHW', 'CLF', 'USN', 'UYI'];
const TAKEN_EVERYWHERE = ['USD', 'EUR', 'GBP'];

/** Beyond those that the library lists. */
const EVERYDAY_NAMES: Record<string, string[]> = {
  AE: ['Dubai', 'Abu Dhabi'],
  CN: ['PRC'],
  ES: ['Canary Islands', 'Majorca', 'Mallorca', 'Ibiza'],
  IE: ['Republic of Ireland', 'Southern Ireland', 'Eire'],
  KR: ['Korea'],
  NL: ['The Netherlands'],
  NZ: ['NZ'],
  PT: ['Madeira', 'Azores'],
  US: ['The States'],
};

/** By name, each with the currencies that the table can quote, its own first. */
export const destinationsFor = (table: RateTable): Destination[] =>
  Object.entries(countries)
    .filter(([country]) => !LEFT_OUT.includes(country))
    .map(([country, { name, native, alias = [], currency }]) => ({
      country,
      name,
      otherNames: [...alias, ...(EVERYDAY_NAMES[country] ?? []), native],
      usesIban: usesIban(country),
      currencies: [...new Set([...currency, ...TAKEN_EVERYWHERE])].filter(
        code => !FUND_CODES.includes(code) && rateIn(table, code),
      ),
    }))
    .sort((a, b) => a.name.localeCompare(b.name, 'en'));

const mistake = (field: 'account' | 'bic', what: string) =>
  wrongField(field, `${what} Check it with the payee.`);

/** Checks an account and a BIC against their country, and says which kind of number it is. */
export function bankDetailsIn(
  destination: Destination,
  account: string,
  bic: string,
): Pick<Payee, 'iban' | 'accountNumber' | 'bic'> {
  const { country, name } = destination;
  const isLocal = (prefix: string) => bankingCountryOf(prefix) === bankingCountryOf(country);
  if (destination.usesIban && !isIban(account)) throw mistake('account', "That IBAN isn't valid.");
  if (isIban(account) && !isLocal(account.slice(0, 2)))
    throw mistake('account', `That IBAN is for another country, not ${name}.`);
  if (!isValidBIC(bic)) throw mistake('bic', "That SWIFT/BIC isn't valid.");
  if (!isLocal(bic.slice(4, 6)))
    throw mistake('bic', `That SWIFT/BIC is for another country, not ${name}.`);
  return destination.usesIban
    ? { iban: account, accountNumber: null, bic }
    : { iban: null, accountNumber: account, bic };
}
