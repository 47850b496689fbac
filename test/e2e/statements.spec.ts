import { readFile } from 'node:fs/promises';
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
  await phone.tap('January 2026');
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
  await phone.tap('March 2026');
  await phone.shows('Connect to see this statement.');
});
