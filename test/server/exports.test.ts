import { parse as parseCsv } from 'csv-parse/sync';
import { parse as parseOfx } from 'ofx-js';
import { postSample, postSamples } from '../../dev/seed/postings';
import { HOUR } from '../../domain/time/clock';
import { accounts } from '../../functions/src/accounts/records';
import { users } from '../../functions/src/people/records';
import { LINES_A_READ, readLines } from '../../functions/src/statements/lines';
import { countReads } from '../support/countReads';
import { addCustomer } from '../support/customers';
import { postEntry } from '../support/postEntry';
import { fc } from '../support/seeded';
import { ledgerOf, openTestBank, outcomeOf } from '../support/testBank';

const PAYERS = ['=SUM(A1)', 'Tŷ "Gwyn", & Sons <Ltd>', 'Marsh Lane Café', '@home &amp; away'];
const REFERENCES = ['', '-2+3', 'INV 7;=1+1'];
const TAX_YEAR = { from: '2026-04-06', to: '2027-04-05' };

let bank, customer, ledger;

beforeAll(async () => {
  bank = await openTestBank('2027-05-01T10:00Z');
  customer = await addCustomer(bank, { opened: '2026-04-05T22:59:59Z', pence: 90_000_000 });
  const amounts = fc.sample(
    fc.integer({ min: -90_000, max: 90_000 }).filter(Boolean),
    LINES_A_READ,
  );
  await postSamples(
    bank,
    customer.accountId,
    [...amounts, -5, 7].map((pence, n) => ({
      // The first and the last but one are on the edges of the tax year, and the last is beyond it.
      at:
        n < LINES_A_READ
          ? Date.parse('2026-04-05T23:00Z') + n * HOUR
          : Date.parse('2027-04-05T22:59:59.999Z'),
      pence,
      counterparty: PAYERS[n % PAYERS.length],
      reference: REFERENCES[n % REFERENCES.length],
    })),
  );
  await postEntry(bank, customer, { status: 'pending' });
  ledger = (await ledgerOf(bank, customer)).slice(1, -2);
  ledger[1] = await customer.call('setNote', {
    transactionId: ledger[1].id,
    note: '+44, "oak"\nstairs',
  });
});

const request = input =>
  customer.call('exportTransactions', { accountId: customer.accountId, ...input });
const fileOf = async input => Buffer.from((await request(input)).base64, 'base64');
const pence = pounds => Math.round(pounds * 100);
const signed = ({ direction, amountPence }) => (direction === 'in' ? amountPence : -amountPence);
const ukDay = new Intl.DateTimeFormat('en-GB', { timeZone: 'Europe/London' }).format;
const asText = cell => cell.replace(/^[=+@-]/, "'$&");

async function ofxFor(dates) {
  const { OFX } = await parseOfx(String(await fileOf({ ...dates, format: 'ofx' })));
  const statement = OFX.BANKMSGSRSV1.STMTTRNRS.STMTRS;
  return { ...statement, lines: [statement.BANKTRANLIST.STMTTRN].flat() };
}

test("a tax year's CSV reads back as the ledger, with no cell that runs as a formula", async () => {
  const file = await fileOf({ ...TAX_YEAR, format: 'csv' });
  expect(file.subarray(0, 3).toString('hex')).toBe('efbbbf');
  expect(String(file)).toContain('"INV 7;=1+1"');
  const rows = parseCsv(file, { bom: true, columns: true });
  expect(
    rows.map(row => ({
      ...row,
      Amount: pence(row.Amount),
      Balance: pence(row.Balance),
      Category: row.Category.toLowerCase(),
    })),
  ).toEqual(
    ledger.map(entry => ({
      Date: ukDay(entry.postedAt),
      Amount: signed(entry),
      Name: asText(entry.counterparty),
      Reference: asText(entry.reference),
      Category: entry.category,
      Note: asText(entry.note ?? ''),
      Balance: entry.balanceAfterPence,
      'Transaction ID': entry.id,
    })),
  );
});

test("a tax year's OFX reads back as the ledger, and an overlapping file repeats its ids", async () => {
  const { lines, LEDGERBAL, CURDEF } = await ofxFor(TAX_YEAR);
  expect(
    lines.map(line => [line.FITID, line.DTPOSTED.slice(0, 8), pence(line.TRNAMT), line.NAME]),
  ).toEqual(
    ledger.map(entry => [
      entry.id,
      ukDay(entry.postedAt).split('/').reverse().join(''),
      signed(entry),
      entry.counterparty,
    ]),
  );
  expect(lines.slice(0, 2).map(line => line.MEMO)).toEqual([undefined, '-2+3 - +44, "oak" stairs']);
  expect([CURDEF, pence(LEDGERBAL.BALAMT)]).toEqual(['GBP', ledger.at(-1).balanceAfterPence]);
  expect((await ofxFor({ from: TAX_YEAR.to })).lines).toMatchObject([
    lines.at(-1),
    { TRNAMT: '0.07' },
  ]);
});

test('a name too long for OFX is kept whole in the memo', async () => {
  const name = 'Llanfihangel-yng-Ngwynfa Timber Merchants Ltd';
  await postSample(bank, customer.accountId, 100, name, 'Order 7');
  expect((await ofxFor({ from: '2027-05-01' })).lines).toMatchObject([
    { NAME: 'Llanfihangel-yng-Ngwynfa Timber', MEMO: `${name} - Order 7` },
  ]);
});

test('too many lines are counted, and never read', async () => {
  const overLimit = () => readLines(bank, customer.accountId, TAX_YEAR, LINES_A_READ);
  expect(await overLimit()).toBeNull();
  expect(await countReads(overLimit)).toBeLessThan(5);
});

test("a former account exports, but not a stranger's, nor dates that are back to front", async () => {
  const { accountId, userId } = customer;
  await accounts(bank).doc(accountId).update({ status: 'closed' });
  await users(bank)
    .doc(userId)
    .update({ accountIds: {}, formerAccountIds: [accountId] });
  const format = 'csv';
  expect(await request({ format, to: '2026-04-05' })).toMatchObject({ count: 1 });
  expect(await outcomeOf(request({ format, from: TAX_YEAR.to, to: TAX_YEAR.from }))).toBe(
    'invalid_input',
  );
  const stranger = await addCustomer(bank);
  expect(await outcomeOf(request({ format, accountId: stranger.accountId }))).toBe('not_found');
});
