// Both hooks measure what a transaction really moves, so no call has to work out its amount twice.
import sumBy from 'lodash-es/sumBy';
import { Refusal } from '../../../domain/core/refusal';
import { formatPence } from '../../../domain/money/format';
import { MOST_UNAPPROVED_PENCE, UNAPPROVED_WINDOW } from '../../../domain/staff/approvals';
import type { Agent } from '../access/gate';
import type { Bank, Movement, TransactionHook } from '../core/bank';
import { readAll } from '../core/documents';
import { refuseOwnAffairs } from './ownAffairs';
import { unapprovedOf } from './records';

/** A transfer leaves one account and enters another, and counts once. */
function amountOf(moved: Movement[]): number {
  const total = (way: Movement['direction']) =>
    sumBy(moved, ({ direction, amountPence }) => (direction === way ? amountPence : 0));
  return Math.max(total('in'), total('out'));
}

/** Aborts a transaction that needs a second agent, and says what it would have moved. */
export class TooMuchForOneAgent extends Error {
  readonly amountPence: number;
  readonly userIds: string[];

  constructor(moved: Movement[]) {
    super('That needs a second agent');
    this.amountPence = amountOf(moved);
    this.userIds = moved.map(({ userId }) => userId);
  }
}

/** Keeps a running total, so that a large sum can't be moved as several small ones. */
export const withinOwnAuthority =
  (bank: Bank, agent: Agent): TransactionHook =>
  async tx => {
    const ref = unapprovedOf(bank, agent.uid);
    const { stored } = await readAll(tx, { stored: ref });
    const at = bank.clock.now();
    const recent = stored?.amounts.filter(each => at - each.at < UNAPPROVED_WINDOW) ?? [];

    return {
      beforeCommit({ moved }) {
        const userId = moved[0]?.userId;
        if (!userId) return;
        // A handler may find the account for itself, where the input names no customer.
        refuseOwnAffairs(
          agent,
          moved.map(each => ({ id: each.userId })),
        );
        const amounts = [...recent, { userId, amountPence: amountOf(moved), at }];
        const total = sumBy(amounts, each => (each.userId === userId ? each.amountPence : 0));
        if (total > MOST_UNAPPROVED_PENCE) throw new TooMuchForOneAgent(moved);
        tx.set(ref, { amounts });
      },
    };
  };

/** An amount that is looked up, such as a balance, can grow while its request waits. */
export const withinApproved =
  (approvedPence: number): TransactionHook =>
  () => ({
    beforeCommit({ moved }) {
      const amountPence = amountOf(moved);
      if (amountPence <= approvedPence) return;
      throw new Refusal(
        'conflict',
        `That would now move ${formatPence(amountPence)}, not ${formatPence(approvedPence)}. It needs a new request.`,
        { amountPence },
      );
    },
  });
