import { readFile } from 'node:fs/promises';
import { postSample } from '../../dev/seed/postings';
import { pdfText } from '../support/pdfText';
import { callUrl, expect, test } from './support/journey';

test('@insights a statement arrives when its month ends, opens, and is shared', async ({
  phone,
  page,
  world,
}) => {
  await phone.signIn(await world.addCustomer({ pence: 12_345 }));
  await phone.tab('More');
  await phone.tap('Statements');
  await phone.shows('No statements yet');
  await phone.check('statements-empty');
  await world.moveClock('2026-04-01T09:00Z');
  await phone.shows('March 2026', 'February 2026');
  await phone.check('statements');

  await page.route(callUrl('getStatement'), route => route.abort());
  await phone.tap('January 2026 Closing balance £123.45');
  await phone.shows("We couldn't load this statement");
  await page.unroute(callUrl('getStatement'));
  await phone.tap('Retry');
  await expect(page.getByTitle('Statement for January 2026')).toBeVisible();
  await phone.check('statement');
  const shared = page.waitForEvent(
    'download',
    file => file.suggestedFilename() === 'Coppice-current-account-2026-01.pdf',
  );
  await phone.tap('Share');
  expect(pdfText(await readFile(await (await shared).path()))).toMatch(
    /15 Jan +Marsh Lane Café +£123.45/,
  );

  const kept = () => page.evaluate(() => JSON.stringify(localStorage));
  await expect.poll(kept).toContain('listStatements');
  expect(await kept()).not.toContain('getStatement');
  await phone.setOffline(true);
  await phone.tap('Back');
  await phone.tap(/^March 2026/);
  await phone.shows('Connect to see this statement.');
});

test('@export a tax year is three taps from More, as CSV or OFX', async ({
  phone,
  page,
  world,
}) => {
  const customer = await world.addCustomer({ opened: '2025-03-20T10:00Z', pence: 12_345 });
  async function share(format) {
    const shared = page.waitForEvent('download');
    await phone.tap(`Share as ${format}`);
    const file = await shared;
    return [file.suggestedFilename(), await readFile(await file.path(), 'utf8')];
  }

  await phone.signIn(customer);
  await phone.tab('More');
  await phone.tap('Export');
  await phone.radio('2024–25').click();
  expect(await share('CSV')).toEqual([
    'Coppice-current-account-2025-03-20-to-2025-04-05.csv',
    expect.stringContaining('20/03/2025,123.45,Marsh Lane Café,,Sales,,123.45,'),
  ]);
  await phone.shows('6 Apr 2024 to 5 Apr 2025', 'The file has 1 transaction.');
  await phone.check('export');

  await phone.radio('Tax year 2025–26').click();
  await phone.tap('Share as OFX');
  await phone.shows('There are no transactions between those dates.');
  await postSample(world.bank, customer.accountId, -500, 'Fenland Timber');
  await phone.radio('Dates').click();
  await phone.tap('Clear From');
  await phone.tap('Apply');
  const [, ofx] = await share('OFX');
  expect(ofx.match(/(?<=<TRNAMT>)[^<]+/g)).toEqual(['123.45', '-5.00']);

  await phone.setOffline(true);
  await phone.shows('Connect to export.');
  await expect(phone.button('Share as CSV')).toBeDisabled();
});
