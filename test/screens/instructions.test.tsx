import { act, fireEvent, screen } from '@testing-library/react-native';
import { LAUNCH_PRICES } from '../../dev/seed/fees';
import { notFound, Refusal } from '../../domain/core/refusal';
import { NOT_SENT } from '../../domain/instructions/outcome';
import { HOUR, SECOND } from '../../domain/time/clock';
import { navigationRef } from '../../src/navigation/navigationRef';
import { sleep } from '../../src/services/drain';
import { createStore } from '../../src/store';
import { instructionSent } from '../../src/store/instructionSlice';
import { signedOut } from '../../src/store/sessionSlice';
import { homeWith } from './support/home';
import { pass, renderApp, signedInStorage } from './support/renderApp';
import { press } from './support/thread';

const SLOW = 10 * SECOND;

const slowly = answer => () => sleep(SLOW).then(() => answer);

async function pressEach(...names) {
  for (const name of names) await press(name);
}

async function open(route) {
  act(() => navigationRef.navigate(route));
  await pass(10);
}

describe('while a cheque is slow to upload', () => {
  async function startDeposit() {
    const cheque = {
      amount: '180',
      payerName: 'J Hale',
      front: { uri: 'front.jpg' },
      back: { uri: 'back.jpg' },
    };
    const prices = { ...LAUNCH_PRICES, effectiveFrom: '2024-01-01', announcedOn: '2024-01-01' };
    const app = await renderApp({
      storage: signedInStorage({ cheque }),
      backend: { media: { put: slowly('photo') } },
      answers: {
        getHome: () => homeWith(),
        getPriceList: () => ({ versions: [prices] }),
        depositCheque: () => ({ id: 'cheque', status: 'uploaded', amountPence: 18_000 }),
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

describe('while a payment is slow to confirm', () => {
  async function startPayment() {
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
    await open('Pay');
    await press(/^Fenland Timber/);
    fireEvent.changeText(screen.getByLabelText('Amount'), '50');
    await pressEach('Review payment', 'Confirm with Face ID');
    return app;
  }

  test('going back does not offer the same payment again', async () => {
    const app = await startPayment();
    await pressEach('Back', 'Review payment');
    expect(app.callsTo('reviewPayment')).toHaveLength(1);
    await pass(SLOW);
    expect(screen.getByText('On its way')).toBeVisible();
  });

  test('its receipt waits on Home for a customer who has gone elsewhere', async () => {
    await startPayment();
    await pressEach('Back', 'Back');
    await open('MoveSavings');
    fireEvent.changeText(screen.getByLabelText('Amount'), '12');
    await pass(SLOW);
    expect(screen.getByLabelText('Amount').props.value).toBe('12');
    await open('Home');
    expect(screen.getByText('Your payment is on its way')).toBeVisible();
  });
});

test('a slow name check replaces its own form, and not a screen opened over it', async () => {
  const addPayee = slowly({ nameCheck: 'match', payee });
  await renderApp({ answers: { getHome: () => homeWith(), addPayee } });
  await open('NewPayee');
  fireEvent.changeText(screen.getByLabelText('Payee name'), payee.name);
  fireEvent.changeText(screen.getByLabelText('Sort code'), payee.sortCode);
  fireEvent.changeText(screen.getByLabelText('Account number'), payee.accountNumber);
  fireEvent.press(screen.getByRole('radio', { name: 'Business' }));
  await press('Check the name');
  await open('MakeComplaint');
  await pass(SLOW);
  const screens = navigationRef.getRootState().routes.map(({ name }) => name);
  expect(screens).toEqual(['Home', 'PayAmount', 'MakeComplaint']);
});

test('a slow sign-in opens no screen for someone who has left it', async () => {
  const sent = { mobileEnding: '123', expiresInMs: HOUR, resendInMs: HOUR, triesLeft: 3 };
  const app = await renderApp({ storage: new Map(), answers: { requestSignInCode: slowly(sent) } });
  await open('SignIn');
  fireEvent.changeText(screen.getByLabelText('E-mail address'), 'nia@example.com');
  fireEvent.changeText(screen.getByLabelText('Password'), 'three random words');
  await pressEach('Sign in', 'Back');
  await pass(SLOW);
  expect(app.callsTo('requestSignInCode')).toHaveLength(1);
  expect(navigationRef.getCurrentRoute().name).toBe('Welcome');
});

describe('a payment that 1.0.0 left in doubt', () => {
  const attempt = { userId: 'nia', paymentId: 'payment', idempotencyKey: 'key', stage: 'sending' };
  const reopen = settlePayment =>
    renderApp({
      storage: signedInStorage({ payment: { attempts: [attempt] } }),
      answers: { getHome: () => homeWith(), settlePayment },
    });

  test('shows with its amount and name, and follows a later rejection', async () => {
    let payment = paymentThatIs('submitted');
    const app = await reopen(() => payment);
    expect(screen.getByText('Your payment is on its way')).toBeVisible();
    expect(screen.getByText('£50.00 to Fenland Timber Ltd')).toBeVisible();

    payment = { ...paymentThatIs('rejected'), rejectReason: 'The account has been closed.' };
    await app.emit('changes', { payments: 1 });
    expect(screen.getByText('Your payment was rejected')).toBeVisible();
    expect(screen.getByText(/The account has been closed/)).toBeVisible();
    await app.emit('changes', { payments: 2 });
    expect(app.callsTo('settlePayment')).toHaveLength(2);
  });

  test('settles even after the bank has deleted it, and can be dismissed', async () => {
    await reopen(() => Promise.reject(notFound('payment')));
    expect(screen.getByText("Your payment wasn't sent")).toBeVisible();
    await press('Dismiss');
    expect(screen.queryByText(/^Your payment/)).toBeNull();
  });
});

test("1.0.0's unanswered cheque, savings move and complaint are settled under their own keys", async () => {
  const app = await renderApp({
    storage: signedInStorage({
      cheque: { amount: '180', unanswered: { idempotencyKey: 'one', amountPence: 18_000 } },
      savings: { unanswered: { moveId: 'two', direction: 'out', amountPence: 2500 } },
      support: { complaintDraft: { id: 'three', topic: 'fees', body: 'Charged twice.' } },
    }),
    answers: { getHome: () => homeWith(), settleInstruction: () => NOT_SENT },
  });
  await pass(10);
  expect(app.callsTo('settleInstruction')).toEqual([
    { kind: 'cheque', key: 'one' },
    { kind: 'savingsMove', key: 'two' },
    { kind: 'complaint', key: 'three' },
  ]);
  expect(screen.getByText(/^Cheque for £180.00/)).toBeVisible();
  expect(screen.getByText(/^£25.00 out of savings/)).toBeVisible();
  expect(JSON.parse(app.storage.get('coppice.state')).state).toMatchObject({
    cheque: { amount: '180' },
    support: { complaintDraft: { body: 'Charged twice.' } },
  });
});

test.each([
  ['is on Home if another screen was open', 'Help', 1],
  ['is not repeated on Home if its form was in view', 'MoveSavings', 0],
])('the outcome of a slow savings move %s', async (_, route, cards) => {
  await renderApp({ answers: { getHome: () => homeWith(), moveSavings: slowly({}) } });
  await open('MoveSavings');
  await press(/^Into savings/, 'radio');
  fireEvent.changeText(screen.getByLabelText('Amount'), '12');
  await press('Move it');
  await open(route);
  await pass(SLOW);
  expect(navigationRef.getRootState().routes.map(({ name }) => name)).not.toContain('MoveSavings');
  act(() => navigationRef.navigate('Home', undefined, { pop: true }));
  await pass(10);
  expect(screen.queryAllByText('£12.00 into savings')).toHaveLength(cards);
});

describe('a complaint', () => {
  const box = () => screen.getByLabelText('What went wrong?');

  async function complain(answers) {
    const app = await renderApp({ answers: { getHome: () => homeWith(), ...answers } });
    await open('MakeComplaint');
    await press('A fee or charge', 'radio');
    fireEvent.changeText(box(), 'Charged twice.');
    await press('Send complaint');
    return app;
  }

  test('whose answer was lost is not made again, even if it is edited', async () => {
    const arrived = { status: 'done', id: 'complaint', summary: 'C1', reason: null };
    const app = await complain({ settleInstruction: slowly(arrived) });
    expect(screen.getByText('Your complaint may have reached us')).toBeVisible();
    await press('A payment', 'radio');
    await press('Send complaint');
    await pass(SLOW);
    expect(app.callsTo('makeComplaint')).toHaveLength(1);
    expect(navigationRef.getCurrentRoute().name).toBe('Messages');
    await open('MakeComplaint');
    expect(box().props.value).toBe('');
  });

  test('that never arrived keeps its words, and goes again under a new key', async () => {
    const app = await complain({ settleInstruction: () => NOT_SENT });
    expect(screen.getByText("Your complaint wasn't sent")).toBeVisible();
    await press('Send complaint');
    const [first, second] = app.callsTo('makeComplaint');
    expect(second.body).toBe('Charged twice.');
    expect(second.id).not.toBe(first.id);
  });

  test('that is refused after its form has closed says why on Home', async () => {
    const refusal = new Refusal('over_limit', 'You have 20 complaints open.');
    await complain({ makeComplaint: () => sleep(SLOW).then(() => Promise.reject(refusal)) });
    await press('Back');
    await pass(SLOW);
    expect(screen.getByText(/You have 20 complaints open/)).toBeVisible();
    await press('Try again');
    expect(box().props.value).toBe('Charged twice.');
  });
});

test('signing out keeps the key of an instruction, and not its name or amount', () => {
  const store = createStore({});
  const ids = { kind: 'payment', key: 'key', id: 'payment', userId: 'nia' };
  store.dispatch(
    instructionSent({ ...ids, status: 'rejected', summary: '£5 to Al', reason: 'Closed' }),
  );
  store.dispatch(signedOut({}));
  expect(store.getState().instruction.sent).toEqual([
    { ...ids, status: 'checking', summary: null, reason: null },
  ]);
});
