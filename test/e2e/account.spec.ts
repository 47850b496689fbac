import { postSamples } from '../../dev/seed/postings';
import { addBusyCustomer } from './support/busyCustomer';
import { expect, test } from './support/journey';

test('Home, the paged list and a transaction @account', async ({ phone, world }) => {
  const customer = await addBusyCustomer(world);
  await phone.signIn(customer);
  await phone.shows(
    `Balance · 99-04-12 · ${customer.accountNumber}`,
    'Available',
    '£25,000.00',
    'Fee-free until 1 Sep 2026',
  );
  await phone.check('home');

  await phone.tap('See all');
  await expect(phone.heading('Yesterday')).toBeVisible();
  await phone.check('transactions');
  await expect(async () => {
    await phone.button(/£/).last().scrollIntoViewIfNeeded();
    // Rows come and go as the list settles, so this one is pressed the moment that it is there.
    await phone.button(/Opening balance/).dispatchEvent('click', {}, { timeout: 1000 });
  }).toPass({ intervals: [0] });
  await phone.shows('Own account', '1 Sep 2025 at 11am', 'Transfers', 'Balance after');
  await phone.check('transaction');

  await phone.tap('Back');
  await phone.tab('More');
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
