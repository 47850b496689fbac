import * as v from 'valibot';
import { id } from '../core/fields';

/** What a notice or a notification opens. */
export const linkSchema = v.variant('to', [
  v.object({
    to: v.picklist(['notices', 'devices', 'fees', 'prices', 'savings', 'statements', 'messages']),
  }),
  v.object({
    to: v.picklist(['application', 'cheque', 'closing', 'loan', 'payment', 'transaction']),
    id,
  }),
]);

export type Link = v.InferOutput<typeof linkSchema>;
