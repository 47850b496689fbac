import * as v from 'valibot';
import { businessSchema, personSchema, typedBirthDate } from '../applications/fields';
import { pence } from '../core/fields';
import { formatPrice } from '../money/format';
import { emailAddress, mobileNumber } from '../people/fields';
import { formatMobile } from '../people/phoneNumbers';
import { formatDate } from '../time/format';

export const addressSchema = v.pick(businessSchema, ['street', 'town', 'postcode']);

/** What a customer can change for themselves. A field that is left out stays as it is. */
export const ownChangeSchema = v.strictObject({
  address: v.optional(addressSchema),
  turnoverPence: v.optional(pence),
});

export type OwnChange = v.InferOutput<typeof ownChangeSchema>;

/** What an agent can change for them. */
export const amendmentSchema = v.strictObject({
  fullName: v.optional(personSchema.entries.fullName),
  dob: v.optional(personSchema.entries.dob),
  businessName: v.optional(businessSchema.entries.name),
  ...ownChangeSchema.entries,
});

export type Amendment = v.InferOutput<typeof amendmentSchema>;

/** The new values of the details that really changed. */
export interface ChangedDetails extends Omit<Amendment, 'address'> {
  address?: string;
}

/** A sentence for each detail that changed. */
export const describeChanges = (changed: ChangedDetails): string[] =>
  [
    changed.fullName && `Your name is now ${changed.fullName}.`,
    changed.dob && `Your date of birth is now recorded as ${formatDate(changed.dob)}.`,
    changed.businessName && `Your business name is now ${changed.businessName}.`,
    changed.address && `Your trading address is now ${changed.address}.`,
    changed.turnoverPence !== undefined &&
      `Your yearly turnover is now ${formatPrice(changed.turnoverPence)}.`,
  ].filter(sentence => typeof sentence === 'string');

/** What a customer asks an agent to change, because the bank must check it first. */
export const REQUESTED_DETAILS = {
  fullName: { name: 'name', field: personSchema.entries.fullName },
  dob: { name: 'date of birth', field: v.pipe(typedBirthDate, v.transform(formatDate)) },
  businessName: { name: 'business name', field: businessSchema.entries.name },
  email: { name: 'e-mail address', field: emailAddress },
  mobile: { name: 'mobile number', field: v.pipe(mobileNumber, v.transform(formatMobile)) },
};

export type RequestedDetail = keyof typeof REQUESTED_DETAILS;

export const changeRequest = (detail: RequestedDetail, value: string): string =>
  `Please change my ${REQUESTED_DETAILS[detail].name} to ${value}`;
