import { spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import pick from 'lodash-es/pick';
import * as example from '../providers/example/sandboxes';
import { mediaSuite } from '../providers/media';
import { networkSuite } from '../providers/network';
import { smsSuite } from '../providers/sms';
import { brokenPromises } from '../providers/suite';
import { adapted, FAULTY } from './support/faultyProviders';

const IN_TIME = 'Answers in time';

const cleanups = [];
afterAll(() => cleanups.forEach(cleanup => cleanup()));

describe.each([
  ['sms', smsSuite, ['send']],
  ['network', networkSuite, ['checkName', 'send', 'sendBack', 'readEvent']],
  ['media', mediaSuite, ['put']],
])('the %s suite', (name, suite, timedMethods) => {
  const promises = Object.keys(suite.checks);
  let sandbox;

  beforeAll(async () => {
    sandbox = await example[name](cleanups);
  });

  test('passes a sound adapter', async () => {
    expect(await brokenPromises(suite, sandbox)).toEqual({});
  });

  test.each(FAULTY[name])('fails only "%s" on one that %s', async (promise, _mistake, spoil) => {
    expect(await brokenPromises(suite, spoil(sandbox))).toEqual({ [promise]: expect.any(String) });
  });

  test.each(timedMethods)(`fails "${IN_TIME}" on one whose %s is late`, async method => {
    const timers = vi.spyOn(globalThis, 'setTimeout');
    // Each call brings the deadline that is waiting on it forward to now.
    const late = adapted(sound => ({
      async [method](...args) {
        await sleep(0);
        timers.mock.calls.findLast(([, ms]) => ms === suite.deadlineMs)?.[0]();
        return sound[method](...args);
      },
    }));
    const timing = { ...suite, checks: pick(suite.checks, IN_TIME) };
    const broken = await brokenPromises(timing, late(sandbox));
    timers.mockRestore();
    expect(broken[IN_TIME]).toContain(`${method} took over ${suite.deadlineMs} ms`);
  });

  test('has a faulty adapter for every promise, and the manual lists each', () => {
    const tested = [...FAULTY[name].map(([promise]) => promise), IN_TIME];
    expect(new Set(tested)).toEqual(new Set(promises));
    const manual = readFileSync('docs/providers.md', 'utf8');
    expect(promises.filter(promise => !manual.includes(`| ${promise} |`))).toEqual([]);
  });
});

test('the command names each promise, and fails if one is broken', () => {
  const { status, stdout, stderr } = spawnSync(
    process.execPath,
    ['--import', 'tsx', 'test/providers/run.ts', 'test/domain/support/faultySandbox.ts'],
    { encoding: 'utf8' },
  );
  expect(stdout).toMatch(/kept +Delivers the words unchanged/);
  expect(stdout).toMatch(/broken +Rejects when a text is not accepted\n.*a refused number/);
  expect([status, stderr]).toEqual([1, expect.stringContaining('6 kept, 1 broken.')]);
});
