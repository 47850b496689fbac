import { act, fireEvent, screen } from '@testing-library/react-native';
import { Refusal } from '../../domain/core/refusal';
import { SECOND } from '../../domain/time/clock';
import { pass, renderApp, signedInStorage } from './support/renderApp';

test('a removed phone says why, and names what it had not sent, until that is read', async () => {
  const storage = signedInStorage({ support: { outbox: [{ id: 'one', body: 'Hello' }] } });
  const getHome = () => Promise.reject(new Refusal('session_ended', 'This phone was removed.'));
  await renderApp({ answers: { getHome }, storage });
  await pass(SECOND);
  await act(async () => screen.unmount());

  await renderApp({ storage });
  expect(screen.getByText('This phone was removed.')).toBeVisible();
  expect(screen.getByText(/• 1 message/)).toBeVisible();
  expect([...storage.values()].join()).not.toContain('Hello');
  fireEvent.press(screen.getByLabelText('OK'));
  await pass(10);
  expect(screen.queryByText('This phone was removed.')).toBeNull();
});

test('a sign-out that release 1.0.0 made offline is sent until the bank has it', async () => {
  const session = { current: null, abandonedSessionId: 'old' };
  const storage = new Map([['coppice.state', JSON.stringify({ format: 1, state: { session } })]]);
  const answers = {};
  const { callsTo, emit } = await renderApp({ answers, storage, online: false });
  expect(callsTo('endAbandonedSession')).toEqual([]);
  await emit('network', true);
  answers.endAbandonedSession = () => ({});
  await pass(60 * SECOND);
  expect(callsTo('endAbandonedSession')).toEqual([{ sessionId: 'old' }, { sessionId: 'old' }]);
});
