import { emulatedServices } from '../../dev/functions/emulatedServices';
import { addPayer } from '../support/payments';
import { ledgerOf, openTestBank, outcomeOf } from '../support/testBank';

let bank, instances;

beforeAll(async () => {
  bank = await openTestBank();
  // Each has its own connection, as deployed instances do, so only Firestore keeps them apart.
  instances = [1, 2].map(() => ({
    ...bank,
    ...emulatedServices(bank.projectId),
    network: bank.network,
  }));
});

afterAll(() => Promise.all(instances.map(instance => instance.close())));

/** Sends them all at once. One that loses to contention is sent again, as its refusal asks. */
function race(payer, inputs) {
  async function send(input, n) {
    const outcome = await outcomeOf(
      payer.call('confirmPayment', input, instances[n % instances.length]),
    );
    return outcome === 'busy' ? send(input, n) : outcome;
  }
  return Promise.all(inputs.map(send));
}

test.each([
  ['limit', 5_000_000, 25, 'over_limit'],
  ['balance', 750_000, 7, 'insufficient_funds'],
])('30 simultaneous £1,000 payments never pass the %s', async (_what, pence, fit, refusal) => {
  const payer = await addPayer(bank, { pence });
  const inputs = [];
  while (inputs.length < 30) inputs.push(await payer.signed(await payer.review(100_000)));

  expect((await race(payer, inputs)).sort()).toEqual([
    ...Array(fit).fill('answered'),
    ...Array(30 - fit).fill(refusal),
  ]);
  expect(await payer.balancesAndAllowance()).toEqual([
    pence,
    pence - fit * 100_000,
    2_500_000 - fit * 100_000,
  ]);
  expect(await ledgerOf(bank, payer)).toHaveLength(1 + fit);
});

test('30 simultaneous confirmations with one key make one payment', async () => {
  const payer = await addPayer(bank);
  const input = await payer.signed(await payer.review(100_000));
  const send = vi.spyOn(bank.network, 'send');

  expect(await race(payer, Array(30).fill(input))).toEqual(Array(30).fill('answered'));
  expect(await payer.balancesAndAllowance()).toEqual([5_000_000, 4_900_000, 2_400_000]);
  expect(send).toHaveBeenCalledTimes(1);
});

test('settling while the confirmation is in flight always tells the truth', async () => {
  const payer = await addPayer(bank);
  for (let round = 0; round < 2; round += 1) {
    const input = await payer.signed(await payer.review(100));
    const { paymentId, idempotencyKey } = input;
    const [, settled] = await Promise.all([
      race(payer, [input]),
      payer.call('settlePayment', { paymentId, idempotencyKey }),
    ]);
    expect((await payer.call('getPayment', { paymentId })).status).toBe(settled.status);
  }
});
