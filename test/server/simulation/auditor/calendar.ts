const LONDON = new Intl.DateTimeFormat('en-CA', { timeZone: 'Europe/London' });

/** The UK date, by the host's time zone data. */
export const dayOf = instant => LONDON.format(instant);

const iso = instant => new Date(instant).toISOString().slice(0, 10);

export const dayAfter = date => iso(Date.parse(date) + 86_400_000);

/** A short month gives its last day. */
export function monthsAfter(date, months) {
  const [year, month, day] = date.split('-').map(Number);
  return iso(Math.min(Date.UTC(year, month - 1 + months, day), Date.UTC(year, month + months, 0)));
}
