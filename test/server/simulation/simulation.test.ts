import crypto from 'node:crypto';
import { v5 as uuidFrom } from 'uuid';
import { SEED } from '../../support/seeded';
import { audit } from './auditor';
import { readBooks } from './auditor/evidence';
import { PLANTED_FAULTS } from './plantedFaults';
import { simulate } from './simulate';

// The jobs would log every fault that is put in their way.
jest.mock('firebase-functions/logger');

const STEPS = Number(process.env.STEPS ?? 200);

const MUST_HAPPEN = [
  ...['UK payment', 'internal payment', 'international payment', 'two payments reviewed together'],
  ...['payment completed', 'payment rejected', 'settled as paid', 'settled as not sent'],
  ...['incoming domestic', 'incoming international', 'incoming to a closed account'],
  ...['cheque cleared', 'cheque rejected', 'paid in at a counter', 'savings move', 'interest run'],
  ...['id repeated to another account', 'rejected, then completed', 'completed, then rejected'],
  ...['over_limit', 'insufficient_funds', 'account_inactive'],
  ...['account opened', 'account frozen', 'account active', 'account closed'],
  ...['closed by its customer', 'mind changed', 'pay-out rejected', 'debt written off'],
  ...['price change', 'same-day cut', 'waiver', 'refund', 'paid after closing'],
  ...['payments_stopped', 'reimbursement', 'goodwill', 'redress'],
  ...['simultaneous runs', 'overtaken run', 'cut-off run', 'two months of missed runs'],
  ...['replay', 'response lost', 'commit failed'],
  ...['network down', 'stuck payment resent', 'SMS down'],
  ...['slow clock', 'limit held for 23 hours', 'limit held for 25 hours'],
];

// Ids decide which accounts a cut-off run reaches, so they come from the seed too.
beforeAll(() => {
  let made = 0;
  jest
    .spyOn(crypto, 'randomUUID')
    .mockImplementation(() => uuidFrom(`${SEED}:${made++}`, uuidFrom.URL));
});
afterAll(() => jest.restoreAllMocks());

test(
  `three years of faults leave the books right (SEED=${SEED} STEPS=${STEPS})`,
  async () => {
    const { bank, diary, happened } = await simulate(SEED, STEPS);
    const evidence = { books: await readBooks(bank.db), diary, now: bank.clock.now() };

    expect(audit(evidence)).toEqual([]);
    expect(MUST_HAPPEN.filter(what => !happened[what])).toEqual([]);
    for (const [finding, plant] of PLANTED_FAULTS) {
      const spoiled = structuredClone(evidence);
      plant(spoiled);
      expect(audit(spoiled)).toContainEqual(expect.stringMatching(finding));
    }
  },
  Math.max(STEPS, 300) * 1000,
);
