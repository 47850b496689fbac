import { randomUUID } from 'node:crypto';
import isEmpty from 'lodash-es/isEmpty';
import { MAX_TURNOVER_PENCE } from '../../../domain/applications/eligibility';
import { addressOf } from '../../../domain/applications/fields';
import { Refusal } from '../../../domain/core/refusal';
import {
  type Amendment,
  type ChangedDetails,
  describeChanges,
  type OwnChange,
} from '../../../domain/customers/details';
import { formatPrice } from '../../../domain/money/format';
import { nameKeysOf, withNameKeys } from '../../../domain/people/nameKeys';
import type { Proof } from '../../../domain/signIn/calls';
import type { Agent, Customer } from '../access/gate';
import { requireAdult } from '../applications/newcomers';
import type { Bank } from '../core/bank';
import { markChanged } from '../core/changes';
import { readAll, type Tx } from '../core/documents';
import { transact } from '../core/transact';
import { raiseSecurityAlert } from '../notices/securityAlert';
import { businesses, users } from '../people/records';
import { transactWithProof } from '../signIn/freshProof';
import { tellCustomer } from '../support/messages';
import { threadOf } from '../support/thread';

/** Reads a customer's details, and works out which parts of `amendment` differ from them. */
async function readChange(reader: Tx | Bank['db'], bank: Bank, userId: string, to: Amendment) {
  const { open } = await readAll(reader, { open: threadOf(bank, userId) });
  const { businessId } = open.user;
  const { business } = await readAll(reader, {
    business: businessId ? businesses(bank).doc(businessId) : null,
  });
  const address = to.address && addressOf(to.address);
  const { fullName, dob, businessName, turnoverPence } = to;
  const toBusiness: ChangedDetails = {
    ...(businessName && businessName !== business?.name && { businessName }),
    ...(address && address !== business?.address && { address }),
    ...(turnoverPence !== undefined &&
      turnoverPence !== business?.turnoverPence && { turnoverPence }),
  };
  if (!business && !isEmpty(toBusiness)) {
    throw new Refusal('against_rules', 'We hold no business details until an application is made.');
  }
  if (dob) requireAdult(bank, dob);
  const changed = {
    ...(fullName && fullName !== open.user.fullName && { fullName }),
    ...(dob && dob !== open.user.dob && { dob }),
    ...toBusiness,
  };
  return { open, business, changed };
}

type Change = Awaited<ReturnType<typeof readChange>>;

function saveChange(tx: Tx, bank: Bank, { open: { user }, business, changed }: Change): void {
  const { fullName = user.fullName, dob = user.dob, businessName, ...rest } = changed;
  tx.update(users(bank).doc(user.id), withNameKeys({ fullName, dob }));
  if (business) {
    const name = businessName ?? business.name;
    tx.update(businesses(bank).doc(business.id), { ...rest, name, nameKeys: nameKeysOf(name) });
  }
  markChanged(tx, bank, user.id, 'profile');
  // The text quotes no part of the address, which an intruder could have worded.
  if (changed.address) {
    raiseSecurityAlert(tx, bank, user.id, {
      id: `address_${randomUUID()}`,
      title: 'Your trading address has changed',
      body: 'The new one is in your profile in the Coppice app.',
    });
  }
}

export const amendCustomer = (bank: Bank, { staff }: Agent, userId: string, to: Amendment) =>
  transact(bank, async tx => {
    const change = await readChange(tx, bank, userId, to);
    if (isEmpty(change.changed)) return {};
    saveChange(tx, bank, change);
    if (change.changed.fullName) change.open.thread.customerName = change.changed.fullName;
    const lines = ["We've changed your details.", ...describeChanges(change.changed)];
    tellCustomer(tx, change.open, lines.join('\n'), { agentName: staff.firstName });
    return {};
  });

const OVER_THE_LIMIT = `That is over the ${formatPrice(MAX_TURNOVER_PENCE)} that Coppice is meant for. Your account works as before, and someone will write to you here about your options.`;

export async function changeOwnDetails(bank: Bank, caller: Customer, to: OwnChange, proof: Proof) {
  // A repeat after a lost answer finds nothing left to change, and its proof has been used up.
  if (isEmpty((await readChange(bank.db, bank, caller.uid, to)).changed)) return {};
  return transactWithProof(bank, caller, { purpose: 'changeBusiness' }, proof, async tx => {
    const change = await readChange(tx, bank, caller.uid, to);
    const { open, changed } = change;
    if (isEmpty(changed)) return {};
    saveChange(tx, bank, change);
    const lines = describeChanges(changed);
    const needsAgent = (changed.turnoverPence ?? 0) > MAX_TURNOVER_PENCE;
    if (needsAgent) {
      lines.push(OVER_THE_LIMIT);
      open.thread.waitingSince ??= bank.clock.now();
      open.thread.openSince ??= bank.clock.now();
    }
    tellCustomer(tx, open, lines.join('\n'), { quiet: !needsAgent });
    return {};
  });
}
