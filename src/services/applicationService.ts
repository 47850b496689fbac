import { requestOf, submissionOf } from '../../domain/applications/answers';
import type { Input } from '../../domain/contract';
import type { IsoDate } from '../../domain/time/calendar';
import { type ApplicationDraft, draftClaimed } from '../store/applicationSlice';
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
  runtime.store.dispatch(draftClaimed(grant.userId));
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

export function submitDraft(
  { call }: Runtime,
  { draft, today }: { draft: ApplicationDraft; today: IsoDate },
) {
  return draft.isEstablished
    ? call('applyAsCustomer', requestOf(draft))
    : call('submitApplication', submissionOf(draft, today));
}
