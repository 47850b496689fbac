import type { Holidays } from '../../../domain/calendar/holidays';
import { notFound, Refusal } from '../../../domain/core/refusal';
import type { IsoDate } from '../../../domain/time/calendar';
import { type Bank, today } from '../core/bank';
import { documentAt, readAll, readOne } from '../core/documents';
import { transact } from '../core/transact';
import { regularHolidays } from './regularHolidays';

/** Holidays proclaimed too late for the library, which an agent adds. */
export const extraHolidaysDoc = (bank: Bank) => documentAt<Holidays>(bank, 'reference/holidays');

/** The regular holidays of `from`'s year and the next, and every one-off. */
export async function readHolidays(bank: Bank, from: IsoDate): Promise<Holidays> {
  const [regular, extra] = await Promise.all([
    regularHolidays(from),
    readOne(extraHolidaysDoc(bank)),
  ]);
  return { ...regular, ...extra };
}

export async function addHoliday(bank: Bank, date: IsoDate, name: string) {
  if (date < today(bank)) throw new Refusal('invalid_input', 'That day has already passed.');
  return transact(bank, async tx => {
    tx.set(extraHolidaysDoc(bank), { [date]: name }, { merge: true });
    return {};
  });
}

export const removeHoliday = (bank: Bank, date: IsoDate) =>
  transact(bank, async tx => {
    const { extra = {} } = await readAll(tx, { extra: extraHolidaysDoc(bank) });
    const { [date]: removed, ...others } = extra;
    if (!removed) throw notFound('one-off holiday');
    tx.set(extraHolidaysDoc(bank), others);
    return {};
  });
