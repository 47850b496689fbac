import { PASSWORD } from '../../dev/logins';
import { postSample } from '../../dev/seed/postings';
import { SAMPLE_RATES } from '../../dev/seed/products';
import { accounts } from '../../functions/src/accounts/records';
import { readMany } from '../../functions/src/core/documents';
import { approve } from '../support/applicants';
import { applying, submitted } from './support/applying';
import { callUrl, expect, test } from './support/journey';

test('Acceptance 11: savings need no current account, or its eligibility @products', async ({
  phone,
  world,
}) => {
  test.slow();
  const form = applying(phone, 3);
  await form.open();
  await form.eligibility('7,000,000');
  await phone.tap('Continue');
  await phone.tap('See savings and loan');
  await phone.shows('3.25% gross, variable', 'Bank Rate', '3.75%');
  await phone.check('products');

  await phone.tap('Apply for savings');
  await form.next(2);
  await form.personal();
  await form.next(3);
  await form.business();
  await form.next(4);
  await form.identity();
  await form.next(5);
  await expect(phone.text(/current account|(?<!no )monthly fee/i)).toBeHidden();
  await phone.check('savings-review');
  await form.submit();

  await approve(world.agent, (await submitted(world))[0]);
  await phone.tap('Create sign-in');
  await phone.fill('Password', PASSWORD);
  await phone.tap('Save sign-in');
  await phone.tap('Not now');
  const [savings, ...others] = await readMany(accounts(world.bank));
  expect([savings.kind, others]).toEqual(['savings', []]);
  await postSample(world.bank, savings.id, 500_000);
  await phone.shows('£5,000.00');
  await phone.check('home-savings-only');

  await phone.tap('Withdraw');
  await phone.radio('Business').click();
  await phone.fill('Payee name', 'Brasswick Fixings Ltd');
  await phone.fill('Sort code', '20-29-59');
  await phone.fill('Account number', '63748472');
  await phone.check('savings-nominate');
  await phone.tap('Check the name');
  await phone.shows('Daily limit left', '£25,000.00');
  await phone.fill('Amount', '200');
  await phone.tap('Review payment');
  await phone.tap('Confirm with a code');
  await phone.enterCode(form.person, /^Pay £/);
  await phone.tap('Done');
  await phone.shows('£4,800.00');
  await phone.tap('Withdraw');
  await phone.shows('How much?', 'Brasswick Fixings Ltd');

  await phone.tap('Back');
  await phone.tab('More');
  await phone.tap('Savings and loan');
  await phone.tap('Apply for a current account');
  await phone.shows('Step 1 of 3', 'Switching in');
});

test('a move whose answer is lost is made once, and earns interest @products', async ({
  phone,
  page,
  world,
}) => {
  await phone.signIn(await world.addCustomer({ pence: 4_000_000 }));
  await phone.tab('More');
  await phone.tap('Savings and loan');
  await phone.tap('Apply for savings');
  await applying(phone).acceptTerms();
  await phone.tap('Submit');
  await phone.shows('Your application is approved');
  await phone.tap('Back');
  await phone.tap('See your savings');
  await phone.shows('Nothing saved yet');

  await phone.tap('Move money');
  await phone.radio(/^Into savings/).click();
  await phone.fill('Amount', '£36,500');
  await phone.check('savings-move');
  await page.route(callUrl('moveSavings'), route => route.abort(), { times: 1 });
  await phone.tap('Move it');
  await phone.shows("Your savings move wasn't sent");
  await phone.check('savings-move-not-sent');
  await page.route(callUrl('moveSavings'), route => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await phone.tap('Move it');
  await expect(phone.button('Move money')).toBeVisible();

  await world.moveClock('2026-02-01T09:00Z');
  await phone.shows('Interest', '+£55.25', '£36,555.25');
  await phone.check('savings');
});

test('a loan shows its cost before consent, then the decision @products', async ({
  phone,
  office,
  world,
}) => {
  const form = applying(phone, null);
  await phone.signIn(await world.addCustomer());
  await phone.tab('More');
  await phone.tap('Savings and loan');
  await phone.tap('Apply for a loan');
  await phone.fill('Amount', '999');
  await phone.radio('36 months').click();
  await phone.tap('Next');
  await phone.shows('Enter an amount from £1,000 to £50,000');
  await phone.fill('Amount', '10,000');
  await phone.shows('9.90%, fixed', '£320.22', '£11,527.92');
  await phone.check('loan-terms');
  await form.next(2);
  await form.consent();
  await form.next(3);
  await phone.tap(/^Account terms/);
  await phone.shows(/^This is a sample/, 'What it costs');
  await phone.check('terms-text');
  await phone.tap('Back');
  await form.acceptTerms();

  await world.agent.call('publishProductRates', { ...SAMPLE_RATES, loanAprBps: 1090 });
  await world.agent.call('publishTerms', { kind: 'privacyNotice', text: 'A new sample.' });
  await phone.tap('Submit');
  await phone.shows('The APR has changed from 9.90%', '10.90%, fixed', '£324.51', /^Version 2/);
  await phone.shows(/^Our APR is now 10.90%/);
  await phone.check('loan-changed');
  await form.submit();

  await approve(world.agent, (await submitted(world))[0]);
  await phone.shows('Your application is approved');
  await phone.tap('Back');
  await phone.tap('See your loan');
  await office.getByRole('button', { name: 'Products' }).click();
  await office.getByRole('button', { name: 'Mark as active' }).click();
  await phone.shows('Active', '£324.51');
  await phone.check('loan');

  await phone.tap('Back');
  await phone.tap('Terms and privacy');
  await phone.shows('When you applied', /^Version 2 · accepted/);
  await phone.check('terms');
});
