import * as v from 'valibot';
import { isoDate } from '../core/fields';

/** Bank holidays in England and Wales: each one's name, by its date. */
export const holidaysSchema = v.record(isoDate, v.string());

export type Holidays = v.InferOutput<typeof holidaysSchema>;
