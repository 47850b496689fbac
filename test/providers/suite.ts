import assert from 'node:assert/strict';
import { MINUTE } from '../../domain/time/clock';
import { withinTime } from '../../domain/time/withinTime';

/** A provider's promises. A sandbox gives the adapter, and a view of what its vendor really did. */
export interface Suite<Sandbox> {
  /** How long Coppice waits for one of the adapter's methods. */
  deadlineMs: number;
  /** By the promise's wording in docs/providers.md. Each throws if its promise is broken. */
  checks: Record<string, (sandbox: Sandbox, deadlineMs: number) => Promise<void>>;
}

/** Ends a check whose adapter never answers, so that the rest still run. */
const LONGEST_CHECK = 5 * MINUTE;

/** Checks one promise at a time. `problem` is null for one that is kept. */
export async function* checkPromises<Sandbox>(suite: Suite<Sandbox>, sandbox: Sandbox) {
  for (const [promise, check] of Object.entries(suite.checks)) {
    const problem = await withinTime(LONGEST_CHECK, check(sandbox, suite.deadlineMs)).then(
      () => null,
      String,
    );
    yield { promise, problem };
  }
}

/** What went wrong, by each promise that is broken. */
export async function brokenPromises<Sandbox>(suite: Suite<Sandbox>, sandbox: Sandbox) {
  const broken: Record<string, string> = {};
  for await (const { promise, problem } of checkPromises(suite, sandbox))
    if (problem !== null) broken[promise] = problem;
  return broken;
}

export async function inTime<Answer>(deadlineMs: number, method: string, answer: Promise<Answer>) {
  await withinTime(deadlineMs, Promise.allSettled([answer])).catch(() =>
    assert.fail(`${method} took over ${deadlineMs} ms`),
  );
  return answer;
}

/**
 * Makes a request from three instances at once, and then from a fourth. A vendor may turn away a
 * request that overlaps its twin, since Coppice tries again, but not one that comes afterwards.
 */
export async function repeatedly(request: () => Promise<void>): Promise<void> {
  await Promise.allSettled([request(), request(), request()]);
  await request();
}
