import { signed } from '../../dev/functions/signedEvents';
import { readMany } from '../../functions/src/core/documents';
import { payments } from '../../functions/src/payments/records';
import { addPayer, incomingTo } from '../support/payments';
import { callUrl, expect, test } from './support/journey';

const statuses = async ({ bank }) =>
  (await readMany(payments(bank))).map(({ status }) => status).sort();

async function signInPayer(phone, world) {
  const payer = await addPayer(world.bank);
  await phone.signIn(payer);
  return payer;
}

async function review(phone, amount) {
  await phone.tap('Pay');
  await phone.tap(/^Fenland Timber Ltd 08/);
  await phone.fill('Amount', amount);
  await phone.tap('Review payment');
}

async function confirmByCode(phone, payer) {
  await phone.tap('Confirm with a code');
  await phone.enterCode(payer, /^Pay £/);
}

/** A dropdown's list keeps the focus until it has slid away. */
async function choose(phone, option) {
  await phone.radio(option).click();
  await expect(phone.radio(option)).toBeHidden();
}

async function atDesk(office, action) {
  await office.getByRole('button', { name: 'Payments' }).click();
  await office.getByRole('button', { name: action }).click();
}

test.describe('@payments', () => {
  test('a new UK payee is checked, paid and asked about', async ({ phone, office, world }) => {
    const payer = await signInPayer(phone, world);
    await phone.check('home-tiles');
    await phone.tab('Pay');
    await phone.shows('Fenland Timber Ltd');
    await phone.check('pay');
    await phone.tap(/^New UK payee/);
    await phone.radio('Business').click();
    await phone.fill('Payee name', 'Someone Else');
    await phone.fill('Sort code', '20 29 59');
    await phone.fill('Account number', '63748473');
    await phone.tap('Check the name');
    await phone.shows(/^That sort code and account number don't go together/);
    await phone.check('pay-new-payee');
    await phone.fill('Account number', '63748472');
    await phone.tap('Check the name');
    await phone.shows("Name doesn't match");
    await phone.check('pay-no-match');
    await phone.tap('Change the details');
    await phone.fill('Payee name', 'Braswick Fixings');
    await phone.tap('Check the name');
    await phone.shows('Close match');
    await phone.check('pay-close-match');
    await phone.tap('Use Brasswick Fixings Ltd');

    await phone.fill('Amount', '£1,240');
    await phone.fill('Reference', 'A reference that is too long');
    await phone.tap('Review payment');
    await phone.shows('Name matches', 'Use 18 characters or fewer');
    await phone.check('pay-amount');
    await phone.fill('Reference', 'Order 4471');
    await phone.tap('Review payment');
    await phone.shows('£1,240.00', '20-29-59', 'Order 4471');
    await phone.check('pay-review');
    await confirmByCode(phone, payer);
    await phone.shows('On its way');
    await phone.check('payment-submitted');

    await atDesk(office, 'Complete');
    await phone.shows('Paid');
    await phone.tap('Ask about this');
    await phone.shows(/Payment to Brasswick Fixings Ltd/);
  });

  test('an unchecked name needs a choice, and a rejected payment gives all back', async ({
    phone,
    office,
    world,
  }) => {
    const payer = await signInPayer(phone, world);
    await phone.tap('Pay');
    await phone.tap(/^New UK payee/);
    await phone.fill('Payee name', 'Copper Beech Fuels');
    await phone.fill('Sort code', '040006');
    await phone.fill('Account number', '12369427');
    await phone.radio('Business').click();
    await phone.tap('Check the name');
    await phone.shows('Name not checked');
    await phone.tap('Continue anyway');
    await phone.fill('Amount', '72');
    await phone.tap('Review payment');
    await confirmByCode(phone, payer);

    await atDesk(office, 'Reject');
    await phone.shows('Rejected', 'The account has been closed.');
    await phone.check('payment-rejected');
    await phone.tap('Done');
    await phone.shows('Failed', '£25,000.00');
    expect(await payer.balancesAndAllowance()).toEqual([5_000_000, 5_000_000, 2_500_000]);
  });

  test('an international payment is quoted, quoted again and paid', async ({ phone, world }) => {
    const payer = await signInPayer(phone, world);
    await phone.tap('Pay');
    await phone.tap(/^Pay abroad/);
    await phone.shows('No payees yet', 'Each payment costs £8');
    await phone.check('pay-abroad');
    await phone.tap(/^New payee abroad/);
    await phone.tap('Country');
    for (const [typed, country] of [
      ['USA', 'United States'],
      ['holland', 'Netherlands'],
    ]) {
      await phone.fill('Search', typed);
      await expect(phone.page.getByRole('radio').first()).toHaveAccessibleName(country);
    }
    await phone.fill('Search', 'fran');
    await choose(phone, 'France');
    await phone.fill('Payee name', 'Atelier Marchand');
    await phone.fill('IBAN', 'fr14 2004 1010 0505 0001 3m02 607');
    await phone.fill('SWIFT/BIC', 'psstfrpp');
    await phone.tap('Continue');
    await phone.shows(/^That IBAN isn't valid/);
    await phone.check('pay-abroad-payee');
    await phone.fill('IBAN', 'fr14 2004 1010 0505 0001 3m02 606');
    await phone.tap('Continue');
    await phone.fill('Amount', '1000');
    await phone.tap('Purpose');
    await choose(phone, 'Goods');
    await phone.tap('Get a quote');
    await phone.shows('1,164.20 EUR', '£1 = 1.1642 EUR', '£8.00', '£1,008.00');
    await phone.check('pay-abroad-quote');

    await world.moveClock('2026-01-17T10:00Z');
    await phone.tap('Go back for a new quote');
    await phone.radio('They receive').click();
    await phone.fill('Amount in EUR', '€500');
    await expect(phone.field('Amount in EUR')).toHaveValue('500');
    await phone.check('pay-abroad-amount');
    await phone.tap('Get a quote');
    await phone.shows('500.00 EUR', '£429.48');
    await confirmByCode(phone, payer);
    await phone.shows('On its way');
    await world.moveClock('2026-01-17T11:00Z');
    await phone.shows('Paid');
    await phone.check('payment-paid');
    await phone.tap('Done');
    await phone.shows('£49,562.52', 'International payment fee', '£24,570.52');
  });

  test('biometrics confirm a payment, with no code', async ({ phone, page, world }) => {
    const payer = await signInPayer(phone, world);
    await phone.tap('More');
    await phone.tap('Security');
    await phone.tap(/^Biometrics/);
    await page.getByRole('switch', { name: 'Use Face ID' }).click();
    await phone.askForCode();
    await phone.enterCode(payer, 'Turn on Face ID');
    await expect(page.getByRole('switch', { name: 'Use Face ID' })).toBeChecked();
    await phone.tap('Back');
    await phone.tap('Back');
    await phone.tab('Home');
    await review(phone, '86');
    await phone.tap('Confirm with Face ID');
    await phone.shows('On its way');
    expect(phone.calls).not.toContain('requestPaymentCode');
  });

  test('Acceptance 5: with £24,000 paid today, £1,500 is blocked and £1,000 remains', async ({
    phone,
    world,
  }) => {
    await (await signInPayer(phone, world)).pay(2_400_000);
    await review(phone, '1,500');
    await phone.shows(/over your £25,000 daily limit. You have £1,000.00 remaining/);
    await phone.check('pay-over-limit');
    expect(await statuses(world)).toEqual(['submitted']);
  });

  test('Acceptance 6: a confirmation whose answer is lost, and is retried, pays once', async ({
    phone,
    page,
    world,
  }) => {
    const payer = await signInPayer(phone, world);
    await page.route(callUrl('confirmPayment'), async route => {
      await route.fetch();
      expect((await route.fetch()).ok()).toBe(true);
      await phone.setOffline(true);
      await route.abort();
    });
    await review(phone, '20000');
    await confirmByCode(phone, payer);
    await phone.shows("We're checking your payment");
    await phone.check('payment-checking');
    await phone.setOffline(false);
    await phone.shows('On its way');
    expect(await statuses(world)).toEqual(['submitted']);
    expect(await payer.balancesAndAllowance()).toEqual([5_000_000, 3_000_000, 500_000]);
  });

  test('a restart in mid-payment settles it', async ({ phone, page, world }) => {
    const payer = await signInPayer(phone, world);
    await page.route(callUrl('confirmPayment'), route => route.fetch());
    await page.route(callUrl('settlePayment'), route => route.abort());
    await review(phone, '500');
    await confirmByCode(phone, payer);
    await expect.poll(() => statuses(world)).toEqual(['submitted']);
    await page.reload();
    await phone.shows('Your payment may have reached us', /^£500.00 to Fenland Timber Ltd/);
    await phone.check('home-checking-payment');

    await page.unroute(callUrl('settlePayment'));
    await phone.shows('Your payment is on its way');
    await phone.check('home-payment-settled');
    await phone.tap('See details');
    await phone.shows('On its way', '£500.00');
    await phone.tap('Done');
    await phone.shows('£24,500.00');
    await expect(phone.text(/^Your payment/)).toHaveCount(0);
  });

  test('a confirmation that never arrived is not sent later, and can be tried again', async ({
    phone,
    page,
    world,
  }) => {
    const payer = await signInPayer(phone, world);
    await page.route(callUrl('confirmPayment'), route => route.abort(), { times: 1 });
    await review(phone, '1500');
    await confirmByCode(phone, payer);
    await phone.shows('Not sent');
    await phone.check('payment-not-sent');
    await phone.tap('Try again');
    await phone.tap('Review payment');
    await confirmByCode(phone, payer);
    await phone.shows('On its way', '£1,500.00');
    expect(await statuses(world)).toEqual(['awaiting_confirmation', 'submitted']);
  });

  test("Acceptance 10: offline, Pay says You're offline and cached data shows", async ({
    phone,
    world,
  }) => {
    await signInPayer(phone, world);
    await phone.setOffline(true);
    await phone.tap('Pay');
    await phone.shows('Connect to pay', "You're offline", /^Last updated today/, '£50,000.00');
    await phone.check('pay-offline');
    await phone.tap('Back');
    await phone.tap('Deposit cheque');
    await expect(phone.heading('Deposit cheque')).toBeVisible();
    await phone.shows("You're offline");
  });

  test('money comes in by the webhook, and from the panel', async ({
    phone,
    page,
    office,
    request,
    world,
  }) => {
    const home = page.waitForRequest(callUrl('getHome'));
    const event = incomingTo(await signInPayer(phone, world), { kind: 'international' });
    const { headers, rawBody: data } = signed(event);
    const webhook = (await home).url().replace('customerCalls/getHome', 'paymentNetworkEvents');
    expect((await request.post(webhook, { data })).status()).toBe(401);
    expect((await request.post(webhook, { data, headers })).status()).toBe(204);
    await phone.shows('£50,097.00', 'Northlight Books', 'Fee for money from abroad');

    await office.getByRole('button', { name: 'Payments' }).click();
    await office.getByLabel('Amount in pounds').fill('3');
    await atDesk(office, 'Send it in');
    await phone.shows('£50,100.00');
  });
});
