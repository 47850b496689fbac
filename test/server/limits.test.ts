import { randomUUID } from 'node:crypto';
import countBy from 'lodash-es/countBy';
import range from 'lodash-es/range';
import { PASSWORD } from '../../dev/logins';
import { OTHER_BANKS } from '../../dev/otherBanks';
import { withApproval } from '../../dev/seed/approvals';
import { sampleDeposit } from '../../dev/seed/cheques';
import { CALL_NAMES, contract } from '../../domain/contract';
import { CALL_LIMITS } from '../../domain/core/limits';
import { DAY, HOUR, MINUTE } from '../../domain/time/clock';
import { readAll } from '../../functions/src/core/documents';
import { tallyOf } from '../../functions/src/core/tally';
import { transact } from '../../functions/src/core/transact';
import { loginOpenedBy } from '../support/passwords';
import { addPayer } from '../support/payments';
import { everyDocument, openTestBank, outcomeOf } from '../support/testBank';

// Written out here, not read from the contract, so that dropping or loosening a limit fails.
const MUST_BE_LIMITED = {
  // They send a text.
  requestMobileCode: [30, 10 * MINUTE],
  requestSignInCode: [30, 10 * MINUTE],
  requestUnlockCode: [30, 10 * MINUTE],
  requestProofCode: [30, 10 * MINUTE],
  changePassword: [10, HOUR],
  requestPaymentCode: [30, 10 * MINUTE],
  changeBusinessDetails: [10, DAY],
  amendCustomer: [600, HOUR],
  creditCustomer: [600, HOUR],
  replyToSupportCase: [600, HOUR],
  raiseComplaint: [600, HOUR],
  answerComplaint: [600, HOUR],
  correctComplaintTopic: [600, HOUR],
  recordComplaint: [600, HOUR],
  recordProblem: [600, HOUR],
  extendCase: [600, HOUR],
  decideDispute: [600, HOUR],
  stopCustomerPayments: [600, HOUR],
  liftCustomerStop: [600, HOUR],
  unblockPayee: [600, HOUR],
  reportLostPhone: [10, HOUR],
  restoreSignIn: [600, HOUR],
  changeEmail: [600, HOUR],
  endSessions: [600, HOUR],
  liftLockOut: [600, HOUR],
  askApplicant: [600, HOUR],
  approveApplication: [600, HOUR],
  declineApplication: [600, HOUR],
  publishPrices: [600, HOUR],
  giveClosingNotice: [600, HOUR],
  withdrawClosingNotice: [600, HOUR],
  writeOffAccount: [600, HOUR],
  requestClosing: [20, DAY],
  // They ask the payment network, or allow one confirmation that does.
  addPayee: [60, HOUR],
  recordClosingRequest: [60, HOUR],
  settleNetworkException: [600, HOUR],
  reviewPayment: [200, HOUR],
  quoteInternational: [200, HOUR],
  // They add to an agent's queue.
  sendSupportMessage: [30, MINUTE],
  makeComplaint: [30, HOUR],
  reportProblem: [200, HOUR],
  depositCheque: [60, HOUR],
  submitApplication: [20, DAY],
  applyAsCustomer: [20, DAY],
  answerApplicationRequest: [30, HOUR],
};

let bank;

beforeAll(async () => {
  bank = await openTestBank();
});

/** As if they had just made the call as often as its limit allows, less `left`. */
function useUp({ userId }, name, left = 0) {
  const limit = CALL_LIMITS[contract[name].limit];
  const [ref] = tallyOf(bank, limit, [name, userId]).refs;
  return ref.set({ times: Array(limit.most - left).fill(bank.securityClock.now()) });
}

test('these calls are limited, to these figures', () => {
  const declared = CALL_NAMES.filter(name => contract[name].limit).map(name => {
    const { most, windowMs } = CALL_LIMITS[contract[name].limit];
    return [name, [most, windowMs]];
  });
  expect(Object.fromEntries(declared)).toEqual(MUST_BE_LIMITED);
});

