import memoize from 'lodash-es/memoize';
import {
  type Holidays,
  type Nation,
  type NationalHolidays,
  nationSchema,
} from '../../../domain/calendar/holidays';
import type { IsoDate } from '../../../domain/time/calendar';

const ENGLAND = 'GB-ENG';

/** The islands keep England's holidays as well as their own. The library lacks one for Guernsey. */
const CALENDARS: Record<Nation, string[]> = {
  scotland: ['GB-SCT'],
  northernIreland: ['GB-NIR'],
  isleOfMan: ['IM', ENGLAND],
  jersey: ['JE', ENGLAND],
  guernsey: ['GG', ENGLAND],
};

const holidaysIn = memoize(
  async (year: number, calendar: string) => {
    // The library is large, so only the calls that need it load it.
    const { default: Calendar } = await import('date-holidays');
    const [country = '', state] = calendar.split('-');
    return new Calendar({ country, state }, { types: ['public', 'bank'] })
      .getHolidays(year)
      .map(({ date, name }) => [date.slice(0, 10), name] as const);
  },
  (year, calendar) => `${year} ${calendar}`,
);

/** The holidays of `from`'s year and the next. A weekend Christmas Day is one, as is its substitute. */
export async function regularHolidays(from: IsoDate, nation?: Nation): Promise<Holidays> {
  const year = Number(from.slice(0, 4));
  const lists = await Promise.all(
    (nation ? CALENDARS[nation] : [ENGLAND]).flatMap(calendar => [
      holidaysIn(year, calendar),
      holidaysIn(year + 1, calendar),
    ]),
  );
  return Object.fromEntries(lists.flat());
}

export async function regularNationalHolidays(from: IsoDate) {
  const entries = nationSchema.options.map(async each => [each, await regularHolidays(from, each)]);
  return Object.fromEntries(await Promise.all(entries)) as NationalHolidays;
}
