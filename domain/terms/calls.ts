import * as v from 'valibot';
import { defineCalls } from '../core/define';
import { nothing, requiredMultilineText } from '../core/fields';
import { acceptanceSchema, termsEditionSchema } from './model';

const { kind, version } = termsEditionSchema.entries;

export const termsCalls = defineCalls({
  /** The latest version of each document that has been published. */
  listTerms: {
    access: 'visitor',
    watches: [],
    input: nothing,
    output: v.object({ editions: v.array(termsEditionSchema) }),
  },
  /** The text is null for a version that has not been published. */
  getTermsText: {
    access: 'visitor',
    watches: [],
    input: v.strictObject({ kind, version }),
    output: v.object({ text: v.nullable(v.string()) }),
  },
  /** Each version that the customer has applied under, newest first. */
  listAcceptedTerms: {
    access: 'customer',
    watches: ['applications'],
    input: nothing,
    output: v.object({ accepted: v.array(acceptanceSchema) }),
  },
  /** Makes the next version, unless the text is that of the latest. */
  publishTerms: {
    access: 'agent',
    role: 'publishing',
    input: v.strictObject({ kind, text: requiredMultilineText(100_000, 'Give the text') }),
    output: termsEditionSchema,
  },
});
