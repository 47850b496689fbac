import { setTimeout as sleep } from 'node:timers/promises';
import { emulatedServices } from '../../dev/functions/emulatedServices';
import { OTHER_BANKS, PAYEE_ABROAD } from '../../dev/otherBanks';
import { SCRIPT_SESSION } from '../../dev/seed/actor';
import { addApplicant } from '../../dev/seed/applications';
import { startSession } from '../../functions/src/access/sessions';
import { users } from '../../functions/src/people/records';
import { serve } from '../../functions/src/serve';
import { changeMobile } from '../../functions/src/settings/changeMobile';
import { addCustomer, newPerson } from '../support/customers';
import { addPayer } from '../support/payments';
import {
  accountOf,
  byPassword,
  inSession,
  lastCode,
  openTestBank,
  outcomeOf,
} from '../support/testBank';
import { stalledFor } from './simulation/faults';

const NEW_MOBILE = '+447700900077';
const HEAD_STARTS_MS = [0, 5, 10, 20, 40];

let bank, second;

beforeAll(async () => {
  bank = await openTestBank();
  second = { ...bank, ...emulatedServices(bank.projectId) };
});

afterAll(() => second.close());

async function newPhone({ userId }) {
  const grant = await startSession(bank, userId, 'iPhone');
  return {
    ...grant,
    call: (name, input = {}, on = bank) => serve(on, name, inSession(grant), input),
  };
}

describe('a device that is removed on another instance', () => {
  async function setUp() {
    const payer = await addPayer(bank, { pence: 10_000 });
    const owner = await newPhone(payer);
    const signed = await payer.signed(await payer.review(400));
    const remove = () => owner.call('removeDevice', { sessionId: SCRIPT_SESSION }, second);
    return { payer, signed, remove };
  }

  test('commits no payment that was already past the gate, and is told why', async () => {
    const { payer, signed, remove } = await setUp();
    await expect(
      payer.call('confirmPayment', signed, stalledFor(bank, remove)),
    ).rejects.toMatchObject({
      code: 'session_ended',
      message: expect.stringContaining('was removed'),
    });
    expect((await accountOf(bank, payer)).availablePence).toBe(10_000);
  });

  test('commits nothing in a transaction that only writes', async () => {
    const { payer, remove } = await setUp();
    const adding = payer.call('addInternationalPayee', PAYEE_ABROAD, stalledFor(bank, remove));
    expect(await outcomeOf(adding)).toBe('session_ended');
    const { call } = await newPhone(payer);
    expect((await call('listPayees', { kind: 'international' })).items).toEqual([]);
  });

  test.each(HEAD_STARTS_MS)(
    'moves no money once the removal is answered (%i ms ahead)',
    async ms => {
      const { payer, signed, remove } = await setUp();
      const paying = outcomeOf(payer.call('confirmPayment', signed));
      await sleep(ms).then(remove);
      const { availablePence } = await accountOf(bank, payer);
      expect(await paying).toBe(availablePence === 10_000 ? 'session_ended' : 'answered');
      expect(await accountOf(bank, payer)).toMatchObject({ availablePence });
    },
  );
});

describe('a code asked for while another instance changes the mobile number', () => {
  const request = (customer, on) =>
    outcomeOf(serve(on, 'requestSignInCode', byPassword(customer), {}));

  test('is not sent to the old number', async () => {
    const customer = await addCustomer(bank);
    const changing = () => changeMobile(second, customer.userId, NEW_MOBILE);
    expect(await request(customer, stalledFor(bank, changing))).toBe('conflict');
    expect(bank.texts.filter(({ to }) => to === customer.mobile)).toEqual([]);
  });

  test.each(HEAD_STARTS_MS)('works only if it went to the new one (%i ms ahead)', async ms => {
    const customer = await addCustomer(bank);
    bank.texts.splice(0, Infinity, { to: 'nobody', body: '000000' });
    await Promise.all([
      request(customer, bank),
      sleep(ms).then(() => changeMobile(second, customer.userId, NEW_MOBILE)),
    ]);
    const answer = { code: lastCode(bank), deviceName: 'iPhone' };
    expect(await outcomeOf(serve(bank, 'answerSignInCode', byPassword(customer), answer))).toBe(
      bank.texts.at(-1).to === NEW_MOBILE ? 'answered' : 'code_expired',
    );
  });
});

test('no payment is reviewed or confirmed without a password on the account', async () => {
  const payer = await addPayer(bank);
  const signed = await payer.signed(await payer.review(40_000));
  await users(bank).doc(payer.userId).update({ hasPassword: false });
  await expect(payer.review(40_000)).rejects.toThrow('Create your sign-in first');
  await expect(payer.call('confirmPayment', signed)).rejects.toThrow('Create your sign-in first');
});

test("someone with no account can't check a customer's name", async () => {
  const { sortCode, accountNumber } = await addCustomer(bank);
  const { call } = await addApplicant(bank, newPerson());
  const probe = { ...OTHER_BANKS.timber, sortCode, accountNumber, name: 'Harbour Joinery' };
  expect(await outcomeOf(call('addPayee', probe))).toBe('not_allowed');
});
