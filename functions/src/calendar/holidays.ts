import mapValues from 'lodash-es/mapValues';
import type { Holidays, Nation } from '../../../domain/calendar/holidays';
import { notFound, Refusal } from '../../../domain/core/refusal';
import type { IsoDate } from '../../../domain/time/calendar';
import { type Bank, today } from '../core/bank';
import { documentAt, readAll, readOne } from '../core/documents';
import { transact } from '../core/transact';
import { regularHolidays, regularNationalHolidays } from './regularHolidays';

/** Holidays proclaimed too late for the library, which an agent adds for one nation or for all. */
const extraHolidaysDoc = (bank: Bank, nation?: Nation) =>
  nation
    ? documentAt<Holidays>(bank, `reference/${nation}Holidays`)
    : documentAt<Holidays>(bank, 'reference/holidays');

/** The regular holidays of `from`'s year and the next, and every one-off. */
export async function readHolidays(bank: Bank, from: IsoDate): Promise<Holidays> {
  const [regular, extra] = await Promise.all([
    regularHolidays(from),
    readOne(extraHolidaysDoc(bank)),
  ]);
  return { ...regular, ...extra };
}

/** The same for England and Wales, and for each other nation. */
export async function readAllHolidays(bank: Bank, from: IsoDate) {
  const [regular, national, extra] = await Promise.all([
    regularHolidays(from),
    regularNationalHolidays(from),
    readAll(bank.db, {
      everywhere: extraHolidaysDoc(bank),
      scotland: extraHolidaysDoc(bank, 'scotland'),
      northernIreland: extraHolidaysDoc(bank, 'northernIreland'),
      isleOfMan: extraHolidaysDoc(bank, 'isleOfMan'),
      jersey: extraHolidaysDoc(bank, 'jersey'),
      guernsey: extraHolidaysDoc(bank, 'guernsey'),
    }),
  ]);
  return {
    holidays: { ...regular, ...extra.everywhere },
    nationalHolidays: mapValues(national, (own, nation) => ({
      ...own,
      ...extra.everywhere,
      ...extra[nation as Nation],
    })),
  };
}

export async function addHoliday(bank: Bank, date: IsoDate, name: string, nation?: Nation) {
  if (date < today(bank)) throw new Refusal('invalid_input', 'That day has already passed.');
  return transact(bank, async tx => {
    tx.set(extraHolidaysDoc(bank, nation), { [date]: name }, { merge: true });
    return {};
  });
}

export const removeHoliday = (bank: Bank, date: IsoDate, nation?: Nation) =>
  transact(bank, async tx => {
    const { extra = {} } = await readAll(tx, { extra: extraHolidaysDoc(bank, nation) });
    const { [date]: removed, ...others } = extra;
    if (!removed) throw notFound('one-off holiday');
    tx.set(extraHolidaysDoc(bank, nation), others);
    return {};
  });
