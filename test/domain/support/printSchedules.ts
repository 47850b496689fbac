// Runs as its own process, so that its time zone reaches no other test.
import { json } from 'node:stream/consumers';
import { feeDueDates, feeFreeUntil } from '../../../domain/fees/schedule';

json(process.stdin).then(cases => {
  const schedules = cases.map(({ openedAt, switchedIn, through }) => {
    const free = feeFreeUntil(openedAt, switchedIn);
    return { free, due: feeDueDates({ openedAt, feeFreeUntil: free }, through) };
  });
  const zone = Intl.DateTimeFormat().resolvedOptions().timeZone;
  console.log(JSON.stringify({ zone, schedules }));
});
