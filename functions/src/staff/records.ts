import type { CallName } from '../../../domain/contract';
import { type Approval, APPROVAL_LIFE } from '../../../domain/staff/approvals';
import type { Instant } from '../../../domain/time/clock';
import type { Bank } from '../core/bank';
import { collectionAt, documentAt } from '../core/documents';
import type { UserRecord } from '../people/records';

export interface ApprovalRecord extends Approval {
  call: CallName;
  /** The call's answer as JSON, once it is done. */
  answer: string | null;
}

export const approvals = (bank: Bank) => collectionAt<ApprovalRecord>(bank, 'approvals');

/** An agent's latest request for each call and input, so that a repeat finds it. */
export const approvalKeysOf = (bank: Bank, agentId: string) =>
  collectionAt<{ number: number }>(bank, `staff/${agentId}/approvalKeys`);

/** A request expires by the clock alone, so no job has to mark it. */
export const statusOf = (
  bank: Bank,
  { status, requestedAt }: ApprovalRecord,
): Approval['status'] =>
  status === 'waiting' && bank.clock.now() - requestedAt >= APPROVAL_LIFE ? 'expired' : status;

export const named = ({ id, fullName }: UserRecord) => ({ id, name: fullName });

interface Unapproved {
  amounts: { userId: string; amountPence: number; at: Instant }[];
}

/** What an agent has lately moved with no second agent. */
export const unapprovedOf = (bank: Bank, agentId: string) =>
  documentAt<Unapproved>(bank, `staff/${agentId}/totals/unapproved`);
