import { fireEvent, screen } from '@testing-library/react-native';
import { Refusal } from '../../domain/core/refusal';
import { MINUTE, SECOND } from '../../domain/time/clock';
import { supportSlice } from '../../src/store/supportSlice';
import { pass, signedInStorage } from './support/renderApp';
import { appWithAgent, openThread, press } from './support/thread';

const box = () => screen.getByLabelText('Write a message');

async function send(body) {
  fireEvent.changeText(box(), body);
  await press('Send');
}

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
  expect(screen.getByText("That's a lot at once. This will go shortly.")).toBeVisible();
  await pass(SECOND);
  expect(sent()).toEqual(['One', 'One', 'Two']);
  expect(screen.getAllByText('Sent')).toHaveLength(2);
});

test('deleting a failed message asks first, and lets the next one go', async () => {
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
  await press('Keep it');
  expect(screen.getByText('One')).toBeVisible();
  await press('Delete');
  await press('Delete message');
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

test('with no media store, a file is refused before the camera is asked for', async () => {
  const { device } = await appWithAgent();
  await openThread();
  await press('Attach a file');
  expect(screen.getByText(/^We can't accept files/)).toBeVisible();
  expect(device.camera.requestPermission).not.toHaveBeenCalled();
});

test('an upload that stalls ends as not sent, and can be retried', async () => {
  const put = jest.fn(async () => 'key').mockReturnValueOnce(new Promise(() => {}));
  const draft = { body: '', about: null, photoUri: 'file:///receipt.jpg' };
  const storage = signedInStorage({ support: { ...supportSlice.getInitialState(), draft } });
  const { callsTo } = await appWithAgent({}, { storage, backend: { media: { put } } });
  await openThread();
  await press('Send');
  await pass(2 * MINUTE);
  expect(screen.getByText(/^Not sent. The photo didn't upload/)).toBeVisible();
  await press('Retry');
  expect(callsTo('sendSupportMessage')).toMatchObject([{ photoKey: 'key' }]);
});
