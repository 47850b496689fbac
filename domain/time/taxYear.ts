import type { IsoDate } from './calendar';

/** A UK tax year, which runs from 6 April to 5 April. */
export interface TaxYear {
  /** "2026–27" */
  name: string;
  from: IsoDate;
  to: IsoDate;
}

const startingIn = (year: number): TaxYear => ({
  name: `${year}–${String(year + 1).slice(2)}`,
  from: `${year}-04-06`,
  to: `${year + 1}-04-05`,
});

const startYearOf = (date: IsoDate) => Number(date.slice(0, 4)) - (date.slice(5) < '04-06' ? 1 : 0);

export const taxYearOf = (date: IsoDate): TaxYear => startingIn(startYearOf(date));

/** Every tax year that has a day from `first` to `last`, newest first. */
export const taxYearsBetween = (first: IsoDate, last: IsoDate): TaxYear[] =>
  Array.from({ length: startYearOf(last) - startYearOf(first) + 1 }, (_, n) =>
    startingIn(startYearOf(last) - n),
  );
