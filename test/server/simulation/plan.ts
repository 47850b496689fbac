import { replay } from './faults';
import * as accounts from './steps/accounts';
import * as cases from './steps/cases';
import * as cheques from './steps/cheques';
import * as counter from './steps/counter';
import * as feeActions from './steps/feeActions';
import * as feeRuns from './steps/feeRuns';
import * as network from './steps/network';
import * as payments from './steps/payments';
import * as savings from './steps/savings';

/** Each step's share of the run. */
const EVERYDAY = [
  [5, payments.payInTheUk],
  [2, payments.payAbroad],
  [2, payments.payAnotherCustomer],
  [1, payments.reviewTwoThenConfirm],
  [3, payments.timeOut],
  [1, payments.payWithNetworkDown],
  [5, network.receiveMoney],
  [2, network.receiveFromAbroad],
  [12, network.concludePayment],
  [1, network.resendPayments],
  [1, network.repeatToAnotherAccount],
  [1, network.payAfterRejecting],
  [1, network.rejectAfterPaying],
  [3, cheques.depositCheque],
  [4, cheques.decideCheque],
  [1, counter.payIn],
  [3, savings.moveSavings],
  [1, savings.payInterest],
  [1, feeActions.waiveFees],
  [2, feeActions.refundFee],
  [1, cases.stopForAWhile],
  [1, cases.dispute],
  [1, cases.payGoodwill],
  [1, cases.payRedress],
  [1, accounts.freeze],
  [1, accounts.unfreeze],
  [1, feeRuns.runFeesOnAnyServer],
  [1, feeRuns.cutOffRun],
  [1, feeRuns.overtakenRun],
  [1, feeRuns.sendTexts],
  [6, replay],
];

/**
 * How often each is taken in a short run, and again in each thousand steps. They touch every
 * account, or wait seconds for the emulator's locks.
 */
const OCCASIONAL = [
  [2, feeActions.changePrices],
  [1, feeActions.cutPricesToday],
  [2, feeRuns.simultaneousRuns],
  [1, accounts.join],
  [1, accounts.leave],
];

const repeated = (table, times) =>
  table.flatMap(([count, step]) => Array(count * times).fill(step));

/** Steps are dealt from a pack, not rolled for, so that a short run still has every kind. */
export function planSteps(dice, length) {
  const occasional = repeated(OCCASIONAL, Math.ceil(length / 1000));
  const pack = repeated(EVERYDAY, 1);
  const everyday = Array.from(
    { length: length - occasional.length },
    (_, n) => pack[n % pack.length],
  );
  return dice.shuffle([...occasional, ...everyday]);
}
