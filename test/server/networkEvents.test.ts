import { report } from '../../dev/functions/pretendNetwork';
import { withApproval } from '../../dev/seed/approvals';
import { ibanOf } from '../../domain/accounts/bankDetails';
import { derivedId } from '../../functions/src/core/derivedId';
import { transact } from '../../functions/src/core/transact';
import { jobs } from '../../functions/src/jobs';
import { readHistory } from '../../functions/src/payments/incoming';
import { addCustomer } from '../support/customers';
import { addPayer, incomingTo, noticeTitles } from '../support/payments';
import { openReleasedBank } from '../support/releasedBank';
import { storedIn } from '../support/releasedData';
import { accountOf, ledgerOf, openTestBank, outcomeOf } from '../support/testBank';

let bank, payer, other, sendBack;

beforeAll(async () => {
  bank = await openTestBank();
  [payer, other] = [await addPayer(bank), await addCustomer(bank)];
});

beforeEach(() => {
  sendBack = vi.spyOn(bank.network, 'sendBack').mockClear();
});

const queue = async () => (await bank.agent.call('listNetworkExceptions', {})).items;
const balanceOf = async customer => (await accountOf(bank, customer)).balancePence;
const decision = ({ id }, settlement, details) => ({
  exceptionId: id,
  settlement,
  reason: 'Confirmed by phone',
  ...details,
});
const settle = (...how) => bank.agent.call('settleNetworkException', decision(...how));

afterEach(async () => expect(await queue()).toEqual([]));

describe('an incoming payment', () => {
  const toIban = (iban, details) => incomingTo({}, { iban, kind: 'international', ...details });

  test('reaches an IBAN, with what was sent, the rate and the fee', async () => {
    const original = { amount: '116.42', currency: 'eur', rate: 1.1642 };
    await report(bank, toIban(` ${ibanOf(other).toLowerCase()}`, { original }));
    const [{ id }] = (await ledgerOf(bank, other)).slice(-2);
    expect(await other.call('getTransaction', { transactionId: id })).toMatchObject({
      amountPence: 10_000,
      fromAbroad: {
        original: { amount: '116.42', currency: 'EUR', rate: '1.1642' },
        feePence: 300,
      },
    });
  });

  test('goes back if its IBAN has the wrong check digits', async () => {
    await report(bank, toIban(`GB00${ibanOf(other).slice(4)}`, { id: 'wrong' }));
    expect(sendBack.mock.calls).toEqual([[{ id: 'wrong', reason: 'no_such_account' }]]);
  });

  test('arrives with no name, reference or kind', async () => {
    await report(bank, incomingTo(other, { payerName: null, reference: undefined, kind: 7 }));
    expect((await ledgerOf(bank, other)).at(-1)).toMatchObject({
      amountPence: 10_000,
      counterparty: 'Unnamed payer',
      reference: '',
    });
  });

  test('is credited once when two accounts are named at the same moment', async () => {
    const total = async () => (await balanceOf(payer)) + (await balanceOf(other));
    const before = await total();
    await Promise.all([payer, other].map(to => report(bank, incomingTo(to, { id: 'race' }))));
    expect(await total()).toBe(before + 10_000);

    const [exception] = await queue();
    expect(await outcomeOf(settle(exception, 'send_back'))).toBe('against_rules');
    await settle(exception, 'dismiss');
    for (const to of [payer, other]) await report(bank, incomingTo(to, { id: 'race' }));
    expect(await total()).toBe(before + 10_000);
  });

  test('that release 1.0.0 credited is not credited to another account', async () => {
    await report(bank, incomingTo(payer, { id: 'old' }));
    await bank.db.doc(`creditedPayments/${derivedId('old')}`).delete({ exists: true });
    const before = [await balanceOf(payer), await balanceOf(other)];
    for (const to of [payer, other]) await report(bank, incomingTo(to, { id: 'old' }));

    expect([await balanceOf(payer), await balanceOf(other)]).toEqual(before);
    const queued = await queue();
    expect(queued).toMatchObject([{ problem: 'conflicting_repeat', userId: payer.userId }]);
    await settle(queued[0], 'dismiss');
  });

  test('is found in the ledger as release 1.0.0 wrote it', async () => {
    const released = await openReleasedBank();
    const { causeId } = storedIn('transactions').find(({ reference }) => reference === 'Shelves');
    expect(await transact(released, tx => readHistory(tx, released, causeId))).toMatchObject({
      credited: { accountId: released.nia.accountId, amountPence: 32_000 },
    });
  });
});

describe("an event that can't be read", () => {
  const byHand = amountPence => ({ accountNumber: other.accountNumber, amountPence });

  test('can be credited by two agents, and its corrected repeat then adds nothing', async () => {
    const before = await balanceOf(other);
    for (const amountPence of ['500.00', -1])
      await report(bank, incomingTo(other, { id: 'pounds', amountPence }));
    const [exception] = await queue();
    expect(exception).toMatchObject({ problem: 'unreadable', event: expect.stringMatching(/500/) });

    await withApproval(
      bank,
      'settleNetworkException',
      decision(exception, 'credit', byHand(50_000)),
    );
    expect(await outcomeOf(settle(exception, 'credit', byHand(100)))).toBe('conflict');
    await report(bank, incomingTo(other, { id: 'pounds', amountPence: 50_000 }));
    expect(await balanceOf(other)).toBe(before + 50_000);
  });

  test('is neither credited nor sent back once its corrected repeat has arrived', async () => {
    for (const amountPence of [0.5, 50])
      await report(bank, incomingTo(other, { id: 'half', amountPence }));
    const [exception] = await queue();
    expect(await outcomeOf(settle(exception, 'credit', byHand(50)))).toBe('conflict');
    expect(await outcomeOf(settle(exception, 'send_back'))).toBe('conflict');
    await settle(exception, 'dismiss');
  });

  test('stays queued until the network has taken it back', async () => {
    await report(bank, incomingTo({}, { id: 'nowhere' }));
    const [exception] = await queue();
    sendBack.mockRejectedValueOnce(new Error('Down'));
    expect(await outcomeOf(settle(exception, 'send_back'))).toBe('provider_failed');
    expect(await outcomeOf(settle(exception, 'credit', byHand(50)))).toBe('conflict');
    await settle(exception, 'send_back');
    expect(sendBack.mock.lastCall).toEqual([{ id: 'nowhere', reason: 'no_such_account' }]);
  });
});

