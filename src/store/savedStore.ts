import { jsonrepair } from 'jsonrepair';
import attempt from 'lodash-es/attempt';
import noop from 'lodash-es/noop';
import * as v from 'valibot';
import type { KeyValueStore } from '../types/device';
import { createStore, reducer, type RootState } from '.';
import { restoreState } from './savedShapes';
import { FORMAT, upgradeState } from './savedUpgrades';
import { signedOut } from './sessionSlice';

const KEY = 'coppice.state';

/** Opening it here would drop whatever this version doesn't understand. */
export class SavedByNewerApp extends Error {}

const savedSchema = v.object({
  format: v.pipe(v.number(), v.integer(), v.minValue(1)),
  state: v.fallback(v.record(v.string(), v.unknown()), {}),
});

/** The last value before a break is left out, because part of an amount or an id would look whole. */
const repaired = (text: string) => jsonrepair(text.slice(0, text.lastIndexOf(',"')));

function parseSaved(text: string): v.InferOutput<typeof savedSchema> {
  const whole: unknown = attempt(() => JSON.parse(text));
  const json: unknown = whole instanceof Error ? attempt(() => JSON.parse(repaired(text))) : whole;
  return v.parse(v.fallback(savedSchema, { format: FORMAT, state: {} }), json);
}

const signedOutSchema = v.object({ session: v.object({ current: v.null() }) });

/** Rejects, and so leaves the storage untouched, if it can't be read or a newer version wrote it. */
async function readState(storage: KeyValueStore): Promise<Partial<RootState>> {
  const text = await storage.getItem(KEY);
  if (!text) return {};
  const { format, state } = parseSaved(text);
  if (format > FORMAT) throw new SavedByNewerApp();
  const restored = restoreState(upgradeState(state, format));
  const hasLostSession = !restored.session.current && !v.is(signedOutSchema, state);
  // That counts as signing out, or the next person to sign in would find this customer's drafts.
  return hasLostSession ? reducer(restored, signedOut({})) : restored;
}

/** The store as it was left, saved again after every change. Writes land in order. */
export async function openSavedStore(storage: KeyValueStore) {
  const store = createStore(await readState(storage));
  let written = store.getState();
  let queue = Promise.resolve();

  async function write() {
    const state = store.getState();
    if (state === written) return;
    // The session goes first, so that a text which is cut short still says whose it is.
    const { session, ...rest } = state;
    await storage.setItem(KEY, JSON.stringify({ format: FORMAT, state: { session, ...rest } }));
    written = state;
  }

  /** Resolves once the store, as it is now, is in storage. It rejects if the write fails. */
  function saved(): Promise<void> {
    queue = queue.catch(noop).then(write);
    return queue;
  }

  store.subscribe(() => saved().catch(noop));
  return { store, saved };
}
