import sortBy from 'lodash-es/sortBy';
import type { Directory } from '../../domain/branches/model';
import type { Instant } from '../../domain/time/clock';
import type { Call } from './client';

export type HeldDirectory = Directory & { version: string; serverTime: Instant };

const NOTHING_HELD = { version: '', branches: [], calendar: { closures: [], holidays: {} } };

/** Brings the phone's copy up to date. Only the parts that have changed are sent. */
export async function updateDirectory(
  call: Call,
  held: Omit<HeldDirectory, 'serverTime'> = NOTHING_HELD,
): Promise<HeldDirectory> {
  const { branches, calendar, ...stamp } = await call('listBranches', { version: held.version });
  // The app formats opening hours itself, so the server's wording of them is not stored.
  const lean = branches?.map(({ openingHours, ...branch }) => branch);
  return {
    ...stamp,
    branches: lean ? sortBy(lean, 'name') : held.branches,
    calendar: calendar ?? held.calendar,
  };
}
