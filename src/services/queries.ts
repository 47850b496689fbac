import { type Query, QueryClient } from '@tanstack/react-query';
import { definitionOf, isCallName } from '../../domain/contract';
import type { Area } from '../../domain/core/changes';
import { isRefusal } from '../../domain/core/refusal';
import { FRESH_FOR } from '../constants/timing';
import { NoAnswer } from './noAnswer';

const RETRIES = 2;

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

/** Reads again whatever watches these areas. A read already under way may predate the change. */
export async function refreshAreas(queries: QueryClient, areas: readonly Area[]): Promise<void> {
  const predicate = (query: Query) =>
    callOf(query)?.watches?.some(area => areas.includes(area)) ?? false;
  await queries.cancelQueries({ predicate });
  await queries.invalidateQueries({ predicate });
}
