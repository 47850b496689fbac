import countBy from 'lodash-es/countBy';
import { PASSWORD } from '../../dev/logins';
import { perkSeed } from '../../dev/seed/perks';
import { contract } from '../../domain/contract';
import { approve } from '../support/applicants';
import { addPayer } from '../support/payments';
import { applying, submitted } from './support/applying';
import { expect, test } from './support/journey';

const GAP_MS = 80;
const SLOWDOWN = 4;

/** Calls that the app makes by itself. */
const UNASKED = ['keepAlive', 'markNoticesRead', 'markSupportRead'];

/** Taps the same spot twice on a slow phone, whatever is there by the second tap. */
async function doubleTapper(phone) {
  const { page } = phone;
  const browser = await page.context().newCDPSession(page);
  const slowBy = rate => browser.send('Emulation.setCPUThrottlingRate', { rate });
  // A thumb doesn't wait for the page, so these events queue up behind its work.
  const tapAt = point =>
    ['mousePressed', 'mouseReleased'].map(type =>
      browser.send('Input.dispatchMouseEvent', { ...point, type, button: 'left', clickCount: 1 }),
    );

  return async (name, role = 'button') => {
    const button = page.getByRole(role, { name, exact: true }).first();
    await button.click({ trial: true });
    const { x, y, width, height } = await button.boundingBox();
    const point = { x: x + width / 2, y: y + height / 2 };
    await slowBy(SLOWDOWN);
    const first = tapAt(point);
    await new Promise(resolve => setTimeout(resolve, GAP_MS));
    await Promise.all([...first, ...tapAt(point)]);
    await slowBy(1);
  };
}

const writesBy = ({ calls }) =>
  countBy(calls.filter(name => !contract[name].watches && !UNASKED.includes(name)));

const onceEach = (...names) => Object.fromEntries(names.map(name => [name, 1]));

