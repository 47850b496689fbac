import { expect, test } from './support/journey';

test('@support a question leads to the finished job, or to a person', async ({ phone, world }) => {
  const customer = await world.addCustomer({ pence: 50_000, internalSwitch: true });
  await phone.signIn(customer);
  await phone.tab('Help');
  await phone.fill('Search answers', 'Why was I charged £6.50');
  await phone.shows('Best answers', 'Ask us');
  await phone.check('help-results');
  await phone.tap('When does my monthly fee start?');
  await phone.shows('Your next fee is £6.50, on 15 Feb 2026.');
  await phone.check('answer-own-facts');
  await phone.tap('Still need help?');
  await expect(phone.field('Write a message')).toHaveValue('Why was I charged £6.50');

  await phone.fill('Write a message', 'what do i give a client so they can pay me');
  await phone.shows('How do I get paid?');
  await phone.check('messages-suggestion');
  await phone.tap('How do I get paid?');
  await phone.tap('Share your details');
  await phone.shows(customer.accountNumber, /^GB\d\d COPP/);
  await phone.tap('Back');
  await phone.tap('Still need help?');

  await phone.fill('Write a message', 'someone took money from my account');
  await phone.shows(/^Fraud or a lost phone\? Stop/);
  await phone.check('messages-urgent');
  await phone.tap(/^Fraud or a lost phone\? Stop/);
  await phone.tap('Stop payments now');
  await expect.poll(async () => (await customer.call('getHome', {})).paymentStop).not.toBeNull();
});

test('@support signed out and offline, a question is answered, and kept for a person', async ({
  phone,
  page,
  world,
}) => {
  const customer = await world.addCustomer();
  await page.goto('/');
  await expect
    .poll(() => page.evaluate(() => localStorage['coppice.cache.public'] ?? ''))
    .toMatch(/^(?=.*getSupportDesk)(?=.*getPriceList)/);
  await phone.setOffline(true);
  await phone.tap('Help and branches');
  await phone.fill('Search answers', 'somebody nicked my mobile');
  await phone.tap('What if my phone is lost or stolen?');
  await phone.check('answer-offline');
  await phone.tap(/^Call our fraud line/);
  await expect.poll(() => phone.system.join()).toContain('0808 157 0999');
  await phone.tap(/^Call\s0808 157 0999/);
  await phone.tap('Back');

  await phone.fill('Search answers', 'how do I register for VAT');
  await phone.shows("We couldn't find a good match");
  await phone.check('help-no-answer');
  await phone.setOffline(false);
  await phone.tap('Ask us');
  await phone.enterPassword(customer);
  await phone.enterCode(customer);
  await expect(phone.field('Write a message')).toHaveValue('how do I register for VAT');
  await phone.tap('Send');
  await phone.shows(/Sent/);
});

test("@support after unlocking, an answer's button opens what suits the customer", async ({
  phone,
  page,
  world,
}) => {
  const customer = await world.addCustomer();
  await page.clock.install();
  await phone.signIn(customer);
  await phone.goIdle();
  await phone.tap('Help');
  await phone.fill('Search answers', 'withdraw savings');
  await phone.tap('How do I take money out of savings?');
  await phone.tap('Unlock to see your savings');
  await phone.unlock(customer);
  await phone.shows('Apply for savings');

  await phone.tap('Back');
  await phone.tab('Help');
  await phone.fill('Search answers', 'export to xero');
  await phone.tap('Where are my statements?');
  await phone.shows('Export your transactions');
  await phone.check('answer-two-jobs');
});
