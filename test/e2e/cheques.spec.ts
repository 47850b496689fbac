import { sampleDeposit } from '../../dev/seed/cheques';
import { callUrl, expect, test } from './support/journey';

async function photograph(phone, side) {
  await phone.tap(`Photograph the ${side}`);
  await phone.tap('Take photo');
  await phone.tap('Use photo');
}

async function startDeposit(phone, world, amount) {
  const customer = await world.addCustomer();
  await phone.signIn(customer);
  await phone.tap('Deposit cheque');
  await phone.fill('Amount', amount);
  await phone.fill('Who is it from?', 'J Hale');
  return customer;
}

test.describe('@payments', () => {
  test('Acceptance 7: a £6,000 cheque is over the limit, and points to a branch', async ({
    phone,
    world,
  }) => {
    await startDeposit(phone, world, '£6,000');
    await phone.shows(/^That's over the £5,000 limit for one cheque/, '50p');
    await phone.check('cheque-over-limit');
    await photograph(phone, 'front');
    await photograph(phone, 'back');
    await phone.button('See your cheques').scrollIntoViewIfNeeded();
    const refusal = phone.text(/^That's over the £5,000 limit/);
    await expect(refusal).not.toBeInViewport();
    await phone.tap('Deposit cheque');
    await expect(refusal).toBeInViewport();
    await phone.tap('Find a branch');
    await expect(phone.heading('Find a branch')).toBeVisible();
  });

  test('Acceptance 8: clearing an uploaded cheque raises the balance and posts it', async ({
    phone,
    office,
    world,
  }) => {
    await startDeposit(phone, world, '640');
    await phone.tap('Deposit cheque');
    await phone.shows('We need a photo of the front', 'We need a photo of the back');
    await phone.tap('Photograph the front');
    for (const [camera, fault] of [
      ['small', /^This photo is 800 pixels wide/],
      ['blurred', /^This photo is out of focus/],
    ]) {
      await phone.set('camera', camera);
      await phone.tap('Take photo');
      await phone.shows(fault);
      await expect(phone.button('Use photo')).toBeDisabled();
      await phone.check('cheque-photo-refused');
      await phone.tap('Retake');
    }
    await phone.set('camera', 'sharp');
    await phone.tap('Take photo');
    await phone.tap('Use photo');
    await photograph(phone, 'back');
    await phone.check('cheque-deposit');
    await phone.tap('Deposit cheque');
    await phone.shows('Uploaded', 'Cheque from J Hale', 'Should clear by', 'Mon 19 Jan');
    await phone.check('cheque');

    await office.getByRole('button', { name: 'Cheques' }).click();
    await expect(office.getByAltText('Back of the cheque')).toBeVisible();
    await office.getByRole('button', { name: 'Clear' }).click();
    await phone.shows('Cleared');
    await phone.tap('Back');
    await expect(phone.page.getByTestId('balance')).toHaveText('£639.50');
    await phone.shows('+£640.00', 'Cheque charge', '−£0.50');
  });

  test('a failed upload, a lost answer and a restart make one deposit', async ({
    phone,
    page,
    world,
  }) => {
    const customer = await startDeposit(phone, world, '180');
    await photograph(phone, 'front');
    await photograph(phone, 'back');
    await phone.set('uploads', 'fail');
    await phone.tap('Deposit cheque');
    await phone.shows(/^The photo didn't upload/);
    await phone.set('uploads', 'work');
    await page.route(callUrl('depositCheque'), route => route.fetch().then(() => route.abort()), {
      times: 1,
    });
    await page.route(callUrl('settleInstruction'), route => route.abort());
    await phone.tap('Deposit cheque');
    await phone.shows('Your cheque may have reached us');
    await phone.check('cheque-in-doubt');

    await page.reload();
    await page.unroute(callUrl('settleInstruction'));
    await phone.shows('Your cheque reached us', 'Cheque for £180.00');
    await phone.tap('See details');
    await phone.shows('Uploaded');
    expect((await customer.call('listCheques', {})).items).toHaveLength(1);
  });

  test('the list shows each status, and a rejected cheque says why', async ({
    phone,
    office,
    world,
  }) => {
    const customer = await startDeposit(phone, world, '');
    await phone.tap('See your cheques');
    await phone.shows('No cheques yet');
    await customer.call('depositCheque', sampleDeposit(customer, 18_000));
    await office.getByRole('button', { name: 'Cheques' }).click();
    await office.getByRole('button', { name: 'Start review' }).click();
    await phone.shows('In review');
    await office.getByLabel('Reason, if rejected').fill("It hasn't been signed.");
    await office.getByRole('button', { name: 'Reject' }).click();
    await customer.call('depositCheque', sampleDeposit(customer, 32_550));
    await phone.shows('Uploaded', 'Rejected');
    await phone.check('cheques');
    await phone.tap(/Rejected.*£180.00$/);
    await phone.shows("It hasn't been signed.", 'None');
    await phone.check('cheque-rejected');
    await phone.tap('Ask about this');
    await phone.shows(/£180.00 · 15 Jan 2026/);
  });
});
