import type { ClosingNotice, Wait } from '../accounts/closing';
import { OMBUDSMAN_SITE } from '../cases/complaints';
import type { IsoDate } from '../time/calendar';
import { formatDate } from '../time/format';

export const WAIT_WORDS: Record<Wait, string> = {
  freeze: "It can't close during a freeze. Message us and we'll tell you what happens next.",
  payOut: 'Your money is on its way. The account closes when it arrives.',
  pending: "We'll close it once nothing is pending.",
  debt: "The account is below zero. We'll close it once you've paid in what you owe.",
  stop: "Payments are stopped. We'll close it once the stop is lifted.",
  destination: 'Tell us where to send your money.',
  release: 'The balance is over your daily limit, so two of our team must release it.',
  allowance: "The balance is more than is left of today's limit, so it goes after midnight.",
  dispute: "We'll close it once we've answered the problem that you reported.",
};

export const waitWords = (wait: Wait | null): string =>
  wait ? WAIT_WORDS[wait] : "We'll finish in the next few minutes.";

export const RIGHT_TO_COMPLAIN = `You can complain to us, and you have the right to go to the Financial Ombudsman Service, free of charge, at ${OMBUDSMAN_SITE}.`;

export const closingNoticeText = (
  { closesOn, explanation }: ClosingNotice,
  today: IsoDate,
): string =>
  [
    closesOn > today
      ? `We'll close this account on ${formatDate(closesOn)}. You can use it until then, or close it sooner for free.`
      : `We're closing this account from ${formatDate(closesOn)}.`,
    explanation && `Our reason: ${explanation}${/[.!?]$/.test(explanation) ? '' : '.'}`,
    "We'll ask you where to send any balance.",
    RIGHT_TO_COMPLAIN,
  ]
    .filter(Boolean)
    .join(' ');
