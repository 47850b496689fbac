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
import { accounts, allAccountIds } from '../accounts/records';
import { chequeUnderKey } from '../cheques/records';
import { closingRequestsOf } from '../closing/records';
import type { Bank } from '../core/bank';
import { allOf, readAll, type Tx } from '../core/documents';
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
  async savingsMove(tx, bank, user, key) {
    // Former accounts count too, because the savings may have been closed and replaced since.
    const ids = allAccountIds(user);
    const { held, entries } = await readAll(tx, {
      held: allOf(ids.map(id => accounts(bank).doc(id))),
      entries: allOf(ids.map(id => moveEntry(bank, id, key))),
    });
    const savingsIds = held.filter(({ kind }) => kind === 'savings').map(({ id }) => id);
    const entry = entries.find(({ accountId }) => savingsIds.includes(accountId));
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
