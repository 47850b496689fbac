// The bank answers at once here, so the second tap comes after the first has finished.
import { act, fireEvent, screen } from '@testing-library/react-native';
import { newClosing } from '../../domain/closing/rules';
import { DOUBLE_TAP } from '../../src/hooks/useSingleTap';
import { navigationRef } from '../../src/navigation/navigationRef';
import { homeWith } from './support/home';
import { pass, renderApp } from './support/renderApp';

const GAP_MS = 80;
const { account } = homeWith().current;

const PAYEE = {
  id: 'timber',
  kind: 'domestic',
  name: 'Fenland Timber Ltd',
  sortCode: '089999',
  accountNumber: '66374958',
  nameCheck: 'match',
};

const PLAN = {
  account,
  ownNames: ['Harbour Joinery Ltd'],
  payOutPence: 0,
  interestPence: 0,
  feeDuePence: 0,
  skippedFeesPence: 0,
  limitPence: 2_500_000,
  pending: { payments: 0, cheques: 0, netPence: 0, clearsOn: null },
  payee: null,
  waitingFor: null,
};

const CODE_SENT = { mobileEnding: '123', expiresInMs: 300_000, resendInMs: 30_000, triesLeft: 3 };

async function open(route, params, answers, options) {
  const app = await renderApp({ ...options, answers: { getHome: () => homeWith(), ...answers } });
  act(() => navigationRef.navigate(route, params));
  await pass(10);
  await pass(10);
  return { ...app, count: name => app.callsTo(name).length };
}

/** The second tap lands on `underFinger`, if that is on the screen by then. */
async function tapTwice(name, underFinger = name) {
  for (const find of [
    () => screen.getByRole('button', { name }),
    () => screen.queryByRole('button', { name: underFinger }),
  ]) {
    const control = find();
    if (control) ['pressIn', 'press'].forEach(event => fireEvent(control, event));
    await pass(GAP_MS);
  }
  await pass(DOUBLE_TAP);
}

async function proveTwice(confirmLabel) {
  await tapTwice('Confirm with a code');
  fireEvent.changeText(screen.getByLabelText('6-digit code'), '123456');
  await tapTwice(confirmLabel);
}

test('a payee is renamed once, and a double tap on Remove does not answer its question', async () => {
  const answers = { renamePayee: () => PAYEE };
  const { count } = await open('Payee', { payee: PAYEE }, answers);
  await tapTwice(/Rename/, 'Save');
  expect(count('renamePayee')).toBe(0);
  await tapTwice('Save');
  await tapTwice(/Remove/, 'Yes, remove');
  expect(count('removePayee')).toBe(0);
  await tapTwice('Yes, remove');
  expect(['renamePayee', 'removePayee'].map(count)).toEqual([1, 1]);
});

test('a double tap on Attach chooses nothing, and one on a choice opens one picker', async () => {
  const { device } = await open('Messages', undefined, {}, { backend: { media: {} } });
  await tapTwice('Attach a file', /Take a photo/);
  expect(navigationRef.getCurrentRoute().name).toBe('Messages');
  await tapTwice(/Choose a PDF/);
  expect(device.files.pick).toHaveBeenCalledTimes(1);
});

test('an export is made once', async () => {
  const { count } = await open('Export', undefined, {
    listStatements: () => ({ accounts: [{ account, months: [], closingBalances: {} }] }),
    exportTransactions: () => ({ fileName: 'Year.csv', base64: '', count: 3 }),
  });
  await tapTwice('Share as CSV');
  expect(count('exportTransactions')).toBe(1);
});

test('a stop is placed once, and lifted once', async () => {
  const home = homeWith();
  const { count } = await open('StopPayments', undefined, {
    getHome: () => home,
    stopPayments: () => Object.assign(home, { paymentStop: { cause: 'customer', since: 1 } }),
    requestProofCode: () => CODE_SENT,
  });
  await tapTwice('Stop payments now');
  await tapTwice('Lift the stop', 'Confirm with a code');
  await proveTwice('Allow payments again');
  expect(['stopPayments', 'requestProofCode', 'liftStop'].map(count)).toEqual([1, 1, 1]);
});

test('closing is asked for once', async () => {
  const answers = { getClosing: () => PLAN, requestProofCode: () => CODE_SENT };
  const { count } = await open('ReviewClosing', { accountId: account.id, payee: null }, answers);
  await tapTwice('Close my account', 'Confirm with a code');
  await proveTwice('Confirm closing');
  expect(count('requestClosing')).toBe(1);
});

test('closing is called off once', async () => {
  const plan = { ...PLAN, account: { ...account, closing: newClosing('2026-01-15') } };
  const answers = { getClosing: () => plan };
  const { count } = await open('CloseAccount', { accountId: account.id }, answers);
  await tapTwice('Keep my account', 'Yes, keep it');
  await tapTwice('Yes, keep it');
  expect(count('cancelClosing')).toBe(1);
});

test('a turnover is changed once', async () => {
  const answers = { requestProofCode: () => CODE_SENT };
  const { count } = await open('ChangeTurnover', { current: '£120,000' }, answers);
  fireEvent.changeText(screen.getByDisplayValue(''), '90000');
  await tapTwice('Continue', 'Confirm with a code');
  await proveTwice('Save the change');
  expect(count('changeBusinessDetails')).toBe(1);
});

test('a new name is asked for once', async () => {
  const answers = { sendSupportMessage: () => ({ seq: 1 }) };
  const { count } = await open('AskForChange', { detail: 'fullName', current: 'Nia Lee' }, answers);
  fireEvent.changeText(screen.getByDisplayValue(''), 'Nia Pritchard');
  await tapTwice('Send request');
  expect(count('sendSupportMessage')).toBe(1);
});

test('a case is withdrawn once', async () => {
  const complaint = {
    kind: 'complaint',
    id: 'one',
    reference: 'C4827193',
    body: 'Charged twice.',
    topic: 'fees',
    receivedAt: Date.now(),
    dueOn: '2026-02-05',
    status: 'received',
    extendedBecause: null,
    finalResponse: null,
  };
  const { count } = await open('Case', { caseId: 'one' }, { getCase: () => complaint });
  await tapTwice(/^Withdraw .*C4827193/, 'Withdraw');
  await tapTwice('Withdraw');
  expect(count('withdrawCase')).toBe(1);
});
