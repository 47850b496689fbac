import notifee, { AndroidStyle, EventType } from '@notifee/react-native';
import { Platform } from 'react-native';
import { DAY } from '../../../domain/time/clock';
import { notifications } from '../../../src/native/notifications';

jest.mock('@notifee/react-native', () => ({
  __esModule: true,
  AndroidImportance: {},
  AndroidStyle: { BIGTEXT: 1 },
  AndroidVisibility: {},
  EventType: { PRESS: 1, DELIVERED: 3 },
  TriggerType: {},
  default: {
    cancelTriggerNotifications: jest.fn(),
    createChannel: jest.fn(),
    createTriggerNotification: jest.fn(),
    onBackgroundEvent: jest.fn(),
    onForegroundEvent: jest.fn(),
  },
}));

const reminder = (id, at) => ({ id, at, title: 'Fee', body: '£6.50', link: { to: 'fees' } });
const scheduled = () => notifee.createTriggerNotification.mock.calls.map(([first]) => first);

beforeEach(() => notifee.createTriggerNotification.mockClear());

test("a reminder whose time has passed doesn't stop the rest", async () => {
  await notifications.scheduleOnly([
    reminder('past', Date.now() - DAY),
    reminder('next', Date.now() + DAY),
  ]);
  expect(scheduled().map(({ id }) => id)).toEqual(['next']);
});

test('a press that comes before the app is listening opens its link once', async () => {
  await notifications.scheduleOnly([reminder('next', Date.now() + DAY)]);
  const [report] = notifee.onBackgroundEvent.mock.lastCall;
  const detail = { notification: scheduled()[0] };
  const opened = jest.fn();

  await report({ type: EventType.PRESS, detail });
  notifications.onOpen(opened)();
  notifications.onOpen(opened);
  await report({ type: EventType.DELIVERED, detail });

  expect(opened.mock.calls).toEqual([[{ to: 'fees' }]]);
});

test.each([
  ['android', 'Hale &amp; &lt;Sons&gt;'],
  ['ios', 'Hale & <Sons>'],
])('on %s the whole body is shown, as text', async (os, text) => {
  jest.replaceProperty(Platform, 'OS', os);
  await notifications.scheduleOnly([
    { ...reminder('next', Date.now() + DAY), body: 'Hale & <Sons>' },
  ]);
  expect(scheduled()).toMatchObject([
    { body: text, android: { style: { type: AndroidStyle.BIGTEXT, text } } },
  ]);
});
