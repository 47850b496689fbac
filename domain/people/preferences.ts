import * as v from 'valibot';

const on = v.optional(v.boolean(), true);

/**
 * Which local notifications a customer wants. It is the one document that the app writes, and
 * firestore.rules lists the same fields. Price changes are absent: they can't be turned off.
 */
export const preferencesSchema = v.object({
  notifyFees: on,
  notifyPayments: on,
  notifyApplications: on,
  notifySupport: on,
});

export type Preferences = v.InferOutput<typeof preferencesSchema>;
