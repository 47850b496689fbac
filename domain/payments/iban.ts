import { countrySpecs, isValidIBAN } from 'ibantools';

/** Territories whose banks use another country's prefix. */
const BANKS_WITH: Record<string, string[]> = {
  FI: ['AX'],
  FR: ['BL', 'GF', 'GP', 'MF', 'MQ', 'NC', 'PF', 'PM', 'RE', 'WF', 'YT'],
  GB: ['GG', 'IM', 'JE'],
};

// The IBAN registry has these countries, and this format for Brazil, but ibantools does not yet.
const NEWLY_REGISTERED = ['BI', 'DJ', 'FK', 'HN'];
const BRAZIL = /^BR\d{2}[A-Z0-9]{8}\d{15}[A-Z][A-Z0-9]$/;

export const bankingCountryOf = (country: string): string =>
  Object.keys(BANKS_WITH).find(parent => BANKS_WITH[parent]?.includes(country)) ?? country;

export const usesIban = (country: string): boolean =>
  NEWLY_REGISTERED.includes(country) || !!countrySpecs[bankingCountryOf(country)]?.IBANRegistry;

function hasRightCheckDigits(iban: string): boolean {
  const digits = [...(iban.slice(4) + iban.slice(0, 4))].map(character => parseInt(character, 36));
  return BigInt(digits.join('')) % 97n === 1n;
}

/** Takes capitals with no spaces. */
export const isIban = (iban: string): boolean =>
  isValidIBAN(iban) || (BRAZIL.test(iban) && hasRightCheckDigits(iban));
