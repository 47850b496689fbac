import { replay } from './faults';
import * as accounts from './steps/accounts';
import * as cases from './steps/cases';
import * as cheques from './steps/cheques';
import * as closing from './steps/closing';
import * as counter from './steps/counter';
import * as exceptions from './steps/exceptions';
import * as feeActions from './steps/feeActions';
import * as feeRuns from './steps/feeRuns';
import * as network from './steps/network';
import * as payments from './steps/payments';
import * as savings from './steps/savings';

/** Each step's share of the run, and then what it must have brought about by the end. */
const EVERYDAY = [
  [10, payments.payInTheUk, 'UK payment', 'response lost', 'commit failed'],
  [3, payments.payAbroad, 'international payment'],
  [4, payments.payAnotherCustomer, 'internal payment'],
  [1, payments.reviewTwoThenConfirm, 'two payments reviewed together'],
  [3, payments.timeOut, 'settled as paid', 'settled as not sent'],
  [1, payments.payWithNetworkDown, 'network down'],
  [12, network.receiveMoney, 'incoming domestic'],
  [4, network.receiveFromAbroad, 'incoming international'],
  [1, network.receiveForNobody, 'incoming to no account'],
  [17, network.concludePayment, 'payment completed', 'payment rejected', 'slow clock'],
  [1, network.resendPayments],
  [1, exceptions.repeatToAnotherAccount, ...exceptions.REPEATS],
  [1, exceptions.receiveUnreadable, ...exceptions.UNREADABLE],
  [1, exceptions.payAfterRejecting, ...Object.keys(exceptions.LATE_PAYMENTS)],
  [1, exceptions.rejectAfterPaying, ...Object.keys(exceptions.RETURNS)],
  [5, cheques.depositCheque],
  [6, cheques.decideCheque, 'cheque cleared', 'cheque rejected'],
  [2, counter.payIn, 'cash at a counter', 'cheque at a counter', 'approval declined'],
  [7, savings.moveSavings, 'savings move', 'insufficient_funds'],
  [1, savings.payInterest, 'interest run'],
  [1, feeActions.waiveFees, 'waiver'],
  [3, feeActions.refundFee, ...Object.keys(feeActions.REFUNDS), 'fee disputed'],
  [1, cases.stopForAWhile, 'payments_stopped'],
  [1, cases.dispute, 'reimbursement'],
  [1, cases.payGoodwill, 'goodwill'],
  [1, cases.payRedress, 'redress'],
  [1, accounts.freeze, 'account frozen', 'account_inactive'],
  [2, accounts.unfreeze, 'account active'],
  [1, feeRuns.runFeesOnAnyServer],
  [12, replay, 'replay'],
];

/**
 * These come once in a short run, and then this often in each thousand steps. They touch every
 * account, open one, or wait seconds for the emulator's locks.
 */
const OCCASIONAL = [
  [2, feeActions.changePrices, 'price change'],
  [1, feeActions.cutPricesToday, 'same-day cut'],
  [3, savings.changeRate, 'savings rate cut and raised'],
  [1, feeRuns.simultaneousRuns, 'simultaneous runs'],
  [4, feeRuns.cutOffRun, 'cut-off run'],
  [3, feeRuns.overtakenRun, 'overtaken run'],
  [1, feeRuns.sendTexts, 'SMS down'],
  [2, network.resendAfterOutage, 'stuck payment resent'],
  [1, exceptions.coverLatePayment, 'late payment covered', 'account closed'],
  [1, closing.changeMind, 'mind changed', 'incoming while closing'],
  [
    2,
    closing.closeAndBeOwed,
    'paid after closing',
    'incoming to a closed account',
    'pay-out completed',
    'pay-out rejected',
  ],
  [
    1,
    closing.closeCurrentThenSavings,
    'savings withdrawn',
    'savings paid out',
    'releaseClosingBalance',
  ],
  [2, closing.sweepSavings, 'savings account swept'],
  [1, closing.comeBack, 'current account swept'],
  [1, closing.giveNotice, 'closed after notice'],
  [1, closing.abandon, 'closed after a write-off'],
  [2, closing.closeInDebt, 'closing debt repaid', 'closing debt written off'],
];

export const MUST_HAPPEN = [...EVERYDAY, ...OCCASIONAL].flatMap(([, , ...whats]) => whats);

/** The steps that have yet to bring about something that they must. */
export const stepsOwed = happened =>
  [...EVERYDAY, ...OCCASIONAL]
    .filter(([, , ...whats]) => whats.some(what => !happened[what]))
    .map(([, step]) => step);

const repeated = (table, times) =>
  table.flatMap(([count, step]) => Array(Math.ceil(count * times)).fill(step));

/** Steps are dealt from a pack, not rolled for, so that a short run still has every kind. */
export function planSteps(dice, length) {
  const occasional = repeated(OCCASIONAL, length / 1000);
  const pack = dice.shuffle(repeated(EVERYDAY, 1));
  const everyday = Array.from(
    { length: length - occasional.length },
    (_, n) => pack[n % pack.length],
  );
  return dice.shuffle([...occasional, ...everyday]);
}
