import { report } from '../../dev/functions/pretendNetwork';
import { signed } from '../../dev/functions/signedEvents';
import { OTHER_BANKS, UNUSUAL_ACCOUNTS } from '../../dev/otherBanks';
import { formatIban, ibanOf } from '../../domain/accounts/bankDetails';
import { addPayer, incomingTo } from '../support/payments';
import { callUrl, expect, test } from './support/journey';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

test('@get-paid details are copied and shared offline, and money reaches the IBAN', async ({
  phone,
  page,
  request,
  world,
}) => {
  const customer = await world.addCustomer();
  const home = page.waitForRequest(callUrl('getHome'));
  await phone.signIn(customer);
  await phone.shows('Get paid');
  await phone.check('home-get-paid');
  await phone.setOffline(true);
  await phone.tap(/^Get paid/);
  await phone.shows('99-04-12', customer.accountNumber, formatIban(ibanOf(customer)), 'COPPGB20');
  await phone.tap('Copy IBAN');
  await phone.shows('IBAN copied', /costs £3.00 to receive/);
  await phone.check('get-paid');
  await phone.tap('Back');
  await phone.tab('More');
  await phone.tap(/Account details and IBAN/);
  await phone.tap('Share details');
  await expect.poll(() => phone.system.join()).toMatch(/Sort code: 99-04-12\n.*IBAN: GB\d\d COPP/s);
  await phone.tap(/^Share From the UK/);
  await phone.setOffline(false);
  await phone.tap('Back');
  await phone.tab('Home');

  const webhook = (await home).url().replace('customerCalls/getHome', 'paymentNetworkEvents');
  function send(event) {
    const { headers, rawBody: data } = signed(event);
    return request.post(webhook, { data, headers });
  }
  const { businessName: name, sortCode, accountNumber } = customer;
  const answer = await send({ type: 'nameCheck', name, sortCode, accountNumber });
  expect(await answer.json()).toEqual({ nameCheck: 'match' });
  const iban = await page.evaluate(() => navigator.clipboard.readText());
  const original = { amount: '116.42', currency: 'EUR', rate: '1.1642' };
  await send(incomingTo({}, { kind: 'international', iban, original }));
  await phone.tap(/^Northlight Books/);
  await phone.shows('116.42 EUR', '£1 = 1.1642 EUR', '£3.00');
  await phone.check('transaction-from-abroad');
});

