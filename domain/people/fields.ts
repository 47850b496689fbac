import * as v from 'valibot';
import { cleaned, typedCode } from '../core/fields';
import { cleanFigures } from '../text/clean';
import { readMobile } from './phoneNumbers';

export const emailAddress = v.pipe(
  cleaned(cleanFigures, 254, 'That e-mail address is too long'),
  v.transform(typed => typed.replaceAll(' ', '').toLowerCase()),
  v.nonEmpty('Enter your e-mail address'),
  v.rfcEmail('Enter an e-mail address like name@example.com'),
  v.regex(/@.+\./, 'Enter an e-mail address like name@example.com'),
);

export const SHORTEST_PASSWORD = 10;

/** Never cleaned or trimmed: a password has to keep working exactly as it was set. */
export const newPassword = v.pipe(
  v.string(),
  v.minLength(SHORTEST_PASSWORD, `Use ${SHORTEST_PASSWORD} characters or more`),
  v.maxLength(128, 'Use 128 characters or fewer'),
);

export const currentPassword = v.pipe(v.string(), v.nonEmpty('Enter your password'));

const NOT_A_MOBILE = 'Enter a UK mobile number, like 07700 900123';

/** A UK mobile number as typed, to E.164. */
export const mobileNumber = v.pipe(
  typedCode(NOT_A_MOBILE),
  v.nonEmpty('Enter your mobile number'),
  v.transform(typed => readMobile(typed) ?? ''),
  v.nonEmpty(NOT_A_MOBILE),
);

export const RESIDENCES = ['england', 'wales', 'scotland', 'northernIreland', 'other'] as const;
export type Residence = (typeof RESIDENCES)[number];

export const BUSINESS_TYPES = ['limited', 'soleTrader'] as const;
export type BusinessType = (typeof BUSINESS_TYPES)[number];
