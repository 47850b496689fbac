// The app's own runtime, store and outbox against the real handlers, over a bad network.
import { randomUUID } from 'node:crypto';
import range from 'lodash-es/range';
import { DAY, SECOND } from '../../domain/time/clock';
import { readMany } from '../../functions/src/core/documents';
import { messagesOf } from '../../functions/src/support/records';
import { NoAnswer } from '../../src/services/noAnswer';
import { queueDraft, runOutbox } from '../../src/services/outboxService';
import { startRuntime } from '../../src/services/runtime';
import { sessionChanged, signedIn } from '../../src/store/sessionSlice';
import {
  draftChanged,
  outboxRetried,
  outgoingRemoved,
  selectNextUnsent,
} from '../../src/store/supportSlice';
import { addCustomer } from '../support/customers';
import { fc, SEED } from '../support/seeded';
import { openTestBank } from '../support/testBank';

const PHONES = 10;
const MESSAGES_EACH = 100;
const MOST_QUEUED = 8;

const never = () => new Promise(() => undefined);

/** Gives true `percent` times in a hundred, the same way for the same seed. */
function chances(seed) {
  const rolls = fc.sample(fc.noBias(fc.nat(99)), { seed, numRuns: 5000 });
  return percent => rolls.pop() < percent;
}

function simulatedPhone(bank, customer, chance, met) {
  const disk = new Map();
  const delayed = [];
  let elapsed = 0;
  const itsBank = { ...bank, securityClock: { now: () => bank.securityClock.now() + elapsed } };
  const deliver = input => customer.call('sendSupportMessage', input, itsBank);
  const fault = (name, percent) => chance(percent) && met.add(name);

  /** Resolves when the app is killed, or once `keepUsing` says that there is nothing left to do. */
  async function launch(keepUsing) {
    let isAlive = true;
    let end;
    const ended = new Promise(resolve => (end = resolve));
    const kill = () => {
      isAlive = false;
      end();
      return never();
    };

    async function call(_name, input) {
      if (!isAlive || fault('killed before sending', 2)) return kill();
      if (fault('request delayed', 5)) {
        delayed.push(input);
        throw new NoAnswer();
      }
      if (fault('request dropped', 20)) throw new NoAnswer();
      const late = delayed.length > 0 && chance(30) ? [deliver(delayed.shift())] : [];
      const [outcome] = await Promise.allSettled([deliver(input), ...late]);
      if (fault('killed before the response', 3)) return kill();
      if (fault('response dropped', 10)) throw new NoAnswer();
      if (outcome.value) return outcome.value;
      met.add(outcome.reason.code);
      throw outcome.reason;
    }

    const storage = {
      getItem: async key => disk.get(key) ?? null,
      setItem: async (key, value) => void (isAlive && disk.set(key, value)),
      removeItem: async key => void disk.delete(key),
    };
    const device = { storage, newUuid: randomUUID, watchNetwork: report => report(true) };
    const runtime = await startRuntime(device, { call, signOut: async () => undefined });
    const { store } = runtime;
    const session = { userId: customer.userId, sessionId: 'phone', locked: false, changes: {} };
    store.dispatch(store.getState().session.current ? sessionChanged(session) : signedIn(session));

    const stop = runOutbox(runtime, async ms => void (elapsed += ms));
    const carryOn = () => setImmediate(() => isAlive && !keepUsing(runtime) && kill());
    store.subscribe(carryOn);
    carryOn();
    await ended;
    stop();
    elapsed += SECOND;
  }

  return async function send(bodies) {
    const toType = [...bodies];
    let isDone = false;
    while (!isDone) {
      await launch(runtime => {
        const { store } = runtime;
        const { outbox } = store.getState().support;
        const sent = outbox.filter(({ seq }) => seq !== null).map(({ id }) => id);
        if (sent.length > 0) store.dispatch(outgoingRemoved(sent));
        const next = selectNextUnsent(store.getState());
        if (next?.trouble?.failed && met.add('retried by hand')) store.dispatch(outboxRetried());
        if (toType.length > 0 && outbox.length < MOST_QUEUED && (!next || chance(25))) {
          store.dispatch(draftChanged({ body: toType.shift() }));
          queueDraft(runtime);
        } else isDone = !next;
        return !isDone;
      });
    }
  };
}

test('of 1,000 messages, none is lost, doubled or out of order', async () => {
  const bank = await openTestBank();
  const customers = await Promise.all(range(PHONES).map(() => addCustomer(bank)));
  // The phones run on the host's clock. The bank's lurches, so theirs is days out, either way.
  const isAhead = chances(SEED);
  bank.clock.now = () => Date.now() + (isAhead(50) ? 3 : -3) * DAY;
  const bodies = range(MESSAGES_EACH).map(n => (n % 10 < 2 ? 'ok' : `Message ${n}`));
  const met = new Set();

  await Promise.all(
    customers.map((customer, n) =>
      simulatedPhone(bank, customer, chances(SEED + n + 1), met)(bodies),
    ),
  );

  for (const { userId } of customers) {
    const stored = await readMany(messagesOf(bank, userId).orderBy('seq'));
    expect(stored.map(({ seq, body }) => [seq, body])).toEqual(
      bodies.map((body, n) => [n + 1, body]),
    );
  }
  expect([...met]).toEqual(
    expect.arrayContaining([
      'killed before sending',
      'killed before the response',
      'rate_limited',
      'request delayed',
      'request dropped',
      'response dropped',
      'retried by hand',
    ]),
  );
});
