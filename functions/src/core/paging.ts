import { FieldPath, type Query, type QueryDocumentSnapshot } from 'firebase-admin/firestore';
import type { Page } from '../../../domain/core/fields';

export const PAGE_SIZE = 25;

type NumberField<Stored> = {
  [Field in keyof Stored & string]: Stored[Field] extends number | null | undefined ? Field : never;
}[keyof Stored & string];

interface PageRequest<Stored> {
  by: NumberField<Stored>;
  cursor?: string;
  size?: number;
  order?: 'asc' | 'desc';
}

/** One page of `query`, highest first unless `order` says otherwise. Ids break ties. */
export async function readPage<Stored>(
  query: Query<Stored>,
  { by, cursor, size = PAGE_SIZE, order = 'desc' }: PageRequest<Stored>,
): Promise<Page<Stored>> {
  const ordered = query.orderBy(by, order).orderBy(FieldPath.documentId(), order);
  const [value, id] = cursor?.split(':') ?? [];
  const from = id ? ordered.startAfter(Number(value), id) : ordered;
  const { docs } = await from.limit(size + 1).get();
  const last = docs.length > size ? docs[size - 1] : undefined;
  return {
    items: docs.slice(0, size).map(doc => doc.data()),
    next: last ? `${last.get(by)}:${last.id}` : null,
  };
}

/** The most pages that one call to `readMatches` reads. */
export const PAGES_A_SEARCH = 8;

/**
 * A page of what `matches`, where each of `queries` finds every match and more besides. They take
 * turns, each going on from where the last stopped, so the narrowest sets the pace whichever it is.
 * The page may be short, or empty, and still have a `next`.
 */
export async function readMatches<Stored>(
  queries: Query<Stored>[],
  matches: (stored: Stored) => boolean,
  request: Pick<PageRequest<Stored>, 'by' | 'cursor'>,
): Promise<Page<Stored>> {
  const turns = Array.from({ length: PAGES_A_SEARCH }, () => queries).flat();
  const found: Page<Stored> = { items: [], next: null };
  for (const query of turns.slice(0, PAGES_A_SEARCH)) {
    const page = await readPage(query, { ...request, cursor: found.next ?? request.cursor });
    found.items.push(...page.items.filter(matches));
    found.next = page.next;
    if (!found.next || found.items.length >= PAGE_SIZE) break;
  }
  return found;
}

/** Every result of `query`, read a batch at a time. */
export async function* resultsOf<Stored>(query: Query<Stored>, size: number) {
  let last: QueryDocumentSnapshot<Stored> | undefined;
  do {
    const { docs } = await (last ? query.startAfter(last) : query).limit(size).get();
    yield* docs;
    last = docs[size - 1];
  } while (last);
}
