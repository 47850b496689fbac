import { paidEntry } from '../support/cases';
import { say } from '../support/conversation';
import { addPayer } from '../support/payments';
import { callUrl, expect, test } from './support/journey';

const STOPPED = 'Payments are stopped';
const FRAUD_LINE = '0808 157 0999 · Open 24 hours';

// A Saturday night, with the desk shut until Monday.
test.use({ start: '2027-01-09T22:52Z' });

const stopOf = async ({ agent }, { userId }) =>
  (await agent.call('getCustomerStops', { userId })).paymentStop;

test.describe('@stop-payments', () => {
  test('three taps from Home stop payments, a code lifts it, and the lock screen stops them too', async ({
    phone,
    world,
  }) => {
    const payer = await addPayer(world.bank);
    await phone.page.clock.install();
    await phone.signIn(payer);
    await phone.setOffline(true);
    await phone.tab('Help');
    await phone.tap(/^Fraud or a lost phone/);
    await phone.shows('Nothing has been stopped', /^0808 157 0999/);
    await phone.check('fraud-offline');
    await phone.setOffline(false);
    await phone.shows(FRAUD_LINE);
    await phone.check('fraud');
    await phone.tap('Stop payments now');
    await phone.shows(STOPPED);
    await expect(payer.review(100)).rejects.toThrow(STOPPED);

    await phone.tap('Back');
    await phone.tab('Home');
    await phone.shows(STOPPED);
    await phone.check('home-stopped');
    await phone.tap('Lift the stop');
    await phone.tap('Confirm with a code');
    await phone.enterCode(payer, 'Allow payments again');
    await expect(phone.text(STOPPED)).toBeHidden();
    expect(await stopOf(world, payer)).toBeNull();

    await phone.goIdle();
    await phone.tap('Stop payments');
    await phone.tap('Stop payments now');
    await phone.shows(STOPPED);
    await phone.check('stop-payments-locked');
    expect(await stopOf(world, payer)).toMatchObject({ cause: 'customer' });
  });

  test('a password alone stops payments for a lost phone', async ({ phone, page, world }) => {
    const customer = await world.addCustomer({ pence: 64_000 });
    await page.goto('/');
    await phone.tap('Help and branches');
    await phone.tap(/^Fraud or a lost phone/);
    await phone.tap('Sign in to stop payments');
    await phone.enterPassword(customer);
    await phone.tap("I've lost my phone");
    await phone.check('lost-phone');
    await phone.tap('Stop payments and sign out');
    await phone.shows(STOPPED, FRAUD_LINE);
    await phone.check('lost-phone-stopped');
    await expect(page.getByText(/Harbour|£640/)).toHaveCount(0);
    await expect(customer.call('getHome', {})).rejects.toThrow('reported lost');
    expect(await stopOf(world, customer)).toMatchObject({ cause: 'lostPhone' });
    await phone.tap('Done');
    await expect(phone.button('Help and branches')).toBeVisible();
  });
});

