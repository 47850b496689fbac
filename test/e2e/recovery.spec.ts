import { loginIdOf } from '../../functions/src/access/logins';
import { expect, test } from './support/journey';
import { openCustomer } from './support/office';

const NEW_PASSWORD = 'a brand new password';

test('a pair of agents restores a deleted sign-in @recovery', async ({ phone, world, office }) => {
  const customer = await world.addCustomer({ pence: 120_000 });
  await world.bank.auth.deleteUser(loginIdOf(customer.userId));
  await phone.page.goto('/');
  await phone.tap('Sign in');
  await phone.enterPassword(customer);
  await phone.shows(/don't match/);

  await openCustomer(office, customer.email, 'Devices and sign-in');
  const form = office.getByRole('form', { name: 'Their sign-in' });
  await form.getByLabel('Reason').fill('Answered the security questions');
  await form.getByRole('button', { name: 'Restore the sign-in' }).click();
  await expect(form.getByRole('status')).toContainText('a second agent must approve');
  await expect(world.bank.auth.getUserByEmail(customer.email)).rejects.toThrow(/no user record/);

  const approvals = office.getByRole('region', { name: 'Approvals' });
  await expect(approvals).toContainText('Reason: Answered the security questions');
  await approvals.getByRole('button', { name: 'Approve as Jo' }).click();
  await expect(approvals).toContainText(`${customer.fullName}: done`);
  await world.runJobs();
  expect((await world.textsTo(customer.mobile))[0]).toContain('Forgotten your password?');

  await phone.tap('Forgotten your password?');
  await phone.tap('Send the link');
  await phone.tap('Back to sign in');
  await world.followResetLink(customer, NEW_PASSWORD);
  await phone.enterPassword(customer, NEW_PASSWORD);
  await phone.finishSignIn(customer);
  await phone.shows('£1,200.00');
});
