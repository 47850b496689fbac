import * as v from 'valibot';
import { defineCalls } from '../core/define';
import { id, nothing, requiredText } from '../core/fields';
import { perkSchema } from './model';

export const perkCalls = defineCalls({
  listPerks: {
    access: 'customer',
    watches: [],
    input: nothing,
    output: v.object({ perks: v.array(perkSchema) }),
  },
  /** Not declared as a read, so that nothing can cache it. */
  revealPerkCode: {
    access: 'customer',
    input: v.strictObject({ perkId: id }),
    output: v.object({ code: v.string() }),
  },
  /** Publishing an id again replaces that offer, and a past date ends it. */
  publishPerk: {
    access: 'agent',
    role: 'publishing',
    input: v.strictObject({ ...perkSchema.entries, code: requiredText(40, 'Give the code') }),
    output: nothing,
  },
});
