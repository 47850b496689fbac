import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { hashKey, type InfiniteData, type Query, type QueryClient } from '@tanstack/react-query';
import {
  type PersistedClient,
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';
import get from 'lodash-es/get';
import isEqual from 'lodash-es/isEqual';
import noop from 'lodash-es/noop';
import { MINUTE } from '../../domain/time/clock';
import { CACHED_FOR } from '../constants/timing';
import type { KeyValueStore } from '../types/device';
import { upgradeAnswer, upgradeKey } from './cacheUpgrades';
import { isPublic } from './queries';

/** Answers that were saved in format 1 are brought up to date by `upgradeAnswer`. */
const FORMAT = 2;

/** A refresh reads every page that is held, one after another, so a long scroll isn't kept whole. */
const PAGES_KEPT = 4;

const isPaged = (data: unknown): data is InfiniteData<unknown> =>
  data instanceof Object && 'pageParams' in data;

const trimmed = (data: unknown) =>
  isPaged(data)
    ? { pages: data.pages.slice(0, PAGES_KEPT), pageParams: data.pageParams.slice(0, PAGES_KEPT) }
    : data;

const isWorthKeeping = ({ state, meta }: Query) =>
  state.data !== undefined && !meta?.transient && Date.now() - state.dataUpdatedAt < CACHED_FOR;

/** Each answer is upgraded apart, so one that can't be is read afresh and the others still open. */
function upgraded(saved: PersistedClient): PersistedClient {
  const [format, owner] = saved.buster.split(':');
  if (format !== '1') return saved;
  const queries = saved.clientState.queries.flatMap(query => {
    const queryKey = upgradeKey(query.queryKey);
    const upgrade = (answer: unknown) => upgradeAnswer(queryKey[0], answer);
    const old = query.state.data;
    try {
      const data = isPaged(old) ? { ...old, pages: old.pages.map(upgrade) } : upgrade(old);
      return { ...query, queryKey, queryHash: hashKey(queryKey), state: { ...query.state, data } };
    } catch {
      return [];
    }
  });
  return { ...saved, buster: `${FORMAT}:${owner}`, clientState: { ...saved.clientState, queries } };
}

/** Android reads at most 2 MB from one entry, and the branch directory can nearly fill the public one. */
const isTermsText = ({ queryKey: [name] }: Query) => name === 'getTermsText';

const timeOf = (answer: unknown) => Number(get(answer, 'serverTime'));

/**
 * Whether an answer is the saved one over again, given within a minute of it. Its age is only shown
 * to the minute, and saving it would write out its whole part, which may hold every branch.
 */
const repeats = (saved: unknown, answer: unknown) =>
  Math.abs(timeOf(answer) - timeOf(saved)) < MINUTE &&
  isEqual({ ...Object(saved), serverTime: timeOf(answer) }, answer);

/** Keeps reads on the phone in parts: what is one customer's, what anyone may see, and the terms. */
export async function openOfflineCache(
  queryClient: QueryClient,
  storage: KeyValueStore,
  userId: () => string | null,
) {
  async function openPart(
    key: string,
    owner: () => string | null,
    holds: (query: Query) => boolean,
  ) {
    const persister = createAsyncStoragePersister({
      storage,
      key,
      throttleTime: 250,
      deserialize: text => upgraded(JSON.parse(text) as PersistedClient),
    });
    const options = () => ({ queryClient, persister, buster: `${FORMAT}:${owner()}` });
    const save = () =>
      persistQueryClientSave({
        ...options(),
        dehydrateOptions: {
          serializeData: trimmed,
          shouldDehydrateQuery: query => owner() !== null && holds(query) && isWorthKeeping(query),
        },
      });

    // An unreadable cache is thrown away by the library, and the app starts without it.
    await persistQueryClientRestore({ ...options(), maxAge: CACHED_FOR }).catch(noop);
    const lastSaved = new WeakMap<object, unknown>();
    queryClient.getQueryCache().subscribe(event => {
      const { query } = event;
      if (event.type !== 'updated' || event.action.type !== 'success' || !holds(query)) return;
      if (repeats(lastSaved.get(query), query.state.data)) return;
      lastSaved.set(query, query.state.data);
      save();
    });
    return save;
  }

  const anyone = () => 'public';
  const isPrivate = (query: Query) => !isPublic(query);
  const [saveCustomerPart] = await Promise.all([
    openPart('coppice.cache.customer', userId, isPrivate),
    openPart('coppice.cache.public', anyone, query => isPublic(query) && !isTermsText(query)),
    openPart('coppice.cache.terms', anyone, isTermsText),
  ]);
  await queryClient.invalidateQueries({ refetchType: 'none' });

  return {
    /** Saves an empty part, since a removal could be overtaken by a save that is waiting. */
    async wipeCustomerPart() {
      queryClient.removeQueries({ predicate: isPrivate });
      await saveCustomerPart();
    },
  };
}
