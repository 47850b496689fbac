import { randomUUID } from 'node:crypto';
import { report } from '../../dev/functions/pretendNetwork';
import { PASSWORD } from '../../dev/logins';
import { OTHER_BANKS } from '../../dev/otherBanks';
import { addApplicant, addNewcomer, submissionFor } from '../../dev/seed/applications';
import { postSample } from '../../dev/seed/postings';
import { SAMPLE_RATES } from '../../dev/seed/products';
import { SAMPLE_TERMS } from '../../dev/seed/terms';
import { jobs } from '../../functions/src/jobs';
import { approve } from '../support/applicants';
import { addCustomer, newPerson } from '../support/customers';
import { addPayer, noticeTitles } from '../support/payments';
import { lastCode, ledgerOf, openTestBank, outcomeOf } from '../support/testBank';

const LOAN = { principalPence: 1_000_000, termMonths: 36, aprBps: SAMPLE_RATES.loanAprBps };

let bank;

beforeEach(async () => {
  bank = await openTestBank('2026-01-15T10:00Z');
});

const apply = (customer, product, more) =>
  customer.call('applyAsCustomer', {
    applicationId: randomUUID(),
    product,
    creditConsent: product === 'loan',
    terms: SAMPLE_TERMS,
    ...more,
  });

const move = (customer, direction, amountPence, moveId = randomUUID()) =>
  outcomeOf(customer.call('moveSavings', { moveId, direction, amountPence }));

const savingsOf = async customer => {
  const { account } = (await customer.call('getHome', {})).savings;
  return { ...account, accountId: account.id };
};

async function addSaver() {
  const payer = await addPayer(bank);
  await apply(payer, 'savings');
  return payer;
}

/** Someone whom every one of the current account's checks would turn away. */
function addIneligible(changes) {
  const person = newPerson();
  const eligibility = {
    ...submissionFor(person).eligibility,
    residenceCountry: 'scotland',
    turnoverPence: 900_000_000,
    soleDirectorShareholder: false,
  };
  return addApplicant(bank, person, { eligibility, ...changes });
}

