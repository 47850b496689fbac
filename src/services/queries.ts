import { type Query, QueryClient, type QueryKey } from '@tanstack/react-query';
import noop from 'lodash-es/noop';
import { definitionOf, isCallName } from '../../domain/contract';
import type { Area } from '../../domain/core/changes';
import { isRefusal } from '../../domain/core/refusal';
import { withinTime } from '../../domain/time/withinTime';
import { FRESH_FOR } from '../constants/timing';
import { sleep } from './drain';
import { NoAnswer } from './noAnswer';

const RETRIES = 2;

/** The longest that other reads wait for the one that goes first. */
const HEAD_START_MS = 500;

/** They also wait for its answer to be drawn, which starting them would hold up. */
const TIME_TO_DRAW_MS = 30;

/** A query's key starts with the name of its call. */
const callOf = ({ queryKey: [name] }: Query) => (isCallName(name) ? definitionOf(name) : undefined);

export const isPublic = (query: Query): boolean => callOf(query)?.access === 'visitor';

export const createQueryClient = () =>
  new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: FRESH_FOR,
        gcTime: Infinity,
        retry: (failures, error) =>
          failures < RETRIES && (error instanceof NoAnswer || isRefusal(error, 'busy')),
      },
      // An instruction is sent now or fails now. It is never held back for later.
      mutations: { networkMode: 'always', retry: false, gcTime: 0 },
    },
  });

/**
 * Reads again whatever watches these areas. A read already under way may predate the change. The
 * read named by `firstKey` gets a head start, so that the others don't slow it.
 */
export async function refreshAreas(
  queries: QueryClient,
  areas: readonly Area[],
  firstKey?: QueryKey,
): Promise<void> {
  const predicate = (query: Query) =>
    callOf(query)?.watches?.some(area => areas.includes(area)) ?? false;
  await queries.cancelQueries({ predicate });
  const first = firstKey && queries.invalidateQueries({ queryKey: firstKey, predicate });
  if (first) {
    await withinTime(HEAD_START_MS, first).catch(noop);
    await sleep(TIME_TO_DRAW_MS);
  }
  await queries.invalidateQueries({
    predicate: query => predicate(query) && query.queryKey[0] !== firstKey?.[0],
  });
  await first;
}
