import { branchSeed } from '../../dev/seed/branches';
import { expect, test } from './support/journey';

const firstRow = phone => phone.button(/ \dAA/).first();

test.beforeEach(({ world: { bank, agent } }) => branchSeed.samples(bank, { agent }));

test('a fresh phone that goes offline at Welcome finds branches, numbers and prices @nearby', async ({
  phone,
  page,
}) => {
  await page.goto('/');
  await page.waitForFunction(() =>
    ['listBranches', 'getSupportDesk', 'getPriceList'].every(name =>
      localStorage['coppice.cache.public']?.includes(name),
    ),
  );
  await phone.setOffline(true);
  await phone.tap('Help and branches');
  await expect(phone.button(/^Call us/)).toBeVisible();
  await phone.tap(/^Find a branch/);

  await phone.fill('Town or postcode', 'CH41 1AA');
  await expect(firstRow(phone)).toContainText(/Liverpool.*1\.9 mi/);
  await phone.fill('Town or postcode', 'Gate Helmsley');
  await expect(firstRow(phone)).toContainText('York');
  await phone.tap('Near me');
  await expect(firstRow(phone)).toContainText('Lancaster');

  await firstRow(phone).click();
  await phone.tap(/^At the counter/);
  await phone.shows('Pay in a cheque', '50p if it clears');
});

test('Near me says what to do when it is refused, and works once it is allowed @nearby', async ({
  phone,
  page,
}) => {
  await page.goto('/');
  await phone.set('location', 'refused');
  await phone.tap('Help and branches');
  await phone.tap(/^Find a branch/);
  await phone.tap('Near me');
  await phone.shows("Coppice can't use your location");
  await phone.check('branch-finder-location-refused');
  await phone.tap('Open settings');
  await expect.poll(() => phone.system).toEqual(['Phone settings: Coppice']);

  await phone.set('location', 'allowed');
  await phone.tap('Near me');
  await phone.shows('These are the nearest to you.');
  await expect(firstRow(phone)).toContainText(/Lancaster.*15\.\d mi/);
  await phone.check('branch-finder-near-me');
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain('-2.441');

  await phone.tap('Back');
  await phone.tap(/^Find a branch/);
  await expect(firstRow(phone)).toContainText('Aberdare');
});

test('signed in, the nearest branch is named, and cash paid in there shows @nearby', async ({
  phone,
  office,
  world,
}) => {
  await phone.signIn(await world.addCustomer());
  await phone.tab('Help');
  await phone.shows(/^Your nearest is Hereford, [\d.]+ mi$/);
  await phone.check('help-nearest-branch');
  await phone.tap(/^Find a branch/);
  await phone.shows('These are the nearest to your trading address.');
  await phone.check('branch-finder-trading-address');
  await firstRow(phone).click();
  await phone.tap(/^At the counter/);
  await phone.shows('Pay in cash', '99-04-12');
  await phone.check('counter');

  await office.getByRole('button', { name: 'Branches', exact: true }).click();
  const form = office.getByRole('form', { name: 'Paid in at a counter' });
  await form.getByLabel('Paid in at').selectOption('Hereford');
  await form.getByLabel('Amount paid in').fill('120');
  await form.getByRole('button', { name: 'Credit the cash' }).click();
  await expect(form.getByRole('status')).toHaveText('Done.');
  for (const screen of ['Hereford', 'Find a branch', 'Help']) {
    await phone.tap('Back');
    await expect(phone.heading(screen)).toBeVisible();
  }
  await phone.tab('Transactions');
  await phone.tap(/^Cash deposit/);
  await phone.shows('Hereford branch');
  await phone.check('transaction-cash');
});
