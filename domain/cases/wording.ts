// What the bank says about a case of either kind.
import type { IsoDate } from '../time/calendar';
import { formatDate, formatWeekday } from '../time/format';
import { OMBUDSMAN_NOW, TOPIC_LABELS } from './complaints';
import { blocksPayee, NEXT_STEPS, PROBLEM_LABELS } from './disputes';
import type { Case, Dispute } from './model';

/** "complaint C4827193" or "case D4827193" */
export const caseName = ({ kind, reference }: Case): string =>
  `${kind === 'complaint' ? 'complaint' : 'case'} ${reference}`;

/** What the customer chose: "A fee or charge", or "It hasn't arrived". */
export const caseTopic = (each: Case): string =>
  each.kind === 'complaint' ? TOPIC_LABELS[each.topic] : PROBLEM_LABELS[each.problem];

/** Heads its row in a list: "Payment to Quayside Lettings", or "Complaint: a cheque". */
export function caseTitle(each: Case): string {
  if (each.kind === 'complaint') return `Complaint: ${caseTopic(each).toLowerCase()}`;
  const { counterparty } = each.entry;
  return each.problem === 'wrongFee' ? counterparty : `Payment to ${counterparty}`;
}

/** The card that a message about it carries. */
export const caseCard = (each: Case) => ({
  kind: each.kind,
  id: each.id,
  title: `${each.kind === 'complaint' ? 'Complaint' : 'Case'} ${each.reference}`,
  subtitle: caseTopic(each),
});

const formatDay = (date: IsoDate) => `${formatWeekday(date)} ${formatDate(date)}`;

function doneAtOnce({ problem, entry }: Dispute): string[] {
  if (blocksPayee(problem, entry)) return [`We've blocked payments to ${entry.counterparty}.`];
  if (problem !== 'notMade') return [];
  return [
    "We've stopped payments and signed out your other phones. Money can still come in, and we'll lift the stop once your account is safe.",
  ];
}

export function acknowledgement(each: Case): string {
  const { reference, dueOn } = each;
  if (each.kind === 'complaint') {
    return `We've received your complaint. Its reference is ${reference}, and we must answer it by ${formatDate(dueOn)}.`;
  }
  return [
    `We've opened case ${reference}, and we'll answer by the end of ${formatDay(dueOn)}.`,
    ...doneAtOnce(each),
    NEXT_STEPS[each.problem],
  ].join('\n\n');
}

/** For a complaint, this is the holding reply of FCA DISP 1.6.2A. */
export const holdingReply = (each: Case, reason: string): string =>
  [
    `We need more time for ${caseName(each)}. We'll answer by ${formatDate(each.dueOn)} at the latest.`,
    reason,
  ].join('\n\n');

export const lateAdvice = ({ kind }: Case): string =>
  `We're sorry, and we're still working on it. ${kind === 'complaint' ? OMBUDSMAN_NOW : 'You can complain about the delay.'}`;

export const lateText = (each: Case): string =>
  `We should have answered ${caseName(each)} by ${formatDate(each.dueOn)}. ${lateAdvice(each)}${each.kind === 'complaint' ? '' : ' Choose "Make a complaint" in Help.'}`;
