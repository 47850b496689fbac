import * as v from 'valibot';
import { businessSchema, personSchema } from '../applications/fields';
import { pence } from '../core/fields';
import { formatPrice } from '../money/format';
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
export type RequestedDetail = 'fullName' | 'dob' | 'businessName' | 'email' | 'mobile';
