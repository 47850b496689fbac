import * as v from 'valibot';
import { sessionGrantSchema } from '../../domain/signIn/calls';
import { enterSession } from '../../src/services/signInService';
import { openSavedStore } from '../../src/store/savedStore';
import type { Backend } from '../../src/types/backend';
import { browserDevice } from './phone/device';

/** Enters a session given in the address as `#grant=JSON`, so that a journey can start signed in. */
export async function enterGrantedSession(backend: Backend): Promise<void> {
  const grant = new URLSearchParams(location.hash.slice(1)).get('grant');
  if (!grant) return;
  history.replaceState(null, '', location.pathname + location.search);
  const { store, saved } = await openSavedStore(browserDevice.storage);
  await enterSession({ backend, store }, v.parse(sessionGrantSchema, JSON.parse(grant)));
  await saved();
}
