import {
  type CallableOptions,
  type CallableRequest,
  type FunctionsErrorCode,
  HttpsError,
  onCall,
  onRequest,
} from 'firebase-functions/https';
import type { GlobalOptions } from 'firebase-functions/options';
import { onSchedule } from 'firebase-functions/scheduler';
import { isCallName } from '../../domain/contract';
import { REGION } from '../../domain/core/define';
import { isRefusal, Refusal, type RefusalCode } from '../../domain/core/refusal';
import { type CallableName, callableOf } from '../../domain/routing';
import { SECOND } from '../../domain/time/clock';
import type { Identity } from './access/gate';
import { networkAddressOf } from './access/networkAddress';
import type { Bank } from './core/bank';
import type { Schedule } from './core/job';
import { serve } from './serve';

/** What an entry point hands in. */
interface Deployment {
  /** Called while a request or job is being served, which is the only time that secrets can be read. */
  openBank(): Bank | Promise<Bank>;
  /** The providers' keys in Secret Manager. They are bound to every function. */
  secrets?: GlobalOptions['secrets'];
}

const DEFAULTS = { region: REGION, memory: '512MiB' } as const;

/** The instance limits cap the bill in a flood of requests. docs/deploy.md explains each figure. */
const CAPACITY: Record<CallableName, CallableOptions> = {
  customerCalls: { minInstances: 1, maxInstances: 50, concurrency: 80 },
  agentCalls: { maxInstances: 5, concurrency: 40 },
  // Making a file fills memory and blocks the processor, so each request has an instance to itself.
  fileCalls: { maxInstances: 20, concurrency: 1, memory: '1GiB' },
};

const SCHEDULES: Record<Schedule, { schedule: string; timeoutSeconds: number }> = {
  everyMinute: { schedule: '* * * * *', timeoutSeconds: 60 },
  hourly: { schedule: '5 * * * *', timeoutSeconds: 540 },
};

const STATUSES: Partial<Record<RefusalCode, FunctionsErrorCode>> = {
  signed_out: 'unauthenticated',
  session_ended: 'unauthenticated',
  session_locked: 'permission-denied',
  not_allowed: 'permission-denied',
  invalid_input: 'invalid-argument',
  not_found: 'not-found',
  rate_limited: 'resource-exhausted',
  busy: 'aborted',
  provider_failed: 'unavailable',
};

function identityOf({ auth, rawRequest }: CallableRequest<unknown>): Identity | null {
  if (!auth) return null;
  const sessionId: unknown = auth.token.sessionId;
  return {
    uid: auth.uid,
    provider: auth.token.firebase.sign_in_provider,
    sessionId: typeof sessionId === 'string' ? sessionId : null,
    signedInAt: auth.token.auth_time * SECOND,
    address: networkAddressOf(rawRequest),
  };
}

/** A callable that sends a refusal on as its error's `details`. */
export const callable = (
  answer: (request: CallableRequest<unknown>) => Promise<unknown>,
  options?: CallableOptions,
) =>
  onCall<unknown>({ ...DEFAULTS, ...options }, async request => {
    try {
      return await answer(request);
    } catch (error) {
      if (!isRefusal(error)) throw error;
      const { code, message, figures, field } = error;
      throw new HttpsError(STATUSES[code] ?? 'failed-precondition', message, {
        code,
        message,
        figures,
        ...(field && { field }),
      });
    }
  });

/**
 * Everything that a deploy creates. A new call or job joins one of these, and adds none. They all
 * start from this file, so each imports the code that only it needs when it runs.
 */
export function cloudFunctions({ openBank, secrets = [] }: Deployment) {
  const servingCalls = (own: CallableName) =>
    callable(
      async request => {
        const name = request.rawRequest.path.split('/').at(-1);
        if (!isCallName(name) || callableOf(name) !== own) {
          throw new Refusal(
            'invalid_input',
            "We don't recognise that request. Update Coppice and try again.",
          );
        }
        return serve(await openBank(), name, identityOf(request), request.data);
      },
      { ...CAPACITY[own], secrets },
    );

  function runningJobs(schedule: Schedule) {
    const timing = SCHEDULES[schedule];
    return onSchedule(
      { ...DEFAULTS, ...timing, timeZone: 'Europe/London', maxInstances: 1, secrets },
      async () => {
        const { runJobs } = await import('./core/job');
        const { jobs } = await import('./jobs');
        const due = Object.fromEntries(
          Object.entries(jobs).filter(([, job]) => job.schedule === schedule),
        );
        const { failed } = await runJobs(await openBank(), due, timing.timeoutSeconds * SECOND);
        // The rest of the work is done by now. Failing the run is what alerts the bank.
        if (failed > 0) throw new Error(`${failed} left for the next run`);
      },
    );
  }

  return {
    customerCalls: servingCalls('customerCalls'),
    agentCalls: servingCalls('agentCalls'),
    fileCalls: servingCalls('fileCalls'),
    everyMinuteJobs: runningJobs('everyMinute'),
    hourlyJobs: runningJobs('hourly'),
    // A failure answers 500, which tells the network to repeat the event.
    paymentNetworkEvents: onRequest(
      { ...DEFAULTS, maxInstances: 10, concurrency: 80, secrets },
      async (request, response) => {
        const { receiveFromNetwork } = await import('./payments/events');
        // The host sets no `rawBody` on a request that has no body, or no content type.
        const { headers, rawBody = Buffer.alloc(0) } = request;
        const bank = await openBank();
        const { status, verdict } = await receiveFromNetwork(bank, { headers, rawBody });
        if (verdict) response.status(status).json(verdict);
        else response.sendStatus(status);
      },
    ),
  };
}
