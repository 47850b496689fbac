import { PASSWORD } from '../../dev/logins';
import { addApplicant } from '../../dev/seed/applications';
import { accounts } from '../../functions/src/accounts/records';
import { applying, submitted } from './support/applying';
import { callUrl, expect, test } from './support/journey';

async function signOut(phone) {
  await phone.tab('More');
  await phone.tap('Sign out');
  await phone.tap(/^(Yes,|Delete and) sign out/);
  await phone.button('Sign in').waitFor();
}

/** Opens an application at the desk, and gives a way to press a button in one of its forms. */
async function openAtDesk(office, { businessName }) {
  await office.getByRole('button', { name: 'Applications' }).click();
  await office.getByRole('button', { name: businessName }).click();
  return async (title, name) => {
    await office.getByRole('form', { name: title }).getByRole('button', { name }).click();
  };
}

test('from Welcome to Home, through "more info needed" @joining', async ({ phone, office }) => {
  test.slow();
  const form = applying(phone);
  await form.open();
  await phone.tap('Where you live');
  await phone.fill('Search', ' LAND');
  await expect(phone.page.getByRole('dialog').getByRole('radio')).toHaveCount(3);
  await phone.check('apply-dropdown');
  await phone.page.getByLabel('Close').click();
  await expect(phone.field('Search')).toBeHidden();
  await form.eligibility();
  await phone.check('apply-eligibility');
  await phone.tap('Continue');

  await form.personal();
  await phone.fill('Date of birth', '16/01/2008');
  await phone.tap('Next');
  await phone.shows('You need to be 18 or over to apply');
  await phone.check('apply-step-1');
  await form.personal();
  await phone.tap('Next');
  await phone.fillCode(form.person);
  await phone.check('apply-code');
  await phone.tap('Confirm');
  await form.business();
  await phone.check('apply-step-2');
  await form.next(3);
  await form.identity();
  await form.next(4);
  await phone.shows(/No fee-free year.*£6\.50 a month.*£78 over the year/);
  await phone.radio(/^No/).click();
  await phone.check('apply-step-4');
  await form.next(5);
  await phone.tap('Next');
  await phone.shows(/can't take your application without this/);
  await phone.check('apply-step-5');
  await form.consent();
  await form.next(6);
  await phone.shows(
    /^No monthly fee for 12 months, then £6\.50/,
    '00012345',
    '£6,500,000',
    '1 Sample Yard, Ludlow, SY8 1AA',
  );
  await phone.check('apply-step-6');
  await phone.tap('Change eligibility answers');
  await phone.fill('Yearly turnover', '48000');
  await phone.tap('Continue');
  await phone.tap('Change business details');
  await phone.fill('Town or city', 'Clun');
  await form.next(6);
  await phone.shows('£48,000', '1 Sample Yard, Clun, SY8 1AA');
  await form.submit();
  await phone.check('application-submitted');

  const press = await openAtDesk(office, form.person);
  await expect(office.getByRole('img', { name: 'Selfie' })).toBeVisible();
  await press('Review', 'Start review');
  await phone.shows('In review');
  await office.getByLabel('Question').fill('Can you show us a recent invoice?');
  await press('Ask for more', 'Ask');
  await phone.shows('More info needed', 'Can you show us a recent invoice?');
  await expect.poll(() => phone.system.join()).toContain('We need a little more from you');
  await phone.fill('Your answer', 'Here is last week’s <invoice>.');
  await form.photograph('document photo');
  await phone.shows('Uploaded');
  await phone.check('application-info-needed');
  await phone.tap('Send answer');
  await phone.shows('In review');
  await expect(office.getByText('Here is last week’s <invoice>.')).toBeVisible();
  for (const check of ['Identity check', 'Credit check', 'Registry check']) {
    await press(check, 'Passed');
    await expect(office.getByText(`${check}: passed`)).toBeVisible();
  }
  await press('Decide', 'Approve');
  await phone.shows('Approved', 'Create sign-in');
  await phone.check('application-approved');

  await phone.tap('Back');
  await phone.tap('Pay');
  await phone.shows('Create your sign-in first');
  await phone.check('pay-before-sign-in');
  await phone.tap('Create sign-in');
  await expect(phone.field('E-mail address')).toHaveValue(form.person.email);
  await phone.fill('Password', PASSWORD);
  await phone.check('create-sign-in');
  await phone.tap('Save sign-in');
  await phone.tap('Not now');
  await phone.shows('Fee-free until 15 Jan 2027');
  await signOut(phone);
  await phone.signIn(form.person);
  await phone.shows('Harbour Joinery Ltd', 'No transactions yet');
});

test('an applicant with no session gets back, sees a decline and applies again @joining', async ({
  phone,
  world,
  office,
}) => {
  const form = applying(phone, null);
  await addApplicant(world.bank, form.person);
  await world.addCustomer();
  await phone.page.goto('/');
  await phone.tap('Sign in');
  await phone.fill('E-mail address', form.person.email);
  await phone.fill('Password', PASSWORD);
  await phone.tap('Sign in');
  await phone.shows(/If you're still applying/);
  await phone.check('sign-in-as-applicant');
  await phone.tap(/^No password yet/);
  await form.details();
  await phone.check('find-application');
  await phone.tap('Text me a code');
  await phone.fillCode(form.person);
  await phone.check('find-application-code');
  await phone.tap('Confirm');
  await phone.shows('Submitted');
  await phone.check('home-applicant');
  await phone.tap(/Your current account application/);

  const press = await openAtDesk(office, form.person);
  await expect(office.getByRole('region', { name: 'Near matches' })).toContainText(
    'Same company number',
  );
  await office.getByLabel('Reason for declining').fill('The company has a second director.');
  await press('Decide', 'Decline');
  await phone.shows('Declined', 'The company has a second director.');
  await expect(phone.button('Create sign-in')).toBeHidden();
  await phone.check('application-declined');
  await phone.tap('Message us');
  await expect(phone.page.getByRole('textbox')).toBeVisible();

  await phone.page.reload();
  await phone.tap('Apply');
  await expect(phone.field('Yearly turnover')).toHaveValue('48,000');
  await phone.tap('Continue');
  await expect(phone.field('Date of birth')).toHaveValue('03/02/1990');
  await form.next(2);
  await expect(phone.field('Town or city')).toHaveValue('Brecon');
  await form.next(3);
});

test('a refused camera is explained, and a failed upload outlasts a restart @joining', async ({
  phone,
}) => {
  const form = applying(phone);
  await form.reachIdentity();
  await phone.set('camera', 'refused');
  await phone.tap('Take ID photo');
  await phone.shows("Coppice can't use your camera");
  await phone.check('apply-camera-refused');
  await phone.tap('Open phone settings');
  await expect.poll(() => phone.system.join()).toMatch(/settings/i);
  await phone.tap('Close');

  await phone.set('camera', 'sharp');
  await phone.set('uploads', 'fail');
  await form.photograph('ID photo');
  await phone.shows("The photo didn't upload. It's still on your phone.");
  await phone.tap('Next');
  await phone.shows('This photo needs to upload first', 'Take a selfie');
  await phone.check('apply-step-3');

  await phone.set('uploads', 'work');
  await phone.page.reload();
  await phone.shows('Finish your current account application');
  await phone.check('home-unfinished');
  await phone.tap('Continue your application');
  await phone.tap('Retry upload');
  await phone.shows('Step 3 of 6', 'Uploaded');
});

test('offline nothing is submitted, and a lost answer makes one application @joining', async ({
  phone,
  world,
}) => {
  const form = applying(phone);
  await phone.page.goto('/');
  await phone.shows(/Then £6\.50/);
  await phone.setOffline(true);
  await phone.shows("You're offline");
  await expect(phone.button('Apply')).toBeDisabled();
  await phone.check('apply-offline');
  await phone.setOffline(false);

  await form.reachReview();
  await phone.setOffline(true);
  await phone.shows('Your answers are saved. Connect to carry on.');
  await expect(phone.button('Submit')).toBeDisabled();
  await phone.setOffline(false);

  await phone.page.route(callUrl('submitApplication'), async route => {
    await route.fetch();
    await route.abort();
  });
  await form.submit();
  expect(await submitted(world)).toHaveLength(1);
  await phone.tap('Back');
  await phone.shows('Your current account application');
  await expect(phone.button('Continue your application')).toBeHidden();
});

test('Back leads through the steps to Home, and signing out wipes the draft @joining', async ({
  phone,
}) => {
  const form = applying(phone);
  await form.start();
  await phone.page.reload();
  await phone.tap('Continue your application');
  await form.next(2);
  await phone.tap('Back');
  await phone.shows(/Your mobile number is confirmed/);
  await expect(phone.field('Full name')).toHaveValue(form.person.fullName);
  await phone.tap('Back');
  await expect(phone.radio('Limited company')).toBeChecked();
  await phone.tap('Back');
  await phone.shows('Finish your current account application');
  await signOut(phone);
  await expect(phone.button('Apply')).toBeVisible();
  await expect
    .poll(() => phone.page.evaluate(() => localStorage['coppice.state']))
    .not.toContain(form.person.fullName);
});

test('a draft can be deleted, and a customer who applies is sent to sign in without it @joining', async ({
  phone,
  world,
}) => {
  const form = applying(phone);
  await form.start();
  await phone.tap('Delete answers');
  await phone.tap('Yes, delete them');
  await expect(phone.button('Apply')).toBeVisible();

  const customer = await world.addCustomer(form.person);
  await form.start();
  await phone.tap('Next');
  await phone.enterCode(customer);
  await phone.shows("You're already with us");
  await phone.check('apply-already-a-customer');
  await phone.tap('Sign in');
  await phone.shows('Welcome back');
  await phone.tap('Back');
  await phone.signIn(customer);
  await phone.shows('No transactions yet');
  await expect(phone.button('Continue your application')).toBeHidden();
});

test('someone whose account has closed applies again, and is told of the fee @joining', async ({
  phone,
  world,
}) => {
  const form = applying(phone, null);
  const customer = await world.addCustomer();
  await accounts(world.bank).doc(customer.accountId).update({ status: 'closed', nextFeeOn: null });
  await phone.signIn(customer);
  await phone.shows('Open a new current account');
  await phone.check('home-apply-again');
  await phone.tap('Apply');
  await phone.tap('Continue');
  await form.next(2);
  await form.next(3);
  await form.identity();
  await form.next(4);
  await phone.shows(/fee-free period is only for new customers/);
  await phone.check('apply-no-free-period');
  await form.next(5);
  await form.consent();
  await form.next(6);
  await form.submit();
});