describe('savings', () => {
  test("open at once for a customer, pay no fee, and need a newcomer's details", async () => {
    expect(await savingsOf(await addSaver())).toMatchObject({
      interestRateBps: 325,
      monthlyFeePence: 0,
      feeFreeUntil: null,
    });
    expect(await outcomeOf(apply(await addNewcomer(bank, newPerson()), 'savings'))).toBe(
      'against_rules',
    );
  });

  test('can be opened again after closing', async () => {
    const saver = await addSaver();
    const { accountId } = await savingsOf(saver);
    await bank.agent.call('closeAccount', { accountId, reason: 'Asked' });
    await apply(saver, 'savings');
    await move(saver, 'in', 500);
    expect(await savingsOf(saver)).toMatchObject({
      id: expect.not.stringMatching(accountId),
      status: 'active',
      balancePence: 500,
    });
  });

  test('each move is made once, outside the daily limit', async () => {
    const saver = await addSaver();
    const id = randomUUID();
    await Promise.all([move(saver, 'in', 3_000_000, id), move(saver, 'in', 3_000_000, id)]);
    expect(await move(saver, 'in', 3_000_000, id)).toBe('answered');
    expect(await move(saver, 'out', 3_000_000, id)).toBe('conflict');
    expect(await move(saver, 'out', 3_000_001)).toBe('insufficient_funds');
    expect(await saver.balancesAndAllowance()).toEqual([2_000_000, 2_000_000, 2_500_000]);

    const { accountId, balancePence } = await savingsOf(saver);
    expect(balancePence).toBe(3_000_000);
    const payment = { accountId, payeeId: saver.payee.id, amountPence: 1, reference: '' };
    expect(await outcomeOf(saver.call('reviewPayment', payment))).toBe('against_rules');
    await bank.agent.call('freezeAccount', { accountId: saver.accountId, reason: 'Checks' });
    expect(await move(saver, 'out', 1)).toBe('account_inactive');
  });

  test('a cut in the rate starts 14 days after savers are told, and can be called off', async () => {
    const saver = await addSaver();
    const publish = rates => bank.agent.call('publishProductRates', { ...SAMPLE_RATES, ...rates });
    async function rateAndNewsOn(date) {
      bank.clock.set(`${date}T10:00Z`);
      await jobs.announceRates.run(bank);
      const { items } = await saver.call('listNotices', {});
      return [(await savingsOf(saver)).interestRateBps, items[0].title];
    }
    const falls = 'Your savings rate falls on 31 Jan 2026';
    await publish({ savingsRateBps: 300 });
    expect(await rateAndNewsOn('2026-01-17')).toEqual([325, falls]);
    await publish({ savingsRateBps: 300, loanAprBps: 890 });
    expect(await rateAndNewsOn('2026-01-30')).toEqual([325, falls]);
    expect(await rateAndNewsOn('2026-01-31')).toEqual([300, falls]);

    await publish({ savingsRateBps: 200 });
    await rateAndNewsOn('2026-02-01');
    await publish({ savingsRateBps: 300 });
    expect(await rateAndNewsOn('2026-03-01')).toEqual([300, "Your savings rate isn't falling"]);
  });

  test('savers too many for one run all get their 14 days, even one who was passed over', async () => {
    const savers = [await addSaver(), await addSaver()];
    await bank.agent.call('publishProductRates', { ...SAMPLE_RATES, savingsRateBps: 300 });
    bank.clock.set('2026-01-17T22:00Z');
    // This run has time for one saver. Its first transaction dates the cut, and the saver's fails.
    const securityClock = { now: vi.fn(() => 1).mockReturnValueOnce(0) };
    const runTransaction = bank.db.runTransaction.bind(bank.db);
    vi.spyOn(bank.db, 'runTransaction')
      .mockImplementationOnce(runTransaction)
      .mockRejectedValueOnce(new Error('Unavailable'));
    expect(await jobs.announceRates.run({ ...bank, securityClock, stopAt: 1 })).toEqual({
      done: 0,
      failed: 1,
      unfinished: true,
    });

    bank.clock.set('2026-01-18T01:00Z');
    await jobs.announceRates.run(bank);
    await jobs.announceRates.run(bank);
    for (const saver of savers)
      expect(await noticeTitles(saver)).toContain('Your savings rate falls on 1 Feb 2026');
    expect(await jobs.announceRates.run(bank)).toEqual({ done: 0, failed: 0 });
  });

  test('interest follows daily balances and rates, and missed months post once each', async () => {
    const saver = await addSaver();
    await move(saver, 'in', 3_650_000);
    bank.clock.set('2026-01-31T23:59Z');
    expect(await jobs.payInterest.run(bank)).toEqual({ done: 0, failed: 0 });
    bank.clock.set('2026-02-11T10:00Z');
    await bank.agent.call('publishProductRates', { ...SAMPLE_RATES, savingsRateBps: 400 });
    bank.clock.set('2026-02-21T10:00Z');
    await move(saver, 'out', 3_650_000);

    const savings = await savingsOf(saver);
    await expect(
      bank.agent.call('closeAccount', { accountId: savings.id, reason: 'Asked' }),
    ).rejects.toThrow('£127.75 of interest');
    bank.clock.set('2026-03-01T00:15Z');
    await Promise.all([jobs.payInterest.run(bank), jobs.payInterest.run(bank)]);
    // 17 days at £3.25; then 10 at £3.25 and 10 at £4.
    expect(
      (await ledgerOf(bank, savings)).filter(({ cause }) => cause === 'interest'),
    ).toMatchObject([
      { amountPence: 5525, period: { from: '2026-01-15', to: '2026-01-31' } },
      { amountPence: 7250, period: { from: '2026-02-01', to: '2026-02-28' } },
    ]);
  });

  test('with no current account, money leaves only for the nominated one', async () => {
    const saver = await addIneligible({ product: 'savings', creditConsent: false });
    await approve(bank.agent, saver);
    await saver.call('createSignIn', { email: saver.email, password: PASSWORD });
    const { accountId } = await savingsOf(saver);
    await postSample(bank, accountId, 10_000);
    async function review(account) {
      const { payee } = await saver.call('addPayee', account);
      return saver.call('reviewPayment', {
        accountId,
        payeeId: payee.id,
        amountPence: 100,
        reference: '',
      });
    }
    async function confirm({ id: paymentId }) {
      await saver.call('requestPaymentCode', { paymentId });
      const proof = { by: 'code', code: lastCode(bank) };
      return outcomeOf(
        saver.call('confirmPayment', { accountId, paymentId, proof, idempotencyKey: randomUUID() }),
      );
    }

    const [mine, another] = Object.values(OTHER_BANKS);
    const [first, second] = [await review(mine), await review(another)];
    expect([await confirm(first), await confirm(second)]).toEqual(['answered', 'against_rules']);
    expect(await outcomeOf(review(another))).toBe('against_rules');
    expect(await saver.call('getHome', {})).toMatchObject({
      current: null,
      savings: { nominated: { name: mine.name }, account: { availablePence: 9900 } },
    });

    await bank.agent.call('clearNominatedAccount', { accountId, reason: 'Changed banks' });
    async function withdraw(account, outcome) {
      const payment = await review(account);
      expect(await confirm(payment)).toBe('answered');
      await report(bank, { paymentId: payment.id, ...outcome });
      return (await saver.call('getHome', {})).savings;
    }
    const rejected = { type: 'rejected', reason: 'No such account' };
    expect((await withdraw(another, rejected)).nominated).toBeNull();
    await withdraw(mine, { type: 'completed' });
    expect(await withdraw(mine, rejected)).toMatchObject({
      nominated: { name: mine.name },
      allowanceLeftPence: 2_500_000 - 200,
    });
    for (const { category } of await ledgerOf(bank, { accountId }))
      expect(category).toBe('transfers');
  });
});

