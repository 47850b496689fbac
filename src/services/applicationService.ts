import { requestOf, submissionOf } from '../../domain/applications/answers';
import type { Input } from '../../domain/contract';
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

export function submitDraft({ call }: Runtime, { draft, today, hadAccountBefore }: Submitting) {
  const shownFreePeriod =
    draft.product === 'current' && !hadAccountBefore && !draft.answers.internalSwitch;
  return draft.isEstablished
    ? call('applyAsCustomer', { ...requestOf(draft), shownFreePeriod })
    : call('submitApplication', { ...submissionOf(draft, today), shownFreePeriod });
}
