import { onlineManager, type QueryClient } from '@tanstack/react-query';
import noop from 'lodash-es/noop';
import type { AppStore } from '../store';
import { openSavedStore } from '../store/savedStore';
import { selectUserId } from '../store/sessionSlice';
import type { Backend } from '../types/backend';
import type { Device } from '../types/device';
import { type Call, createClient } from './client';
import { lockIfIdle } from './idleService';
import { openOfflineCache } from './offlineCache';
import { deleteUnusedFiles } from './photoService';
import { createQueryClient } from './queries';
import { signOutBecause } from './signOutService';

/** One running copy of the app. Services are plain functions over it. */
export interface Runtime {
  device: Device;
  backend: Backend;
  call: Call;
  store: AppStore;
  /** Resolves once the store, as it is now, is safely in storage. */
  saved(): Promise<void>;
  queries: QueryClient;
  cache: { wipeCustomerPart(): Promise<void> };
}

export async function startRuntime(device: Device, backend: Backend): Promise<Runtime> {
  onlineManager.setEventListener(device.watchNetwork);
  const { store, saved } = await openSavedStore(device.storage);
  const userId = () => selectUserId(store.getState());
  const queries = createQueryClient();
  const runtime: Runtime = {
    device,
    backend,
    store,
    saved,
    queries,
    call: createClient(backend, store, reason => signOutBecause(runtime, reason)),
    cache: await openOfflineCache(queries, device.storage, userId),
  };

  lockIfIdle(runtime);
  deleteUnusedFiles(runtime);
  // The keychain may hold a token from before a reinstall, or from an unfinished sign-in, so it is
  // dropped. That isn't awaited, because Firebase first checks its user over the network.
  if (!userId()) backend.signOut().catch(noop);
  return runtime;
}
