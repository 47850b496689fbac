import { PASSWORD } from '../../dev/logins';
import { branchSeed } from '../../dev/seed/branches';
import { expect, test } from './support/journey';
import { keysOn } from './support/keys';

test('the account can be run by keyboard alone @keyboard', async ({ phone, page, world }) => {
  await branchSeed.samples(world.bank, { agent: world.agent });
  const customer = await world.addCustomer({ pence: 10_000 });
  const keys = keysOn(page);
  const { button, field } = phone;
  const tab = name => page.getByRole('tab', { name });

  async function backTo(control) {
    await keys.reach(button('Back'), 'Shift+Tab');
    await keys.press('Enter');
    await expect(control).toBeFocused();
  }

  await test.step('a dropdown', async () => {
    await page.goto('/');
    await button('Apply').waitFor();
    await keys.press('Tab');
    await keys.use(button('Apply'));
    await keys.use(button('Where you live'));
    await keys.use(button('Close'));
    await expect(button('Where you live')).toBeFocused();
    await keys.press('Space');
    await keys.type(field('Search'), 'wal');
    await keys.use(phone.radio('Wales'), 'Space');
    await expect(button('Where you live: Wales')).toBeFocused();
    await backTo(button('Apply'));
  });

  await test.step('signing in', async () => {
    await keys.use(button('Sign in'));
    await keys.type(field('E-mail address'), customer.email);
    await keys.use(button('Sign in'));
    await phone.shows('Enter your password');
    await keys.reach(field('Password'), 'Shift+Tab');
    await keys.type(field('Password'), PASSWORD);
    await keys.press('Enter');
    await expect(field('6-digit code')).toBeFocused();
    await keys.type(field('6-digit code'), (await world.textsTo(customer.mobile))[0].slice(0, 6));
    await keys.use(button('Confirm'));
    await keys.use(button('Not now'));
  });

  await test.step('fees', async () => {
    await keys.use(button(/^Fee-free until/));
    await keys.use(button(/^Price list/));
    await phone.shows('No surprises');
    await backTo(button(/^Price list/));
    await backTo(button(/^Fee-free until/));
  });

  await test.step('a sheet', async () => {
    await keys.use(tab('Transactions'));
    await keys.use(button('Filters'));
    await keys.reach(button('Apply'));
    await phone.check('keyboard-sheet');
    await keys.press('Tab');
    await expect(button('Close')).toBeFocused();
    await keys.press('Escape');
    await expect(button('Filters')).toBeFocused();
  });

  await test.step('a message', async () => {
    await keys.use(tab('Help'));
    await keys.use(button('Message us'));
    await keys.type(field('Write a message'), 'Is Rhyl open today?');
    await keys.use(button('Send'));
    await phone.shows('Is Rhyl open today?', /· Sent$/);
    await backTo(button('Message us'));
  });

  await test.step('a branch', async () => {
    await keys.use(button(/^Find a branch/));
    await keys.type(field('Town or postcode'), 'zzzz');
    await keys.use(button('Clear'));
    await expect(field('Town or postcode')).toBeFocused();
    await keys.type(field('Town or postcode'), 'abergele');
    await expect(button(/^Denbigh/)).toBeVisible();
    await keys.use(page.getByRole('checkbox', { name: 'Open now' }), 'Space');
    await expect(button(/^Denbigh/)).toBeHidden();
    await keys.use(button(/^Rhyl/));
    await keys.use(button('Get directions'));
    await expect.poll(() => phone.system).toContain('Directions: 14 Market Street, Rhyl, LL18 1AA');
    await backTo(button(/^Rhyl/));
    await phone.check('keyboard-branches');
  });
});
