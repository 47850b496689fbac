import { readFileSync } from 'node:fs';
import { OTHER_BANKS } from '../../dev/otherBanks';
import { reply, say } from '../support/conversation';
import { pdfText } from '../support/pdfText';
import { expect, test } from './support/journey';
import { openCustomer } from './support/office';

async function submit(office, title, fields, button) {
  const form = office.getByRole('form', { name: title });
  for (const [label, value] of Object.entries(fields)) await form.getByLabel(label).fill(value);
  await form.getByRole('button', { name: button, exact: true }).click();
  return form;
}

test.describe('@agents', () => {
  test('a customer changes what they can, and an agent finds them and does the rest', async ({
    phone,
    page,
    office,
    world,
  }) => {
    test.slow();
    const customer = await world.addCustomer({ pence: 64_000 });
    await customer.call('addPayee', OTHER_BANKS.timber);
    await phone.signIn(customer);
    await phone.set('notifications', 'refused');
    const screenshot = await page.screenshot();
    await phone.tab('More');
    await phone.tap('Profile');

    await phone.tap(/^Trading address/);
    await phone.fill('Building and street', '4 Mill Lane');
    await phone.fill('Town or city', 'Brecon');
    await phone.tap('Continue');
    await phone.shows('Enter the postcode');
    await phone.check('change-address');
    await phone.fill('Postcode', 'ld37aa');
    await phone.tap('Continue');
    await phone.tap('Confirm with a code');
    await phone.enterCode(customer, 'Save the change');
    await phone.shows('4 Mill Lane, Brecon, LD3 7AA');
    await phone.tap(/^Yearly turnover/);
    await phone.fill('New yearly turnover', '£150,000');
    await phone.check('change-turnover');
    await phone.tap('Continue');
    await phone.tap('Confirm with a code');
    await phone.enterCode(customer, 'Save the change');
    await phone.shows('£150,000');
    await phone.check('profile-changed');

    await phone.tap(/^Name/);
    await phone.fill('New name', 'Nia Hughes');
    await phone.check('ask-for-change');
    await phone.tap('Send request');
    await phone.shows('Please change my name to Nia Hughes');
    const pdf = { name: 'Marriage certificate.pdf', mimeType: 'application/pdf' };
    await phone.tap('Attach a file');
    await phone.choose('Choose a PDF', { ...pdf, buffer: Buffer.alloc(0) });
    await phone.shows('That file is empty. Choose another.');
    await phone.check('attach');
    const { base64 } = await customer.call('getConversation', {});
    await phone.choose('Choose a PDF', { ...pdf, buffer: Buffer.from(base64, 'base64') });
    await phone.button('Remove the PDF').waitFor();
    await page.reload();
    await phone.tab('Help');
    await phone.tap('Message us');
    await phone.tap('Send');
    await phone.tap(/^Marriage certificate.pdf/);
    await expect(page.getByTitle(pdf.name)).toBeVisible();
    await phone.check('document');
    await phone.tap('Back');
    await phone.tap('Attach a file');
    await phone.choose('Choose a photo or screenshot', {
      name: 'Home.png',
      mimeType: 'image/png',
      buffer: screenshot,
    });
    await phone.button('Remove the photo').waitFor();
    await phone.check('messages-attached');
    await phone.tap('Send');
    await phone.button('Your photo. Enlarge').waitFor();

    await openCustomer(office, 'pritchard', 'Change their details', 'Payees', 'money and fees');
    await expect(office.getByRole('region', { name: 'Who they are' })).toContainText(
      /14 May 1987.*4 Mill Lane.*£150,000/,
    );
    await expect(office.getByRole('link', { name: pdf.name })).toBeVisible();
    await expect(office.getByAltText("The customer's photo")).toBeVisible();
    const note = 'Certificate checked against the register.';
    const notes = await submit(office, 'Private notes', { 'A note': note }, 'Save note');
    await expect(notes.locator('p', { hasText: note })).toBeVisible();

    await submit(
      office,
      'Amend their details',
      { 'Full name': 'Nia Hughes', Reason: 'Married' },
      'Amend',
    );
    await phone.shows(/Your name is now Nia Hughes/);
    await office.getByRole('radio', { name: /^Fenland Timber/ }).check();
    await submit(office, 'UK payees', { Reason: 'Asked by phone' }, 'Remove the payee');
    await phone.shows(/^We've removed Fenland Timber/);
    await expect(office.getByText(/^\+£640.00 Marsh Lane Café/)).toBeVisible();
    const credit = { Amount: '25', 'What it is for': 'The wait', Reason: 'We were slow' };
    await submit(office, 'Goodwill or redress', credit, 'Pay the customer');
    await phone.shows(/^We've paid £25.00 into your current account/);
    await expect(office.getByText(/current, active: £665.00/)).toBeVisible();
    await office.getByRole('button', { name: 'Resolve' }).click();
    await phone.shows(/^We've marked this as resolved/);
    await phone.check('messages-resolved');

    await phone.tap('Share this conversation');
    const sharing = page.waitForEvent('download');
    await phone.tap('Share');
    const text = pdfText(readFileSync(await (await sharing).path()));
    expect(text).toMatch(/Please change my name[^]*Marriage certificate.pdf[^]*£25.00[^]*resolved/);
    expect(text).not.toMatch(/register|We were slow/);
    await phone.check('conversation');
  });

  test('a long reply is shown from its start, however it is reached', async ({ phone, world }) => {
    const customer = await world.addCustomer();
    const longReply = name =>
      reply(world.agent, customer, `${name}\n${'More to say.\n'.repeat(80)}`);
    async function expectStartOf(name) {
      const list = await phone.page.getByRole('log').boundingBox();
      const belowTop = async () =>
        (await phone.text(new RegExp(`^${name}`)).boundingBox()).y - list.y;
      await expect.poll(belowTop).toBeGreaterThanOrEqual(0);
      expect(await belowTop()).toBeLessThan(list.height / 2);
    }

    await say(customer, 'Why?');
    await longReply('First');
    await phone.signIn(customer);
    await phone.tab('Help');
    await phone.tap('Read 1 new message');
    await expectStartOf('First');
    await phone.tap(/^Go to the latest message/);
    await longReply('Second');
    await expectStartOf('Second');
    await customer.call('markSupportRead', { seqs: [2, 3] });
    await phone.tap('Back');
    await phone.tap('Message us');
    await expectStartOf('Second');
  });
});
