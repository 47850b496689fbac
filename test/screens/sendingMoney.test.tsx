import { fireEvent, screen } from '@testing-library/react-native';
import { LAUNCH_PRICES } from '../../dev/seed/fees';
import { HOUR, SECOND } from '../../domain/time/clock';
import { sleep } from '../../src/services/drain';
import { homeWith } from './support/home';
import { pass, renderApp, signedInStorage } from './support/renderApp';
import { press } from './support/thread';

const SLOW = 10 * SECOND;

const slowly = answer => () => sleep(SLOW).then(() => answer);

async function pressEach(...names) {
  for (const name of names) await press(name);
}

describe('while a cheque is slow to upload', () => {
  async function startDeposit() {
    const cheque = { amount: '180', front: { uri: 'front.jpg' }, back: { uri: 'back.jpg' } };
    const prices = { ...LAUNCH_PRICES, effectiveFrom: '2024-01-01', announcedOn: '2024-01-01' };
    const app = await renderApp({
      storage: signedInStorage({ cheque }),
      backend: { media: { put: slowly('photo') } },
      answers: {
        getHome: () => homeWith(),
        getPriceList: () => ({ versions: [prices] }),
        depositCheque: () => ({ id: 'cheque' }),
      },
    });
    await pressEach('Deposit cheque', 'Deposit cheque');
    return app;
  }

  test('leaving and coming back does not deposit it twice', async () => {
    const app = await startDeposit();
    await pressEach('Back', 'Deposit cheque', 'Deposit cheque');
    await pass(3 * SLOW);
    expect(app.callsTo('depositCheque')).toHaveLength(1);
    expect(screen.getByRole('heading', { name: 'Cheque' })).toBeVisible();
  });

  test('its receipt replaces the form, and not a screen opened over it', async () => {
    await startDeposit();
    await press('See your cheques');
    await pass(3 * SLOW);
    expect(screen.getByRole('heading', { name: 'Cheques' })).toBeVisible();
    await press('Back');
    expect(screen.getByRole('heading', { name: 'Cheque' })).toBeVisible();
  });
});

const payee = {
  id: 'timber',
  kind: 'domestic',
  name: 'Fenland Timber Ltd',
  sortCode: '089999',
  accountNumber: '66374958',
  nameCheck: 'match',
};

const paymentThatIs = status => ({
  id: 'payment',
  accountId: 'current',
  kind: 'domestic',
  status,
  payee,
  amountPence: 5000,
  createdAt: Date.now(),
  expiresAt: Date.now() + HOUR,
  confirmedAt: null,
});

test('going back from a slow confirmation does not offer the same payment again', async () => {
  const app = await renderApp({
    storage: signedInStorage({ biometrics: { label: 'Face ID' } }),
    answers: {
      getHome: () => homeWith(),
      listPayees: () => ({ items: [payee], next: null }),
      reviewPayment: () => paymentThatIs('awaiting_confirmation'),
      requestPaymentChallenge: () => ({ challenge: 'pay' }),
      confirmPayment: slowly(paymentThatIs('submitted')),
    },
  });
  app.device.biometrics.sign.mockResolvedValue({ signature: 'signed' });
  await pressEach('Pay', /^Fenland Timber/);
  fireEvent.changeText(screen.getByLabelText('Amount'), '50');
  await pressEach('Review payment', 'Confirm with Face ID', 'Back', 'Review payment');
  expect(app.callsTo('reviewPayment')).toHaveLength(1);
  await pass(SLOW);
  expect(screen.getByText('On its way')).toBeVisible();
});

test('a payment that was rejected while the app was closed is not called confirmed', async () => {
  const attempt = { userId: 'nia', paymentId: 'payment', idempotencyKey: 'key', stage: 'sending' };
  await renderApp({
    storage: signedInStorage({ payment: { attempts: [attempt] } }),
    answers: { getHome: () => homeWith(), settlePayment: () => paymentThatIs('rejected') },
  });
  expect(screen.getByText("Your payment wasn't sent")).toBeVisible();
});
