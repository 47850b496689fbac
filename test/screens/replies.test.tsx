import { fireEvent, screen } from '@testing-library/react-native';
import range from 'lodash-es/range';
import { AccessibilityInfo, FlatList } from 'react-native';
import { SECOND } from '../../domain/time/clock';
import { pass } from './support/renderApp';
import { appWithAgent, openThread, press } from './support/thread';

const list = () => screen.getByLabelText('Your messages with Coppice');
const numbered = count => range(1, count + 1).map(n => `Reply ${n}`);

async function scrollTo(...ids) {
  fireEvent(list(), 'viewableItemsChanged', { viewableItems: ids.map(key => ({ key })) });
  await pass(10);
}

test('a third reply that lands while the read call is in flight leaves the badge at 1', async () => {
  const { network, reply } = await appWithAgent();
  await reply('One');
  await reply('Two');
  await openThread();
  network.lagMs = SECOND;
  await scrollTo('One', 'Two');
  await press('Back');
  await reply('Three');
  await pass(SECOND);
  expect(screen.getByRole('tab', { name: 'Help, 1 unread' })).toBeVisible();
});

test('a reply is announced in the thread, and notified elsewhere unless that is off', async () => {
  const { device, emit, reply } = await appWithAgent();
  await openThread();
  await reply('One');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Sam says: One');
  await press('Back');
  await reply('Two');
  await emit('preferences', { notifySupport: false });
  await reply('Three');
  expect(device.notifications.show.mock.calls).toMatchObject([
    [{ body: 'You have 2 new messages.', link: { to: 'messages' } }],
  ]);
});

test('a reply read offline is marked once the connection is back', async () => {
  const { callsTo, emit, reply } = await appWithAgent();
  await reply('One');
  await openThread();
  await emit('network', false);
  await scrollTo('One');
  await press('Back');
  expect(callsTo('markSupportRead')).toEqual([]);
  await emit('network', true);
  expect(callsTo('markSupportRead')).toEqual([{ seqs: [1] }]);
});

test('a reply shows as soon as it is fetched, though a later change has overtaken that call', async () => {
  const { network, reply } = await appWithAgent();
  await openThread();
  network.lagMs = 2 * SECOND;
  await reply('One');
  await pass(1.5 * SECOND);
  await reply('Two');
  await pass(SECOND);
  expect(screen.getByText('One')).toBeVisible();
  await pass(SECOND);
  expect(screen.getByText('Two')).toBeVisible();
});

test('an overtaken call takes away no later reply', async () => {
  const { network, reply } = await appWithAgent();
  await openThread();
  network.lagMs = 10 * SECOND;
  await reply('One');
  network.lagMs = 0;
  await reply('Two');
  await pass(10 * SECOND);
  expect(screen.getByText('Two')).toBeVisible();
});

test('a reply costs one read of the thread, and its read mark one more', async () => {
  const { callsTo, reply } = await appWithAgent();
  await openThread();
  const before = callsTo('getSupportThread').length;
  await reply('One');
  await scrollTo('One');
  await pass(SECOND);
  expect(callsTo('getSupportThread')).toHaveLength(before + 2);
});

test('the "new messages" line is above the first of them, even when that is pages back', async () => {
  const { reply } = await appWithAgent();
  await reply(...numbered(60));
  await openThread();
  expect(list().props.data.slice(-3, -1)).toMatchObject([{ key: 'Reply 1' }, { key: 'new' }]);
});

test('a reply is not missed because an earlier page came in after it', async () => {
  const { network, reply, thread } = await appWithAgent();
  await reply(...numbered(30));
  thread.unreadSeqs = [];
  await openThread();
  network.lagMs = SECOND;
  await press('Show earlier messages');
  await press('Back');
  await press('Home', 'tab');
  await reply('The latest');
  await pass(SECOND);
  await openThread();
  await pass(SECOND);
  expect(screen.getByText('The latest')).toBeVisible();
});

test('a cached thread stays at its "new messages" line when opening it brings more', async () => {
  const scrollToIndex = jest.spyOn(FlatList.prototype, 'scrollToIndex').mockReturnValue();
  const { network, reply } = await appWithAgent();
  await reply('One');
  await openThread();
  await press('Back');
  network.lagMs = 2 * SECOND;
  await reply('Two');
  await reply('Three');
  await openThread();
  await pass(5 * SECOND);
  await pass(SECOND);
  expect(screen.getByText('3 new messages')).toBeVisible();
  expect(scrollToIndex).toHaveBeenLastCalledWith(expect.objectContaining({ index: 3 }));
});
