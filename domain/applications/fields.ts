import { toNormalised } from 'postcode';
import * as v from 'valibot';
import {
  isoDate,
  requiredMultilineText,
  requiredName,
  requiredText,
  typedCode,
} from '../core/fields';
import { emailAddress } from '../people/fields';
import type { IsoDate } from '../time/calendar';

const ADULT_AGE = 18;
export const TOO_YOUNG = `You need to be ${ADULT_AGE} or over to apply`;

/** Someone born on 29 February comes of age on 1 March. */
export const isAdult = (dob: IsoDate, today: IsoDate): boolean =>
  `${Number(dob.slice(0, 4)) + ADULT_AGE}${dob.slice(4)}` <= today;

const NOT_A_COMPANY_NUMBER = 'Enter a company number of 8 digits, or 2 letters and 6 digits';

/** Text, not a number. Certificates leave off its leading zeros, so they are put back. */
export const registryNumber = v.pipe(
  typedCode(NOT_A_COMPANY_NUMBER),
  v.regex(/^(\d{6,8}|[A-Z]{2}\d{6})$/, NOT_A_COMPANY_NUMBER),
  v.transform(number => number.padStart(8, '0')),
);

const NOT_A_POSTCODE = 'Enter a full UK postcode, like SY8 1AA';

const postcode = v.pipe(
  typedCode(NOT_A_POSTCODE),
  v.nonEmpty('Enter the postcode'),
  v.transform(code => toNormalised(code) ?? ''),
  v.nonEmpty(NOT_A_POSTCODE),
);

export const INDUSTRIES = [
  'Arts, media and design',
  'Construction and trades',
  'Education and training',
  'Farming, forestry and gardening',
  'Finance and insurance',
  'Food, drink and hospitality',
  'Hair, beauty and fitness',
  'Health and care',
  'IT and software',
  'Manufacturing and crafts',
  'Professional services',
  'Property',
  'Retail and wholesale',
  'Transport and delivery',
  'Other services',
] as const;

export const personSchema = v.strictObject({
  fullName: requiredName(100, 'Enter your full name'),
  dob: isoDate,
  email: emailAddress,
});

export const businessSchema = v.strictObject({
  name: requiredName(160, 'Enter your business name'),
  registryNumber: v.nullable(registryNumber),
  street: requiredText(160, 'Enter the building and street'),
  town: requiredText(60, 'Enter the town or city'),
  postcode,
  industry: v.picklist(INDUSTRIES, 'Choose the closest industry'),
});

export const addressOf = (parts: { street: string; town: string; postcode: string }): string =>
  [parts.street, parts.town, parts.postcode].join(', ');

/** The reverse of `addressOf`. A street may hold commas, so it is read from the end. */
export function addressPartsOf(address: string) {
  const parts = address.split(', ');
  const [town = '', postcode = ''] = parts.splice(Math.max(1, parts.length - 2));
  return { street: parts.join(', '), town, postcode };
}

export const answerText = requiredMultilineText(2000, 'Write your answer');
