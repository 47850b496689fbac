import range from 'lodash-es/range';
import { MINUTE } from '../../domain/time/clock';
import { runJobs, sweep, withShareOfTime } from '../../functions/src/core/job';
import { openTestBank } from '../support/testBank';

const TIME_LIMIT = 6 * MINUTE;

let bank;

beforeAll(async () => {
  bank = await openTestBank();
});

/** Ten chores of a minute each, of which those in `failing` never get done. */
async function addChores(name, failing = []) {
  const query = bank.db.collection(name);
  await Promise.all(range(10).map(n => query.doc(`chore${n}`).set({ n, due: n < 5 ? 1 : 2 })));
  const tried = [];
  async function work(doc) {
    tried.push(doc.get('n'));
    bank.securityClock.advance(MINUTE);
    if (failing.includes(doc.get('n'))) throw new Error('Damaged');
    await doc.ref.delete();
  }
  return { tried, run: inBank => sweep(inBank, { name, query, by: 'due', work, concurrency: 1 }) };
}

test('a job stops in time, and the next run starts beyond the documents that keep failing', async () => {
  const chores = await addChores('stuck', [0, 1, 2, 3]);
  const run = () => runJobs(bank, { chores }, TIME_LIMIT);
  expect(await run()).toEqual({ done: 0, failed: 4, unfinished: true });
  expect(await run()).toEqual({ done: 4, failed: 0, unfinished: true });
  expect(await run()).toEqual({ done: 2, failed: 0 });
  expect(await run()).toEqual({ done: 0, failed: 4 });
  expect(chores.tried).toEqual([...range(10), ...range(4)]);
});

test('a long sweep leaves time for the one after it', async () => {
  const [first, second] = [await addChores('first'), await addChores('second')];
  async function run(inBank) {
    await first.run(withShareOfTime(inBank, 1 / 2));
    return second.run(inBank);
  }
  await runJobs(bank, { both: { run } }, TIME_LIMIT);
  expect([first.tried.length, second.tried.length]).toEqual([2, 2]);
});

test('a job that breaks or waits holds up no other', async () => {
  let release;
  const released = new Promise(resolve => (release = resolve));
  const report = { done: 1, failed: 0 };
  const jobs = {
    broken: { run: () => Promise.reject(new Error('No index')) },
    waiting: { run: () => released },
    last: {
      async run() {
        release(report);
        return report;
      },
    },
  };
  expect(await runJobs(bank, jobs, TIME_LIMIT)).toEqual({ done: 2, failed: 1 });
});
