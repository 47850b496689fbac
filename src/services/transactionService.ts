import type { InfiniteData, QueryClient } from '@tanstack/react-query';
import type { Answer, Input } from '../../domain/contract';
import type { Runtime } from './runtime';

/** The paged reads whose items are transactions. */
const LISTS = ['listTransactions', 'listCharges'];

/** The newest copy of a transaction that Home or a list holds, so its screen opens offline too. */
export function listedTransaction(queries: QueryClient, id: string) {
  const home = queries.getQueryData<Answer<'getHome'>>(['getHome', {}]);
  const pages = LISTS.flatMap(name =>
    queries.getQueriesData<InfiniteData<Answer<'listTransactions'>>>({ queryKey: [name] }),
  ).flatMap(([, list]) => list?.pages ?? []);
  const recent = home?.current ? [{ items: home.current.recent, serverTime: home.serverTime }] : [];

  return [...recent, ...pages]
    .sort((a, b) => b.serverTime - a.serverTime)
    .map(({ items, serverTime }) => ({
      data: items.find(item => item.id === id),
      updatedAt: serverTime,
    }))
    .find(({ data }) => data);
}

const showSaved = (queries: QueryClient, saved: Answer<'getTransaction'>) =>
  queries.setQueryData(['getTransaction', { transactionId: saved.id }], saved);

export async function saveCategory({ call, queries }: Runtime, input: Input<'setCategory'>) {
  showSaved(queries, await call('setCategory', input));
}

export async function saveNote({ call, queries }: Runtime, input: Input<'setNote'>) {
  showSaved(queries, await call('setNote', input));
}
