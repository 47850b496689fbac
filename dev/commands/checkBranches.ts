// Tries a directory file with the app's own reader, hours and search, and publishes nothing.
import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { parseISO } from 'date-fns/parseISO';
import * as v from 'valibot';
import { branchState } from '../../domain/branches/hours';
import { readDirectory } from '../../domain/branches/reader';
import { createSearch } from '../../domain/branches/search';
import { formatState } from '../../domain/branches/wording';
import { countOf } from '../../domain/text/words';
import { formatMoment } from '../../domain/time/format';
import { ukDate, ukInstant } from '../../domain/time/ukTime';
import {
  regularHolidays,
  regularNationalHolidays,
} from '../../functions/src/calendar/regularHolidays';
import { utf8Text } from '../utf8Text';

const USAGE =
  'Usage: npm run branches:check -- FILE [--at INSTANT] [--searches QUERIES.json] [--json]';

// npm runs scripts from the project's root, wherever the command was typed.
const readText = (path: string) =>
  utf8Text(readFileSync(resolve(process.env.INIT_CWD ?? '', path)));

/** A time with no zone is UK time, whatever this computer's zone is. */
function readInstant(text: string) {
  const instant = parseISO(text).getTime();
  const [, date, hours = 0, minutes = 0, zone] =
    /^(\d{4}-\d\d-\d\d)(?:[T ](\d\d):(\d\d)[\d:.]*(Z|[+-][\d:]+)?)?$/.exec(text) ?? [];
  if (!date || Number.isNaN(instant)) throw new Error('--at takes a time like 2027-03-01T09:30Z.');
  return zone ? instant : ukInstant(date, Number(hours) * 60 + Number(minutes));
}

function readQueries(path: string) {
  const schema = v.pipe(v.string(), v.parseJson(), v.array(v.string()));
  return v.parse(schema, readText(path), { message: `${path} must be a JSON array of strings.` });
}

async function check(): Promise<string> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { at: { type: 'string' }, searches: { type: 'string' }, json: { type: 'boolean' } },
  });
  const [path, surplus] = positionals;
  if (!path || surplus) throw new Error(USAGE);
  const now = values.at === undefined ? Date.now() : readInstant(values.at);
  const queries = values.searches === undefined ? [] : readQueries(values.searches);

  const { branches, skipped } = readDirectory(readText(path));
  const calendar = {
    closures: [],
    holidays: await regularHolidays(ukDate(now)),
    nationalHolidays: await regularNationalHolidays(ukDate(now)),
  };
  const states = branches.map(branch => ({ ...branch, state: branchState(branch, calendar, now) }));
  const search = createSearch(branches);
  const searches = queries.map(query => ({
    query,
    found: search(query)
      .hits.slice(0, 5)
      .map(({ branch }) => branch),
  }));

  if (values.json) {
    const fileIds = new Map(branches.map(({ id, identification }) => [id, identification || id]));
    return JSON.stringify({
      branches: states.map(({ id, name, town, postcode, state }) => ({
        id: fileIds.get(id),
        name,
        town,
        postcode,
        open: state.is === 'unknown' ? null : state.is === 'open',
        opensAt: state.is === 'shut' && state.opensAt ? new Date(state.opensAt) : null,
      })),
      skipped,
      searches: searches.map(({ query, found }) => ({
        query,
        ids: found.map(({ id }) => fileIds.get(id)),
      })),
    });
  }
  return [
    ...states.map(({ id, name, town, postcode, state }) =>
      [
        id,
        name,
        town ?? 'Town not known',
        postcode ?? 'Postcode not known',
        formatState(state, now),
      ].join(' · '),
    ),
    ...skipped.map(({ id, reason }) => `Skipped ${id}: ${reason}`),
    ...searches.map(
      ({ query, found }) =>
        `"${query}": ${found.map(({ name }) => name).join(' · ') || 'no match'}`,
    ),
    `${countOf(branches.length, 'branch', 'branches')} read and ${skipped.length} skipped, with hours as on ${formatMoment(now)}.`,
  ].join('\n');
}

// The process ends by itself, because exiting would cut short a long report in a pipe.
check().then(console.log, (error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
