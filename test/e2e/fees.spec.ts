import { LAUNCH_PRICES } from '../../dev/seed/fees';
import { postSample } from '../../dev/seed/postings';
import { expect, test } from './support/journey';

const opened = '2025-03-01T09:00Z';

const balance = phone => phone.page.getByTestId('balance');

const notified = (phone, words) =>
  expect
    .poll(() => phone.system.filter(line => line.includes(words)), { timeout: 20_000 })
    .toHaveLength(1);

/** Fills in one of the fee desk's forms and presses a button. */
async function atDesk(office, title, button, fields = {}) {
  await office.getByRole('button', { name: 'Fees', exact: true }).click();
  const form = office.getByRole('form', { name: title });
  for (const [label, value] of Object.entries({ Reason: 'Agreed by phone', ...fields }))
    await form.getByLabel(label).fill(value);
  await expect(form.locator(':invalid')).toHaveCount(0);
  await form.getByRole('button', { name: button, exact: true }).click();
  return form;
}

test.describe(() => {
  test.use({ start: '2025-12-20T10:00Z' });

  test("the free year's end is never a surprise @fees", async ({ phone, page, world }) => {
    const customer = await world.addCustomer({ opened, pence: 10_000 });
    const scheduled = () =>
      page.evaluate(() =>
        JSON.parse(localStorage['preview.scheduled'] ?? '[]')
          .map(({ id }) => id)
          .slice(0, 4),
      );
    await phone.signIn(customer);
    await expect
      .poll(scheduled)
      .toEqual(['freePeriod_60', 'freePeriod_30', 'freePeriod_7', 'firstFee_2026-04-01']);
    await phone.tap('Notices');
    await phone.shows('No notices yet');
    await phone.tap('Back');
    await phone.tap(/^Fee-free until 1 Mar 2026/);
    await phone.shows(
      '71 days left',
      '£58.50 saved so far',
      /Other charges apply/,
      'For 2 Mar to 1 Apr',
      '£58.50',
      'No charges yet',
    );
    await phone.check('fees-free');

    await world.moveClock('2025-12-31T09:00Z');
    await notified(phone, 'Your fee-free period ends in 60 days');
    await world.moveClock('2026-01-30T09:00Z');
    await notified(phone, 'Your fee-free period ends in 30 days');
    expect((await world.textsTo(customer.mobile))[0]).toContain('last fee-free day is 1 Mar 2026');
    await expect
      .poll(scheduled)
      .toEqual(['freePeriod_7', 'firstFee_2026-04-01', 'feeDue_2026-04-01', 'feeDue_2026-05-01']);
    await world.moveClock('2026-02-22T09:00Z');
    await world.moveClock('2026-03-01T23:00Z');
    await phone.shows('Last free day');
    await world.moveClock('2026-03-18T09:00Z');
    await phone.shows('£6.50 a month', '£78.00');
    await world.moveClock('2026-04-01T09:00Z');
    await notified(phone, 'We took £6.50 for 2 Mar to 1 Apr 2026.');

    await phone.tap(/^Monthly fee taken/);
    await phone.shows(
      '2 Mar to 1 Apr 2026',
      /^Your 12 fee-free months ended on 1 Mar 2026.*next is due on 1 May 2026/,
    );
    await phone.check('fee-detail');
    await phone.tap('Back');
    await phone.tap('Back');
    await expect(balance(phone)).toHaveText('£93.50');
    await phone.tap('Notices, 5 unread');
    await phone.shows(
      'Your fee-free period ends in 7 days',
      'Your first monthly fee is due on 1 Apr 2026',
      'New',
    );
    await phone.check('notices');
    await phone.tap(/^Close your account/);
    await phone.shows('Before it closes', 'Close by 30 Apr 2026 and you pay no more monthly fees');
    await phone.tap('Back');
    await phone.tap('Back');
    await expect(phone.button('Notices')).toBeVisible();
  });
});

