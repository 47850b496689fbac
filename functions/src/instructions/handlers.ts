import type { Input } from '../../../domain/contract';
import type { instructionCalls } from '../../../domain/instructions/calls';
import {
  caseOutcome,
  chequeOutcome,
  closingOutcome,
  type InstructionOutcome,
  moveOutcome,
  NOT_SENT,
} from '../../../domain/instructions/outcome';
import type { Handlers } from '../access/handler';
import { chequeUnderKey } from '../cheques/records';
import { closingRequestsOf } from '../closing/records';
import type { Bank } from '../core/bank';
import type { Tx } from '../core/documents';
import { transact } from '../core/transact';
import { voidKeysOf } from '../core/voidKeys';
import type { UserRecord } from '../people/records';
import { moveEntry } from '../products/savings';
import { casesOf } from '../support/records';

type Finder = (
  tx: Tx,
  bank: Bank,
  user: UserRecord,
  key: string,
) => Promise<InstructionOutcome | undefined>;

const findCase: Finder = async (tx, bank, user, key) => {
  const opened = (await tx.get(casesOf(bank, user.id).doc(key))).data();
  return opened && caseOutcome(opened);
};

/** Finds what each kind of instruction leaves behind. Its handler must read `refuseVoidKey`. */
const FINDERS: Record<Input<'settleInstruction'>['kind'], Finder> = {
  async cheque(tx, bank, user, key) {
    const cheque = (await tx.get(chequeUnderKey(bank, user.id, key))).data();
    return cheque && chequeOutcome(cheque);
  },
  async closing(tx, bank, user, key) {
    const request = (await tx.get(closingRequestsOf(bank, user.id).doc(key))).data();
    return request && closingOutcome(request);
  },
  async savingsMove(tx, bank, { accountIds }, key) {
    if (!accountIds.savings) return undefined;
    const entry = (await tx.get(moveEntry(bank, accountIds.savings, key))).data();
    return entry && moveOutcome(entry);
  },
  complaint: findCase,
  dispute: findCase,
};

export const instructionHandlers: Handlers<typeof instructionCalls> = {
  settleInstruction: (bank, { user }, { kind, key }) =>
    transact(bank, async tx => {
      const outcome = await FINDERS[kind](tx, bank, user, key);
      if (!outcome) tx.set(voidKeysOf(bank, user.id).doc(key), { kind });
      return outcome ?? NOT_SENT;
    }),
};
