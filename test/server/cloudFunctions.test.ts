import { defineSecret } from 'firebase-functions/params';
import { SCRIPT_SESSION } from '../../dev/seed/actor';
import { CALL_NAMES } from '../../domain/contract';
import { pathOf } from '../../domain/routing';
import { SECOND } from '../../domain/time/clock';
import { cloudFunctions } from '../../functions/src/cloudFunctions';
import { jobs } from '../../functions/src/jobs';
import { addCustomer } from '../support/customers';
import { openTestBank } from '../support/testBank';

const CALLABLES = ['customerCalls', 'agentCalls', 'fileCalls'];

let bank, functions;

beforeAll(async () => {
  bank = await openTestBank();
  functions = cloudFunctions({ openBank: () => bank, secrets: [defineSecret('SMS_KEY')] });
});

const send = (callable, name, data = {}, auth = undefined) =>
  functions[callable].run({
    rawRequest: { path: `/${name}`, headers: {}, socket: { remoteAddress: '127.0.0.1' } },
    data,
    auth,
  });

const refusalOf = call => call.catch(error => error.details.code);

describe('calls', () => {
  test("customers', agents' and file-making calls each go to a function of their own", () => {
    expect(
      ['getPriceList', 'requestSignInCode', 'unlock', 'getHome', 'clearCheque', 'getStatement'].map(
        pathOf,
      ),
    ).toEqual([
      'customerCalls/getPriceList',
      'customerCalls/requestSignInCode',
      'customerCalls/unlock',
      'customerCalls/getHome',
      'agentCalls/clearCheque',
      'fileCalls/getStatement',
    ]);
  });

  test('a call is answered for whoever its token names', async () => {
    const { userId, email } = await addCustomer(bank);
    const token = { sessionId: SCRIPT_SESSION, firebase: { sign_in_provider: 'custom' } };
    const profile = await send('customerCalls', 'getProfile', {}, { uid: userId, token });
    expect(JSON.stringify(profile)).toContain(email);
  });

  test('each call reaches the gate at its own function, and is refused at the others', async () => {
    for (const name of CALL_NAMES) {
      for (const callable of CALLABLES) {
        const path = `${callable}/${name}`;
        expect([path, await refusalOf(send(callable, name))]).toEqual([
          path,
          path === pathOf(name) ? 'signed_out' : 'invalid_input',
        ]);
      }
    }
  });

  test.each(['', 'gethome', 'getHome/', '__proto__', 'constructor', 'toString', 'chargeFees'])(
    '"%s" is not a call',
    async name => {
      for (const callable of CALLABLES)
        expect(await refusalOf(send(callable, name))).toBe('invalid_input');
    },
  );
});

describe('jobs', () => {
  let runs;
  beforeEach(() => {
    runs = Object.values(jobs).map(job =>
      vi.spyOn(job, 'run').mockResolvedValue({ done: 0, failed: 0 }),
    );
  });
  afterEach(() => runs.forEach(run => run.mockRestore()));

  test("each runs on one schedule, and is told to stop inside its function's time", async () => {
    await functions.everyMinuteJobs.run();
    expect(jobs.chargeFees.run).not.toHaveBeenCalled();
    await functions.hourlyJobs.run();
    for (const run of runs) expect(run).toHaveBeenCalledTimes(1);

    for (const { schedule, run } of Object.values(jobs)) {
      const allowed = run.mock.calls[0][0].stopAt - bank.securityClock.now();
      expect(allowed).toBeGreaterThan(0);
      expect(allowed).toBeLessThan(functions[`${schedule}Jobs`].__endpoint.timeoutSeconds * SECOND);
    }
  });

  test('a run fails if any job passed something over', async () => {
    jobs.sendTexts.run.mockResolvedValue({ done: 1, failed: 2 });
    await expect(functions.everyMinuteJobs.run()).rejects.toThrow('2 left for the next run');
    expect(jobs.resendPayments.run).toHaveBeenCalled();
  });
});

test("a deploy is a few functions, each in London with an instance limit and the providers' secrets", () => {
  expect(Object.keys(functions).length).toBeLessThanOrEqual(10);
  for (const { __endpoint } of Object.values(functions)) {
    expect(__endpoint).toMatchObject({
      region: ['europe-west2'],
      maxInstances: expect.any(Number),
      secretEnvironmentVariables: [{ key: 'SMS_KEY' }],
    });
  }
  expect(functions.customerCalls.__endpoint.minInstances).toBe(1);
  expect(functions.fileCalls.__endpoint.concurrency).toBe(1);
});
