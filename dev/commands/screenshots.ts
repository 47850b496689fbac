import { command } from './command';
import { runJourneys } from './journeys';

const SCREENSHOTS = '.local/screenshots';

command(async cleanups => {
  await runJourneys(cleanups, { SCREENSHOTS });
  console.log(`The screenshots are in ${SCREENSHOTS}.`);
});
