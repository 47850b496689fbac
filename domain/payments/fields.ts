// Only shapes are checked here. The server checks the digits, so the app carries no large table.
import * as v from 'valibot';
import { requiredName, text, typedCode } from '../core/fields';
import { parseForeign } from '../money/parse';
import { fitLine } from '../text/clean';
import { type Network, networkText, networkTextProblem } from './networkText';

export const LONGEST_NAME = 140;
export const LONGEST_REFERENCE = 18;
export const LONGEST_SEARCH = 100;

/** A bank's code, whatever its spaces, dots, dashes and case. Invoices print "IBAN" before one. */
const bankCode = (shape: RegExp, message: string) =>
  v.pipe(
    typedCode(message),
    v.transform(code => code.replaceAll('.', '').replace(/^IBAN:?(?=[A-Z]{2}\d\d.{11})/, '')),
    v.regex(shape, message),
  );

const carriedBy = (network: Network) =>
  v.rawCheck<string>(({ dataset, addIssue }) => {
    const message = !dataset.issues && networkTextProblem(dataset.value, network);
    if (message) addIssue({ message });
  });

/** It is saved as typed, with its accents, and made plain for each payment. */
const payeeName = (network: Network) =>
  v.pipe(requiredName(LONGEST_NAME, 'Enter the name on their account'), carriedBy(network));

export const accountType = v.picklist(['business', 'personal'], 'Choose the type of account');

/** The name that a bank holds for an account. It can't be refused, so it is cut to fit a payee's. */
export const actualName = v.pipe(
  v.string(),
  v.transform(held => fitLine(held, LONGEST_NAME)),
);

export const currencyCode = v.pipe(v.string(), v.regex(/^[A-Z]{3}$/, 'Choose a currency'));

export const ukPayeeFields = {
  name: payeeName('domestic'),
  sortCode: bankCode(/^\d{6}$/, 'Enter the 6 digits of the sort code'),
  accountNumber: bankCode(/^\d{8}$/, 'Enter 8 digits. If their number has only 7, start with a 0'),
};

export const internationalPayeeFields = {
  country: v.pipe(v.string(), v.regex(/^[A-Z]{2}$/, 'Choose a country')),
  currency: currencyCode,
  name: payeeName('international'),
  /** An IBAN or an account number, as the country needs. */
  account: bankCode(/^[A-Z0-9]{4,34}$/, 'Enter 4 to 34 letters and digits'),
  bic: bankCode(
    /^[A-Z0-9]{4}[A-Z]{2}[A-Z0-9]{2}([A-Z0-9]{3})?$/,
    'Enter a SWIFT/BIC of 8 or 11 characters',
  ),
};

/** The customer's own name for a payee. It never leaves the bank. */
export const nickname = text(LONGEST_NAME);

/** Gives the reference exactly as the payee will see it. */
export const referenceFor = (network: Network) =>
  v.pipe(
    text(LONGEST_REFERENCE),
    carriedBy(network),
    v.transform(typed => networkText(typed, network)),
    v.maxLength(
      LONGEST_REFERENCE,
      ({ input }) =>
        `Banks would write this as “${input}”, which is over ${LONGEST_REFERENCE} characters`,
    ),
  );

/** An amount in the payee's currency, as decimal text. */
export const foreignAmount = v.pipe(
  v.string(),
  v.regex(/^\d{1,13}(\.\d{1,4})?$/, 'Enter an amount like 500 or 25.50'),
  v.regex(/[1-9]/, 'Enter an amount above zero'),
);

/** For forms: an amount of that currency as typed, to decimal text. */
export const typedForeign = (code: string) =>
  v.pipe(
    v.string(),
    v.rawTransform(({ dataset, addIssue, NEVER }) => {
      const parsed = parseForeign(dataset.value, code);
      if ('amount' in parsed) return parsed.amount;
      addIssue({ message: parsed.problem });
      return NEVER;
    }),
    foreignAmount,
  );

export const PURPOSES = ['goods', 'services', 'wages', 'rent', 'tax', 'refund', 'other'] as const;

export const purpose = v.picklist(PURPOSES, 'Choose what the payment is for');

const NOT_A_RATE = 'A rate is a number above zero, like 1.1642';

/** How much of a currency £1 buys. It stays text, so that no float rounds it. */
export const rate = v.pipe(
  v.string(),
  v.regex(/^\d{1,8}(\.\d{1,8})?$/, NOT_A_RATE),
  v.regex(/[1-9]/, NOT_A_RATE),
);
