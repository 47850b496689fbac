import { type Account, formatSortCode } from './model';

/** The bank's own details, which the app and the server share. docs/deploy.md says how to set them. */
export const BANK = {
  sortCode: '990412',
  /** Its first four letters are also in every IBAN. */
  bic: 'COPPGB20',
  address: '1 Sample Street, Ludlow, SY8 1AA',
};

export type UkAccount = Pick<Account, 'sortCode' | 'accountNumber'>;

/** An IBAN's check digits are right when this is 1 (ISO 7064). */
export const ibanRemainder = (iban: string): number =>
  [...(iban.slice(4) + iban.slice(0, 4))].reduce(
    (remainder, character) => Number(`${remainder}${parseInt(character, 36)}`) % 97,
    0,
  );

export function ibanOf({ sortCode, accountNumber }: UkAccount): string {
  const account = BANK.bic.slice(0, 4) + sortCode + accountNumber;
  const checkDigits = String(98 - ibanRemainder(`GB00${account}`)).padStart(2, '0');
  return `GB${checkDigits}${account}`;
}

/** Null for another bank's IBAN, or one whose check digits are wrong. */
export function accountInIban(iban: string): UkAccount | null {
  const account = { sortCode: iban.slice(8, 14), accountNumber: iban.slice(14) };
  return ibanOf(account) === iban ? account : null;
}

export const formatIban = (iban: string): string => iban.replace(/(.{4})(?=.)/g, '$1 ');

/** What a payer needs, by where they bank and then by label. */
export const detailsForPayers = (accountName: string, account: UkAccount) => ({
  'From the UK': {
    'Account name': accountName,
    'Sort code': formatSortCode(account.sortCode),
    'Account number': account.accountNumber,
  },
  'From abroad': {
    IBAN: formatIban(ibanOf(account)),
    BIC: BANK.bic,
    'Bank address': BANK.address,
  },
});
