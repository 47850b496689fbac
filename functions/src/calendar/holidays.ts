import memoize from 'lodash-es/memoize';
import type { Holidays } from '../../../domain/calendar/holidays';
import type { IsoDate } from '../../../domain/time/calendar';
import type { Bank } from '../core/bank';
import { documentAt, readOne } from '../core/documents';

/** Holidays proclaimed too late for the library, which an agent adds. */
export const extraHolidaysDoc = (bank: Bank) => documentAt<Holidays>(bank, 'reference/holidays');

const regularHolidays = memoize(async (year: number) => {
  // The library is large, so only the calls that need it load it.
  const { default: Calendar } = await import('date-holidays');
  return new Calendar('GB', 'ENG', { types: ['public', 'bank'] })
    .getHolidays(year)
    .map(({ date, name }) => [date.slice(0, 10), name] as const);
});

/** The holidays of `from`'s year and the next. A weekend Christmas Day is one, as is its substitute. */
export async function readHolidays(bank: Bank, from: IsoDate): Promise<Holidays> {
  const year = Number(from.slice(0, 4));
  const [extra, ...regular] = await Promise.all([
    readOne(extraHolidaysDoc(bank)),
    regularHolidays(year),
    regularHolidays(year + 1),
  ]);
  return { ...Object.fromEntries(regular.flat()), ...extra };
}
