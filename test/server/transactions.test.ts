import { postSamples } from '../../dev/seed/postings';
import { HOUR } from '../../domain/time/clock';
import { PAGE_SIZE, PAGES_A_SEARCH } from '../../functions/src/core/paging';
import { overridesOf } from '../../functions/src/ledger/records';
import { MAX_OVERRIDES } from '../../functions/src/transactions/recategorise';
import { countReads } from '../support/countReads';
import { addCustomer } from '../support/customers';
import { postEntry } from '../support/postEntry';
import { ledgerOf, openTestBank, outcomeOf } from '../support/testBank';

const GATE_READS = 2;
const ACCOUNT_READS = 1;

let bank, customer;

beforeAll(async () => {
  bank = await openTestBank('2026-08-01T10:00Z');
});

const list = input =>
  customer.call('listTransactions', { accountId: customer.accountId, ...input });

async function referencesFor(filter, cursor) {
  const { items, next } = await list({ ...filter, cursor });
  return [...items.map(item => item.reference), ...(next ? await referencesFor(filter, next) : [])];
}

describe('in a long history', () => {
  const sample = (iso, pence, counterparty, reference) => ({
    at: new Date(iso).getTime(),
    pence,
    counterparty,
    reference,
  });
  const routine = Array.from({ length: 480 }, (_, n) =>
    sample(Date.parse('2026-07-05') + n * HOUR, 100, n % 2 ? 'Oak Homes' : 'Ash Homes', `No ${n}`),
  );

  beforeAll(async () => {
    customer = await addCustomer(bank, { opened: '2026-01-01T10:00Z', pence: 1_000_000 });
    await postSamples(bank, customer.accountId, [
      sample('2026-02-01T10:00Z', -124_000, 'Oak & Ash Timber', 'Oldest'),
      sample('2026-05-31T22:59Z', -4820, 'Eastern Rail', 'End of May'),
      sample('2026-05-31T23:00Z', -4820, 'Eastern Rail', 'Start of June'),
      sample('2026-06-30T22:59Z', -900, 'Eastern Timber', 'End of June'),
      sample('2026-06-30T23:00Z', -900, 'Eastern Rail', 'Start of July'),
      ...routine,
    ]);
  });

  const JUNE = { from: '2026-06-01', to: '2026-06-30' };

  test.each([
    [{ search: '£1,240' }, ['Oldest']],
    [JUNE, ['End of June', 'Start of June']],
    [{ categories: ['supplies', 'tax'] }, ['End of June', 'Oldest']],
    [{ ...JUNE, search: 'east' }, ['End of June', 'Start of June']],
    [{ ...JUNE, search: 'east', categories: ['travel'] }, ['Start of June']],
    [{ to: '2026-05-31', search: '48.2', categories: [] }, ['End of May']],
  ])('%j finds %j, by UK dates', async (filter, references) => {
    expect(await referencesFor(filter)).toEqual(references);
  });

  test('dates the wrong way round are refused', async () => {
    expect(await outcomeOf(list({ from: JUNE.to, to: JUNE.from }))).toBe('invalid_input');
  });

  test('the pages of a search have no gap or repeat', async () => {
    const oak = routine.filter(each => each.counterparty === 'Oak Homes');
    expect(await referencesFor({ search: 'homes oak' })).toEqual(
      oak.map(each => each.reference).reverse(),
    );
  });

  test('a rare word makes a search cheap, wherever it comes', async () => {
    for (const search of ['oak oldest', 'oldest oak', 'homes nowhere']) {
      expect(await countReads(() => referencesFor({ search }))).toBeLessThan(3 * PAGE_SIZE);
    }
  });

  test('a call stops at its limit of reads, and says that there is more to look through', async () => {
    const filter = { search: 'oak ash' };
    expect(await countReads(() => list(filter))).toBe(
      GATE_READS + ACCOUNT_READS + PAGES_A_SEARCH * (PAGE_SIZE + 1),
    );
    expect(await list(filter)).toMatchObject({ items: [], next: expect.any(String) });
    expect(await referencesFor(filter)).toEqual(['Oldest']);
  });
});

describe('a change', () => {
  beforeEach(async () => {
    customer = await addCustomer(bank, { pence: 100_000 });
  });

  const pay = differences => postEntry(bank, customer, differences);
  const setCategory = ({ id }, category, who = customer) =>
    who.call('setCategory', { transactionId: id, category });
  const setNote = ({ id }, note, who = customer) =>
    who.call('setNote', { transactionId: id, note });

  test('of category moves its carbon, and applies to later ones but not earlier', async () => {
    await pay();
    await setCategory(await pay(), 'travel');
    const later = await pay({ counterparty: ' FEN LAND  timber' });
    expect(later).toMatchObject({ category: 'travel', userCategory: true });
    await setCategory(later, 'other');
    await pay();
    expect((await ledgerOf(bank, customer)).slice(1)).toMatchObject([
      { category: 'supplies', userCategory: false, carbonKg: 23.8 },
      { category: 'travel', userCategory: true, carbonKg: 27.6 },
      { category: 'other', userCategory: true, carbonKg: 6.2 },
      { category: 'other', userCategory: true, carbonKg: 6.2 },
    ]);
  });

  test.each([{ leg: 'charge' }, { cause: 'ownTransfer' }, { cause: 'interest' }])(
    'of category is refused for %j',
    async kind => {
      expect(await outcomeOf(setCategory(await pay(kind), 'travel'))).toBe('against_rules');
    },
  );

  test('of category for one name too many is refused', async () => {
    const overrides = Array.from({ length: MAX_OVERRIDES }, (_, n) => ({
      key: `name${n}`,
      category: 'tax',
    }));
    await overridesOf(bank, customer.accountId).set({ overrides });
    expect(await outcomeOf(setCategory(await pay(), 'travel'))).toBe('over_limit');
    const known = await pay({ counterparty: 'Name 7' });
    expect(await outcomeOf(setCategory(known, 'travel'))).toBe('answered');
  });

  test('of note can be searched for, outlasts pending, and can be undone', async () => {
    const entry = await pay({ status: 'pending' });
    expect(await setNote(entry, ' Tŷ Gwyn <stairs> ')).toMatchObject({ note: 'Tŷ Gwyn <stairs>' });
    await pay({ causeId: entry.causeId });
    expect(await referencesFor({ search: 'stairs ty' })).toEqual(['Order 7']);
    expect(await setNote(entry, ' ')).toMatchObject({ note: null, status: 'posted' });
    expect(await referencesFor({ search: 'stairs' })).toEqual([]);
  });

  test("never works on another customer's transaction", async () => {
    const [entry, other] = [await pay(), await addCustomer(bank)];
    expect(await outcomeOf(setCategory(entry, 'travel', other))).toBe('not_found');
    expect(await outcomeOf(setNote(entry, 'Mine', other))).toBe('not_found');
  });
});