test.each([
  ['rejected', 'completed', 10_000, 'A rejected payment was paid after all'],
  ['completed', 'rejected', 0, 'A payment came back'],
])('%s, then %s, waits for an agent to put it right', async (first, later, cost, notice) => {
  const before = await payer.balancesAndAllowance();
  const { id: paymentId } = await payer.confirm(await payer.quote(10_000));
  const status = async () => (await payer.call('getPayment', { paymentId })).status;
  for (const type of [first, later, later]) await report(bank, { type, paymentId });
  const queued = await queue();
  expect([await status(), queued]).toMatchObject([first, [{ paymentId, amountPence: 10_000 }]]);

  await settle(queued[0], 'apply');
  for (const type of [first, later]) await report(bank, { type, paymentId });
  expect(await status()).toBe(later);
  expect(await payer.balancesAndAllowance()).toEqual(before.map(pence => pence - cost));
  expect(await noticeTitles(payer)).toContain(notice);
});

describe('a rejected payment that is then reported as completed', () => {
  async function contradicted() {
    const customer = await addPayer(bank, { pence: 10_000 });
    const { id: paymentId } = await customer.pay(7200);
    for (const type of ['rejected', 'completed', 'completed'])
      await report(bank, { type, paymentId });
    return { customer, exception: (await queue())[0] };
  }

  test('is warned of at once, and the customer hears if the rejection stands', async () => {
    const { customer, exception } = await contradicted();
    expect(await noticeTitles(customer)).toContain("Don't make this payment again yet");
    await settle(exception, 'dismiss');
    expect(await noticeTitles(customer)).toContain("That payment wasn't made");
    expect(await balanceOf(customer)).toBe(10_000);
  });

  test('is taken from a frozen and stopped account, once the money is there', async () => {
    const { customer, exception } = await contradicted();
    await customer.pay(5000);
    await customer.call('stopPayments', {});
    await bank.agent.call('freezeAccount', { accountId: customer.accountId, reason: 'Owes £72' });
    expect(await outcomeOf(settle(exception, 'apply'))).toBe('insufficient_funds');

    await report(bank, incomingTo(customer, { amountPence: 2200 }));
    await settle(exception, 'apply');
    expect(await accountOf(bank, customer)).toMatchObject({ availablePence: 0, status: 'frozen' });
  });

  test('can be covered by the bank as far as the money has been spent, and no further', async () => {
    const { customer, exception } = await contradicted();
    await customer.pay(5000);
    await settle(exception, 'cover');
    expect((await ledgerOf(bank, customer)).slice(-2)).toMatchObject([
      { cause: 'goodwill', amountPence: 2200 },
      { cause: 'latePayment', amountPence: 7200 },
    ]);
    const { paymentId } = exception;
    expect((await customer.call('getPayment', { paymentId })).status).toBe('completed');

    const unspent = await contradicted();
    await settle(unspent.exception, 'cover');
    expect(await balanceOf(unspent.customer)).toBe(2800);
  });

  test('can be covered after the account has closed, which then closes again', async () => {
    const { customer, exception } = await contradicted();
    await report(bank, { type: 'completed', paymentId: (await customer.pay(10_000)).id });
    await bank.agent.call('closeAccount', { accountId: customer.accountId, reason: 'Asked to' });
    expect(await outcomeOf(settle(exception, 'apply'))).toBe('account_inactive');
    await settle(exception, 'cover');
    await jobs.closeAccounts.run(bank);
    expect(await accountOf(bank, customer)).toMatchObject({ balancePence: 0, status: 'closed' });
  });
});

test('an outcome for a payment that was never sent is queued, and moves nothing', async () => {
  const { id: paymentId } = await payer.review(500);
  await report(bank, { type: 'completed', paymentId });
  const [exception] = await queue();
  expect(exception.problem).toBe('unknown_payment');
  expect(await outcomeOf(settle(exception, 'apply'))).toBe('against_rules');
  await settle(exception, 'dismiss');
  expect((await payer.call('getPayment', { paymentId })).status).toBe('awaiting_confirmation');
});

test("other banks' name checks are answered", async () => {
  const { businessName: name, sortCode, accountNumber } = other;
  const ask = async details =>
    (await report(bank, { type: 'nameCheck', name, sortCode, accountNumber, ...details })).verdict;
  expect(await ask({ accountType: 'business' })).toEqual({ nameCheck: 'match' });
  expect(await ask({ accountType: 'personal' })).toEqual({ nameCheck: 'wrong_type' });
  expect(await ask({ name: name.slice(1) })).toEqual({ nameCheck: 'close', actualName: name });
  expect(await ask({ name: 'A Stranger' })).toEqual({ nameCheck: 'no_match' });
  expect(await ask({ accountNumber: '00000001' })).toEqual({ nameCheck: 'no_account' });
});
