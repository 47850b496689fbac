import { fireEvent, screen } from '@testing-library/react-native';
import cloneDeep from 'lodash-es/cloneDeep';
import { DOUBLE_TAP } from '../../../src/hooks/useSingleTap';
import { sleep } from '../../../src/services/drain';
import { homeWith } from './home';
import { pass, renderApp } from './renderApp';

const PAGE_SIZE = 25;

/** A button that has just been pressed is given its moment's rest first, as a person would. */
export async function press(name, role = 'button') {
  const control = screen.getByRole(role, { name });
  if (control.props.accessibilityState?.disabled) await pass(DOUBLE_TAP);
  fireEvent.press(control);
  await pass(10);
  await pass(10);
}

export async function openThread() {
  await press(/^Help/, 'tab');
  await press(/^(Message us|Read \d)/);
}

/** The app, with an agent whose replies arrive through the change listener. */
export async function appWithAgent(answers = {}, options = {}) {
  const thread = { messages: [], unreadSeqs: [], agentReadSeq: 0, complaintCount: 0 };
  /** How long each call to read or mark the thread takes. */
  const network = { lagMs: 0 };
  const lag = () => network.lagMs && sleep(network.lagMs);
  let changes = 0;
  let onChange;
  const raiseChange = () => onChange({ support: ++changes });
  const app = await renderApp({
    ...options,
    backend: {
      watchChanges(_userId, listener) {
        onChange = listener;
        return jest.fn();
      },
      ...options.backend,
    },
    answers: {
      keepAlive: () => ({}),
      getHome: () => ({ ...homeWith(), unread: { notices: 0, replies: thread.unreadSeqs.length } }),
      async getSupportThread({ beforeSeq = Infinity, fromSeq = 0 }) {
        const messages = thread.messages
          .filter(({ seq }) => seq >= fromSeq && seq < beforeSeq)
          .slice(-PAGE_SIZE);
        const page = cloneDeep({ ...thread, messages });
        await lag();
        return page;
      },
      async markSupportRead({ seqs }) {
        await lag();
        thread.unreadSeqs = thread.unreadSeqs.filter(seq => !seqs.includes(seq));
        setTimeout(raiseChange, 1);
      },
      sendSupportMessage: () => ({ seq: 99 }),
      ...answers,
    },
  });
  async function reply(...bodies) {
    for (const body of bodies) {
      const seq = thread.messages.length + 1;
      const from = { userId: 'nia', fromAgent: true, agentName: 'Sam', sentAt: Date.now() };
      thread.messages.push({ ...from, id: body, seq, body, about: null, photoKey: null });
      thread.unreadSeqs.push(seq);
    }
    setTimeout(raiseChange);
    await pass(10);
  }
  const sent = () => app.callsTo('sendSupportMessage').map(({ body }) => body);
  return { ...app, thread, network, reply, sent };
}
