import { randomUUID } from 'node:crypto';
import { FieldValue } from 'firebase-admin/firestore';
import { sampleClearing, sampleDeposit } from '../../dev/seed/cheques';
import { announceChanges, LAUNCH_PRICES } from '../../dev/seed/fees';
import { addAgent } from '../../dev/seed/people';
import { cheques } from '../../functions/src/cheques/records';
import { addCustomer, newPerson } from '../support/customers';
import { noticeTitles } from '../support/payments';
import { accountOf, ledgerOf, openTestBank, outcomeOf } from '../support/testBank';

let bank, customer;

beforeEach(async () => {
  bank = await openTestBank();
  customer = await addCustomer(bank);
});

const send = input => customer.call('depositCheque', input);
const deposit = async pence => ({ chequeId: (await send(sampleDeposit(customer, pence))).id });
const clear = ({ chequeId }, lines) =>
  bank.agent.call('clearCheque', { ...sampleClearing(chequeId), ...lines });

async function balances() {
  const { balancePence, availablePence } = await accountOf(bank, customer);
  return [balancePence, availablePence];
}

test('two agents clearing one cheque credit it once, and charge once in the free year', async () => {
  const cheque = await deposit(64_000);
  await bank.agent.call('reviewCheque', cheque);
  expect((await bank.agent.call('listChequeQueue', {})).items).toMatchObject([
    { status: 'in_review', businessName: 'Harbour Joinery Ltd' },
  ]);
  expect(await balances()).toEqual([0, 0]);

  const agents = [bank.agent, await addAgent(bank, newPerson())];
  await Promise.all(
    agents.map(agent => agent.call('clearCheque', sampleClearing(cheque.chequeId))),
  );
  expect(await balances()).toEqual([63_950, 63_950]);
  expect(await ledgerOf(bank, customer)).toMatchObject([
    { causeId: cheque.chequeId, amountPence: 64_000, status: 'posted' },
    { amountPence: 50, category: 'fees', status: 'posted' },
  ]);
  expect(await noticeTitles(customer)).toEqual(['Cheque cleared', 'Cheque in review']);
  expect((await bank.agent.call('listChequeQueue', {})).items).toEqual([]);
  expect(await outcomeOf(bank.agent.call('rejectCheque', { ...cheque, reason: 'Late' }))).toBe(
    'conflict',
  );
});

test('the limits are £5,000 each and £10,000 a UK day, and a rejected cheque is free and uncounted', async () => {
  bank.clock.set('2026-06-10T22:59:59.999Z');
  expect(await outcomeOf(deposit(500_001))).toBe('over_limit');
  const first = await deposit(500_000);
  await deposit(400_000);
  await expect(deposit(100_001)).rejects.toMatchObject({ figures: { remainingPence: 100_000 } });

  for (const reason of ['Unsigned', 'Again'])
    await bank.agent.call('rejectCheque', { ...first, reason });
  expect(await outcomeOf(clear(first))).toBe('conflict');
  expect(await customer.call('getCheque', first)).toMatchObject({
    status: 'rejected',
    rejectReason: 'Unsigned',
  });
  expect(await balances()).toEqual([0, 0]);
  const raced = await Promise.all([1, 2].map(() => outcomeOf(deposit(500_000))));
  expect(raced.sort()).toEqual(['answered', 'over_limit']);

  bank.clock.advance(1);
  expect(await outcomeOf(deposit(500_000))).toBe('answered');
});

test('a retry makes one deposit, even one that used up the day', async () => {
  await deposit(500_000);
  const input = sampleDeposit(customer, 500_000);
  const [first, second] = await Promise.all([send(input), send(input)]);
  expect(second).toEqual(first);
  expect(await outcomeOf(send({ ...input, amountPence: 100 }))).toBe('conflict');
  expect((await customer.call('listCheques', {})).items).toHaveLength(2);
});

test("a photo on anyone's live deposit is refused, and is free again if that one is rejected", async () => {
  const photos = { frontKey: 'front', backKey: 'back' };
  const again = (keys, who = customer) =>
    outcomeOf(who.call('depositCheque', { ...sampleDeposit(who, 5000), ...keys }));
  const waiting = async () => ({
    chequeId: (await bank.agent.call('listChequeQueue', {})).items[0].id,
  });

  expect((await Promise.all([again(photos), again(photos)])).sort()).toEqual([
    'answered',
    'conflict',
  ]);
  await bank.agent.call('rejectCheque', { ...(await waiting()), reason: 'Wrong amount' });
  expect(await again(photos)).toBe('answered');
  await clear(await waiting());
  expect(await again({ frontKey: 'back' })).toBe('conflict');
  expect(await again({ frontKey: 'front' }, await addCustomer(bank))).toBe('conflict');
});

const [LINE, NEXT_LINE] = ['000123 20-29-59 63748472', '000124 202959 63748472'];

test.each([
  ['the same account', () => customer],
  ['another account', () => addCustomer(bank)],
])('a cheque paid in again to %s is credited once, even in a race', async (_where, holder) => {
  const other = await holder();
  const again = { ...sampleDeposit(other, 5000), payerName: 'Someone Else' };
  const { id } = await other.call('depositCheque', again);
  const both = [await deposit(5000), { chequeId: id }];
  expect(await outcomeOf(bank.agent.call('clearCheque', both[0]))).toBe('invalid_input');
  const raced = await Promise.all(both.map(each => outcomeOf(clear(each, { codeLine: LINE }))));
  expect(raced.sort()).toEqual(['answered', 'conflict']);
});

