import * as v from 'valibot';

export const emailAddress = v.pipe(
  v.string(),
  v.maxLength(254, 'That e-mail address is too long'),
  v.transform(typed => typed.replace(/\s/g, '').toLowerCase()),
  v.nonEmpty('Enter your e-mail address'),
  v.rfcEmail('Enter an e-mail address like name@example.com'),
  v.regex(/@.+\./, 'Enter an e-mail address like name@example.com'),
);

export const RESIDENCES = ['england', 'wales', 'scotland', 'northernIreland', 'other'] as const;
export type Residence = (typeof RESIDENCES)[number];

export const BUSINESS_TYPES = ['limited', 'soleTrader'] as const;
export type BusinessType = (typeof BUSINESS_TYPES)[number];
