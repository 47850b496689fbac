import defaultsDeep from 'lodash-es/defaultsDeep';
import noop from 'lodash-es/noop';
import type { KeyValueStore } from '../types/device';
import { createStore, type RootState } from '.';

const KEY = 'coppice.state';

/** Raise it, and migrate in `readState`, when a released field moves or changes its meaning. */
const FORMAT = 1;

interface Saved {
  format: number;
  state: Partial<RootState>;
}

/** A field that a slice has gained since the state was saved starts at its initial value. */
async function readState(storage: KeyValueStore): Promise<RootState> {
  const text = await storage.getItem(KEY);
  const state = text ? (JSON.parse(text) as Saved).state : {};
  return defaultsDeep(state, createStore({}).getState()) as RootState;
}

/** The store as it was left, saved again after every change. Writes land in order. */
export async function openSavedStore(storage: KeyValueStore) {
  const store = createStore(await readState(storage));
  let written = store.getState();
  let queue = Promise.resolve();

  async function write() {
    const state = store.getState();
    if (state === written) return;
    await storage.setItem(KEY, JSON.stringify({ format: FORMAT, state } satisfies Saved));
    written = state;
  }

  function saved(): Promise<void> {
    queue = queue.catch(noop).then(write);
    return queue;
  }

  store.subscribe(() => saved().catch(noop));
  return { store, saved };
}
