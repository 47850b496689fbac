import { fireEvent, screen } from '@testing-library/react-native';
import { Refusal } from '../../domain/core/refusal';
import { SECOND } from '../../domain/time/clock';
import { NoAnswer } from '../../src/services/noAnswer';
import { homeWith } from './support/home';
import { pass, renderApp } from './support/renderApp';
import { appWithAgent, openThread, press } from './support/thread';

test('a stop that gets no answer claims neither outcome, and can be tried again', async () => {
  const paymentStop = { cause: 'customer', since: Date.now() };
  const stopPayments = jest
    .fn()
    .mockRejectedValueOnce(new NoAnswer())
    .mockResolvedValue({ paymentStop });
  const getHome = jest.fn().mockResolvedValueOnce(homeWith()).mockRejectedValue(new NoAnswer());
  await renderApp({ answers: { getHome, stopPayments } });
  await press(/^Help/, 'tab');
  await press(/^Fraud or a lost phone/);
  await press('Stop payments now');
  expect(screen.getByText('Payments may not have been stopped')).toBeTruthy();
  expect(screen.getByText('0808 157 0999')).toBeTruthy();

  await press('Stop payments now');
  expect(screen.getByText('Payments are stopped')).toBeTruthy();
});

test('a message about fraud leads to a stop, and from there to reporting the payment', async () => {
  const paymentStop = { cause: 'customer', since: Date.now() };
  const home = homeWith();
  await appWithAgent({
    getHome: () => home,
    stopPayments: () => Object.assign(home, { paymentStop }),
  });
  await openThread();
  fireEvent.changeText(screen.getByLabelText('Write a message'), "I didn't make this payment");
  await pass(10);
  await press('Fraud or a lost phone? Stop payments');
  await press('Stop payments now');
  expect(screen.getByText('Payments are stopped')).toBeVisible();
  await press(/^Report a payment/);
  expect(screen.getByText('Which payment or fee?')).toBeVisible();
});

test('a hint of fraud in Help, and any message that is unanswered, is offered a stop', async () => {
  const { reply } = await appWithAgent({ sendSupportMessage: () => ({ seq: 1 }) });
  const offer = name => screen.queryByRole('button', { name });
  await press(/^Help/, 'tab');
  await pass(2 * SECOND);
  fireEvent.changeText(screen.getByLabelText('Search answers'), 'My ex knows my password');
  await pass(10);
  expect(offer('Fraud or a lost phone? Stop payments')).toBeVisible();

  await press(/^Message us/);
  expect(offer('Stop payments if this is fraud')).toBeNull();
  fireEvent.changeText(screen.getByLabelText('Write a message'), 'Something feels off');
  await press('Send');
  expect(offer('Stop payments if this is fraud')).toBeVisible();
  await reply('All is well');
  await pass(SECOND);
  expect(offer('Stop payments if this is fraud')).toBeNull();
});

test('a lock-out that withholds the code still lets a lost phone be reported', async () => {
  const { backend, callsTo } = await renderApp({
    storage: new Map(),
    answers: {
      requestSignInCode: () =>
        Promise.reject(new Refusal('locked_out', 'Try again in 15 minutes.')),
      reportLostPhone: () => ({}),
    },
  });
  await press('Sign in');
  fireEvent.changeText(screen.getByLabelText('E-mail address'), 'nia@example.com');
  fireEvent.changeText(screen.getByLabelText('Password'), 'a long password');
  await press('Sign in');
  await press("I've lost my phone");
  backend.signOut.mockClear();
  await press('Stop payments and sign out');
  expect(screen.getByText('Payments are stopped')).toBeTruthy();
  expect(screen.queryByLabelText('Password', { includeHiddenElements: true })).toBeNull();
  expect([callsTo('reportLostPhone').length, backend.signOut.mock.calls.length]).toEqual([1, 1]);
});
