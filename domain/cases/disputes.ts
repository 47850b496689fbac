import { formatPence, formatPrice } from '../money/format';
import { isOfPayment, type Transaction } from '../transactions/model';
import type { Dispute, Problem } from './model';

export const PROBLEM_LABELS: Record<Problem, string> = {
  notMade: "I didn't make this payment",
  tricked: 'I was tricked into it',
  mistake: 'I paid the wrong person or amount',
  notArrived: "It hasn't arrived",
  wrongFee: 'I think this is wrong',
};

/** What can be reported about an entry. It is empty for money in and for a move to savings. */
export function problemsWith(
  entry: Pick<Transaction, 'direction' | 'cause' | 'leg' | 'status'>,
): Problem[] {
  const { direction, cause, leg, status } = entry;
  if (direction === 'in' || cause === 'ownTransfer') return [];
  if (leg === 'charge') return status === 'failed' ? [] : ['wrongFee'];
  // A payment that failed cost nothing, but whoever is behind it may try again.
  if (status === 'failed') return ['notMade', 'tricked'];
  return ['notMade', 'tricked', 'mistake', 'notArrived'];
}

// The Payment Systems Regulator's cap and time limit for a scam claim.
const MOST_REIMBURSED_PENCE = 8_500_000;
const MONTHS_TO_CLAIM = 13;

const SCAM_RIGHTS = `Small businesses may be reimbursed up to ${formatPrice(MOST_REIMBURSED_PENCE)} if they claim within ${MONTHS_TO_CLAIM} months. We can't promise the outcome.`;

/** Shown before the customer reports, and said again once they have. */
export const NEXT_STEPS: Record<Problem, string> = {
  notMade: "We'll check how it was confirmed, and pay it back if you didn't authorise it.",
  tricked: `We'll ask their bank for the money, and may ask you what happened. ${SCAM_RIGHTS}`,
  mistake:
    "We'll ask their bank for the money back. The payee may have to agree, so we can't promise it.",
  notArrived: "We'll trace it with their bank, free of charge, and tell you where it is.",
  wrongFee: "We'll check it against the price list, and refund it if it's wrong.",
};

/** Only a payment that was made to a payee has bank details to block. */
export const blocksPayee = (problem: Problem, { cause }: Pick<Transaction, 'cause'>): boolean =>
  problem === 'tricked' && isOfPayment(cause);

export const HOW_TO_COMPLAIN =
  'If you disagree, choose "Make a complaint" in Help, or reply to tell us. If our answer to that does not settle it, you may be able to go to the Financial Ombudsman Service, free of charge.';

type Decision = NonNullable<Dispute['decision']>;

export const isPaidInFull = ({ entry }: Dispute, { reimbursedPence }: Decision): boolean =>
  reimbursedPence === entry.amountPence;

/** The way to complain is added here, so that no agent can leave it out of a refusal. */
export function decisionText(dispute: Dispute, decision: Decision): string {
  const { reimbursedPence, reason } = decision;
  const result =
    reimbursedPence > 0
      ? `We've paid ${formatPence(reimbursedPence)} back into your account.`
      : "We aren't paying any money back.";
  return [
    `We've decided case ${dispute.reference}. ${result}`,
    reason,
    ...(isPaidInFull(dispute, decision) ? [] : [HOW_TO_COMPLAIN]),
  ].join('\n\n');
}
