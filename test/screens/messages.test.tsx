import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { Refusal } from '../../domain/contract/refusal';
import { MINUTE, SECOND } from '../../domain/time/clock';
import { homeWith } from './support/home';
import { pass, renderApp } from './support/renderApp';

const box = () => screen.getByLabelText('Write a message');

async function press(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await pass(10);
  await pass(10);
}

async function openThread() {
  await press(/^Help/, 'tab');
  await press(/^(Message us|Read \d)/);
}

async function send(body) {
  fireEvent.changeText(box(), body);
  await press('Send');
}

async function scrollTo(...ids) {
  const viewableItems = ids.map(key => ({ key }));
  fireEvent(screen.getByLabelText('Your messages with Coppice'), 'viewableItemsChanged', {
    viewableItems,
  });
  await pass(10);
}

/** The app, with an agent whose replies arrive through the change listener. */
async function appWithAgent(answers = {}) {
  const thread = { messages: [], unreadSeqs: [], agentReadSeq: 0, complaintCount: 0 };
  const app = await renderApp({
    answers: {
      keepAlive: () => ({}),
      getHome: () => ({ ...homeWith(), unread: { notices: 0, replies: thread.unreadSeqs.length } }),
      getSupportThread: () => JSON.parse(JSON.stringify(thread)),
      sendSupportMessage: () => ({ seq: 99 }),
      ...answers,
    },
  });
  async function reply(body) {
    const seq = thread.messages.length + 1;
    const from = { fromAgent: true, agentName: 'Sam', sentAt: Date.now() };
    thread.messages.push({ ...from, id: body, seq, body, about: null, photoKey: null });
    thread.unreadSeqs.push(seq);
    await app.emit('changes', { support: seq });
  }
  const sent = () => app.callsTo('sendSupportMessage').map(({ body }) => body);
  return { ...app, thread, reply, sent };
}

test('a third reply that lands while the read call is in flight leaves the badge at 1', async () => {
  let land;
  const inFlight = new Promise(resolve => (land = resolve));
  const { thread, reply } = await appWithAgent({
    async markSupportRead({ seqs }) {
      await inFlight;
      thread.unreadSeqs = thread.unreadSeqs.filter(seq => !seqs.includes(seq));
    },
  });
  await reply('One');
  await reply('Two');
  await openThread();
  await scrollTo('One', 'Two');
  await press('Back');
  await reply('Three');
  land();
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

test('an overlong message is explained, and stays in the box', async () => {
  const { sent } = await appWithAgent();
  await openThread();
  await send('a'.repeat(4001));
  expect(screen.getByText(/over 4,000 characters/)).toBeVisible();
  expect(box().props.value).toHaveLength(4001);
  expect(sent()).toEqual([]);
});

test('a rate-limited outbox says so, and carries on by itself', async () => {
  const refusal = new Refusal('rate_limited', 'Too many.', { retryInMs: 40 * SECOND });
  const sendSupportMessage = jest.fn(() => ({ seq: 99 })).mockRejectedValueOnce(refusal);
  const { sent } = await appWithAgent({ sendSupportMessage });
  await openThread();
  await send('One');
  await send('Two');
  await pass(39 * SECOND);
  expect(screen.getByText('Too many. This will go shortly.')).toBeVisible();
  await pass(SECOND);
  expect(sent()).toEqual(['One', 'One', 'Two']);
  expect(screen.getAllByText('Sent')).toHaveLength(2);
});

test('deleting a failed message lets the next one go', async () => {
  const { sent } = await appWithAgent({
    sendSupportMessage: ({ body }) =>
      body === 'One' ? Promise.reject(new Refusal('not_found', 'Gone.')) : { seq: 99 },
  });
  await openThread();
  await send('One');
  await send('Two');
  expect(screen.getByText('Not sent. Gone.')).toBeVisible();
  expect(sent()).not.toContain('Two');
  await press('Delete');
  expect(screen.queryByText('One')).toBeNull();
  expect(sent().at(-1)).toBe('Two');
});

test('a message that fails after the customer has left the thread is not left unnoticed', async () => {
  const { device, sent } = await appWithAgent({ sendSupportMessage: undefined });
  await openThread();
  await send('One');
  await press('Back');
  await pass(MINUTE);
  expect(sent()).toHaveLength(4);
  expect(screen.getByText(/A message of yours wasn't sent/)).toBeVisible();
  expect(device.notifications.show.mock.calls).toMatchObject([
    [{ title: "Your message wasn't sent" }],
  ]);
});

test('a message is shown at once, but does not leave until it is saved', async () => {
  const { device, sent } = await appWithAgent();
  await openThread();
  device.storage.setItem = () => new Promise(resolve => setTimeout(resolve, SECOND));
  await send('One');
  expect(screen.getByText('Sending')).toBeVisible();
  expect(sent()).toEqual([]);
  await pass(3 * SECOND);
  expect(sent()).toEqual(['One']);
});

test('typing keeps the app unlocked, and signing out wipes the draft and the outbox', async () => {
  const { emit, storage } = await appWithAgent();
  await openThread();
  await emit('network', false);
  await send('A secret');
  for (const draft of ['Another', 'Another secret']) {
    fireEvent.changeText(box(), draft);
    await pass(4 * MINUTE);
  }
  await press('Back');
  await press('More', 'tab');
  expect([...storage.values()].join()).toMatch(/Another secret/);
  await press('Sign out');
  await press('Delete and sign out');
  expect([...storage.values()].join()).not.toMatch(/secret/);
});

test('with no media store, a photo is refused before the camera is asked for', async () => {
  const { device } = await appWithAgent();
  await openThread();
  await press('Add a photo');
  expect(screen.getByText("Photos aren't available")).toBeVisible();
  expect(device.camera.requestPermission).not.toHaveBeenCalled();
});
