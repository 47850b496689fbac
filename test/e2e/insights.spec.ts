import { postSample, postSamples } from '../../dev/seed/postings';
import { addBusyCustomer } from './support/busyCustomer';
import { callUrl, expect, test } from './support/journey';

const rows = phone => phone.button(/£/);
const tick = (within, name) => within.getByRole('checkbox', { name, exact: true }).click();
const chart = (phone, name) => phone.page.getByRole('img', { name });

async function open(phone, screen) {
  await phone.tab('More');
  await phone.tap(screen);
}

test('Acceptance 9: a changed category applies to the next payment to that payee @insights', async ({
  phone,
  world,
}) => {
  const customer = await world.addCustomer({ pence: 500_000 });
  await postSample(world.bank, customer.accountId, -124_000, 'Fenland Timber', 'Order 1');
  await phone.signIn(customer);
  await phone.tab('Transactions');
  await phone.tap(/Supplies · Order 1/);
  await phone.shows('737.8 kg CO₂e');
  await phone.tap(/^Change category/);
  await phone.radio('Travel').click();
  await phone.check('transaction-category');
  await phone.tap('Save');
  await phone.shows('You chose this one', 'Travel', '854.4 kg CO₂e');

  await phone.tap('Back');
  await postSample(world.bank, customer.accountId, -5000, 'FENLAND  TIMBER', 'Order 2');
  await phone.shows('Travel · Order 1', 'Travel · Order 2');
});

test('search and filters reach the whole history, and are not kept @insights', async ({
  phone,
  page,
  world,
}) => {
  await phone.signIn(await addBusyCustomer(world));
  await phone.tab('Transactions');
  await phone.fill('Search transactions', 'balance open');
  await expect(rows(phone)).toHaveText([/Opening balance/]);
  await phone.fill('Search transactions', '£2,900.00');
  await expect(rows(phone)).toHaveText(Array(5).fill(/N Pritchard/));

  await phone.fill('Search transactions', 'worksh');
  await phone.tap('Filters');
  await phone.tap('From: Any date');
  await phone.tap('Previous month');
  await phone.radio('2 Dec 2025').click();
  await phone.tap('To: Any date');
  await expect(phone.radio('16 Jan 2026')).toBeDisabled();
  await phone.tap('Previous month');
  await expect(phone.radio('1 Dec 2025')).toBeDisabled();
  await phone.check('transactions-filters');
  await phone.radio('31 Dec 2025').click();
  await tick(page.getByRole('dialog'), 'Utilities');
  await phone.tap('Apply');
  await expect(rows(phone)).toHaveText([/Wensum Energy/]);
  await phone.check('transactions-search');
  await tick(page, 'Utilities');
  await expect(rows(phone)).toHaveText([/Wensum Energy/, /Quayside Lettings/]);

  await phone.fill('Search transactions', 'zebra');
  await phone.shows('Nothing matches');
  await phone.check('transactions-no-match');
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(/"search"/);

  await phone.setOffline(true);
  await phone.fill('Search transactions', 'rail');
  await phone.shows('Connect to see the transactions that match.');
  await phone.tap('Clear');
  await phone.tap('Filters, 1 applied');
  await phone.tap('Reset');
  await phone.shows('Fenland Timber');
});

test('a note survives a stray tap and a failed save, and is then found @insights', async ({
  phone,
  page,
  world,
}) => {
  await phone.signIn(await addBusyCustomer(world));
  await phone.tap(/^Fenland Timber/);
  await phone.tap(/^Add a note/);
  await phone.fill('Your note', 'Oak for the Tŷ Gwyn stairs');
  await phone.tap('Close');
  await phone.shows('Discard your changes?');
  await phone.check('transaction-note-discard');
  // "Discard" is wider than a third of a small phone, and must still be on one line.
  await page.setViewportSize({ width: 320, height: 640 });
  const linesOf = label => label.clientHeight / parseFloat(getComputedStyle(label).lineHeight);
  expect(await phone.text('Discard').evaluate(linesOf)).toBe(1);
  await phone.tap('Keep writing');

  await page.route(callUrl('setNote'), route => route.abort());
  await phone.tap('Save');
  await expect(page.getByRole('dialog').getByRole('alert')).toBeVisible();
  await phone.check('transaction-note');
  await page.unroute(callUrl('setNote'));
  await phone.tap('Save');
  await expect(page.getByRole('dialog')).toBeHidden();
  await phone.shows('Oak for the Tŷ Gwyn stairs');
  await phone.check('transaction-noted');

  await phone.tap('Back');
  await phone.tab('Transactions');
  await phone.fill('Search transactions', 'stairs ty');
  await expect(rows(phone)).toHaveText([/Fenland Timber/]);
});

test('Insights waits for five transactions, and says what its charts show @insights', async ({
  phone,
  world,
}) => {
  const customer = await world.addCustomer({ pence: 100_000 });
  const timber = {
    at: world.bank.clock.now(),
    pence: -10_000,
    counterparty: 'Timber',
    reference: '',
  };
  await postSamples(world.bank, customer.accountId, [timber, timber, timber]);
  await phone.signIn(customer);
  await open(phone, 'Insights');
  await phone.shows('Not enough to show yet', /So far you have 4\./);
  await phone.check('insights-placeholder');

  await postSamples(world.bank, customer.accountId, [timber]);
  await phone.shows('+£600.00');
  await expect(chart(phone, 'January 2026: £1,000.00 in, £400.00 out.')).toBeVisible();
  await phone.shows('Supplies', '100%');
  await expect(chart(phone, '15 Jan: +£600.00.')).toBeVisible();
  await phone.check('insights-first');

  await phone.tap('Back');
  await phone.tap('Carbon');
  await phone.shows('238.0 kg CO₂e', 'This is an estimate', /^Source: Defra/);
  await expect(chart(phone, 'January 2026: 238.0 kg.')).toBeVisible();
});

test('Insights and Carbon go back month by month, offline too @insights', async ({
  phone,
  world,
}) => {
  await phone.signIn(await addBusyCustomer(world));
  await open(phone, 'Insights');
  await expect(phone.button('Next month')).toBeDisabled();
  await phone.tap('Previous month');
  await phone.shows('December 2025', 'Payroll', '£2,900.00');
  await phone.check('insights');

  await phone.tap('Back');
  await phone.setOffline(true);
  await phone.tap('Carbon');
  await phone.shows("You're offline", 'Utilities', '122.8 kg');
  await phone.check('carbon');
});
