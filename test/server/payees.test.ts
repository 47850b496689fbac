import { report } from '../../dev/functions/pretendNetwork';
import { OTHER_BANKS, PAYEE_ABROAD, UNUSUAL_ACCOUNTS } from '../../dev/otherBanks';
import { MINUTE } from '../../domain/time/clock';
import { accounts } from '../../functions/src/accounts/records';
import { addCustomer } from '../support/customers';
import { addPayer } from '../support/payments';
import { accountOf, openTestBank, outcomeOf } from '../support/testBank';

let bank, payer;

beforeAll(async () => {
  bank = await openTestBank();
});

beforeEach(async () => {
  payer = await addPayer(bank);
});

const add = details => payer.call('addPayee', { ...OTHER_BANKS.fixings, ...details });
const answering = verdict => vi.spyOn(bank.network, 'checkName').mockResolvedValueOnce(verdict);

async function listed(search) {
  const { items } = await payer.call('listPayees', search ? { search } : {});
  return items.map(({ name, nickname }) => nickname ?? name).sort();
}

describe('the name check', () => {
  test('saves a payee only on a match, or on a choice made about that very outcome', async () => {
    expect(await add({ name: 'Braswick Fixings' })).toMatchObject({
      nameCheck: 'close',
      actualName: 'Brasswick Fixings Ltd',
      payee: null,
    });
    expect(await add({ name: 'A Stranger', despite: 'close' })).toMatchObject({
      nameCheck: 'no_match',
      actualName: null,
      payee: null,
    });
    answering({ nameCheck: 'unheard of' });
    expect(await add()).toMatchObject({ nameCheck: 'unavailable', payee: null });
    for (const [kind, nameCheck] of [
      ['personal', 'wrong_type'],
      ['switched', 'switched'],
      ['closed', 'no_account'],
    ]) {
      const details = { ...UNUSUAL_ACCOUNTS[kind], accountType: 'business', despite: 'no_match' };
      expect(await add(details)).toMatchObject({ nameCheck, payee: null });
    }
    expect(await listed()).toEqual(['Fenland Timber Ltd']);

    expect((await add({ name: 'A Stranger', despite: 'no_match' })).payee.nameCheck).toBe(
      'no_match',
    );
    await add({ ...UNUSUAL_ACCOUNTS.personal, accountType: 'personal' });
    expect(await listed()).toEqual(['A Stranger', 'Dan Stock', 'Fenland Timber Ltd']);
  });

  test("finds no unknown Coppice account, and refuses the customer's own", async () => {
    const { sortCode, accountNumber } = payer;
    expect((await add({ sortCode, accountNumber: '00000001' })).nameCheck).toBe('no_account');
    expect(await outcomeOf(add({ sortCode, accountNumber }))).toBe('against_rules');
  });

  test("refuses a number that fails the modulus check, unless the payee's bank knows it", async () => {
    const mistyped = { accountNumber: '63748473', despite: 'unavailable' };
    await expect(add(mistyped)).rejects.toMatchObject({ field: 'accountNumber' });
    answering({ nameCheck: 'match' });
    expect((await add(mistyped)).payee.nameCheck).toBe('match');
  });
});

test('payees can share an account, and be found, renamed and removed', async () => {
  const hmrc = async name => (await add({ name, despite: 'no_match' })).payee;
  const [vat] = [await hmrc('HMRC VAT'), await hmrc('HMRC PAYE'), await hmrc('HMRC  VAT')];
  await payer.call('addInternationalPayee', PAYEE_ABROAD);
  expect(await listed('hmrc')).toEqual(['HMRC PAYE', 'HMRC VAT']);
  expect(await listed('08-99-99')).toEqual(['Fenland Timber Ltd']);
  expect(await listed('MARCH atél')).toEqual(['Atelier Marchand']);

  const renamed = await payer.call('renamePayee', { payeeId: vat.id, nickname: 'Quarterly tax' });
  expect(renamed).toMatchObject({ name: 'HMRC VAT', nameCheck: 'no_match' });
  expect(await listed('quart')).toEqual(['Quarterly tax']);
  const send = vi.spyOn(bank.network, 'send');
  const paid = await payer.pay(100, vat.id);
  expect(JSON.stringify(send.mock.lastCall)).not.toContain('Quarterly');

  const stranger = await addCustomer(bank);
  expect(await outcomeOf(stranger.call('removePayee', { payeeId: vat.id }))).toBe('not_found');
  await payer.call('removePayee', { payeeId: vat.id });
  expect(await listed('hmrc')).toEqual(['HMRC PAYE']);
  expect(await outcomeOf(payer.review(100, vat.id))).toBe('not_found');
  expect((await payer.call('getPayment', { paymentId: paid.id })).payee.name).toBe('HMRC VAT');
  const { id: payeeId } = await hmrc('HMRC Corporation Tax');
  expect((await payer.call('getPayee', { payeeId })).lastPayment).toBeNull();
});