test('a saver can add a current account, if the details on file qualify', async () => {
  const outcomes = [];
  for (const saver of [
    await addIneligible({ product: 'savings' }),
    await addApplicant(bank, newPerson(), { product: 'savings' }),
  ]) {
    await approve(bank.agent, saver);
    outcomes.push(
      await outcomeOf(apply(saver, 'current', { creditConsent: true, internalSwitch: true })),
    );
  }
  expect(outcomes).toEqual(['against_rules', 'answered']);
  expect((await bank.agent.call('listApplications', { status: 'submitted' })).items).toMatchObject([
    { product: 'current', internalSwitch: true },
  ]);
});

describe('a loan', () => {
  test('needs consent, its terms and the published APR', async () => {
    const customer = await addCustomer(bank);
    const outcomes = [];
    for (const asked of [
      { loan: LOAN, creditConsent: false },
      {},
      { loan: { ...LOAN, aprBps: 1 } },
    ]) {
      outcomes.push(await outcomeOf(apply(customer, 'loan', asked)));
    }
    expect(outcomes).toEqual(['against_rules', 'invalid_input', 'expired']);
  });

  test('goes from applied to repaid in order, with no current account, and another may follow', async () => {
    const borrower = await addIneligible({ product: 'loan', loan: LOAN });
    const loanId = borrower.applicationId;
    const set = status => outcomeOf(bank.agent.call('setLoanStatus', { loanId, status }));
    expect(await set('active')).toBe('against_rules');
    await approve(bank.agent, borrower);
    expect([await set('repaid'), await set('active'), await set('active')]).toEqual([
      'against_rules',
      'answered',
      'answered',
    ]);
    expect((await bank.agent.call('listOpenLoans', {})).items).toMatchObject([
      { loan: { ...LOAN, status: 'active' } },
    ]);
    expect(await apply(borrower, 'loan', { loan: LOAN })).toMatchObject({ id: loanId });

    await set('repaid');
    const { id: applicationId } = await apply(borrower, 'loan', { loan: LOAN });
    await bank.agent.call('declineApplication', { applicationId, reason: 'Affordability' });
    expect(await borrower.call('getApplicationStatus', { applicationId })).toMatchObject({
      loan: { status: 'declined' },
    });
  });
});
