import { readFile } from 'node:fs/promises';
import { pdfText } from '../support/pdfText';
import { postEntry } from '../support/postEntry';
import { expect, test } from './support/journey';

test.use({ start: '2026-04-01T10:00Z' });

test('a customer totals a tax year, sees a waived month, and gets a PDF @fees-paid', async ({
  phone,
  page,
  world,
}) => {
  const customer = await world.addCustomer({ opened: '2025-03-01T09:00Z', pence: 100_000 });
  const { accountId } = customer;
  const reason = 'Agreed by phone';
  const charge = more => postEntry(world.bank, customer, { leg: 'charge', ...more });
  await world.runJobs();
  await world.moveClock('2026-05-01T09:00Z');
  await charge({ amountPence: 800, counterparty: 'International payment fee' });
  const cheque = await charge({ cause: 'cheque', amountPence: 50, counterparty: 'Cheque charge' });
  await world.agent.call('waiveFees', { accountId, count: 1, reason, explanation: 'Our mistake' });
  await world.moveClock('2026-07-01T09:00Z');
  await world.agent.call('refundFee', { transactionId: cheque.id, reason });

  // Neither screen has been opened before the network goes.
  await phone.signIn(customer);
  const cache = () => page.evaluate(() => localStorage['coppice.cache.customer'] ?? '');
  await expect
    .poll(
      async () =>
        (await cache()).match(/"queryKey":\["(getFeesPaid|listCharges|listNotices)/g) ?? [],
      { timeout: 20_000 },
    )
    .toHaveLength(5);
  await phone.setOffline(true);
  await phone.tap(/^Notices/);
  await phone.shows("We've waived a monthly fee");
  await phone.tap('Back');
  await phone.tap(/^£6.50 monthly fee/);
  await phone.tap(/^What you have paid/);
  const total = page.getByTestId('fees-paid');
  await expect(total).toHaveText('£21.00');
  await phone.setOffline(false);
  await phone.shows('6 Apr 2026 to today', '2 monthly fees', '1 payment abroad', '1 refund');
  await phone.shows('We waived this fee: Our mistake');
  await phone.check('fees-paid');

  await phone.radio('2025–26').click();
  await expect(total).toHaveText('£6.50');
  await phone.radio('Dates').click();
  await phone.tap('Clear To');
  await phone.check('fees-paid-dates');
  await phone.tap('Apply');
  await expect(total).toHaveText('£27.50');

  await phone.tap(/^Statement of fees/);
  const shared = page.waitForEvent(
    'download',
    file => file.suggestedFilename() === 'Coppice-fees-2025-04-06-to-2026-07-01.pdf',
  );
  await phone.tap('Share');
  expect(pdfText(await readFile(await (await shared).path()))).toMatch(/Total +£27.50/);
  await phone.check('fee-statement');
});
