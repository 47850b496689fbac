import * as v from 'valibot';
import { requestOf, submissionOf, termsForm } from '../../domain/applications/answers';
import type { Input } from '../../domain/contract';
import { isRefusal } from '../../domain/core/refusal';
import type { IsoDate } from '../../domain/time/calendar';
import { type ApplicationDraft, draftsClaimed } from '../store/applicationSlice';
import type { Runtime } from './runtime';
import { enterSession } from './signInService';

export async function confirmMobile(
  runtime: Runtime,
  details: Omit<Input<'confirmMobile'>, 'deviceName'>,
) {
  const grant = await runtime.call('confirmMobile', {
    ...details,
    deviceName: runtime.device.name,
  });
  // Signing in wipes any draft that is not this user's.
  runtime.store.dispatch(draftsClaimed(grant.userId));
  await enterSession(runtime, grant);
}

export async function returnToApplication(
  runtime: Runtime,
  details: Omit<Input<'returnToApplication'>, 'deviceName'>,
) {
  const deviceName = runtime.device.name;
  await enterSession(
    runtime,
    await runtime.call('returnToApplication', { ...details, deviceName }),
  );
}

interface Submitting {
  draft: ApplicationDraft;
  today: IsoDate;
  hadAccountBefore: boolean;
}

/** What the last step shows that the bank can change while it is on screen. */
const OFFER_READS = ['getProductRates', 'listTerms'] as const;

export async function submitDraft(
  { call, queries }: Runtime,
  { draft, today, hadAccountBefore }: Submitting,
) {
  const shown = {
    ...v.parse(termsForm, draft.answers),
    shownFreePeriod:
      draft.product === 'current' && !hadAccountBefore && !draft.answers.internalSwitch,
  };
  try {
    return await (draft.isEstablished
      ? call('applyAsCustomer', { ...requestOf(draft), ...shown })
      : call('submitApplication', { ...submissionOf(draft, today), ...shown }));
  } catch (error) {
    if (isRefusal(error, 'expired'))
      await Promise.all(OFFER_READS.map(name => queries.invalidateQueries({ queryKey: [name] })));
    throw error;
  }
}