test.describe('@disputes', () => {
  test('with the desk shut, a payment that they did not make is reported and paid back', async ({
    phone,
    office,
    world,
  }) => {
    const payer = await addPayer(world.bank);
    await paidEntry(world.bank, payer, 85_000);
    await phone.signIn(payer);
    await phone.tap(/^Fenland Timber/);
    await phone.tap('Report a problem');
    await phone.tap('Send report');
    await phone.shows('Choose what happened');
    await phone.radio("I didn't make this payment").click();
    await phone.fill('Tell us more', 'I was asleep.');
    await phone.check('report-problem');
    await phone.button('Stop payments and report').dblclick();
    await phone.shows(/^D\d{7}$/, 'Mon 11 Jan 2027', STOPPED);
    await phone.check('case');
    await phone.tap('Ask us to lift it');
    await phone.shows(
      'Closed until Mon 8am',
      /we'll answer by the end of Mon 11 Jan 2027/,
      FRAUD_LINE,
    );
    await phone.check('messages-desk-shut');

    await world.moveClock('2027-01-11T08:05Z');
    const press = name => office.getByRole('button', { name, exact: true }).click();
    await press('Support');
    await expect(office.getByLabel('Queue').getByText('Fraud', { exact: true })).toBeVisible();
    await office.getByRole('button', { name: 'Nia Pritchard' }).click();
    await office
      .getByLabel('Why we decided so')
      .fill('It was confirmed on a phone that is not yours.');
    await press('Reimburse');
    await press(/^Approve as/);
    await phone.shows(/We've paid £850.00 back into your account/);
    await office.getByLabel('What you checked').fill('Rang them, and they have a new password');
    await press('Lift the stop');
    await phone.shows(/^We've lifted the stop/);

    await phone.tap('Back');
    await phone.shows('Answered', '+£850.00');
    await phone.check('case-paid-back');
    await phone.tap('Back');
    await phone.shows(/^D\d{7} · answered 11 Jan 2027/);
    await phone.tap('Back');
    await phone.shows('£50,000.00', 'Reimbursement from Coppice');
    await expect(phone.text(STOPPED)).toBeHidden();
    expect(phone.calls.filter(name => name === 'reportProblem')).toHaveLength(1);
  });

  test('a scam is reported from Help though its answer is lost, goes late, and is withdrawn', async ({
    phone,
    page,
    world,
  }) => {
    const payer = await addPayer(world.bank);
    await paidEntry(world.bank, payer, 85_000);
    await phone.signIn(payer);
    await phone.tab('Help');
    await phone.tap(/^Report a problem/);
    await phone.shows('Fenland Timber Ltd');
    await phone.check('choose-payment');
    await phone.tap(/^Fenland Timber/);
    await phone.radio('I was tricked into it').click();
    await phone.shows(/up to £85,000 if they claim within 13 months/);
    await page.route(callUrl('reportProblem'), async route => {
      await route.fetch();
      await route.abort();
    });
    await phone.tap('Send report');
    await phone.shows('Fri 15 Jan 2027');
    await expect(payer.review(100)).rejects.toThrow("it's blocked");
    await phone.tap('Back');
    await phone.tap('Back');
    await phone.shows(/^D\d{7} · we will answer by Fri 15 Jan/);
    await phone.check('help-with-case');

    await world.moveClock('2027-01-16T09:00Z');
    await phone.shows('Late');
    await phone.tap(/^Payment to Fenland Timber/);
    await phone.shows('Our answer is late');
    await phone.check('case-late');
    await phone.tap(/^Withdraw case/);
    await phone.tap('Withdraw');
    await phone.shows('Withdrawn');
  });

  test('an agent takes a scam and a complaint by phone, and works them', async ({
    phone,
    office,
    world,
  }) => {
    const payer = await addPayer(world.bank);
    await paidEntry(world.bank, payer, 9000);
    await say(payer, 'Please ring me');
    await phone.signIn(payer);
    await phone.tab('Help');
    const form = name => office.getByRole('form', { name });
    const press = (where, name) => where.getByRole('button', { name, exact: true }).click();
    await press(office, 'Support');
    await office.getByRole('button', { name: 'Nia Pritchard' }).click();
    await office.getByText('Open a case for them').click();
    await office.getByLabel('Payment or fee').selectOption({ index: 1 });
    await office.getByLabel('What happened').selectOption('tricked');
    await office.getByLabel('What they said').fill('The invoice was a fake.');
    await press(office, 'Open a case');
    await office.getByLabel('Their complaint').fill('Nobody warned me.');
    await press(office, 'Open a complaint');

    const [scam, complaint] = [form(/^Case D/), form(/^Complaint C/)];
    await scam.getByLabel(/^Why we need 35/).fill('Their bank has not answered.');
    await press(scam, 'Send holding reply');
    await phone.shows(/^D\d{7} · we will answer by Fri 26 Feb/);
    await complaint.getByLabel('It is about').selectOption('service');
    await press(complaint, 'Correct the topic');
    await phone.shows(/^C\d{7} · we will answer by Sat 6 Mar/);

    await phone.tap(/^Payment to Fenland Timber/);
    await scam.getByLabel('Why we decided so').fill('The timber was delivered.');
    await press(scam, 'Decide with no money back');
    await phone.shows('The timber was delivered.', 'If you disagree');
    await phone.check('case-refused');
    await office.getByLabel('Why they can be trusted').fill('A real supplier');
    await press(office, 'Unblock');
    await expect(form('Blocked payees')).toBeHidden();
    await payer.review(100);
  });
});
