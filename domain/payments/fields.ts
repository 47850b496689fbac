// Only shapes are checked here. The server checks the digits, so the app carries no large table.
import * as v from 'valibot';
import { requiredText, text } from '../core/fields';
import { plainWords } from '../text/words';

export const LONGEST_REFERENCE = 18;

/** A bank's code, whatever its spaces, dashes and case. Invoices print "IBAN" before one. */
const bankCode = (shape: RegExp, message: string) =>
  v.pipe(
    v.string(),
    v.maxLength(80, message),
    v.transform(typed =>
      typed
        .normalize('NFKC')
        .replace(/^\s*IBAN[\s:]+(?=[A-Z]{2}\d)/i, '')
        .replace(/[\s.\-\u200b-\u2015\u202a-\u202e\u2212]/g, '')
        .toUpperCase(),
    ),
    v.regex(shape, message),
  );

const name = v.pipe(
  requiredText(140, 'Enter the name on their account'),
  v.transform(typed => typed.replace(/\s+/g, ' ')),
  v.check(typed => plainWords(typed).length > 0, 'Enter the name on their account'),
);

export const currencyCode = v.pipe(v.string(), v.regex(/^[A-Z]{3}$/, 'Choose a currency'));

export const ukPayeeFields = {
  name,
  sortCode: bankCode(/^\d{6}$/, 'Enter the 6 digits of the sort code'),
  accountNumber: bankCode(/^\d{8}$/, 'Enter 8 digits. If their number has only 7, start with a 0'),
};

export const internationalPayeeFields = {
  country: v.pipe(v.string(), v.regex(/^[A-Z]{2}$/, 'Choose a country')),
  currency: currencyCode,
  name,
  /** An IBAN or an account number, as the country needs. */
  account: bankCode(/^[A-Z0-9]{4,34}$/, 'Enter 4 to 34 letters and digits'),
  bic: bankCode(
    /^[A-Z0-9]{4}[A-Z]{2}[A-Z0-9]{2}([A-Z0-9]{3})?$/,
    'Enter a SWIFT/BIC of 8 or 11 characters',
  ),
};

export const reference = text(LONGEST_REFERENCE);

export const PURPOSES = ['goods', 'services', 'wages', 'rent', 'tax', 'refund', 'other'] as const;

export const purpose = v.picklist(PURPOSES, 'Choose what the payment is for');

const NOT_A_RATE = 'A rate is a number above zero, like 1.1642';

/** How much of a currency £1 buys. It stays text, so that no float rounds it. */
export const rate = v.pipe(
  v.string(),
  v.regex(/^\d{1,8}(\.\d{1,8})?$/, NOT_A_RATE),
  v.regex(/[1-9]/, NOT_A_RATE),
);
