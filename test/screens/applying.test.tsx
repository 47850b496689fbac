import { fireEvent, screen } from '@testing-library/react-native';
import { NO_ANSWERS } from '../../domain/applications/answers';
import { homeWith } from './support/home';
import { pass, renderApp, signedInStorage } from './support/renderApp';
import { press } from './support/thread';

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
};

async function openDraft(answers = {}, options = {}) {
  const draft = {
    id: 'draft',
    product: 'current',
    ownerId: 'nia',
    step: 5,
    answers: { ...ANSWERS, ...answers },
  };
  const app = await renderApp({
    storage: signedInStorage({ application: { draft } }),
    answers: {
      getHome: () => ({ ...homeWith(), current: null, isEstablished: false }),
      checkEligibility: () => ({ eligible: true, reasons: [] }),
    },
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
  expect(storage.get('coppice.state')).toContain(idDoc.uri);
  expect(storage.get('coppice.state')).not.toContain('late-key');
});
