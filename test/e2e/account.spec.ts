import { postSamples } from '../../dev/seed/postings';
import { addBusyCustomer } from './support/busyCustomer';
import { expect, test } from './support/journey';

async function expectInView(rows, count) {
  for (let n = 0; n < count; n += 1) await expect(rows.nth(n)).toBeInViewport({ ratio: 0.95 });
}

test('Home, the paged list and a transaction @account', async ({ phone, world }) => {
  const customer = await addBusyCustomer(world);
  const at = world.bank.clock.now();
  await postSamples(world.bank, customer.accountId, [
    { at: at - 3000, pence: -3840, counterparty: 'Eastern Rail', reference: 'Ticket' },
    { at: at - 2000, pence: -14_218, counterparty: 'Wensum Energy', reference: 'Workshop' },
    { at: at - 1000, pence: 86_000, counterparty: 'Northlight Books', reference: 'Invoice 1398' },
  ]);
  await phone.signIn(customer);
  await phone.shows(
    `99-04-12 · ${customer.accountNumber}`,
    'Available',
    '£25,000.00',
    'Fee-free until 1 Sep 2026',
  );
  const isNormalSize = test.info().project.name === 'normal';
  const transactions = phone.button(/[+−]£/);
  if (isNormalSize) await expectInView(transactions, 4);
  const overhang = await phone.page.getByRole('tablist').evaluate(bar => {
    const tops = [...bar.querySelectorAll('*')].map(part => part.getBoundingClientRect().top);
    return bar.getBoundingClientRect().top - Math.min(...tops);
  });
  expect(overhang, 'how far the bottom bar reaches over the page').toBe(0);
  await phone.check('home');

  await phone.tap('See all');
  await expect(phone.heading('Yesterday')).toBeVisible();
  if (isNormalSize) await expectInView(transactions, 8);
  await phone.check('transactions');
  await expect(async () => {
    await phone.button(/£/).last().scrollIntoViewIfNeeded();
    // Rows come and go as the list settles, so this one is pressed the moment that it is there.
    const pressed = await phone
      .button(/Opening balance/)
      .evaluateAll(rows => rows.map(row => row.click()));
    expect(pressed).toHaveLength(1);
  }).toPass({ intervals: [0] });
  await phone.shows('Own account', '1 Sep 2025 at 11am', 'Transfers', 'Balance after');
  await phone.check('transaction');

  await phone.tap('Back');
  await phone.tab('More');
  await phone.shows('Sign out');
  await phone.check('more');
});

test('the first fee appears, with no reload, when the panel moves the clock @account', async ({
  phone,
  office,
  world,
}) => {
  await phone.signIn(await world.addCustomer({ opened: '2025-03-01T09:00Z' }));
  await office.getByLabel('Account', { exact: true }).selectOption('Harbour Joinery Ltd (current)');
  await office.getByLabel('Amount').fill('£100');
  await office.getByRole('button', { name: 'Pay in' }).click();
  await expect(phone.page.getByTestId('balance')).toHaveText('£100.00');

  await office.getByLabel('Date').fill('2026-04-01');
  await office.getByRole('button', { name: 'Move the clock' }).click();
  await expect(phone.page.getByTestId('balance')).toHaveText('£93.50');
  await phone.shows('£6.50 monthly fee', 'Monthly account fee', '−£6.50');
});

test('offline, what was seen still shows with its time, and catches up after @account', async ({
  phone,
  world,
}) => {
  const customer = await addBusyCustomer(world);
  await phone.signIn(customer);
  await phone.setOffline(true);
  await phone.shows("You're offline", /^Last updated today at 10/, 'Fenland Timber');
  await phone.check('home-offline');
  await phone.tap(/^Fenland Timber/);
  await phone.shows('Balance after');
  await phone.tap('Back');
  await phone.tab('Transactions');
  await phone.shows("You're offline", 'Fenland Timber');

  await postSamples(world.bank, customer.accountId, [
    { at: world.bank.clock.now(), pence: 100, counterparty: 'While away', reference: '' },
  ]);
  await phone.setOffline(false);
  await phone.shows('While away');
});

test('text size and reduced motion are saved @account', async ({ phone, page }) => {
  await page.goto('/');
  await phone.tap('Accessibility settings');
  await phone.check('accessibility');
  await phone.radio('Largest').click();
  await page.getByRole('switch', { name: 'Reduce motion' }).click();
  await page.reload();
  await phone.tap('Accessibility settings');
  await expect(phone.text('Standard')).toHaveCSS('font-size', '32px');
  await expect(page.getByRole('switch', { name: 'Reduce motion' })).toBeChecked();

  await page.emulateMedia({ reducedMotion: 'reduce' });
  await phone.shows("This is on in your phone's settings.");
});
