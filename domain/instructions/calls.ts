import * as v from 'valibot';
import { defineCalls } from '../core/define';
import { uuid } from '../core/fields';
import { instructionOutcomeSchema } from './outcome';

export const instructionCalls = defineCalls({
  /**
   * Says what became of the instruction that was sent under `key`. One that has not arrived by now
   * will be refused if it does. A payment exists before it is confirmed, and has `settlePayment`.
   */
  settleInstruction: {
    access: 'customer',
    input: v.strictObject({
      kind: v.picklist(['cheque', 'savingsMove', 'complaint', 'closing', 'dispute']),
      key: uuid,
    }),
    output: instructionOutcomeSchema,
  },
});
