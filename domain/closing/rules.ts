import type { Closing, Wait } from '../accounts/closing';
import type { Account } from '../accounts/model';
import { allowanceLeft, type DailyAllowance } from '../accounts/moneyOut';
import type { Stoppable } from '../accounts/stop';
import type { Payee, Payment } from '../payments/model';
import { compareNames } from '../payments/nameCheck';
import type { IsoDate } from '../time/calendar';

/** Regulation 51B of the Payment Services Regulations 2017. */
export const CLOSING_NOTICE_DAYS = 90;

/** The grounds on which those regulations let a bank close an account with no notice. */
export const NOTICE_EXCEPTIONS = {
  dueDiligence: 'Money laundering checks could not be completed',
  immigration: 'The Immigration Act 2014 requires it',
  seriousCrime: 'The account is suspected of use in serious crime',
  officialOrder: 'The FCA or the government requires it',
  offence: 'It is believed to be used in an offence against others',
  harassment: 'Their conduct towards staff amounts to an offence',
  falseInformation: 'It was opened on incorrect information',
};

export type NoticeException = keyof typeof NOTICE_EXCEPTIONS;

/** Regulation 51C lifts every duty of notice. For these two, 51D lifts only the 90 days. */
const STILL_NEED_A_REASON: NoticeException[] = ['harassment', 'falseInformation'];

export const needsExplanation = (exception?: NoticeException): boolean =>
  !exception || STILL_NEED_A_REASON.includes(exception);

export const newClosing = (startedOn: IsoDate): Closing => ({
  startedOn,
  byBank: false,
  requestId: null,
  paymentId: null,
  hasPaidOut: false,
  rejection: null,
  releasedPence: 0,
  waitingFor: null,
});

/** What a code or signature for closing is bound to: this account, and this place for its money. */
export const closingSubject = (accountId: string, payeeId: string | null): string =>
  `${accountId}_${payeeId ?? 'none'}`;

/** Whether the payee's bank has confirmed that the account is in one of the customer's names. */
export const isOwnAccount = (payee: Payee, ownNames: string[]): boolean =>
  payee.kind === 'domestic' &&
  payee.nameCheck === 'match' &&
  compareNames(payee.name, ownNames).nameCheck === 'match';

export const withoutDestination = (closing: Closing, rejection: string): Closing => ({
  ...closing,
  rejection,
  requestId: null,
  paymentId: null,
  releasedPence: 0,
});

/** The closing as it stands once the outcome of its pay-out, if any, is taken in. */
export function withOutcome(closing: Closing, payOut: Payment | undefined): Closing {
  if (payOut?.status === 'completed') return { ...closing, paymentId: null, hasPaidOut: true };
  if (payOut?.status !== 'rejected') return closing;
  return withoutDestination(closing, payOut.rejectReason ?? 'The other bank gave no reason.');
}

export const hasNoticeRunOut = (
  { closingNotice }: Pick<Account, 'closingNotice'>,
  today: IsoDate,
) => !!closingNotice && closingNotice.closesOn <= today;

/** Why the customer can no longer keep the account, or null if they can. */
export function whyTooLate(account: Pick<Account, 'closing' | 'closingNotice'>, today: IsoDate) {
  if (hasNoticeRunOut(account, today)) return "We're closing this account, so it can't stay open.";
  return account.closing?.paymentId || account.closing?.hasPaidOut
    ? "The money has left, so it's too late to keep the account."
    : null;
}

interface ClosingFacts {
  account: Pick<Account, 'status' | 'closing'> & Stoppable & { pendingCount: number };
  /** The balance, with interest added and any fee that is due taken off. */
  payOutPence: number;
  /** It is the customer's current account, if they have another that is staying open. */
  destination: { current: Pick<Account, 'status'> } | { payee: Payee } | null;
  allowance: DailyAllowance;
  hasOpenDispute: boolean;
}

/** What must happen before the balance can leave or the account close. Null if nothing must. */
export function waitOf(facts: ClosingFacts): Wait | null {
  const { account, payOutPence, destination, allowance } = facts;
  if (account.status === 'frozen') return 'freeze';
  if (account.closing?.paymentId) return 'payOut';
  if (account.pendingCount > 0) return 'pending';
  if (payOutPence < 0) return 'debt';
  if (account.paymentStop) return 'stop';
  // A dispute holds back no money. It keeps the account open, so that a refund follows the balance.
  if (payOutPence === 0) return facts.hasOpenDispute ? 'dispute' : null;
  if (!destination) return 'destination';
  if ('current' in destination) return destination.current.status === 'frozen' ? 'freeze' : null;
  if (account.closing?.releasedPence) return null;
  if (payOutPence > allowance.limitPence) return 'release';
  return payOutPence > allowanceLeft(allowance) ? 'allowance' : null;
}
