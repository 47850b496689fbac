import { PASSWORD } from '../../dev/logins';
import { OTHER_BANKS } from '../../dev/otherBanks';
import { resetPassword } from '../support/passwords';
import { expect, test } from './support/journey';
import { phoneOn } from './support/phone';

const NEW_PASSWORD = 'a brand new password';

test.describe('@recovery', () => {
  test("a stolen phone with its texts readable can't pay, or lock its owner out", async ({
    phone,
    page,
    world,
  }) => {
    const customer = await world.addCustomer({ pence: 2_500_000 });
    await page.clock.install();
    await phone.signIn(customer);
    await phone.goIdle();

    await phone.tap('Unlock');
    for (const guess of ['password', 'Harbour123', 'Nia1987']) {
      await phone.fill('Password', guess);
      await phone.tap('Text me a code');
      await phone.shows(/^That isn't your current password/);
    }
    await phone.check('unlock-password');
    expect(await world.textsTo(customer.mobile)).toEqual([]);
    await expect(phone.text(/25,000/)).toBeHidden();
    await expect(phone.button('Pay')).toBeHidden();

    await phone.fill('Password', PASSWORD);
    await phone.tap('Text me a code');
    await phone.shows(/3 tries left/);
    await phone.check('unlock-code');
    await phone.enterCode(customer);
    await phone.shows('£25,000.00');
  });

  test("a phone snatched while unlocked can't pay, or lift a stop, without the password", async ({
    phone,
    world,
  }) => {
    const customer = await world.addCustomer({ pence: 90_000 });
    await customer.call('addPayee', OTHER_BANKS.timber);
    await phone.signIn(customer);

    await phone.tap('Pay');
    await phone.tap(/^Fenland Timber/);
    await phone.fill('Amount', '400');
    await phone.tap('Review payment');
    await phone.tap('Confirm with a code');
    await phone.fill('Password', 'Harbour123');
    await phone.tap('Text me a code');
    await phone.shows(/^That isn't your current password/);
    await phone.check('payment-password');
    expect(await world.textsTo(customer.mobile)).toEqual([]);
    await phone.askForCode();
    await phone.fillCode(customer);
    await phone.check('payment-code');
    await phone.tap('Pay £400.00');
    await phone.tap('Done');

    await customer.call('stopPayments', {});
    await phone.tap('Lift the stop');
    await phone.tap('Confirm with a code');
    await phone.shows('Enter your password');
    await phone.check('proof-password');
    await phone.askForCode();
    await phone.enterCode(customer, 'Allow payments again');
    await expect(phone.button('Allow payments again')).toBeHidden();
    expect((await customer.call('getHome', {})).paymentStop).toBeNull();
  });

  test('a reset password throws the other phone out, in the middle of its payment', async ({
    phone,
    world,
  }) => {
    const customer = await world.addCustomer({ pence: 90_000 });
    await customer.call('addPayee', OTHER_BANKS.timber);
    await phone.signIn(customer);
    await phone.tab('Help');
    await phone.tap(/^Message us/);
    await phone.fill('Write a message', 'Please raise my limit');
    await phone.tap('Back');
    await phone.tab('Home');
    await phone.tap('Pay');
    await phone.tap(/^Fenland Timber/);
    await phone.fill('Amount', '400');
    await phone.tap('Review payment');
    await phone.tap('Confirm with a code');
    await phone.askForCode();
    await phone.field('6-digit code').waitFor();

    await resetPassword(world.bank, customer, NEW_PASSWORD);
    await phone.enterCode(customer, 'Pay £400.00');
    await phone.shows(
      "You've been signed out",
      /^Your password or sign-in has changed/,
      /A draft message/,
    );
    await phone.check('signed-out-by-reset');

    await phone.tap('Sign in');
    await phone.enterPassword(customer, NEW_PASSWORD);
    await phone.enterCode(customer);
    await phone.shows('It also opens your account offline');
    await phone.check('biometrics-offer');
    await phone.tap('Turn on Face ID');
    await expect(phone.text('Use Face ID?')).toBeHidden();
    await phone.shows('£900.00');
    await world.runJobs();
    expect((await world.textsTo(customer.mobile)).join()).toContain('Your password has changed');
    await phone.tab('More');
    await phone.tap('Security');
    await phone.shows('Face ID is on');
    await phone.check('security');
  });

  test('changing the password signs out every other phone at once', async ({
    phone,
    world,
    browser,
  }) => {
    const customer = await world.addCustomer();
    const other = phoneOn(await browser.newPage(), world);
    await other.signIn(customer);
    await phone.signIn(customer);
    await phone.tab('More');
    await phone.tap('Security');
    await phone.tap(/^Change password/);
    await phone.fill('Current password', 'not it');
    await phone.fill('New password', NEW_PASSWORD);
    await phone.tap('Change password');
    await phone.shows(/^That isn't your current password/);
    await phone.check('change-password');
    await phone.fill('Current password', PASSWORD);
    await phone.button('Change password').dblclick();
    await phone.shows('Password changed');
    await other.shows("You've been signed out");
    await other.page.close();
    expect(phone.calls.filter(name => name === 'changePassword')).toHaveLength(1);
  });
});