test.describe('@payees', () => {
  async function enter(phone, { name, sortCode, accountNumber }) {
    await phone.fill('Payee name', name);
    await phone.fill('Sort code', sortCode);
    await phone.fill('Account number', accountNumber);
    await phone.tap('Check the name');
  }

  test('are found, renamed, paid twice and removed', async ({ phone, world }) => {
    const payer = await addPayer(world.bank);
    for (const name of ['HMRC VAT', 'HMRC PAYE'])
      await payer.call('addPayee', { ...OTHER_BANKS.lettings, name, despite: 'no_match' });
    await phone.signIn(payer);
    await phone.tab('More');
    await phone.tap('Payees');
    await phone.shows('HMRC VAT', 'HMRC PAYE', 'Fenland Timber Ltd');
    await phone.check('payees');
    await phone.tap(/^HMRC PAYE/);
    await phone.tap('Remove');
    await phone.tap('Yes, remove');
    await phone.shows('HMRC VAT');
    await expect(phone.text('HMRC PAYE')).toHaveCount(0);

    await phone.fill('Search payees', 'timb');
    await expect(phone.text('HMRC VAT')).toHaveCount(0);
    await phone.tap(/^Fenland Timber Ltd/);
    await phone.tap('Rename');
    await phone.fill('Your name for them', 'Oak supplier');
    await phone.check('payee-rename');
    await phone.tap('Save');
    await phone.shows('Oak supplier', 'Fenland Timber Ltd');
    await phone.check('payee');

    await phone.tap('Pay');
    await phone.fill('Amount', '120');
    await phone.fill('Reference', 'Van 🚚');
    await phone.tap('Review payment');
    await phone.shows(/^Banks can't send “🚚”/);
    await phone.fill('Reference', 'Jo’s van – May');
    await phone.tap('Review payment');
    await phone.shows("Jo's van - May", 'Could this be a scam?');
    await phone.check('pay-first-review');
    await phone.tap('Confirm with a code');
    await phone.enterCode(payer, /^Pay £/);
    await phone.shows('On its way', 'Payment ID');
    await phone.check('payment-receipt');
    await phone.tap('Share receipt');
    await expect.poll(() => phone.system.join()).toMatch(/Amount: £120.00\n.*Payment ID: \w+/s);
    await phone.tap(/^Share Coppice payment/);

    await phone.tap('Pay again');
    await phone.tap('Review payment');
    await phone.shows("You're paying", '£120.00', "Jo's van - May");
    await expect(phone.text('Could this be a scam?')).toHaveCount(0);
  });

  test("have their account's type checked, and their last reference kept", async ({
    phone,
    world,
  }) => {
    const payer = await addPayer(world.bank);
    await payer.pay(100);
    await phone.signIn(payer);
    await phone.tap('Pay');
    await phone.tap(/^Fenland Timber Ltd 08/);
    await expect(phone.field('Reference')).toHaveValue('Order 12');
    await phone.tap('Back');

    await phone.tap(/^New UK payee/);
    await phone.radio('Business').click();
    await enter(phone, UNUSUAL_ACCOUNTS.switched);
    await phone.shows('This account has moved');
    await expect(phone.button('Continue anyway')).toHaveCount(0);
    await phone.tap('Change the details');
    await enter(phone, UNUSUAL_ACCOUNTS.personal);
    await phone.shows('Another type of account');
    await phone.check('pay-wrong-type');
    await phone.tap('Use this personal account');
    await phone.shows('How much?', 'Dan Stock');
  });

  test('a payment that is rejected and then completed is put right by an agent', async ({
    phone,
    office,
    world,
  }) => {
    const payer = await addPayer(world.bank);
    const { id: paymentId } = await payer.pay(7200);
    await report(world.bank, { type: 'rejected', paymentId });
    await phone.signIn(payer);
    await phone.shows('£50,000.00');
    await office.getByRole('button', { name: 'Payments', exact: true }).click();
    await office.getByLabel('Payment ID, from its receipt').fill(paymentId);
    await office.getByRole('button', { name: 'Report as paid' }).click();
    await office.getByLabel('What the network confirmed').fill('It was paid');
    await office.getByRole('button', { name: 'Apply the later outcome' }).click();
    await phone.shows('£49,928.00');
  });

  test('are checked against the modulus table that an agent publishes', async ({
    office,
    phone,
    world,
  }) => {
    await phone.signIn(await world.addCustomer());
    const upload = (label, text) =>
      office
        .getByLabel(label)
        .setInputFiles({ name: 'table.txt', mimeType: 'text/plain', buffer: Buffer.from(text) });
    await office.getByRole('button', { name: 'Payments', exact: true }).click();
    await office.getByLabel("Vocalink's version").fill('9.10');
    await upload('valacdos.txt', '990413 990413 MOD11 0 0 0 0 0 0 8 7 6 5 4 3 2 1\r\n');
    await upload('scsubtab.txt', '938173 938017\r\n');
    await office.getByRole('button', { name: 'Replace the table' }).click();
    await expect(office.getByText('Published 1 row.')).toBeVisible();

    await phone.tap('Pay');
    await phone.tap(/^New UK payee/);
    await phone.radio('Business').click();
    await enter(phone, { name: 'Wren Joinery', sortCode: '990413', accountNumber: '00000001' });
    await phone.shows(/^That sort code and account number don't go together/);
  });
});
