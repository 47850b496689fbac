import { countrySpecs, isValidIBAN } from 'ibantools';
import { ibanRemainder } from '../accounts/bankDetails';

/** Territories whose banks may have another country's letters in their IBANs and BICs. */
const BANKS_WITH: Record<string, string[]> = {
  AU: ['CC', 'CX', 'NF'],
  FI: ['AX'],
  FR: ['BL', 'GF', 'GP', 'MF', 'MQ', 'NC', 'PF', 'PM', 'RE', 'WF', 'YT'],
  GB: ['GG', 'IM', 'JE'],
  MA: ['EH'],
  NO: ['SJ'],
  NZ: ['CK', 'NU', 'PN', 'TK'],
  SH: ['AC', 'TA'],
  US: ['AS', 'FM', 'GU', 'MH', 'MP', 'PR', 'PW', 'VI'],
};

// The IBAN registry has these countries, and this format for Brazil, but ibantools does not yet.
const NEWLY_REGISTERED = ['BI', 'DJ', 'FK', 'HN'];
const BRAZIL = /^BR\d{2}[A-Z0-9]{8}\d{15}[A-Z][A-Z0-9]$/;

export const bankingCountryOf = (country: string): string =>
  Object.keys(BANKS_WITH).find(parent => BANKS_WITH[parent]?.includes(country)) ?? country;

export const usesIban = (country: string): boolean =>
  NEWLY_REGISTERED.includes(country) || !!countrySpecs[bankingCountryOf(country)]?.IBANRegistry;

/** Takes capitals with no spaces. */
export const isIban = (iban: string): boolean =>
  isValidIBAN(iban) || (BRAZIL.test(iban) && ibanRemainder(iban) === 1);
