import { MINUTE } from '../../domain/time/clock';
import { passwordTokenOf } from '../support/passwords';
import { callUrl, expect, test } from './support/journey';
import { openCustomer } from './support/office';
import { phoneOn } from './support/phone';

const toggle = (phone, name) => phone.page.getByRole('switch', { name });
const stored = async (world, path) => (await world.bank.db.doc(path).get()).data();

async function open(phone, ...rows) {
  await phone.tab('More');
  for (const row of rows) await phone.tap(row);
}

async function signInWithBiometrics(phone, world) {
  const customer = await world.addCustomer({ pence: 12_345 });
  await phone.page.clock.install();
  await phone.signIn(customer);
  await open(phone, 'Security', /^Biometrics/);
  await toggle(phone, 'Use Face ID').click();
  await phone.askForCode();
  await phone.fillCode(customer);
  await phone.check('biometrics-code');
  await phone.tap('Turn on Face ID');
  await expect(toggle(phone, 'Use Face ID')).toBeChecked();
  return customer;
}

test.describe('@settings', () => {
  test('biometrics get back in after a restart, and offline open only the cache', async ({
    phone,
    page,
    world,
  }) => {
    await signInWithBiometrics(phone, world);
    await phone.check('biometrics');
    await phone.goIdle();
    await page.reload();
    await phone.shows('Coppice is locked');
    await phone.check('locked-biometrics');
    // An answer that came after the clock had moved would be too fresh to ask for again.
    const refreshed = page.waitForResponse(callUrl('getHome'));
    await phone.tap('Unlock with Face ID');
    await (await refreshed).finished();
    await phone.shows('£123.45');

    await phone.setOffline(true);
    await phone.goIdle();
    await phone.tap('Unlock with Face ID');
    await phone.shows('£123.45', /^Last updated/);
    await phone.setOffline(false);
    await phone.shows('Coppice is locked');
    await phone.tap('Unlock with Face ID');

    await open(phone, 'Security', /^Biometrics/);
    await toggle(phone, 'Use Face ID').click();
    await expect(toggle(phone, 'Use Face ID')).not.toBeChecked();
    await phone.goIdle();
    await expect(phone.button('Unlock with Face ID')).toBeHidden();
  });

  test('the password and a code are used when biometrics are cancelled, changed or missing', async ({
    phone,
    page,
    world,
  }) => {
    const customer = await signInWithBiometrics(phone, world);
    const isOn = async () => (await stored(world, `users/${customer.userId}`)).biometricsOn;
    await phone.goIdle();
    await phone.set('biometrics', 'cancelled');
    const challenged = page.waitForResponse(callUrl('requestUnlockChallenge'));
    await phone.tap('Unlock with Face ID');
    await challenged;
    await expect(phone.button('Unlock with Face ID')).toBeEnabled();
    expect(phone.calls).not.toContain('unlock');

    await phone.setOffline(true);
    await phone.set('biometrics', 'changed');
    await phone.tap('Unlock with Face ID');
    await phone.shows("We've turned biometrics off", 'Connect to unlock.');
    await phone.check('locked-biometrics-changed');
    expect(await isOn()).toBe(true);
    await phone.setOffline(false);
    await phone.unlock(customer);
    await expect(toggle(phone, 'Use Face ID')).not.toBeChecked();
    await expect.poll(isOn).toBe(false);

    await phone.set('biometrics', 'missing');
    await phone.tap('Back');
    await phone.tap(/^Biometrics/);
    await phone.shows('Not set up on this phone');
    await phone.check('biometrics-missing');
  });

  test('a reset password still needs the code, and lifts no lock-out', async ({
    phone,
    page,
    world,
  }) => {
    const customer = await world.addCustomer();
    await page.goto('/');
    await phone.tap('Sign in');
    await phone.fill('E-mail address', 'nobody@example.com');
    await phone.tap('Forgotten your password?');
    await phone.check('forgotten-password');
    await phone.tap('Send the link');
    await phone.shows(/^If nobody@example.com has a Coppice sign-in/);
    await phone.check('forgotten-password-sent');
    await phone.tap('Nothing arrived? Try again');
    await phone.fill('E-mail address', ` ${customer.email.toUpperCase()}`);
    await phone.tap('Send the link');
    await phone.tap('Back to sign in');

    await customer.call('requestUnlockCode', {
      passwordToken: passwordTokenOf(world.bank, customer),
    });
    const [text] = await world.textsTo(customer.mobile);
    const proof = { by: 'code', code: text.startsWith('0') ? '111111' : '000000' };
    for (const refusal of [/2 tries/, /1 try/, /locked/])
      await expect(customer.call('unlock', { proof })).rejects.toThrow(refusal);

    await world.followResetLink(customer, 'a brand new password');

    await phone.enterPassword(customer);
    await phone.shows(/don't match/);
    await phone.enterPassword(customer, 'a brand new password');
    await phone.shows(/Sign-in is locked/);
    await world.passSecurityTime(30 * MINUTE);
    await phone.tap('Sign in');
    await phone.finishSignIn(customer);
    await phone.shows('Harbour Joinery Ltd');
  });

  test('removing a device signs it out', async ({ phone, world, browser }) => {
    const customer = await world.addCustomer();
    await customer.call('signOut', {});
    const other = phoneOn(await browser.newPage(), world);
    await other.signIn(customer);
    await phone.signIn(customer);
    await open(phone, 'Security', /^Devices/);
    await phone.shows('Last used');
    await phone.check('devices');
    await phone.tap(/^Remove Browser preview #\w{4}$/);
    await phone.check('devices-remove');
    await phone.tap('Yes, remove it');
    await phone.shows("You aren't signed in anywhere else.");
    await other.shows(/^This phone was removed/);
    await other.page.close();
  });

  test('the profile shows a number that the bank has changed', async ({ phone, world, office }) => {
    const customer = await world.addCustomer();
    await phone.signIn(customer);
    await phone.tab('More');
    await phone.shows('Settings');
    await expect(phone.text(/cheque book|currency account|invite|add a user/i)).toBeHidden();
    await phone.tap('Profile');
    await phone.shows('Nia Pritchard', '14 May 1987', customer.email, 'Limited company');
    await phone.check('profile');

    await openCustomer(office, customer.email, 'Change their details');
    const form = office.getByRole('form', { name: 'Change a mobile number' });
    await form.getByLabel('New number').fill('+44 7700 900077');
    await form.getByLabel('Reason').fill('Seen in a branch, with a passport');
    await form.getByRole('button').click();
    await expect(form.getByRole('status')).toContainText('a second agent must approve');
    await office.getByRole('button', { name: 'Approve as Jo' }).click();
    await phone.shows('07700 900077');
  });

  test('notifications can be turned off, but not those about the account', async ({
    phone,
    world,
  }) => {
    const { accountId, ...customer } = await world.addCustomer({ internalSwitch: true });
    await phone.signIn(customer);
    await open(phone, 'Notifications');
    await toggle(phone, /^Fees/).click();
    await expect
      .poll(() => stored(world, `users/${customer.userId}/settings/preferences`))
      .toEqual({ notifyFees: false });
    await expect(toggle(phone, /^Fees/)).not.toBeChecked();
    await expect(toggle(phone, /price/i)).toBeHidden();
    await phone.check('notifications');

    await world.agent.call('waiveFees', { accountId, count: 1, reason: 'Goodwill' });
    await world.agent.call('freezeAccount', { accountId, reason: 'Checks' });
    await expect.poll(() => phone.system.join()).toContain('frozen');
    expect(phone.system.join()).not.toContain('waived');

    await phone.setOffline(true);
    await expect(toggle(phone, /^Fees/)).toBeDisabled();
  });
});
