import crypto from 'node:crypto';
import { syncBuiltinESMExports } from 'node:module';
import range from 'lodash-es/range';
import uniq from 'lodash-es/uniq';
import { v5 as uuidFrom } from 'uuid';
import { CALL_NAMES, definitionOf } from '../../../domain/contract';
import { transactionSchema } from '../../../domain/transactions/model';
import { SEED } from '../../support/seeded';
import { audit } from './auditor';
import { readBooks } from './auditor/evidence';
import { MUST_HAPPEN } from './plan';
import { PLANTED_FAULTS } from './plantedFaults';
import { FROM_THE_CALENDAR, simulate } from './simulate';

const STEPS = Number(process.env.STEPS ?? 120);
const SEEDS = range(SEED, SEED + Number(process.env.RUNS ?? 1));

const AGENTS_MONEY_CALLS = CALL_NAMES.filter(name => definitionOf(name).approval === 'byAmount');

const FREE_OF_CHARGE = [
  ...['latePayment', 'returnedPayment', 'cash', 'ownTransfer', 'interest'],
  ...['reimbursement', 'goodwill', 'redress', 'writeOff'],
];

/** It comes from the ledger's schema, so a new cause or leg fails here until a step makes it. */
const EVERY_KIND_OF_ENTRY = transactionSchema.entries.cause.options.flatMap(cause =>
  transactionSchema.entries.leg.options
    .filter(leg => (leg === 'amount' ? cause !== 'monthlyFee' : !FREE_OF_CHARGE.includes(cause)))
    .map(leg => `${cause} ${leg} posted`),
);

const EVERY_HOLD_LET_GO = [
  'payment amount failed',
  'payment charge failed',
  'cheque amount failed',
];

const kindsIn = entries =>
  uniq(
    entries
      .filter(({ status }) => status !== 'pending')
      .map(({ cause, leg, status }) => `${cause} ${leg} ${status}`),
  );

function setIdMaker(randomUUID) {
  Object.assign(crypto, { randomUUID });
  syncBuiltinESMExports();
}

const usual = { randomUUID: crypto.randomUUID, stackTraceLimit: Error.stackTraceLimit };

// Firestore's client takes a costly stack trace for every request. A failure names its step instead.
beforeAll(() => void (Error.stackTraceLimit = 0));
afterAll(() => {
  Error.stackTraceLimit = usual.stackTraceLimit;
  setIdMaker(usual.randomUUID);
});

test.each(SEEDS)(
  `three years of faults leave the books right (SEED=%d STEPS=${STEPS})`,
  async seed => {
    // Ids decide which accounts a cut-off run reaches, so they come from the seed too.
    let made = 0;
    setIdMaker(() => uuidFrom(`${seed}:${made++}`, uuidFrom.URL));
    const startedAt = Date.now();
    const { bank, diary, happened } = await simulate(seed, STEPS);
    const books = await readBooks(bank.db);
    const entries = books.flatMap(account => account.entries);
    const evidence = { books, diary, now: bank.clock.now() };
    const seconds = Math.round((Date.now() - startedAt) / 1000);
    process.stdout.write(
      `SEED=${seed}: ${STEPS} steps in ${seconds} s. Audited ${books.length} accounts and ${entries.length} entries.\n`,
    );
    await bank.wipe();

    expect(audit(evidence)).toEqual([]);
    const expected = [...MUST_HAPPEN, ...FROM_THE_CALENDAR, ...AGENTS_MONEY_CALLS];
    expect(expected.filter(what => !happened[what])).toEqual([]);
    expect(kindsIn(entries).sort()).toEqual([...EVERY_KIND_OF_ENTRY, ...EVERY_HOLD_LET_GO].sort());
    // A run whose customers had no money or open accounts left would have nothing to get wrong.
    expect(entries.filter(({ cause }) => cause === 'payment').length).toBeGreaterThan(STEPS / 6);
    for (const [finding, plant] of PLANTED_FAULTS) {
      const spoiled = structuredClone(evidence);
      plant(spoiled);
      expect(audit(spoiled)).toContainEqual(expect.stringMatching(finding));
    }
  },
  Math.max(STEPS, 300) * 2000,
);
