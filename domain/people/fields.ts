import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import * as v from 'valibot';

export const emailAddress = v.pipe(
  v.string(),
  v.maxLength(254, 'That e-mail address is too long'),
  v.transform(typed => typed.replace(/\s/g, '').toLowerCase()),
  v.nonEmpty('Enter your e-mail address'),
  v.rfcEmail('Enter an e-mail address like name@example.com'),
  v.regex(/@.+\./, 'Enter an e-mail address like name@example.com'),
);

const NOT_A_MOBILE = 'Enter a UK mobile number, like 07700 900123';

// 070 and most of 076 look like mobiles, but are personal numbers and pagers.
const UK_MOBILE = /^\+447(?:[1-57-9]\d{8}|624\d{6})$/;

/** A UK mobile number as typed, to E.164. */
export const mobileNumber = v.pipe(
  v.string(),
  v.maxLength(32, NOT_A_MOBILE),
  // A number copied from a phone's contacts is wrapped in invisible direction marks.
  v.transform(typed => typed.replace(/[\s\u200e\u202a-\u202e]/g, '')),
  v.nonEmpty('Enter your mobile number'),
  v.transform(
    (typed): string =>
      parsePhoneNumberFromString(typed, { defaultCountry: 'GB', extract: false })?.number ?? '',
  ),
  v.regex(UK_MOBILE, NOT_A_MOBILE),
);

export const RESIDENCES = ['england', 'wales', 'scotland', 'northernIreland', 'other'] as const;
export type Residence = (typeof RESIDENCES)[number];

export const BUSINESS_TYPES = ['limited', 'soleTrader'] as const;
export type BusinessType = (typeof BUSINESS_TYPES)[number];
