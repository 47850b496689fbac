import { branchSeed } from '../../dev/seed/branches';
import { sampleDirectory } from '../../dev/seed/branchNetwork';
import { MINUTE } from '../../domain/time/clock';
import { callUrl, expect, test } from './support/journey';

const seedBranches = ({ bank, agent }) => branchSeed.samples(bank, { agent });
const search = (phone, text) => phone.fill('Town or postcode', text);
const rows = phone => phone.button(/ \dAA/);

async function openFinderSignedOut(phone) {
  await phone.page.goto('/');
  await phone.tap('Help and branches');
  await phone.tap(/^Find a branch/);
}

test('signed out, whatever is typed leads to the right branch @branches', async ({
  phone,
  world,
}) => {
  await seedBranches(world);
  await openFinderSignedOut(phone);
  await expect(rows(phone).first()).toContainText('Aberdare');
  await phone.check('branch-finder');

  await phone.field('Town or postcode').pressSequentially('Brsitol');
  await phone.shows('These are the nearest to Bristol, England.');
  await search(phone, 'pe301aa');
  await expect(rows(phone).first()).toContainText("King's Lynn");

  await search(phone, 'newport');
  await phone.radio('Newport, Isle of Wight').click();
  await expect(rows(phone).first()).toContainText('PO30');
  await phone.check('branch-finder-namesakes');

  await search(phone, 'abergele');
  await phone.shows(
    'No branch in Abergele, Conwy. These are the nearest.',
    /^4\.\d mi$/,
    'Closed until 26 Jan',
  );
  await phone.check('branch-finder-nearest');
  await phone.page.getByRole('checkbox', { name: 'Open now' }).click();
  await expect(phone.button(/^Denbigh/)).toBeHidden();

  await phone.tap(/^Rhyl/);
  await phone.shows('14 Market Street', 'Open until 4:30pm', 'Closed: Staff training', 'Step-free');
  await phone.check('branch');
  await phone.tap('Call');
  await phone.tap('Get directions');
  await expect
    .poll(() => phone.system)
    .toEqual(['Call: 03069990200', 'Directions: 14 Market Street, Rhyl, LL18 1AA']);

  await phone.tap('Back');
  await search(phone, '(');
  await phone.shows('No branches match');
  await phone.check('branch-finder-no-match');
  await phone.tap('Message support');
  await expect(phone.button(/^Find a branch/)).toBeVisible();
});

test('branches and my branch work offline @branches', async ({ phone, world }) => {
  await seedBranches(world);
  await phone.signIn(await world.addCustomer());
  await phone.tab('Help');
  await phone.page.waitForFunction(() => localStorage['coppice.cache.public']?.includes('Rhyl'));

  await phone.setOffline(true);
  await phone.tap(/^Find a branch/);
  await search(phone, 'Dinbych');
  await phone.shows(
    "You're offline",
    /^Last updated today at/,
    'These are the nearest to Denbigh, Denbighshire.',
  );
  await phone.check('branch-finder-offline');
  await phone.tap(/^Denbigh/);
  await phone.shows('Closed 15 Jan to 24 Jan 2026', 'Flood repairs', 'Nearest alternative');
  await phone.check('branch-closed');

  await phone.tap(/^Rhyl/);
  await phone.tap('Make this my branch');
  for (const screen of ['Denbigh', 'Find a branch', 'Help']) {
    await phone.tap('Back');
    await expect(phone.heading(screen)).toBeVisible();
  }
  await phone.shows(/^Your branch is Rhyl, last checked today at /);
  await phone.setOffline(false);
  await phone.shows('Your branch is Rhyl', 'Open until 4:30pm');
  await phone.check('help-my-branch');

  await phone.tap(/^Find a branch/);
  await search(phone, 'zzzz');
  await phone.tap('Message support');
  await expect(phone.heading('Messages')).toBeVisible();
});

test('a branch can be found while the app is locked @branches', async ({ phone, page, world }) => {
  await seedBranches(world);
  await page.clock.install();
  await phone.signIn(await world.addCustomer());
  await page.clock.fastForward(5 * MINUTE);
  await world.passSecurityTime(5 * MINUTE);
  await phone.shows('Coppice is locked');

  await phone.tap('Help and branches');
  await phone.tap(/^Find a branch/);
  await expect(rows(phone).first()).toContainText('Aberdare');
  await search(phone, 'DG1 2AA');
  await phone.shows('These are the nearest to DG1 2AA.');
  await phone.check('branch-finder-locked');
  await phone.tap(/^Carlisle/);
  await phone.tap('Make this my branch');
  await phone.tap('Back');
  await search(phone, 'zzzz');
  await phone.tap('Message support');
  await phone.shows('Your branch is Carlisle');
  await phone.check('help-locked');
  await phone.tap('Back');
  await phone.shows('Coppice is locked');
});

test('an agent publishes a file, closes a branch and adds a holiday @branches', async ({
  phone,
  office,
}) => {
  await openFinderSignedOut(phone);
  await phone.shows('No branches listed yet');
  await phone.tap('Back');

  const press = name => office.getByRole('button', { name, exact: true }).click();
  const outcome = name => office.getByRole('form', { name }).getByRole('status');
  async function publish(text) {
    const file = { name: 'branches.json', mimeType: 'application/json', buffer: Buffer.from(text) };
    await office.getByLabel('Open Banking file').setInputFiles(file);
    await press('Publish');
  }
  await press('Branches');
  await publish(`\ufeff${sampleDirectory()}\r\n`);
  await expect(outcome('Branch directory')).toHaveText('Published 150 branches and skipped 0.');
  await publish('["Rhyl"]');
  await expect(office.getByRole('alert')).toContainText('not a branch directory');

  await phone.tap(/^Find a branch/);
  await search(phone, 'rhyl');
  await expect(rows(phone).first()).toContainText('Rhyl');

  await office.getByLabel('Branch', { exact: true }).selectOption('Rhyl');
  await office.getByLabel('First day shut').fill('2026-01-20');
  await office.getByLabel('Reason, for customers').fill('The lease has ended');
  await press('Close for good');
  await office.getByLabel('Holiday date').fill('2026-01-16');
  await office.getByLabel('Holiday name').fill('Royal visit');
  await press('Add the holiday');
  for (const form of ['Close a branch', 'One-off holiday'])
    await expect(outcome(form)).toHaveText('Done.');

  await phone.tap(/^Rhyl/);
  await phone.shows('Closed for good from 20 Jan 2026', 'Closed: Royal visit');
});

test('a directory that fails to load says so, and Retry brings it @branches', async ({
  phone,
  world,
}) => {
  await seedBranches(world);
  await phone.page.route(callUrl('listBranches'), route => route.abort());
  await openFinderSignedOut(phone);
  await phone.shows("We couldn't load our branches");
  await phone.page.unrouteAll();
  await phone.tap('Retry');
  await expect(rows(phone).first()).toContainText('Aberdare');
});
