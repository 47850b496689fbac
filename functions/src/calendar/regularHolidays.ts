import memoize from 'lodash-es/memoize';
import type { Holidays } from '../../../domain/calendar/holidays';
import type { IsoDate } from '../../../domain/time/calendar';

const holidaysIn = memoize(async (year: number) => {
  // The library is large, so only the calls that need it load it.
  const { default: Calendar } = await import('date-holidays');
  return new Calendar('GB', 'ENG', { types: ['public', 'bank'] })
    .getHolidays(year)
    .map(({ date, name }) => [date.slice(0, 10), name] as const);
});

/** The holidays of `from`'s year and the next. A weekend Christmas Day is one, as is its substitute. */
export async function regularHolidays(from: IsoDate): Promise<Holidays> {
  const year = Number(from.slice(0, 4));
  const years = await Promise.all([holidaysIn(year), holidaysIn(year + 1)]);
  return Object.fromEntries(years.flat());
}
