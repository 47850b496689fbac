import {
  type CallableRequest,
  type FunctionsErrorCode,
  HttpsError,
  onCall,
  onRequest,
} from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';
import { CALL_NAMES, type CallName } from '../../domain/contract';
import { REGION } from '../../domain/core/define';
import { isRefusal, type RefusalCode } from '../../domain/core/refusal';
import type { Identity } from './access/gate';
import type { Bank } from './core/bank';
import type { Job } from './core/job';
import { jobs } from './jobs';
import { receiveFromNetwork } from './payments/events';
import { serve } from './serve';

type OpenBank = () => Bank | Promise<Bank>;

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

function identityOf({ auth }: CallableRequest<unknown>): Identity | null {
  if (!auth) return null;
  const sessionId: unknown = auth.token.sessionId;
  return {
    uid: auth.uid,
    provider: auth.token.firebase.sign_in_provider,
    sessionId: typeof sessionId === 'string' ? sessionId : null,
  };
}

/** A callable that sends a refusal on as its error's `details`. */
export const callable = (answer: (data: unknown, identity: Identity | null) => Promise<unknown>) =>
  onCall<unknown>({ region: REGION, memory: '512MiB' }, async request => {
    try {
      return await answer(request.data, identityOf(request));
    } catch (error) {
      if (!isRefusal(error)) throw error;
      const { code, message, figures } = error;
      throw new HttpsError(STATUSES[code] ?? 'failed-precondition', message, {
        code,
        message,
        figures,
      });
    }
  });

const served = (openBank: OpenBank, name: CallName) =>
  callable(async (data, identity) => serve(await openBank(), name, identity, data));

const scheduled = (openBank: OpenBank, job: Job) =>
  onSchedule(
    {
      schedule: job.schedule,
      timeZone: 'Europe/London',
      region: REGION,
      memory: '512MiB',
      timeoutSeconds: 540,
    },
    async () => {
      const { failed } = await job.run(await openBank());
      // The rest of the work is done by now. Failing the run is what alerts the bank.
      if (failed > 0) throw new Error(`${failed} left for the next run`);
    },
  );

/** A failure answers 500, which tells the network to repeat the event. */
const networkWebhook = (openBank: OpenBank) =>
  onRequest({ region: REGION, memory: '512MiB' }, async (request, response) => {
    const isGenuine = await receiveFromNetwork(await openBank(), request);
    response.sendStatus(isGenuine ? 204 : 401);
  });

/** One function for each call in the contract and each job, by name, and the network's way in. */
export const cloudFunctions = (openBank: OpenBank) => ({
  ...Object.fromEntries(CALL_NAMES.map(name => [name, served(openBank, name)])),
  ...Object.fromEntries(
    Object.entries(jobs).map(([name, job]) => [name, scheduled(openBank, job)]),
  ),
  paymentNetworkEvents: networkWebhook(openBank),
});
