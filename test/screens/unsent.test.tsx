import { act, fireEvent, screen } from '@testing-library/react-native';
import { IDLE_LOCK } from '../../domain/signIn/policy';
import { LARGEST_ATTACHMENT } from '../../domain/support/attachments';
import { navigationRef } from '../../src/navigation/navigationRef';
import { pass, signedInStorage } from './support/renderApp';
import { appWithAgent, openThread, press } from './support/thread';

const about = { kind: 'transaction', id: 'a_1', title: 'Fenland Timber', subtitle: '£12.00' };
const savedSupport = storage => JSON.parse(storage.get('coppice.state')).state.support;

async function send(...bodies) {
  for (const body of bodies) {
    fireEvent.changeText(screen.getByLabelText('Write a message'), body);
    await press('Send');
  }
}

test('messages written offline are named on Help, Home, the lock screen and in a notification', async () => {
  const { device, emit, sent, storage } = await appWithAgent();
  await openThread();
  await emit('network', false);
  await send('One', 'Two', 'Three');
  await press('Back');
  expect(screen.getByText('3 messages waiting to be sent')).toBeVisible();
  await press('Home', 'tab');
  expect(screen.getByRole('button', { name: 'Open your messages' })).toBeVisible();
  expect(device.notifications.show).not.toHaveBeenCalled();

  await pass(IDLE_LOCK);
  await emit('network', true);
  expect(screen.getByText('Unlock Coppice to send them.')).toBeVisible();
  expect(device.notifications.show.mock.calls).toMatchObject([
    [
      {
        title: '3 messages waiting to be sent',
        body: 'Connect, then unlock Coppice to send them.',
      },
    ],
    [{ title: '3 messages waiting to be sent', body: 'Unlock Coppice to send them.' }],
  ]);
  expect(sent()).toEqual([]);

  screen.unmount();
  const unlocked = await appWithAgent(
    {},
    { storage: signedInStorage({ support: savedSupport(storage) }) },
  );
  expect(unlocked.sent()).toEqual(['One', 'Two', 'Three']);
  expect(unlocked.device.notifications.dismiss.mock.calls).toEqual([['support.waiting']]);
  expect(screen.queryByText(/waiting to be sent/)).toBeNull();
});

test('signing out names everything that would be lost', async () => {
  const storage = signedInStorage({
    support: {
      draft: { body: 'Half a thought' },
      complaintDraft: { topic: 'fees', body: 'Too dear' },
      disputeDrafts: [{ transactionId: 'a_1', problem: null, body: 'Not mine' }],
      outbox: [{ id: 'one', body: 'One' }],
    },
    cheque: { amount: '45' },
    application: { replies: { question: { text: 'Doors' } } },
  });
  const { device } = await appWithAgent({}, { storage, online: false });
  await press('More', 'tab');
  await press('Sign out');
  expect(
    screen
      .getByText(/^Signing out deletes/)
      .props.children.split('\n• ')
      .slice(1),
  ).toEqual([
    '1 message waiting to be sent',
    'A draft message',
    'A draft complaint',
    '1 unsent report of a problem',
    'An unfinished cheque deposit',
    'A draft answer about your application',
  ]);
  await press('Delete and sign out');
  expect(device.files.clear).toHaveBeenCalled();
});

test('each payment keeps its own draft report, and sending one clears no other', async () => {
  const { storage, callsTo } = await appWithAgent({
    getTransaction: ({ transactionId }) => ({
      id: transactionId,
      cause: 'payment',
      leg: 'amount',
      direction: 'out',
      status: 'posted',
      category: 'supplies',
      counterparty: 'Fenland Timber',
      amountPence: 4000,
      postedAt: Date.now(),
    }),
    reportProblem: report => ({ ...report, kind: 'dispute', reference: 'D4827193' }),
  });
  async function openReport(transactionId) {
    act(() => navigationRef.navigate('ReportProblem', { transactionId }));
    await pass(10);
  }

  for (const transactionId of ['a_1', 'a_2']) {
    await openReport(transactionId);
    await press('I was tricked into it', 'radio');
    fireEvent.changeText(screen.getByLabelText('Tell us more'), `About ${transactionId}`);
    await press('Back');
  }
  await openReport('a_1');
  await press('Send report');
  expect(callsTo('reportProblem')).toMatchObject([{ transactionId: 'a_1', body: 'About a_1' }]);
  expect(savedSupport(storage).disputeDrafts).toEqual([
    { transactionId: 'a_2', problem: 'tricked', body: 'About a_2' },
  ]);
});

test('a card stays on the draft only while something is written about it', async () => {
  const withDraft = body => ({ storage: signedInStorage({ support: { draft: { body, about } } }) });
  const { storage } = await appWithAgent({}, withDraft('What is this?'));
  await openThread();
  await press('Back');
  await press('Message us');
  expect(screen.getByText(/^About Fenland Timber/)).toBeVisible();
  fireEvent.changeText(screen.getByLabelText('Write a message'), ' ');
  await press('Back');
  expect(savedSupport(storage).draft.about).toBeNull();

  screen.unmount();
  const restarted = await appWithAgent({}, withDraft(''));
  expect(savedSupport(restarted.storage).draft.about).toBeNull();
});

test('a PDF is checked, saved by its name alone, and sent', async () => {
  const put = jest.fn(async () => 'key');
  const { device, storage, callsTo } = await appWithAgent({}, { backend: { media: { put } } });
  const pdf = { name: 'Invoice\u202e 7.pdf', sizeBytes: 240_000, isKindAsked: true };
  async function choose(fileName, file) {
    device.files.pick.mockResolvedValueOnce({ ...pdf, uri: `file:///tmp/${fileName}`, ...file });
    await press('Choose a PDF');
  }

  await openThread();
  await press('Attach a file');
  await choose('large.pdf', { sizeBytes: LARGEST_ATTACHMENT + 1 });
  expect(screen.getByText(/^That file is 10.1 MB/)).toBeVisible();
  await choose('sheet.xls', { isKindAsked: false });
  expect(screen.getByText(/^That file isn't a PDF/)).toBeVisible();
  await choose('first.pdf');
  await press('Attach a file');
  await choose('second.pdf');
  expect(device.files.remove.mock.calls.flat()).toEqual(['large.pdf', 'sheet.xls', 'first.pdf']);
  expect(storage.get('coppice.state')).not.toContain('file:');

  await press('Send');
  expect(put).toHaveBeenCalledWith('document', 'file:///kept/second.pdf');
  expect(callsTo('sendSupportMessage')).toMatchObject([
    { document: { key: 'key', name: 'Invoice 7.pdf', sizeBytes: 240_000 } },
  ]);
});
