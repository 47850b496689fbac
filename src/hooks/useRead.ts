import {
  type InfiniteData,
  type QueryKey,
  useInfiniteQuery,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import min from 'lodash-es/min';
import {
  type Answer,
  definitionOf,
  type Input,
  type Output,
  type ReadName,
} from '../../domain/contract';
import type { Page } from '../../domain/core/fields';
import type { Instant } from '../../domain/time/clock';
import { FRESH_FOR } from '../constants/timing';
import { useAppSelector } from '../store';
import { selectIsUnlocked } from '../store/sessionSlice';
import { useRuntime } from './useRuntime';

/** A read as a screen sees it. `data` may be from the cache while `error` says why. */
export interface Reading<Data> {
  data: Data | undefined;
  error: Error | null;
  /** When the bank gave `data`, in business time. */
  updatedAt: Instant | undefined;
  /** The queries behind it, so that only what shows its age need be drawn again as they run. */
  queryKeys: QueryKey[];
  /** Drops any try that is under way and starts another. */
  retry(): Promise<void>;
}

export interface PagedReading<Item> extends Reading<Item[]> {
  hasMore: boolean;
  isLoadingMore: boolean;
  loadMore(): void;
}

/** For a screen that also shows data from `other`: the age is the older one's, and Retry reads both. */
export const alongWith = <Main extends Reading<unknown>>(
  main: Main,
  other: Reading<unknown>,
): Main => ({
  ...main,
  error: main.error ?? other.error,
  updatedAt: min([main.updatedAt, other.updatedAt]),
  queryKeys: [...main.queryKeys, ...other.queryKeys],
  async retry() {
    await Promise.all([main.retry(), other.retry()]);
  },
});

interface ReadOptions {
  enabled?: boolean;
  /** Keeps the answer out of the offline cache, for searches and secrets. */
  transient?: boolean;
  /** Reads again whenever its screen opens, for an answer that ages with no change announced. */
  neverFresh?: boolean;
}

/** What every read shares: its key, when it may run, its error and its retry. */
export function useReadSetUp(
  name: ReadName,
  input: unknown,
  { enabled = true, transient, neverFresh }: ReadOptions,
) {
  const { call, queries } = useRuntime();
  const isUnlocked = useAppSelector(selectIsUnlocked);
  const queryKey: QueryKey = [name, input];
  return {
    call,
    options: {
      queryKey,
      enabled: enabled && (isUnlocked || definitionOf(name).access === 'visitor'),
      ...(transient && { meta: { transient }, gcTime: FRESH_FOR }),
      ...(neverFresh && { staleTime: 0 }),
    },
    stateOf: (query: Pick<UseQueryResult, 'error' | 'isFetching'>) => ({
      error: query.error && !query.isFetching ? query.error : null,
      queryKeys: [queryKey],
      async retry() {
        await queries.cancelQueries({ queryKey, exact: true });
        await queries.invalidateQueries({ queryKey, exact: true });
      },
    }),
  };
}

/** Makes a read, caches it, and makes it again when an area that it watches changes. */
export function useRead<Name extends ReadName>(
  name: Name,
  input: Input<Name>,
  readOptions: ReadOptions = {},
): Reading<Output<Name>> {
  const { call, options, stateOf } = useReadSetUp(name, input, readOptions);
  const query = useQuery<Answer<Name>>({ ...options, queryFn: () => call(name, input) });
  return { ...stateOf(query), data: query.data, updatedAt: query.data?.serverTime };
}

type PagedName = {
  [Name in ReadName]: Output<Name> extends Page<unknown> ? Name : never;
}[ReadName];

type ItemOf<Name extends PagedName> = Output<Name> extends Page<infer Item> ? Item : never;

type AnsweredPage<Item> = Page<Item> & { serverTime: Instant };

const joined = <Item>({ pages }: InfiniteData<AnsweredPage<Item>>) => ({
  items: pages.flatMap(page => page.items),
  serverTime: pages[0]?.serverTime,
});

/** `useRead` for a call that takes a `cursor` and gives a page. */
export function usePagedRead<Name extends PagedName>(
  name: Name,
  input: Input<Name>,
  readOptions: ReadOptions = {},
): PagedReading<ItemOf<Name>> {
  const { call, options, stateOf } = useReadSetUp(name, input, readOptions);

  async function pageAt(cursor: string | undefined) {
    const page: unknown = await call(name, { ...input, cursor });
    return page as AnsweredPage<ItemOf<Name>>;
  }

  const query = useInfiniteQuery({
    ...options,
    // Null, because that is what the first page's marker comes back from the offline cache as.
    initialPageParam: null as string | null,
    async queryFn(context) {
      let page = await pageAt(context.pageParam ?? undefined);
      // An empty page with more behind it must not be shown as an empty list.
      while (page.items.length === 0 && page.next && !context.signal.aborted) {
        page = await pageAt(page.next);
      }
      return page;
    },
    getNextPageParam: page => page.next,
    select: joined<ItemOf<Name>>,
  });
  return {
    ...stateOf(query),
    data: query.data?.items,
    updatedAt: query.data?.serverTime,
    hasMore: query.hasNextPage,
    isLoadingMore: query.isFetchingNextPage,
    loadMore: () => query.fetchNextPage({ cancelRefetch: false }),
  };
}
