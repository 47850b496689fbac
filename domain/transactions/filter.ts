import * as v from 'valibot';
import { isoDate, text } from '../core/fields';
import { CATEGORIES } from './categories';
import { categorySchema } from './model';

export const MAX_SEARCH_LENGTH = 100;

/** A transaction must pass every part that is given. Both dates are included. */
export const filterSchema = v.object({
  search: v.optional(text(MAX_SEARCH_LENGTH)),
  categories: v.optional(v.pipe(v.array(categorySchema), v.maxLength(CATEGORIES.length))),
  from: v.optional(isoDate),
  to: v.optional(isoDate),
});

export type TransactionFilter = v.InferOutput<typeof filterSchema>;

export const isFiltering = ({ search, categories, from, to }: TransactionFilter): boolean =>
  Boolean(search || categories?.length || from || to);
