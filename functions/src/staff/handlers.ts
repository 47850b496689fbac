import { type CallName, definitionOf } from '../../../domain/contract';
import { isRefusal, notFound, Refusal } from '../../../domain/core/refusal';
import { APPROVAL_LIFE } from '../../../domain/staff/approvals';
import type { approvalCalls } from '../../../domain/staff/calls';
import { audited } from '../access/audit';
import { type Agent, hasRole, requireRole } from '../access/gate';
import type { Handlers } from '../access/handler';
import type { Bank } from '../core/bank';
import { readAll, readOne } from '../core/documents';
import { readPage } from '../core/paging';
import { transact, withHook } from '../core/transact';
import { staff, users } from '../people/records';
import { withinApproved } from './amounts';
import { readCustomers, refuseOwnAffairs } from './ownAffairs';
import { type ApprovalRecord, approvals, named, statusOf } from './records';

/** Runs any call's handler. It is handed in, because the handlers are gathered above this folder. */
type Handle = (bank: Bank, name: CallName, caller: Agent, input: unknown) => Promise<object>;

const roleOf = ({ call }: ApprovalRecord) => definitionOf(call).role ?? 'support';

/** The request, for an agent who could have made its call themselves. */
async function openRequest(bank: Bank, agent: Agent, number: number): Promise<ApprovalRecord> {
  const request = await readOne(approvals(bank).doc(String(number)));
  if (!request) throw notFound('request');
  requireRole(agent, roleOf(request));
  const customerIds = request.customers.map(({ id }) => id);
  refuseOwnAffairs(agent, await readCustomers(bank, customerIds));
  return request;
}

/** Ends the wait. Of two agents who decide at once, the second is refused. */
const decide = (
  bank: Bank,
  agent: Agent,
  number: number,
  decision: { status: 'approved' } | { status: 'declined'; reason: string },
) =>
  transact(bank, async tx => {
    const ref = approvals(bank).doc(String(number));
    const { request } = await readAll(tx, { request: ref });
    if (!request) throw notFound('request');
    const status = statusOf(bank, request);
    if (status === 'expired') throw new Refusal('expired', 'That request has expired.');
    if (status !== 'waiting') throw new Refusal('conflict', 'That request is already decided.');
    tx.update(ref, { ...decision, decidedBy: named(agent.user) });
  });

/** The agent who asked, if they may still make the call. */
async function requesterOf(bank: Bank, request: ApprovalRecord): Promise<Agent> {
  const { id, name } = request.requestedBy;
  const { user, member } = await readAll(bank.db, {
    user: users(bank).doc(id),
    member: staff(bank).doc(id),
  });
  if (!user || !member || !hasRole(member, roleOf(request))) {
    throw new Refusal('not_allowed', `${name} can no longer make that call.`);
  }
  return { uid: id, provider: 'approval', sessionId: null, user, staff: member };
}

async function runApproved(bank: Bank, approver: Agent, request: ApprovalRecord, handle: Handle) {
  const { call, amountPence } = request;
  const input: unknown = JSON.parse(request.input);
  const requester = await requesterOf(bank, request);
  return audited(
    amountPence === null ? bank : withHook(bank, withinApproved(amountPence)),
    { agentId: requester.uid, approvedBy: approver.uid, call, input },
    inBank => handle(inBank, call, requester, input),
  );
}

export const approvalHandlers = (handle: Handle): Handlers<typeof approvalCalls> => ({
  async listApprovals(bank, agent, { show, cursor }) {
    const waiting = approvals(bank)
      .where('status', '==', 'waiting')
      .where('requestedAt', '>', bank.clock.now() - APPROVAL_LIFE);
    const { items, next } = await readPage(show === 'waiting' ? waiting : approvals(bank), {
      by: 'requestedAt',
      cursor,
    });
    return {
      items: items
        .filter(request => hasRole(agent.staff, roleOf(request)))
        .map(request => ({ ...request, status: statusOf(bank, request) })),
      next,
    };
  },

  async approveCall(bank, agent, { approvalNumber }) {
    const request = await openRequest(bank, agent, approvalNumber);
    if (request.requestedBy.id === agent.uid) {
      throw new Refusal('not_allowed', 'Another agent must approve your request.');
    }
    if (request.answer) return { answer: JSON.parse(request.answer) as Record<string, unknown> };

    // It is marked before it runs, since some calls change Firebase Auth, which no commit covers.
    await decide(bank, agent, approvalNumber, { status: 'approved' });
    const ref = approvals(bank).doc(String(approvalNumber));
    const answer = await runApproved(bank, agent, request, handle).catch(async (error: unknown) => {
      const reason = isRefusal(error) ? error.message : 'It broke. Check whether it took effect.';
      await ref.update({ status: 'failed', reason });
      throw error;
    });
    await ref.update({ status: 'done', answer: JSON.stringify(answer) });
    return { answer: { ...answer } };
  },

  async declineCall(bank, agent, { approvalNumber, reason }) {
    const { status } = await openRequest(bank, agent, approvalNumber);
    if (status !== 'declined') {
      await decide(bank, agent, approvalNumber, { status: 'declined', reason });
    }
    return {};
  },
});
