import { MINUTE, SECOND } from '../../domain/time/clock';
import { callUrl, expect, test } from './support/journey';

test.describe('@sign-in', () => {
  test('a wrong password is explained, and three wrong codes lock sign-in', async ({
    phone,
    page,
    world,
  }) => {
    const customer = await world.addCustomer();
    await page.goto('/');
    await phone.shows(/^Then £6.50 a month/);
    await phone.check('welcome');
    await phone.tap('Sign in');
    await phone.enterPassword(customer, 'not it');
    await phone.shows(/don't match/);
    await phone.check('sign-in');

    await phone.enterPassword({ email: ` ${customer.email.toUpperCase()} ` });
    await phone.shows(/3 tries left/);
    await phone.check('code');
    const [text] = await world.textsTo(customer.mobile);
    for (const message of [
      /You have 2 tries left/,
      /You have 1 try left/,
      /Try again in 30 minutes/,
    ]) {
      await phone.fill('6-digit code', text.startsWith('0') ? '111 111' : '000 000');
      await phone.tap('Confirm');
      await phone.shows(message);
    }
    await phone.check('code-locked-out');

    await phone.tap('Back');
    await phone.enterPassword(customer);
    await phone.shows(/Sign-in is locked/);
    await world.passSecurityTime(30 * MINUTE);
    await phone.enterPassword(customer);
    await phone.finishSignIn(customer);
    await phone.shows('Harbour Joinery Ltd');
  });

  test('five idle minutes warn, lock, and unlock to the same screen', async ({
    phone,
    page,
    world,
  }) => {
    const customer = await world.addCustomer({ pence: 12_345 });
    await page.clock.install();
    await phone.signIn(customer);
    await phone.tap(/^Marsh Lane Café/);

    await page.clock.fastForward(4 * MINUTE + 30 * SECOND);
    await phone.shows('Are you still there?');
    await phone.check('idle-warning');
    await phone.tap('Keep it open');
    await expect(phone.text('Are you still there?')).toBeHidden();
    await expect.poll(() => phone.calls).toContain('keepAlive');

    await page.clock.fastForward(5 * MINUTE);
    await world.passSecurityTime(5 * MINUTE);
    await phone.shows('Coppice is locked');
    await expect(phone.text(/123\.45/)).toBeHidden();
    await phone.check('locked');
    await phone.unlock(customer);
    await phone.shows('Balance after', '+£123.45');
  });

  test('the app locks when the server says that the session is idle', async ({ phone, world }) => {
    await phone.signIn(await world.addCustomer());
    await phone.openWhenIdle(() => phone.tab('Transactions'));
    await expect(phone.heading('Transactions')).toBeHidden();
  });

  test('an unreachable or broken server keeps the customer on the screen, with what they typed', async ({
    phone,
    page,
    world,
  }) => {
    const customer = await world.addCustomer();
    await page.route(callUrl(), route => route.abort());
    await page.goto('/');
    await phone.tap('Sign in');
    await phone.enterPassword(customer);
    await phone.shows(/We couldn't reach Coppice/);
    await expect(phone.field('E-mail address')).toHaveValue(customer.email);

    const crash = { status: 500, json: { error: { status: 'INTERNAL', message: 'INTERNAL' } } };
    await page.route(callUrl(), route => route.fulfill(crash));
    await phone.tap('Sign in');
    await phone.shows(/^Something went wrong at our end/);

    await page.unroute(callUrl());
    await phone.tap('Sign in');
    await phone.finishSignIn(customer);
    await phone.shows('Harbour Joinery Ltd');
  });

  test('a session outlasts a restart, and signing out offline leaves nothing behind', async ({
    phone,
    page,
    world,
  }) => {
    const customer = await world.addCustomer({ pence: 12_345 });
    await phone.signIn(customer);
    await page.reload();
    await phone.tab('More');
    await phone.setOffline(true);
    await phone.tap('Sign out');
    await phone.check('sign-out');
    await phone.tap('Yes, sign out');
    await expect(phone.button('Sign in')).toBeVisible();
    await expect
      .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
      .not.toMatch(new RegExp(`Harbour|${customer.userId}`));

    const devices = async () => (await customer.call('listDevices', {})).devices;
    expect(await devices()).toHaveLength(2);
    await phone.setOffline(false);
    await expect.poll(devices).toHaveLength(1);
  });
});
