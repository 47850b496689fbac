import { act, fireEvent, screen } from '@testing-library/react-native';
import { ANSWER_IDS, ANSWERS } from '../../domain/support/answers';
import { MINUTE, SECOND } from '../../domain/time/clock';
import { HELP_TASKS } from '../../src/constants/helpTasks';
import { navigationRef } from '../../src/navigation/navigationRef';
import { routes } from '../../src/navigation/routes';
import { homeWith } from './support/home';
import { pass, renderApp, signedInStorage } from './support/renderApp';

const button = name => screen.queryByRole('button', { name });

async function press(name) {
  await pass(SECOND);
  fireEvent.press(button(name));
  await pass(10);
}

async function type(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await pass(10);
}

const open = (...target) => act(async () => navigationRef.navigate(...target));

const THREAD = { messages: [], unreadSeqs: [], agentReadSeq: 0, complaintCount: 0 };

const signedIn = (thread = THREAD) =>
  renderApp({ answers: { getHome: () => homeWith(), getSupportThread: () => thread } });

const OPEN_HELP = {
  signedIn: () => signedIn().then(() => open('Help')),
  signedOut: () => renderApp({ storage: new Map() }).then(() => open('Help')),
  async locked() {
    const storage = signedInStorage();
    await pass(5 * MINUTE);
    await renderApp({ storage });
    await press('Help');
  },
};

test.each(Object.keys(OPEN_HELP))(
  "%s, every answer's button opens a screen that exists",
  async state => {
    await OPEN_HELP[state]();
    // Answers with the same tasks have the same button.
    const answers = new Map(ANSWER_IDS.map(id => [ANSWERS[id].tasks.join(), ANSWERS[id]]));
    for (const { question, tasks } of answers.values()) {
      await type('Search answers', question);
      fireEvent.press(screen.getByText(question));
      await pass(10);
      const labels = screen.getAllByRole('button').map(({ props }) => props.accessibilityLabel);
      const task = tasks.map(name => HELP_TASKS[name]).find(({ label }) => labels.includes(label));
      const wayIn = { signedOut: 'Sign in to ', locked: 'Unlock to ' }[state];
      const isSound = task
        ? routes[task.route].when.includes(state)
        : labels.some(label => label?.startsWith(wayIn));
      expect([question, isSound]).toEqual([question, true]);
      fireEvent.press(screen.getByLabelText('Back'));
      await pass(10);
    }
  },
);

test("an answer gives the customer's own facts, and its button does the job", async () => {
  await signedIn();
  await open('Answer', { answerId: 'feeStart' });
  expect(screen.getByText('Your next fee is £6.50, on 1 Apr 2026.')).toBeVisible();
  await press('See your fees');
  expect(navigationRef.getCurrentRoute().name).toBe('Fees');
});

test('a question joins what was already drafted, once', async () => {
  await signedIn();
  await open('Messages');
  await type('Write a message', 'Hello');
  for (let n = 0; n < 2; n += 1) {
    await open('Answer', { answerId: 'cards', asked: 'wheres my card' });
    await press('Still need help?');
  }
  expect(screen.getByLabelText('Write a message').props.value).toBe('Hello\nwheres my card');
});

test('a new question is offered its answer, and fraud is offered Stop payments', async () => {
  await signedIn();
  await open('Messages');
  await type('Write a message', 'Can I set up a standing order?');
  expect(button(ANSWERS.regularPayments.question)).toBeVisible();
  await type('Write a message', 'someone took money from my account');
  expect(button('Send')).toBeEnabled();
  await press(/Stop payments$/);
  expect(navigationRef.getCurrentRoute().name).toBe('StopPayments');
});

test('a reply in a conversation is offered no answer', async () => {
  const reply = {
    id: 'one',
    seq: 1,
    fromAgent: true,
    agentName: 'Sam',
    body: 'Go on',
    sentAt: Date.now(),
  };
  await signedIn({ ...THREAD, messages: [reply] });
  await open('Messages');
  await type('Write a message', 'Can I set up a standing order?');
  expect(screen.getByText('Go on')).toBeVisible();
  expect(button(ANSWERS.regularPayments.question)).toBeNull();
});
