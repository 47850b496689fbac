import { act, fireEvent, screen } from '@testing-library/react-native';
import { ANSWER_IDS, ANSWERS } from '../../domain/support/answers';
import { MINUTE, SECOND } from '../../domain/time/clock';
import { HELP_TASKS, tasksFor } from '../../src/constants/helpTasks';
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
  await pass(SECOND);
}

const open = (...target) => act(async () => navigationRef.navigate(...target));

const THREAD = { messages: [], unreadSeqs: [], agentReadSeq: 0, complaintCount: 0 };

const signedIn = (thread = THREAD, home = homeWith()) =>
  renderApp({ answers: { getHome: () => home, getSupportThread: () => thread } });

function homeWhere(changes) {
  const home = homeWith();
  Object.assign(home.current.account, changes);
  return home;
}

const applying = status => [{ id: 'applied', product: 'current', status, loan: null }];

const HOMES = {
  applicant: {
    ...homeWith(),
    current: null,
    isEstablished: false,
    applications: applying('in_review'),
  },
  saver: {
    ...homeWith(),
    current: null,
    savings: {
      account: homeWhere({ kind: 'savings', interestRateBps: 250 }).current.account,
      bankRateBps: 400,
      nominated: null,
      allowanceLeftPence: 100_000,
    },
  },
  approved: { ...homeWith(), signInToCreate: { email: 'nia@example.com' } },
  closed: homeWhere({ status: 'closed' }),
  closing: homeWhere({ closing: { startedOn: '2026-03-02', waitingFor: 'pending' } }),
  frozen: homeWhere({ status: 'frozen' }),
  stopped: { ...homeWith(), paymentStop: { cause: 'customer', since: 0 } },
};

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
      const wayIn = { signedIn: 'Message us', signedOut: 'Sign in to ', locked: 'Unlock to ' }[
        state
      ];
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
  expect(screen.getByText(/Your next fee is £6.50, on 1 Apr 2026.$/)).toBeVisible();
  await press('See your fees');
  expect(navigationRef.getCurrentRoute().name).toBe('Fees');
});

test.each([
  ['applicant', 'whoCanApply', 'See your application'],
  ['applicant', 'identityChecks', 'See your application'],
  ['applicant', 'statements', undefined],
  ['approved', 'signIn', 'Create sign-in'],
  ['saver', 'gettingPaid', 'Share your details'],
  ['saver', 'closeAccount', 'Close your account'],
  ['saver', 'paying', 'See your savings'],
  ['closed', 'gettingPaid', undefined],
  ['closed', 'statements', 'See your statements'],
  ['closed', 'whoCanApply', 'Apply for an account'],
  ['closing', 'closeAccount', 'See closing'],
  ['closing', 'paying', 'See closing'],
  ['frozen', 'frozen', 'Message us'],
  ['frozen', 'closeAccount', undefined],
  ['frozen', 'cheques', 'Message us'],
  ['stopped', 'frozen', 'Start payments again'],
  ['stopped', 'paying', 'Start payments again'],
  ['stopped', 'cheques', 'Deposit a cheque'],
])("%s: the %s answer's task is %s", (who, answerId, label) => {
  expect(tasksFor(ANSWERS[answerId].tasks, HOMES[who])[0]?.label).toBe(label);
});

test.each([
  ['saver', 'dailyLimit', "You have £1,000.00 of today's limit left."],
  ['stopped', 'frozen', "We haven't frozen your account. Your payments are stopped."],
])('%s: the %s answer says "%s"', async (who, answerId, fact) => {
  await signedIn(THREAD, HOMES[who]);
  await open('Answer', { answerId });
  expect(screen.getByText(fact)).toBeVisible();
});

test('a question about exporting has its own button', async () => {
  await signedIn();
  await open('Answer', { answerId: 'statements' });
  await press('Export your transactions');
  expect(navigationRef.getCurrentRoute().name).toBe('Export');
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
