import { createHash } from 'node:crypto';
import type { branchCalls } from '../../../domain/branches/calls';
import { formatWeek } from '../../../domain/calendar/spans';
import type { Handlers } from '../access/handler';
import { addHoliday, readAllHolidays, removeHoliday } from '../calendar/holidays';
import { today } from '../core/bank';
import { readAll } from '../core/documents';
import { addClosure, cancelClosure, currentClosures } from './closures';
import { creditCounterDeposit } from './counter';
import { loadBranches, pointerDoc, replaceBranches } from './directory';

export const branchHandlers: Handlers<typeof branchCalls> = {
  async listBranches(bank, _caller, { version = '' }) {
    const [{ pointer, closures }, holidays] = await Promise.all([
      readAll(bank.db, { pointer: pointerDoc(bank), closures: currentClosures(bank) }),
      readAllHolidays(bank, today(bank)),
    ]);
    const calendar = { closures, ...holidays };
    const fileVersion = pointer?.version ?? 'none';
    // The calendar also changes by itself, as closures end and years turn.
    const calendarVersion = createHash('sha256')
      .update(JSON.stringify(calendar))
      .digest('base64url');
    const [heldFile, heldCalendar] = version.split('.');
    const branches = heldFile === fileVersion ? null : await loadBranches(bank, pointer);
    return {
      version: `${fileVersion}.${calendarVersion}`,
      branches:
        branches?.map(branch => ({ ...branch, openingHours: formatWeek(branch.week) })) ?? null,
      calendar: heldCalendar === calendarVersion ? null : calendar,
    };
  },

  async publishBranches(bank, _agent, { file }) {
    // Loaded here, so that its table of place names doesn't slow every cold start.
    const { readDirectory } = await import('../../../domain/branches/reader');
    const { branches, skipped } = readDirectory(file);
    await replaceBranches(bank, branches);
    return { published: branches.length, skipped };
  },

  creditCounterDeposit: (bank, _agent, deposit) => creditCounterDeposit(bank, deposit),
  closeBranch: (bank, _agent, closure) => addClosure(bank, closure),
  cancelBranchClosure: (bank, _agent, days) => cancelClosure(bank, days),
  addHoliday: (bank, _agent, { date, name, nation }) => addHoliday(bank, date, name, nation),
  removeHoliday: (bank, _agent, { date, nation }) => removeHoliday(bank, date, nation),
};
