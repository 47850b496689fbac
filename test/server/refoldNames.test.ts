import { FieldValue } from 'firebase-admin/firestore';
import { HOUR } from '../../domain/time/clock';
import { accounts } from '../../functions/src/accounts/records';
import { readOne } from '../../functions/src/core/documents';
import { jobs } from '../../functions/src/jobs';
import { overridesOf, transactionsOf } from '../../functions/src/ledger/records';
import { countReads } from '../support/countReads';
import { addCustomer } from '../support/customers';
import { postEntry } from '../support/postEntry';
import { openTestBank } from '../support/testBank';

/** Each name with the key and the fragments of it that 1.0.0 stored, oldest choice first. */
const STORED = [
  ['Michał', 'payroll', 'michał', 'm mi mic mich ich icha cha chał hał'],
  ['B and Q', 'tax', 'bandq', 'b ba a an q ban band and andq ndq'],
  ['B&Q', 'utilities', 'bq', 'b bq q'],
  ['M and S', 'travel', 'mands', 'm ma a an s man mand and ands nds'],
  ['Sandy', 'fees', 'sandy', 's sa san sand and andy ndy'],
];

let bank, customer;

const pay = counterparty => postEntry(bank, customer, { counterparty, reference: '' });

async function found(search) {
  const { accountId, call } = customer;
  const { items } = await call('listTransactions', { accountId, search, to: '2026-01-15' });
  return items.map(({ counterparty }) => counterparty);
}

beforeAll(async () => {
  bank = await openTestBank('2026-01-15T10:00Z');
  customer = await addCustomer(bank, { pence: 1_000_000 });
  const { accountId } = customer;
  for (const [name, category, , fragments] of STORED) {
    const searchWords = [...fragments.split(' '), '40', '£40'];
    const ref = transactionsOf(bank, accountId).doc((await pay(name)).id);
    await ref.update({ category, userCategory: true, searchWords });
  }
  const overrides = STORED.map(([, category, key]) => ({ key, category }));
  await overridesOf(bank, accountId).set({ overrides });
  await accounts(bank).doc(accountId).update({ searchFormat: FieldValue.delete() });
  bank.clock.set('2026-01-16T10:00Z');
});

test('before the migration, searches miss nothing and choices still apply', async () => {
  expect(await found('michal')).toEqual(['Michał']);
  expect(await found('bq')).toEqual(['B&Q', 'B and Q']);
  expect((await pay('Michał')).category).toBe('payroll');
  expect((await pay('M and S')).category).toBe('travel');
  expect((await pay('B and Q')).category).toBe('tax');
});

test('after it, searches are narrowed again and a choice covers every spelling', async () => {
  const readsBefore = await countReads(() => found('michal'));
  await jobs.migrate.run(bank);
  bank.securityClock.advance(HOUR);
  await jobs.migrate.run(bank);
  bank.securityClock.advance(-HOUR);

  expect(await found('michal')).toEqual(['Michał']);
  expect(await found('bq')).toEqual(['B&Q', 'B and Q']);
  expect(await countReads(() => found('michal'))).toBeLessThan(readsBefore);
  expect((await readOne(overridesOf(bank, customer.accountId))).overrides).toEqual([
    { key: 'michal', category: 'payroll', direction: 'out', format: 2 },
    { key: 'bq', category: 'utilities', direction: 'out', format: 2 },
    { key: 'ms', category: 'travel', direction: 'out', format: 2 },
    { key: 'sandy', category: 'fees', direction: 'out', format: 2 },
  ]);
  expect((await pay('MICHAL')).category).toBe('payroll');
  expect((await pay('M&S')).category).toBe('travel');
});
