import { MINUTE } from '../../domain/time/clock';
import { reply, say } from '../support/conversation';
import { launchOptions } from './support/browser';
import { callUrl, expect, test } from './support/journey';

// These keep CORS on, as it is in the browser that opens `npm run dev`.
test.use({ launchOptions: launchOptions() });

const BOX = 'Write a message';

async function openThread(phone) {
  await phone.tab('Help');
  await phone.tap(/^(Message us|Read \d+ new)/);
}

async function send(phone, body) {
  await phone.fill(BOX, body);
  await phone.tap('Send');
}

async function openCase(office) {
  await office.getByRole('button', { name: 'Support', exact: true }).click();
  await office.getByRole('button', { name: 'Nia Pritchard' }).click();
}

const threadOf = customer => customer.call('getSupportThread', {});
const bodiesOf = async customer => (await threadOf(customer)).messages.map(({ body }) => body);
const unreadOf = async customer => (await threadOf(customer)).unreadSeqs;

test.describe('@support', () => {
  test('a customer asks about a payment, and an agent answers', async ({
    phone,
    office,
    world,
  }) => {
    const question = '<b>Tŷ Gwyn</b> & **siôp** 👩🏽‍🔧\nهل وصل المبلغ؟';
    const customer = await world.addCustomer({ pence: 64_000 });
    await phone.signIn(customer);
    await phone.tap(/^Marsh Lane Café/);
    await phone.tap('Ask about this');
    await phone.shows('How can we help?', 'Open until 8pm', /^About Marsh Lane Café/);
    await phone.tap('Send');
    await phone.shows('Write a message first');
    await phone.check('messages-empty');
    await send(phone, question);
    await phone.shows(/· Sent$/);
    expect(await phone.text(/Tŷ Gwyn/).textContent()).toBe(question);

    await openCase(office);
    await expect(office.getByText(/current, active: £640.00/)).toBeVisible();
    expect(await office.locator('p', { hasText: 'Tŷ Gwyn' }).textContent()).toBe(question);
    await office.locator('summary', { hasText: 'Marsh Lane' }).click();
    await expect(office.getByText('Amount: +£640.00')).toBeVisible();
    await phone.shows(/· Read$/);
    await office.getByLabel('Your reply').fill('Yes, it arrived this morning.');
    await office.getByRole('button', { name: 'Send reply' }).click();
    await phone.shows('1 new message', 'Yes, it arrived this morning.', /^Sam at Coppice · 10/);
    await expect.poll(() => unreadOf(customer)).toEqual([]);
    await phone.check('messages');
    await office.getByRole('button', { name: 'Resolve' }).click();
    await office.getByLabel('Show').selectOption('Not yet resolved');
    await expect(office.getByText('Nobody is in this queue.')).toBeVisible();
    expect(phone.system).toEqual([]);

    await phone.tap(/^Marsh Lane Café/);
    await phone.shows('Balance after');
    await reply(world.agent, customer, 'Is there anything else?');
    await phone.tap('Help, 1 unread');
    await phone.shows('Sam replied', 'Is there anything else?');
    await phone.check('help');
    await reply(world.agent, customer, "We're here until 8pm.");
    await phone.tap(/^Support replied.*2 new messages/);
    await phone.shows('2 new messages');
    await phone.text("We're here until 8pm.").scrollIntoViewIfNeeded();
    await expect.poll(() => unreadOf(customer)).not.toContain(5);
  });

  test('offline, the thread reads and messages wait, through a restart', async ({
    phone,
    page,
    world,
  }) => {
    const customer = await world.addCustomer();
    await say(customer, 'Hello');
    await phone.signIn(customer);
    await openThread(phone);
    await phone.shows('Hello');
    await phone.setOffline(true);
    for (const body of ['ok', 'ok', 'Third']) await send(phone, body);
    await phone.fill(BOX, 'Half a thought');
    await phone.shows('Hello', 'Third', 'Waiting for a connection');
    await phone.check('messages-offline');

    await phone.tap('Back');
    await phone.tab('Home');
    await phone.shows('3 messages waiting to be sent');
    await phone.check('home-unsent');
    await phone.tab('More');
    await phone.tap('Sign out');
    await phone.shows(/3 messages waiting to be sent\s• A draft message/);
    await phone.check('sign-out-unsent');
    await phone.tap('Stay signed in');

    const sending = callUrl('sendSupportMessage');
    await page.route(sending, route => route.abort());
    await phone.setOffline(false);
    await page.reload();
    await openThread(phone);
    await expect(phone.field(BOX)).toHaveValue('Half a thought');
    await phone.shows(/^Not sent. We couldn't reach Coppice/, 'Waiting for the message above');
    await phone.check('messages-failed');
    await phone.tap('Delete');
    await phone.check('delete-message');
    await phone.tap('Keep it');
    await page.unroute(sending);
    await phone.tap('Retry');
    await expect.poll(() => bodiesOf(customer)).toEqual(['Hello', 'ok', 'ok', 'Third']);
    await expect(page.getByTestId('message')).toHaveText(Array(4).fill(/· Sent$/));
  });

  test('a photo goes, after a refused camera and a failed upload', async ({
    phone,
    office,
    world,
  }) => {
    await phone.signIn(await world.addCustomer());
    await openThread(phone);
    await phone.set('camera', 'refused');
    await phone.tap('Attach a file');
    await phone.tap('Take a photo');
    await phone.shows("Coppice can't use your camera");
    await phone.check('camera-refused');
    await phone.tap('Open phone settings');
    await phone.tap(/^Phone settings/);
    await phone.tap('Back');

    await phone.set('camera', 'sharp');
    await phone.set('uploads', 'fail');
    await phone.tap('Attach a file');
    await phone.tap('Take a photo');
    await phone.tap('Take photo');
    await phone.tap('Retake');
    await phone.check('camera');
    await phone.tap('Take photo');
    await phone.check('camera-taken');
    await phone.tap('Use photo');
    await phone.tap('Send');
    await phone.shows(/^Not sent. The photo didn't upload/);
    await phone.set('uploads', 'work');
    await phone.tap('Retry');
    await phone.button('Your photo. Enlarge').waitFor();
    await phone.check('messages-photo');
    await phone.tap('Your photo. Enlarge');
    await phone.check('photo');

    await openCase(office);
    await expect(office.getByAltText("The customer's photo")).toBeVisible();
  });

  test('a long thread opens at what is new, and only what is seen becomes read', async ({
    phone,
    page,
    world,
  }) => {
    const customer = await world.addCustomer();
    for (let n = 1; n <= 30; n += 1) await say(customer, `Question ${n}`);
    for (let n = 31; n <= 50; n += 1) await reply(world.agent, customer, `Reply ${n}`);
    const answerThread = await phone.holdCalls('getSupportThread');
    const answerDesk = await phone.holdCalls('getSupportDesk');
    await phone.signIn(customer);
    await openThread(phone);
    await phone.shows(/^(Loading your messages|This is taking longer)/);
    answerThread();
    await expect(phone.text('20 new messages')).toBeInViewport();
    answerDesk();
    await phone.shows(/^Open /);
    await expect(phone.text('20 new messages')).toBeInViewport();
    await expect.poll(() => unreadOf(customer)).not.toContain(31);
    expect(await unreadOf(customer)).toContain(41);

    await expect(async () => {
      await page.getByTestId('message').last().scrollIntoViewIfNeeded();
      await expect(phone.text('Question 1')).toBeVisible({ timeout: 300 });
    }).toPass({ intervals: [0] });
    await phone.tap(/^Go to the latest message, \d+ unread/);
    await expect(phone.text('Reply 50')).toBeInViewport();
    await expect.poll(() => unreadOf(customer)).not.toContain(50);
    expect(await unreadOf(customer)).toContain(41);
  });

  test('under the lock the draft is kept, and a reply stays unread and is texted', async ({
    phone,
    page,
    world,
  }) => {
    const customer = await world.addCustomer();
    await page.clock.install();
    await phone.signIn(customer);
    await openThread(phone);
    await phone.fill(BOX, 'About that invoice');
    await page.clock.fastForward(5 * MINUTE);
    await phone.tap('Help and branches');
    await phone.tap(/^Fraud or a lost phone/);
    await phone.shows('0808 157 0999 · Open 24 hours');
    await phone.tap('Back');
    await reply(world.agent, customer, 'Your refund is on its way.');
    await phone.shows('Unlock to message us', '0306 999 0123');
    await expect(page.getByRole('tab')).toHaveCount(0);

    await world.moveClock('2026-01-15T10:20Z');
    expect((await world.textsTo(customer.mobile))[0]).toMatch(/^You have a new message/);
    await expect(phone.text(/refund is on its way/)).toBeHidden();
    await world.passSecurityTime(5 * MINUTE);
    await page.evaluate(() => document.querySelector('.banner')?.remove());
    await phone.tap('Unlock to message us');
    await phone.unlock(customer);
    await expect(phone.field(BOX)).toHaveValue('About that invoice');
    await phone.shows('Your refund is on its way.');
    await expect.poll(() => unreadOf(customer)).toEqual([]);
  });

  test('the header has the published hours and the measured reply time', async ({
    phone,
    office,
    world,
  }) => {
    const customer = await world.addCustomer();
    for (let n = 1; n <= 5; n += 1) {
      await say(customer, `Question ${n}`);
      await reply(world.agent, customer, `Reply ${n}`);
    }
    await world.runJobs();
    await office.getByRole('button', { name: 'Support', exact: true }).click();
    await office.getByLabel('thu closes').fill('17:30');
    await office.getByLabel('Reason').fill('Training');
    await office.getByRole('button', { name: 'Publish' }).click();
    await office.getByText('Done.').waitFor();
    await phone.signIn(customer);
    await openThread(phone);
    await phone.shows('Open until 5:30pm · recent replies took about 1 minute');
  });

  test('Help works with no sign-in', async ({ phone, page, world }) => {
    await page.goto('/');
    await phone.tap('Help and branches');
    await phone.shows('Open until 8pm', '0306 999 0123');
    await phone.check('help-signed-out');
    await phone.fill('Search answers', 'zzzz');
    await phone.shows("We couldn't find a good match");
    await phone.fill('Search answers', 'depost cheq');
    await phone.tap('How do I pay in a cheque?');
    await phone.shows(/up to £5,000 a cheque and £10,000 a day/);
    await phone.check('answer');
    await phone.tap('Back');
    await phone.tap(/^Fraud or a lost phone/);
    await phone.tap(/^Call our fraud line/);
    await phone.tap(/^Call\s0808 157 0999/);
    await phone.tap('Back');

    const customer = await world.addCustomer();
    await phone.tap('Sign in to message us');
    await phone.enterPassword(customer);
    await phone.enterCode(customer);
    await expect(phone.heading('Messages')).toBeVisible();
  });

  test.describe('just before Easter', () => {
    test.use({ start: '2026-03-27T21:00Z' });

    test('a complaint is acknowledged, followed and answered', async ({
      phone,
      page,
      office,
      world,
    }) => {
      await phone.signIn(await world.addCustomer());
      await phone.tab('Help');
      await phone.tap(/^Make a complaint/);
      await phone.tap('Send complaint');
      await phone.shows('Choose what it is about', 'Tell us what went wrong');
      await phone.radio('A fee or charge').click();
      await phone.fill('What went wrong?', 'I was charged for a cheque that you rejected.');
      await phone.check('make-complaint');
      await page.reload();
      await phone.tab('Help');
      await phone.tap(/^Make a complaint/);
      await phone.tap('Send complaint');
      await phone.shows(
        /reference is C\d{7}, and we must answer it by 21 Apr 2026/,
        /^Automatic message/,
        'Closed until Sat 9am',
      );
      await phone.check('messages-complaint');
      await phone.tap(/^Complaint C\d{7}/);
      await phone.shows('Received', 'Tue 21 Apr 2026');

      await openCase(office);
      await expect(office.getByText(/C\d{7} is due by 21 Apr 2026/)).toBeVisible();
      await office.getByRole('button', { name: 'Start looking into it' }).click();
      await phone.shows('Being looked into');
      await world.moveClock('2026-04-22T09:00Z');
      await phone.shows('Our answer is late');
      await office.getByLabel('Final response').fill("We're sorry, and we've refunded the 50p.");
      await office.getByRole('button', { name: 'Send final response' }).click();
      await phone.shows('Upheld', /Financial Ombudsman Service.*six months, by 22 Oct 2026/);
      await phone.check('complaint');

      await phone.tap('Back');
      await phone.tap('Back');
      await phone.tap('See all');
      await phone.shows(/C\d{7} · answered 22 Apr 2026/);
      await phone.check('cases');
    });
  });
});
