import { approve } from '../support/applicants';
import { applying, submitted } from './support/applying';
import { expect, test } from './support/journey';

test.use({ start: '2025-03-01T10:00Z' });

async function openAccount(phone, world, answers) {
  const form = applying(phone);
  await form.reachReview(answers);
  await form.submit();
  await approve(world.agent, (await submitted(world))[0]);
  await phone.tap('Create sign-in');
  await phone.fill('Password', 'three random words');
  await phone.tap('Save sign-in');
  await phone.tap('Not now');
}

test('Acceptance 1: someone in Scotland is told of other options @joining', async ({ phone }) => {
  const form = applying(phone);
  await form.open();
  await form.choose('Where you live', 'Scotland');
  await phone.tap('Continue');
  await phone.shows('You need to live in England or Wales.', 'Other options');
  await phone.check('apply-not-eligible');
});

test('Acceptance 2: a turnover of £6,500,001 is too high @joining', async ({ phone }) => {
  const form = applying(phone);
  await form.open();
  await form.eligibility('6,500,001');
  await phone.tap('Continue');
  await expect(phone.page.getByRole('alert')).toHaveText([
    /turnover needs to be £6,500,000 or less/,
  ]);
});

test('Acceptance 3: a new customer is fee-free for a year @joining', async ({ phone, world }) => {
  await openAccount(phone, world);
  await phone.shows('Fee-free until 1 Mar 2026', 'First £6.50 fee on 1 Apr 2026');
});

test('Acceptance 4: a switch-in has the monthly fee and no fee-free date @joining', async ({
  phone,
  world,
}) => {
  await openAccount(phone, world, { internalSwitch: true });
  await phone.shows('£6.50 monthly fee');
  await expect(phone.text(/Fee-free until/)).toBeHidden();
});

test('Acceptance 12: a new account has no transactions yet @joining', async ({ phone, world }) => {
  await openAccount(phone, world);
  await phone.shows('No transactions yet');
  await expect(phone.button('Create sign-in')).toBeHidden();
  await phone.check('home-empty');
});
