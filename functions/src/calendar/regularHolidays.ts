import memoize from 'lodash-es/memoize';
import type { Holidays, Nation, NationalHolidays } from '../../../domain/calendar/holidays';
import type { IsoDate } from '../../../domain/time/calendar';

const STATES = { scotland: 'SCT', northernIreland: 'NIR' };

const holidaysIn = memoize(
  async (year: number, state: string) => {
    // The library is large, so only the calls that need it load it.
    const { default: Calendar } = await import('date-holidays');
    return new Calendar('GB', state, { types: ['public', 'bank'] })
      .getHolidays(year)
      .map(({ date, name }) => [date.slice(0, 10), name] as const);
  },
  (year, state) => `${year} ${state}`,
);

/** The holidays of `from`'s year and the next. A weekend Christmas Day is one, as is its substitute. */
export async function regularHolidays(from: IsoDate, nation?: Nation): Promise<Holidays> {
  const year = Number(from.slice(0, 4));
  const state = nation ? STATES[nation] : 'ENG';
  const years = await Promise.all([holidaysIn(year, state), holidaysIn(year + 1, state)]);
  return Object.fromEntries(years.flat());
}

export const regularNationalHolidays = async (from: IsoDate): Promise<NationalHolidays> => ({
  scotland: await regularHolidays(from, 'scotland'),
  northernIreland: await regularHolidays(from, 'northernIreland'),
});