test('a cheque that 1.0.0 cleared, photographed again under another name, is not credited again', async () => {
  for (let month = 1; month <= 5; month += 1) {
    bank.clock.set(`2026-0${month}-20T10:00Z`);
    await clear(await deposit(5000));
  }
  for (const ref of await cheques(bank).listDocuments())
    await ref.update({ codeLine: FieldValue.delete() });
  await send({ ...sampleDeposit(customer, 5000), payerName: 'Someone Else' });

  const [{ id: chequeId, clearedAlike }] = (await bank.agent.call('listChequeQueue', {})).items;
  const newer = clearedAlike.slice(0, 4).map(({ id }) => sampleClearing(id));
  const earlier = [...newer, { chequeId: clearedAlike[4].id, codeLine: LINE }];
  await expect(clear({ chequeId }, { codeLine: LINE, earlier: newer })).rejects.toThrow(
    'code line of each',
  );
  await expect(clear({ chequeId }, { codeLine: '00012320295963748472', earlier })).rejects.toThrow(
    'Reject this deposit',
  );
  expect(await balances()).toEqual([5 * 4950, 5 * 4950]);

  await clear({ chequeId }, { codeLine: NEXT_LINE, earlier });
  expect(await balances()).toEqual([6 * 4950, 6 * 4950]);
  for (const codeLine of [LINE, NEXT_LINE])
    await expect(clear(await deposit(7000), { codeLine })).rejects.toThrow('Reject this deposit');
});

test('nor is one that 1.0.0 clears during the upgrade, after a later one has its code line', async () => {
  const older = await deposit(5000);
  bank.clock.advance(1);
  await clear(await deposit(5000), { codeLine: NEXT_LINE });
  await clear(older);
  await cheques(bank).doc(older.chequeId).update({ codeLine: FieldValue.delete() });

  const again = await deposit(5000);
  await expect(clear(again, { codeLine: LINE })).rejects.toThrow('code line of each');
  await expect(
    clear(again, { codeLine: LINE, earlier: [{ ...older, codeLine: LINE }] }),
  ).rejects.toThrow('Reject this deposit');
  expect(await balances()).toEqual([2 * 4950, 2 * 4950]);
});

test('nor is one in an account that has since been closed, behind hundreds that are like it', async () => {
  const first = await deposit(5000);
  await clear(first);
  const ref = cheques(bank).doc(first.chequeId);
  const model = (await ref.get()).data();
  const batch = bank.db.batch().update(ref, { accountId: 'closed', codeLine: FieldValue.delete() });
  for (let n = 1; n <= 501; n += 1) {
    const like = { ...model, id: `like${n}`, createdAt: model.createdAt + n };
    batch.create(cheques(bank).doc(like.id), like);
  }
  await batch.commit();

  const again = await deposit(5000);
  await expect(clear(again, { codeLine: LINE })).rejects.toThrow('code line of each');
  await expect(
    clear(again, { codeLine: LINE, earlier: [{ ...first, codeLine: LINE }] }),
  ).rejects.toThrow('Reject this deposit');
});

test('a cheque takes its payer as its name, clears after any holiday, and is shown with its like', async () => {
  const from = (payerName, pence) => send({ ...sampleDeposit(customer, pence), payerName });
  await from('Alder Homes', 5000);
  bank.clock.set('2026-12-23T10:00Z');
  const first = await from('Alder Homes Ltd', 5000);
  await clear({ chequeId: first.id });
  await from('Alder Homes', 5001);
  await from('J Hale', 5000);
  bank.clock.set('2026-12-24T10:00Z');
  await from('ALDER HOMES', 5000);

  expect((await bank.agent.call('listChequeQueue', {})).items.at(-1).similar).toMatchObject([
    { id: first.id, status: 'cleared' },
  ]);
  expect((await ledgerOf(bank, customer)).at(-1)).toMatchObject({
    counterparty: 'ALDER HOMES',
    clearsOn: '2026-12-30',
  });
});

test('only a charge that was shown is ever taken', async () => {
  const cheque = await deposit(10_000);
  await bank.agent.call('publishPrices', {
    ...LAUNCH_PRICES,
    chequeChargePence: 75,
    effectiveFrom: '2026-04-01',
    reason: 'Costs',
  });
  await announceChanges(bank);
  bank.clock.set('2026-04-01T09:00Z');
  await clear(cheque);
  expect(await balances()).toEqual([9950, 9950]);
  await expect(deposit(10_000)).rejects.toMatchObject({
    code: 'conflict',
    figures: { chargePence: 75 },
  });
});

test('a cheque under its charge, one photo used twice and a frozen account are refused', async () => {
  expect(await outcomeOf(deposit(49))).toBe('against_rules');
  expect(
    await outcomeOf(send({ ...sampleDeposit(customer, 100), frontKey: 'one', backKey: 'one' })),
  ).toBe('invalid_input');
  await bank.agent.call('freezeAccount', { accountId: customer.accountId, reason: 'Checks' });
  expect(await outcomeOf(deposit(100))).toBe('account_inactive');
});

test("another customer's ids never work", async () => {
  const cheque = await deposit(100);
  const stranger = await addCustomer(bank);
  const question = {
    id: randomUUID(),
    body: 'Hello',
    about: { kind: 'cheque', id: cheque.chequeId },
  };
  const tries = {
    getCheque: cheque,
    getChequeUsage: { accountId: customer.accountId },
    depositCheque: sampleDeposit(customer, 100),
    sendSupportMessage: question,
  };
  for (const [name, input] of Object.entries(tries))
    expect([name, await outcomeOf(stranger.call(name, input))]).toEqual([name, 'not_found']);
  expect((await stranger.call('listCheques', {})).items).toEqual([]);
  expect(await outcomeOf(customer.call('sendSupportMessage', question))).toBe('answered');
});
