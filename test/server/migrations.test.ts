import { FieldValue } from 'firebase-admin/firestore';
import { HOUR, SECOND } from '../../domain/time/clock';
import { readMany } from '../../functions/src/core/documents';
import { MIGRATIONS } from '../../functions/src/migrations';
import { runMigrations } from '../../functions/src/migrations/run';
import { countReads } from '../support/countReads';
import { openTestBank } from '../support/testBank';

/** Adds its id to a document's `steps`, so that a repeat or a wrong order would show. */
const step = (id, before = () => undefined) => ({
  id,
  collection: 'things',
  needsUpgrade: ({ steps }) => !steps.includes(id),
  async upgrade(tx, ref, { steps }) {
    await before(ref);
    tx.update(ref, { steps: [...steps, id] });
  },
});

async function bankWithThings(count) {
  const bank = await openTestBank();
  const thing = n => bank.db.doc(`owners/${100 + n}/things/${n}`);
  await Promise.all(Array.from({ length: count }, (_, n) => thing(n).set({ steps: [] })));
  const steps = async () =>
    (await readMany(bank.db.collectionGroup('things'))).map(stored => stored.steps.join(''));
  return { bank, thing, steps };
}

test('each migration has an id of its own', () => {
  expect(new Set(MIGRATIONS.map(({ id }) => id)).size).toBe(MIGRATIONS.length);
});

test('runs that overlap or repeat apply each migration once, in order, and then cost one read', async () => {
  const { bank, steps } = await bankWithThings(2);
  const run = () => runMigrations(bank, [step('a'), step('b')]);
  await Promise.all([run(), run()]);
  bank.securityClock.advance(HOUR);
  await run();
  expect(await steps()).toEqual(['ab', 'ab']);
  expect(await countReads(run)).toBe(1);

  await runMigrations(bank, [step('a'), step('b'), step('c')]);
  expect(await steps()).toEqual(['abc', 'abc']);
});

test('a run stops in time, and the next carries on from where it stopped', async () => {
  const { bank, steps } = await bankWithThings(40);
  const list = [step('a', () => bank.securityClock.advance(SECOND))];
  const first = await runMigrations({ ...bank, stopAt: bank.securityClock.now() + SECOND }, list);
  expect(first).toMatchObject({ failed: 0, unfinished: true });
  expect(await steps()).toContain('');

  expect(await runMigrations(bank, list)).toEqual({ done: 40 - first.done, failed: 0 });
  expect(await steps()).toEqual(Array(40).fill('a'));
});

test('a write made after a document was listed is kept', async () => {
  const { bank, thing, steps } = await bankWithThings(1);
  const runTransaction = bank.db.runTransaction.bind(bank.db);
  vi.spyOn(bank.db, 'runTransaction').mockImplementationOnce(async work => {
    await thing(0).update({ steps: FieldValue.arrayUnion('x') });
    return runTransaction(work);
  });
  await runMigrations(bank, [step('a')]);
  expect(await steps()).toEqual(['xa']);
});

test('a document that fails holds up no other, and is tried until it succeeds', async () => {
  const { bank, steps } = await bankWithThings(3);
  let isBroken = true;
  const fault = ({ id }) => isBroken && id === '1' && Promise.reject(new Error('Broken'));
  const run = () => runMigrations(bank, [step('a', fault), step('b')]);
  for (let hour = 0; hour < 3; hour += 1) {
    expect((await run()).failed).toBeGreaterThan(0);
    expect(await steps()).toEqual(['ab', '', 'ab']);
    bank.securityClock.advance(HOUR);
  }

  isBroken = false;
  expect(await run()).toEqual({ done: 1, failed: 0 });
  expect(await steps()).toEqual(['ab', 'ab', 'ab']);
  expect(await countReads(run)).toBe(1);
});

test('a document that the earlier release writes during the deploy is upgraded too', async () => {
  const { bank, thing, steps } = await bankWithThings(1);
  await runMigrations(bank, [step('a')]);
  await thing(1).set({ steps: [] });
  bank.securityClock.advance(HOUR);
  await runMigrations(bank, [step('a')]);
  expect(await steps()).toEqual(['a', 'a']);
});