test("a nominated account can't be removed", async () => {
  const payeeId = payer.payee.id;
  await accounts(bank).doc(payer.accountId).update({ nominatedPayeeId: payeeId });
  expect(await outcomeOf(payer.call('removePayee', { payeeId }))).toBe('against_rules');
});

test('a payment is the first to its payee until one has gone, whose reference is then kept', async () => {
  const last = async () => (await payer.call('getPayee', { payeeId: payer.payee.id })).lastPayment;
  await report(bank, { type: 'rejected', paymentId: (await payer.pay(100)).id, reason: 'Closed' });
  expect([(await payer.review(100)).isFirstToPayee, await last()]).toEqual([true, null]);
  await payer.pay(100);
  bank.clock.advance(MINUTE);
  const { id } = await payer.pay(200);
  expect((await payer.review(100)).isFirstToPayee).toBe(false);
  expect(await last()).toMatchObject({ id, reference: 'Order 12' });
});

test('€500 is paid exactly, in the words that the quote shows', async () => {
  const { businessId } = await accountOf(bank, payer);
  await bank.db.doc(`businesses/${businessId}`).update({ name: 'Tŷ & Дом 🏠' });
  const payee = await payer.call('addInternationalPayee', { ...PAYEE_ABROAD, name: 'Zoë & Fils' });
  const asked = {
    accountId: payer.accountId,
    payeeId: payee.id,
    reference: 'Jo’s van – May',
    purpose: 'goods',
  };
  for (const amounts of [{}, { amountPence: 1, amountReceived: '1' }])
    expect(await outcomeOf(payer.call('quoteInternational', { ...asked, ...amounts }))).toBe(
      'invalid_input',
    );

  const quote = await payer.call('quoteInternational', { ...asked, amountReceived: '500' });
  const send = vi.spyOn(bank.network, 'send');
  await payer.confirm(quote);
  const shown = {
    amountPence: 42_948,
    amountReceived: '500.00',
    reference: "Jo's van - May",
    payee: { name: 'Zoe + Fils' },
  };
  expect([quote, send.mock.lastCall[0]]).toMatchObject([
    shown,
    { ...shown, payer: { name: 'Ty + Dom' } },
  ]);
});

test('a published table checks payees and the numbers of new accounts', async () => {
  const publish = (version, weights) =>
    bank.agent.call('publishModulusTable', {
      version,
      weights,
      substitutions: '938173 938017\r\n',
    });
  const rows = '990412 990413 MOD11 0 0 0 0 0 0 8 7 6 5 4 3 2 1\r\n';
  expect(await outcomeOf(publish('8.90', rows))).toBe('against_rules');
  await expect(publish('9.10', `${rows}990500 MOD11`)).rejects.toThrow('line 2 of the weights');
  const uncovered = { sortCode: '990413', accountNumber: '00000001' };
  expect(await outcomeOf(add(uncovered))).toBe('answered');

  await publish('9.10', rows);
  expect(await outcomeOf(add(uncovered))).toBe('invalid_input');
  for (let n = 0; n < 3; n += 1) {
    const { accountNumber } = await addCustomer(bank);
    expect([...accountNumber].reduce((sum, digit, at) => sum + digit * (8 - at), 0) % 11).toBe(0);
  }
});
