import { report } from '../../dev/functions/pretendNetwork';
import { OTHER_BANKS, OWN_ACCOUNTS } from '../../dev/otherBanks';
import { sampleClearing, sampleDeposit } from '../../dev/seed/cheques';
import { MINUTE } from '../../domain/time/clock';
import { closingRequest } from '../support/closing';
import { callUrl, expect, test } from './support/journey';

const opened = '2025-03-01T09:00Z';

async function enterAccount(phone, { sortCode, accountNumber }) {
  await phone.radio('Harbour Joinery Ltd').click();
  await phone.fill('Sort code', sortCode);
  await phone.fill('Account number', accountNumber);
  await phone.tap('Check the name');
}

async function confirm(phone, customer) {
  await phone.tap('Close my account');
  await phone.tap('Confirm with a code');
  await phone.enterCode(customer, 'Confirm closing');
}

async function atDesk(office, title, button) {
  await office.getByRole('button', { name: 'Closing', exact: true }).click();
  const form = office.getByRole('form', { name: `${title}: Harbour Joinery Ltd` });
  await form.getByLabel('Reason').fill('Checked by phone');
  await form.getByRole('button', { name: button }).click();
}

test('a customer leaves before their first fee, through a rejected pay-out @closing', async ({
  phone,
  page,
  world,
}) => {
  const customer = await world.addCustomer({ opened, pence: 120_000 });
  const { accountId, call } = customer;
  const cheque = await call('depositCheque', sampleDeposit(customer, 5050));
  async function concludePayOut(type) {
    await world.runJobs();
    await phone.shows(/^Your money is on its way/);
    const { paymentId } = (await call('getClosing', { accountId })).account.closing;
    await report(world.bank, { type, paymentId, reason: 'Their bank is not taking payments.' });
    await world.runJobs();
  }

  await phone.signIn(customer);
  await phone.tap(/^Fee-free until/);
  await phone.shows('Close by 31 Mar 2026 and you pay no monthly fee');
  await phone.check('fees-way-out');
  await phone.tap(/^Close your account/);
  await phone.shows('Nothing to pay', '1 cheque is still clearing');
  await phone.tap('Review closing');
  await enterAccount(phone, OTHER_BANKS.timber);
  await phone.shows(/isn't in the name of Harbour Joinery Ltd/);
  await phone.check('closing-destination');
  await enterAccount(phone, OWN_ACCOUNTS.nia);
  await phone.shows('82-00-00 · 73688637 · name matches');
  await phone.check('close-account');
  await phone.tap('Review closing');
  await phone.shows('Charge for closing', '£1,250.00');
  await phone.check('closing-review');

  // The request arrives, and its answer is lost.
  await page.route(callUrl('requestClosing'), route => route.fetch().then(() => route.abort()));
  await confirm(phone, customer);
  await phone.shows("We'll close it once nothing is pending.");
  await page.unroute(callUrl('requestClosing'));

  await world.agent.call('clearCheque', sampleClearing(cheque.id));
  await concludePayOut('rejected');
  await phone.shows("We couldn't send your balance", 'Your £1,250.00 goes to');
  await phone.check('closing-rejected');
  await world.passSecurityTime(MINUTE);
  await phone.tap(/^Choose an account/);
  await enterAccount(phone, OWN_ACCOUNTS.nia);
  await confirm(phone, customer);
  await phone.shows("We'll finish in the next few minutes.");
  await concludePayOut('completed');
  await phone.shows('Your account is closed');

  await phone.tap('Back');
  await phone.tap('Back');
  await phone.shows('Recent');
  await expect(page.getByText(/^(Pay|Get paid)$|sort code/i).filter({ visible: true })).toHaveCount(
    0,
  );
  await phone.check('home-closed');
  await phone.tap(/^Statements/);
  await phone.shows('Closing statement');
  await phone.tap(/^What you paid/);
  await expect(page.getByTestId('fees-paid')).toHaveText('£0.50');
});

test('a change of mind says what it costs, and an abandoned account is written off @closing', async ({
  phone,
  office,
  world,
}) => {
  const customer = await world.addCustomer({ opened });
  await world.moveClock('2026-04-10T09:00Z');
  const readCode = async () => (await world.textsTo(customer.mobile))[0].slice(0, 6);
  await customer.call('requestClosing', await closingRequest(customer, readCode, null));
  await world.moveClock('2026-06-10T09:00Z');

  await phone.signIn(customer);
  await phone.shows('Your account is closing', /^Pay in £6.50 to get back to zero/);
  await phone.check('home-closing');
  await phone.tap('See closing');
  await phone.tap('Keep my account');
  await phone.shows(/^We'll take the £13.00 of monthly fees/);
  await phone.tap('Yes, keep it');
  const balance = phone.page.getByTestId('balance');
  await expect(balance).toHaveText('−£19.50');

  await atDesk(office, 'Abandoned', 'Write off');
  await expect(balance).toHaveText('£0.00');
  await phone.shows(/^We'll close this account on 8 Sep 2026.*Financial Ombudsman/, 'No more fees');
  await phone.check('home-notice-to-close');
});