test.describe(() => {
  test.use({ start: '2026-03-28T10:00Z' });

  test('a short balance is warned of, goes below zero, and is refunded @fees', async ({
    phone,
    office,
    world,
  }) => {
    const customer = await world.addCustomer({ opened, pence: 200 });
    await phone.signIn(customer);
    await world.moveClock('2026-03-29T09:00Z');
    await phone.shows('Pay in £4.50 to cover the fee due on 1 Apr 2026.');
    await notified(phone, "Your balance won't cover your next fee");
    expect((await world.textsTo(customer.mobile))[0]).toContain("your balance didn't cover it");

    await world.moveClock('2026-04-01T09:00Z');
    await expect(balance(phone)).toHaveText('−£4.50');
    await phone.shows("Pay in £4.50 to get back to zero. There's no interest or penalty.");
    await phone.check('home-below-zero');

    await atDesk(office, 'Refund a fee', 'Refund');
    await phone.tap(/^We've refunded £6.50/);
    await phone.shows('+£6.50', '£2.00');
    await phone.tap('See the fee that we refunded');
    await phone.shows('We refunded this fee', 'Why you paid this');
    await phone.check('fee-refunded');
    await expect(await atDesk(office, 'Refund a fee', 'Refund')).toContainText(
      'already been refunded',
    );

    await phone.tap('Back');
    await phone.tap('Back');
    await expect(balance(phone)).toHaveText('£2.00');
    await expect(phone.text("You're below zero")).toBeHidden();
    await atDesk(office, 'Waive coming fees', 'Waive', { 'How many': '2' });
    await phone.tap(/^We've waived 2 monthly fees/);
    await phone.shows(
      'Waived',
      /^Next £6.50 fee on 1 Jul 2026/,
      '£65.00',
      'Refund: Monthly account fee',
    );
    await phone.check('fees-paying');
  });
});

test.describe(() => {
  test.use({ start: '2026-04-15T10:00Z' });

  test('a price rise is announced, and first taken for a whole month at the new price @fees', async ({
    phone,
    office,
    world,
  }) => {
    const customer = await world.addCustomer({ opened, pence: 10_000 });
    await world.runJobs();
    await phone.signIn(customer);
    const publish = date =>
      atDesk(office, 'Publish prices', 'Publish', {
        'Monthly account fee': '7.50',
        'Starts on': date,
      });
    await expect(await publish('2026-06-14')).toContainText(
      'The earliest it can start is 15 Jun 2026.',
    );
    await publish('2026-06-15');

    await phone.tap(/^Our prices from 15 Jun 2026/);
    await phone.shows('Changing on 15 Jun 2026', /goes from £6.50 to £7.50/, '£6.50', '50p');
    await phone.check('price-list');
    await expect
      .poll(async () => (await world.textsTo(customer.mobile))[0])
      .toContain('from £6.50 to £7.50');
    await phone.tap('Back');

    await world.moveClock('2026-06-15T09:00Z');
    await phone.shows(
      '£6.50 monthly fee',
      /^Next £6.50 fee on 1 Jul 2026\sYour first £7.50 fee is on 1 Aug 2026$/,
    );
    await world.moveClock('2026-08-01T09:00Z');
    await expect(balance(phone)).toHaveText('£66.50');
    await phone.shows('−£7.50', '−£6.50');
  });

  test('the price list and its announced change show signed out and offline @fees', async ({
    phone,
    page,
    world,
  }) => {
    await world.agent.call('publishPrices', {
      ...LAUNCH_PRICES,
      chequeChargePence: 60,
      effectiveFrom: '2026-07-01',
      reason: 'Costs',
    });
    await page.goto('/');
    await phone.shows(/£6.50 a month/);
    await phone.setOffline(true);
    await phone.tap('Help and branches');
    await phone.tap(/^Price list/);
    await phone.shows("You're offline", '£25,000', 'Paying in a cheque goes from 50p to 60p.');
  });
});

test('a switch-in is told why they pay, and sees a freeze and a closure @fees', async ({
  phone,
  office,
  world,
}) => {
  const customer = await world.addCustomer({ internalSwitch: true, pence: 500 });
  await phone.signIn(customer);
  await phone.set('notifications', 'refused');
  await phone.setOffline(true);
  await phone.tap(/^£6.50 monthly fee/);
  await phone.shows(/You've had another account with us/, 'For 16 Jan to 15 Feb', /^Last updated/);
  await phone.check('fees-offline');
  await phone.setOffline(false);
  await phone.tap('Back');

  await atDesk(office, 'Change the status', 'Freeze');
  await phone.shows('Your account is frozen', 'No fee while the account is frozen');
  await phone.check('home-frozen');
  await atDesk(office, 'Change the status', 'Unfreeze');
  await phone.shows('Next £6.50 fee on 15 Feb 2026');
  await expect(await atDesk(office, 'Change the status', 'Close')).toContainText(
    'its balance is £5.00',
  );
  await postSample(world.bank, customer.accountId, -500);
  await atDesk(office, 'Change the status', 'Close');
  await phone.shows('Your account is closed', 'What you have paid');

  await phone.tap('Notices, 3 unread');
  await phone.shows('Notifications are off', 'Your current account is closed');
  await phone.check('notices-off');
});