test('past its limit, a call asks no provider and says how long to wait', async () => {
  const [payer, other] = [await addPayer(bank), await addPayer(bank)];
  const check = ({ call }) => call('addPayee', OTHER_BANKS.timber);
  await useUp(payer, 'addPayee');
  bank.securityClock.advance(20 * MINUTE);
  const checkName = vi.spyOn(bank.network, 'checkName');

  await expect(check(payer)).rejects.toMatchObject({
    code: 'rate_limited',
    message: "That's too many name checks for now. Try again in 40 minutes.",
    figures: { retryInMs: 40 * MINUTE },
  });
  expect(checkName).not.toHaveBeenCalled();
  expect(await outcomeOf(check(other))).toBe('answered');
  bank.securityClock.advance(40 * MINUTE - 1);
  expect(await outcomeOf(check(payer))).toBe('rate_limited');
  bank.securityClock.advance(1);
  expect(await outcomeOf(check(payer))).toBe('answered');
});

test("past its limit, restoring a sign-in leaves the customer's password as it was", async () => {
  const { userId, email } = await addPayer(bank);
  await useUp(bank.agent, 'restoreSignIn');
  const restore = withApproval(bank, 'restoreSignIn', { userId, reason: 'Checked by phone' });
  await expect(restore).rejects.toThrow('too many changes to sign-ins');
  expect(await loginOpenedBy(bank, email, PASSWORD)).toBeDefined();
});

test('simultaneous calls do not pass a limit', async () => {
  const payer = await addPayer(bank);
  await useUp(payer, 'reviewPayment', 3);
  const outcomes = await Promise.all(range(10).map(() => outcomeOf(payer.review(100))));
  expect(countBy(outcomes)).toEqual({ answered: 3, rate_limited: 7 });
});

test.each([
  ['depositCheque', payer => sampleDeposit(payer, 1000)],
  ['makeComplaint', () => ({ id: randomUUID(), topic: 'fees', body: 'Too dear' })],
  ['sendSupportMessage', () => ({ id: randomUUID(), body: 'Hello' })],
])('a repeat of %s is not counted, and is answered even at the limit', async (name, inputFor) => {
  const payer = await addPayer(bank);
  await useUp(payer, name, 2);
  const input = inputFor(payer);
  const first = await payer.call(name, input);
  await payer.call(name, input);
  await payer.call(name, inputFor(payer));

  const before = await everyDocument(bank);
  expect(await outcomeOf(payer.call(name, inputFor(payer)))).toBe('rate_limited');
  expect(await payer.call(name, input)).toEqual(first);
  expect(await everyDocument(bank)).toEqual(before);
});

test('a payment that was reviewed can be confirmed, repeated and settled at the limit', async () => {
  const payer = await addPayer(bank);
  await useUp(payer, 'reviewPayment', 1);
  const input = await payer.signed(await payer.review(100));
  const { paymentId, idempotencyKey } = input;
  const send = vi.spyOn(bank.network, 'send');

  expect(await outcomeOf(payer.review(100))).toBe('rate_limited');
  expect([
    await payer.call('confirmPayment', input),
    await payer.call('confirmPayment', { ...input, idempotencyKey: randomUUID() }),
    await payer.call('settlePayment', { paymentId, idempotencyKey }),
  ]).toMatchObject(Array(3).fill({ status: 'submitted' }));
  expect(send).toHaveBeenCalledTimes(1);
});

test('a count that everyone shares is split over its shards, and never passes its limit', async () => {
  const limit = { most: 8, windowMs: HOUR, what: 'texts', shards: 4 };
  const shardsUsed = new Set();
  const outcomes = [];
  while (outcomes.length < 30) {
    const tally = tallyOf(bank, limit, ['everyone']);
    shardsUsed.add(tally.refs[0].path);
    const count = transact(bank, async tx => (await readAll(tx, { tally })).tally.count(tx));
    outcomes.push(await outcomeOf(count));
  }
  expect(shardsUsed.size).toBeGreaterThan(1);
  expect(countBy(outcomes).answered).toBeGreaterThan(2);
  expect(countBy(outcomes).answered).toBeLessThanOrEqual(8);
});
