import { expect, test } from './support/journey';

test.use({ start: '2025-03-01T10:00Z' });

test('Acceptance 3: a new customer is fee-free for a year', async ({ phone, world }) => {
  await phone.signIn(await world.addCustomer());
  await phone.shows('Fee-free until 1 Mar 2026', 'First £6.50 fee on 1 Apr 2026');
});

test('Acceptance 4: a switch-in has the monthly fee and no fee-free date', async ({
  phone,
  world,
}) => {
  await phone.signIn(await world.addCustomer({ internalSwitch: true }));
  await phone.shows('£6.50 monthly fee');
  await expect(phone.text(/Fee-free until/)).toBeHidden();
});

test('Acceptance 12: a new account has no transactions yet', async ({ phone, world }) => {
  await phone.signIn(await world.addCustomer());
  await phone.shows('No transactions yet');
  await phone.check('home-empty');
});
