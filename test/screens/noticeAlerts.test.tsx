import { fireEvent, screen } from '@testing-library/react-native';
import { DAY, MINUTE, SECOND } from '../../domain/time/clock';
import { homeWith } from './support/home';
import { pass, renderApp, signedInStorage } from './support/renderApp';

const REMINDER = {
  id: 'freePeriod_30',
  topic: 'fees',
  title: 'Ends in 30 days',
  body: 'Soon',
  link: { to: 'fees' },
};

const CODE_SENT = { mobileEnding: '101', expiresInMs: MINUTE, resendInMs: 0, triesLeft: 3 };

/** The app on Home, with an inbox that `raise` adds to. */
async function renderWithInbox({ answers, ...options } = {}) {
  const items = [];
  const home = homeWith();
  home.current.reminders = [{ ...REMINDER, on: '2026-01-30' }];
  const app = await renderApp({
    answers: {
      getHome: () => home,
      listNotices: () => ({ items: [...items], next: null }),
      ...answers,
    },
    ...options,
  });
  const { notifications } = app.device;
  return {
    ...app,
    notifications,
    shownIds: () => notifications.show.mock.calls.map(([{ id }]) => id),
    async raise(notice) {
      items.unshift({ ...REMINDER, raisedAt: Date.now(), unread: true, ...notice });
      await app.emit('changes', { notices: items.length });
    },
  };
}

test('Home alone is enough to ask permission once and schedule the reminders', async () => {
  const { backend, notifications, storage } = await renderWithInbox();
  expect(backend.call.mock.calls.map(([name]) => name)).toEqual([
    'getHome',
    'getSupportDesk',
    'getPriceList',
    'listBranches',
  ]);
  expect(notifications.requestPermission).toHaveBeenCalledTimes(1);
  expect(notifications.scheduleOnly).toHaveBeenLastCalledWith([
    expect.objectContaining({
      id: REMINDER.id,
      at: Date.parse('2026-01-30T08:00Z'),
      body: `${REMINDER.body} That's how it stood on 15 Jan 2026. Tap for the latest.`,
    }),
  ]);
  screen.unmount();
  expect(
    (await renderWithInbox({ storage })).notifications.requestPermission,
  ).not.toHaveBeenCalled();
});

test('each new notice shows once, and one from before the app opened does not', async () => {
  const { raise, shownIds } = await renderWithInbox();
  await raise({ id: 'old', raisedAt: Date.now() - DAY });
  await raise({ id: 'first' });
  await raise({ id: 'second' });
  expect(shownIds()).toEqual(['first', 'second']);
});

test('a notice whose reminder has already shown does not show again', async () => {
  const notice = { hasAskedPermission: true, remindsAt: { shown: Date.now() - MINUTE } };
  const { raise, shownIds } = await renderWithInbox({ storage: signedInStorage({ notice }) });
  await raise({ id: 'shown' });
  await raise({ id: REMINDER.id });
  expect(shownIds()).toEqual([REMINDER.id]);
});

test('turning fee notifications off stops them and their reminders, but not price changes', async () => {
  const { emit, notifications, raise, shownIds } = await renderWithInbox();
  await emit('preferences', { notifyFees: false });
  await raise({ id: 'fee' });
  await raise({ id: 'rise', topic: 'prices' });
  expect(shownIds()).toEqual(['rise']);
  expect(notifications.scheduleOnly).toHaveBeenLastCalledWith([]);
});

test('a slow phone is left with the latest reminders, not a mix', async () => {
  const { emit, notifications } = await renderWithInbox();
  const scheduled = [];
  notifications.scheduleOnly.mockImplementation(async reminders => {
    scheduled.length = 0;
    await new Promise(resolve => setTimeout(resolve, SECOND));
    scheduled.push(...reminders);
  });
  await emit('preferences', { notifyFees: true, notifyPayments: false });
  await emit('preferences', { notifyFees: false });
  await pass(5 * SECOND);
  expect(scheduled).toEqual([]);
});

test('while locked, any change raises one notification, with no details and no call', async () => {
  const { callsTo, emit, notifications, raise, shownIds } = await renderWithInbox();
  await pass(5 * MINUTE);
  const beforeLocking = callsTo('listNotices');
  await raise();
  await emit('changes', { notices: 1, support: 1 });
  expect(shownIds()).toEqual(['whileLocked', 'whileLocked']);
  expect(JSON.stringify(notifications.show.mock.calls)).not.toContain(REMINDER.title);
  expect(callsTo('listNotices')).toEqual(beforeLocking);
});

test('a notification tapped while locked opens after unlocking', async () => {
  const { emit } = await renderWithInbox({
    answers: {
      beginUnlock: () => ({ email: null }),
      requestUnlockCode: () => CODE_SENT,
      unlock: () => ({}),
    },
  });
  await pass(5 * MINUTE);
  await emit('open', { to: 'fees' });
  expect(screen.queryByText('45 days left')).toBeNull();
  fireEvent.press(screen.getByRole('button', { name: 'Unlock' }));
  await pass(10);
  fireEvent.changeText(screen.getByLabelText('6-digit code'), '123456');
  await pass(10);
  fireEvent.press(screen.getByRole('button', { name: 'Confirm' }));
  await pass(10);
  expect(screen.getByText('45 days left')).toBeVisible();
});

test('a notification that launches the app opens its screen', async () => {
  const notifications = {
    requestPermission: async () => true,
    scheduleOnly: async () => undefined,
    onOpen(open) {
      open({ to: 'fees' });
    },
  };
  await renderWithInbox({ device: { notifications } });
  expect(screen.getByText('45 days left')).toBeVisible();
});

test('a notice and the way to close the account share one card', async () => {
  const { raise } = await renderWithInbox();
  await raise({ offersClosing: true });
  fireEvent.press(screen.getByRole('button', { name: /^Notices/ }));
  await pass(SECOND);
  expect(screen.getByRole('button', { name: /Ends in 30 days/ })).not.toHaveStyle({
    borderBottomWidth: 1,
  });
  expect(screen.getByRole('button', { name: /Close your account/ })).not.toHaveStyle({
    borderTopLeftRadius: 16,
  });
});
