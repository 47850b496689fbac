import { act, fireEvent, screen } from '@testing-library/react-native';
import { useEffect, useImperativeHandle } from 'react';
import { SAMPLE_TERMS } from '../../dev/seed/terms';
import { NO_ANSWERS } from '../../domain/applications/answers';
import { IDLE_LOCK } from '../../domain/signIn/policy';
import { navigationRef } from '../../src/navigation/navigationRef';
import { homeWith } from './support/home';
import { onBothPlatforms } from './support/platforms';
import { pass, renderApp, signedInStorage } from './support/renderApp';
import { press } from './support/thread';

const SAMPLE_RATES = { savingsRateBps: 325, bankRateBps: 375, loanAprBps: 990 };

const ANSWERS = {
  ...NO_ANSWERS,
  type: 'soleTrader',
  isSole: true,
  turnover: '48,000',
  residenceCountry: 'wales',
  fullName: 'Nia Pritchard',
  dob: '3/2/1990',
  email: 'nia@example.com',
  name: 'Harbour Joinery',
  street: '1 Sample Yard',
  town: 'Ludlow',
  postcode: 'SY8 1AA',
  industry: 'Property',
  idDoc: { uri: 'file:///id.jpg', key: 'id' },
  selfie: { uri: 'file:///selfie.jpg', key: 'selfie' },
  internalSwitch: false,
  creditConsent: true,
  terms: SAMPLE_TERMS,
};

const ON_FILE = {
  person: {
    fullName: 'Nia Pritchard',
    dob: '1990-02-03',
    email: 'nia@example.com',
    residenceCountry: 'wales',
  },
  business: null,
  hadAccountBefore: false,
};

const bankWith = (calls, home) => ({
  getHome: () => ({ ...homeWith(), current: null, isEstablished: false, ...home }),
  getDetailsOnFile: () => ON_FILE,
  getProductRates: () => SAMPLE_RATES,
  checkEligibility: () => ({ eligible: true, reasons: [] }),
  correctDetails: () => ({}),
  ...calls,
});

async function openDraft(answers = {}, { calls, slices, ...options } = {}) {
  const draft = {
    id: 'draft',
    product: 'current',
    ownerId: 'nia',
    step: 5,
    answers: { ...ANSWERS, ...answers },
  };
  const app = await renderApp({
    storage: signedInStorage({ application: { draft }, ...slices }),
    answers: bankWith(calls),
    ...options,
  });
  await press('Continue your application');
  return app;
}

async function type(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await pass(10);
}

const expectStep = step =>
  expect(screen.getByText(/^Step \d of 6$/)).toHaveTextContent(`Step ${step} of 6`);

describe('a change made from the review', () => {
  test.each(['Next', 'Back'])('leads straight back to it, by %s', async way => {
    await openDraft();
    for (const [link, label, text] of [
      ['Change your details', 'Full name', 'Nia Bowen'],
      ['Change business details', 'Business name', 'Quay Joinery'],
    ]) {
      await press(link);
      await type(label, text);
      fireEvent.press(screen.getAllByRole('button', { name: way })[0]);
      await pass(10);
      expectStep(6);
      expect(screen.getByText(text)).toBeVisible();
    }
  });

  test('reaches the photos, and the switch-in question', async () => {
    await openDraft();
    await press('Change photos');
    expectStep(3);
    await press('Next');
    await press('Change switch-in answer');
    expectStep(4);
  });

  test('asks for a company number when a sole trader becomes a company', async () => {
    await openDraft();
    await press('Change eligibility answers');
    await press('Limited company', 'radio');
    await press('Yes', 'radio');
    await press('Continue');
    expectStep(2);
    await type('Company number', '123456');
    expectStep(2);
    await press('Next');
    expectStep(6);
    expect(screen.getByText('00123456')).toBeVisible();
  });
});

test("an upload that ends after its step was left can't reach whichever draft is there by then", async () => {
  let finish;
  const media = { put: () => new Promise(resolve => (finish = resolve)) };
  const idDoc = { ...ANSWERS.idDoc, key: null };
  const { storage } = await openDraft({ idDoc }, { backend: { media } });
  await press('Retry upload');
  await press('Finish later');
  finish('late-key');
  await pass(10);
  expect(storage.get('coppice.state')).toContain('id.jpg');
  expect(storage.get('coppice.state')).not.toContain('late-key');
});