test('a customer who taps every submit twice does each thing once', async ({ phone, world }) => {
  test.slow();
  const payer = await addPayer(world.bank);
  const tapTwice = await doubleTapper(phone);
  let resetLinks = 0;
  phone.page.on('request', request => {
    if (request.method() === 'POST' && request.url().includes('sendOobCode')) resetLinks += 1;
  });

  await phone.page.goto('/');
  await phone.tap('Sign in');
  await phone.fill('E-mail address', payer.email);
  await phone.tap('Forgotten your password?');
  await tapTwice('Send the link');
  await phone.tap('Back to sign in');
  await phone.fill('Password', PASSWORD);
  await tapTwice('Sign in');
  await phone.fill('6-digit code', '000000');
  await tapTwice('Confirm');
  await phone.shows(/· 2 tries left$/);
  await phone.fillCode(payer);
  await tapTwice('Confirm');
  await phone.tap('Not now');

  await phone.tap('Deposit cheque');
  await phone.fill('Amount', '£6,000');
  await phone.fill('Who is it from?', 'J Hale');
  for (const side of ['front', 'back']) {
    await phone.tap(`Photograph the ${side}`);
    await tapTwice('Take photo');
    await tapTwice('Use photo');
  }
  await phone.tap('Deposit cheque');
  await phone.shows(/^That's over the £5,000 limit/);
  await phone.fill('Amount', '£401');
  await tapTwice('Deposit cheque');
  await phone.shows('Uploaded');
  await phone.tap('Back');

  await phone.tab('Pay');
  await phone.tap(/^New UK payee/);
  await phone.radio('Business').click();
  await phone.fill('Payee name', 'Brasswick Fixings Ltd');
  await phone.fill('Sort code', '202959');
  await phone.fill('Account number', '63748472');
  await tapTwice('Check the name');
  await phone.fill('Amount', '72');
  await tapTwice('Review payment');
  await tapTwice('Confirm with a code');
  await phone.fill('Password', PASSWORD);
  await tapTwice('Text me a code');
  await phone.fillCode(payer);
  await tapTwice('Pay £72.00');
  await phone.shows('On its way');
  await phone.tap('Done');

  await phone.tap(/^Brasswick Fixings Ltd/);
  await phone.tap(/^Add a note/);
  await phone.page.getByRole('textbox').fill('Hinges');
  await tapTwice('Save');
  await expect(phone.button('Save')).toBeHidden();
  await phone.tap(/^Change category/);
  await phone.radio('Travel').click();
  await tapTwice('Save');
  await expect(phone.button('Save')).toBeHidden();
  await phone.tap('Back');

  await phone.tab('More');
  await phone.tap(/^Savings and loan/);
  await tapTwice('Apply for savings');
  await applying(phone).acceptTerms();
  await tapTwice('Submit');
  await phone.shows('Your application is approved');
  await phone.tap('Back');
  await phone.tap('See your savings');
  await phone.tap('Move money');
  await phone.radio(/^Into savings/).click();
  await phone.fill('Amount', '300');
  await tapTwice('Move it');
  await phone.shows('+£300.00');

  await phone.tap(/^Help/);
  await phone.tap(/^Make a complaint/);
  await phone.radio('A fee or charge').click();
  await phone.fill('What went wrong?', 'I was charged twice.');
  await tapTwice('Send complaint');
  await phone.fill('Write a message', 'Please call me.');
  await tapTwice('Send');
  await expect.poll(() => phone.calls).toContain('sendSupportMessage');
  await expect(phone.page.getByRole('alert')).toHaveCount(0);

  await phone.tap('Back');
  await phone.tab('More');
  await tapTwice('Sign out');
  await tapTwice('Yes, sign out');
  await expect(phone.button('Sign in')).toBeVisible();

  expect(writesBy(phone)).toEqual({
    answerSignInCode: 2,
    // The first finds that the password is needed.
    requestPaymentCode: 2,
    ...onceEach('requestSignInCode', 'depositCheque', 'addPayee', 'reviewPayment'),
    ...onceEach('confirmPayment', 'setNote', 'applyAsCustomer'),
    ...onceEach('moveSavings', 'makeComplaint', 'sendSupportMessage', 'setCategory', 'signOut'),
  });
  expect(resetLinks).toBe(1);
  expect((await payer.call('listCheques', {})).items).toMatchObject([{ amountPence: 40_100 }]);
});

test('double taps count once with biometrics, the lock, payments abroad, perks and devices', async ({
  phone,
  world,
}) => {
  test.slow();
  await perkSeed.samples(world.bank, world);
  const payer = await addPayer(world.bank);
  const tapTwice = await doubleTapper(phone);
  const { choose } = applying(phone);
  const faceId = phone.page.getByRole('switch', { name: /^Use Face ID/ });
  const openWhenIdle = name => phone.openWhenIdle(() => phone.tap(name));

  await phone.signIn(payer);
  await phone.tab('More');
  await phone.tap('Security');
  await phone.tap(/^Biometrics/);
  await tapTwice(/^Use Face ID/, 'switch');
  await phone.fill('Password', PASSWORD);
  await tapTwice('Text me a code');
  await phone.fillCode(payer);
  await tapTwice('Turn on Face ID');
  await expect(faceId).toBeChecked();
  await phone.tap('Back');
  await phone.tap('Back');

  await openWhenIdle('Perks');
  await tapTwice('Unlock with Face ID');
  await phone.tap(/^250 business cards/);
  await tapTwice('Reveal code');
  await phone.shows('CARDS-250');
  await phone.tap('Back');
  await phone.tap('Back');

  await phone.tap('Security');
  await openWhenIdle(/^Devices/);
  await tapTwice('Unlock another way');
  await phone.fill('Password', PASSWORD);
  await tapTwice('Text me a code');
  await phone.fillCode(payer);
  await tapTwice('Confirm');
  await tapTwice(/^Remove /);
  await tapTwice('Yes, remove it');
  await phone.shows("You aren't signed in anywhere else.");
  await phone.tap('Back');
  await phone.tap('Back');

  await phone.tap('Pay abroad');
  await phone.tap(/^New payee abroad/);
  await phone.tap('Country');
  await phone.fill('Search', 'fran');
  await phone.radio('France').click();
  await phone.field('Search').waitFor({ state: 'detached' });
  await phone.fill('Payee name', 'Atelier Marchand');
  await phone.fill('IBAN', 'FR1420041010050500013M02606');
  await phone.fill('SWIFT/BIC', 'PSSTFRPP');
  await tapTwice('Continue');
  await phone.fill('Amount', '1000');
  await choose('Purpose', 'Goods');
  await tapTwice('Get a quote');
  await tapTwice('Confirm with Face ID');
  await phone.shows('On its way');
  await phone.tap('Done');

  await phone.tab('More');
  await phone.tap('Security');
  await phone.tap(/^Biometrics/);
  await tapTwice(/^Use Face ID/, 'switch');
  await expect(faceId).not.toBeChecked();

  expect(writesBy(phone)).toEqual({
    unlock: 2,
    // The first finds that the password is needed.
    requestProofCode: 2,
    ...onceEach('turnOnBiometrics', 'turnOffBiometrics', 'beginUnlock'),
    ...onceEach('requestUnlockChallenge', 'requestUnlockCode', 'revealPerkCode', 'removeDevice'),
    ...onceEach('addInternationalPayee', 'quoteInternational'),
    ...onceEach('requestPaymentChallenge', 'confirmPayment'),
  });
});

test('an applicant who taps every submit twice skips no step, and applies once', async ({
  phone,
  world,
}) => {
  test.slow();
  const tapTwice = await doubleTapper(phone);
  const isSubmit = name => ['Continue', 'Next', 'Submit'].includes(name);
  const form = applying({
    ...phone,
    tap: name => (isSubmit(name) ? tapTwice : phone.tap)(name),
    enterCode: person => phone.fillCode(person).then(() => tapTwice('Confirm')),
  });
  await form.reachReview();
  expect(await submitted(world)).toEqual([]);
  await form.submit();
  const [application] = await submitted(world);
  await phone.tap('Back');
  await phone.tab('More');
  await phone.tap('Sign out');
  await phone.tap('Yes, sign out');

  await world.agent.call('startApplicationReview', application);
  await world.agent.call('askApplicant', { ...application, question: 'What do you make?' });
  await phone.tap(/Find your application/);
  await form.details();
  await tapTwice('Text me a code');
  await phone.fillCode(form.person);
  await tapTwice('Confirm');
  await phone.tap(/Your current account application/);
  await phone.fill('Your answer', 'Staircases.');
  await tapTwice('Send answer');
  await phone.shows('In review');

  await approve(world.agent, application);
  await phone.tap('Create sign-in');
  await phone.fill('Password', PASSWORD);
  await tapTwice('Save sign-in');
  await expect(phone.button('Save sign-in')).toBeHidden();

  expect(writesBy(phone)).toEqual({
    requestMobileCode: 2,
    ...onceEach('checkEligibility', 'confirmMobile', 'submitApplication', 'signOut'),
    ...onceEach('returnToApplication', 'answerApplicationRequest', 'createSignIn'),
  });
});