function Viewfinder({ ref, onReady }) {
  useImperativeHandle(ref, () => ({ takePhoto: async () => ({ uri: 'file:///tmp/new.jpg' }) }));
  useEffect(onReady, [onReady]);
  return null;
}

test('a camera that is already allowed opens without waiting to ask', async () => {
  const requestPermission = jest.fn();
  await openDraft(
    { idDoc: { ...ANSWERS.idDoc, key: null } },
    {
      backend: { media: {} },
      device: { camera: { Viewfinder, hasPermission: () => true, requestPermission } },
    },
  );
  fireEvent.press(screen.getByRole('button', { name: 'Retake ID photo' }));
  expect(screen.getByRole('button', { name: 'Take photo' })).toBeVisible();
  await pass(10);
  expect(requestPermission).not.toHaveBeenCalled();
});

onBothPlatforms(() => {
  test('a photo that is not yet accepted outlasts a lock, and then replaces the old file', async () => {
    const put = jest.fn(async () => 'new-key');
    const { device, storage } = await openDraft(
      { idDoc: { ...ANSWERS.idDoc, key: null } },
      {
        slices: { biometrics: { label: 'Touch ID' } },
        backend: { media: { put } },
        device: {
          camera: { Viewfinder, hasPermission: () => false, requestPermission: async () => true },
        },
      },
    );
    await press('Retake ID photo');
    await press('Take photo');
    await pass(IDLE_LOCK);
    expect(screen.queryByLabelText('The photo that you took')).toBeNull();

    device.biometrics.sign.mockResolvedValue({ signature: 'AAAA' });
    await press('Unlock with Touch ID');
    await press('Use photo');
    expect(put.mock.calls).toEqual([['identity', 'file:///kept/new.jpg']]);
    expect(storage.get('coppice.state')).not.toContain('file:');
    expect(device.files.remove.mock.calls).toEqual([['id.jpg']]);
  });
});

test('Back from step 1 reaches the eligibility answers, where the business type can be put right', async () => {
  await openDraft({ fullName: '' });
  expectStep(1);
  fireEvent.press(screen.getAllByRole('button', { name: 'Back' })[0]);
  await pass(10);
  expect(screen.getByLabelText(/^Yearly turnover/).props.value).toBe('48,000');
  await press('Limited company', 'radio');
  await press('Yes', 'radio');
  await press('Continue');
  await type('Full name', 'Nia Pritchard');
  await press('Next');
  expect(screen.getByLabelText('Company number')).toBeVisible();
});

test('starting a loan application keeps the one for a current account', async () => {
  await openDraft();
  await press('Finish later');
  act(() => navigationRef.navigate('Products'));
  await pass(10);
  await pass(10);
  await press('Apply for a loan');
  await press('Finish later');
  expect(screen.getByText('Finish your loan application')).toBeVisible();
  await press('Continue your current account application');
  expectStep(6);
});

test.each(['Next', 'Finish later'])(
  'a corrected address reaches the bank once, on %s',
  async way => {
    const correctDetails = jest.fn(() => ({}));
    await openDraft({}, { calls: { correctDetails } });
    await press('Change your details');
    await type('E-mail address', 'Nia@Example.org');
    await press(way);
    expect(correctDetails.mock.calls).toEqual([
      [{ fullName: 'Nia Pritchard', dob: '1990-02-03', email: 'nia@example.org' }],
    ]);
  },
);

test('someone who has had an account is told of the fee, and claims no free period', async () => {
  const submitApplication = jest.fn(() => new Promise(() => undefined));
  const getDetailsOnFile = () => ({ ...ON_FILE, hadAccountBefore: true });
  await openDraft({}, { calls: { getDetailsOnFile, submitApplication } });
  await pass(10);
  expect(screen.getByText(/fee-free period is only for new customers/)).toBeVisible();
  await press('Submit');
  expect(submitApplication.mock.calls).toMatchObject([[{ shownFreePeriod: false }]]);
});
