import { command } from './command';
import { runJourneys } from './journeys';

const SCREENSHOTS = '.local/screenshots';

command(async cleanups => {
  // A development build, so that React's warnings fail a journey.
  await runJourneys(cleanups, 'development', { SCREENSHOTS });
  console.log(`The screenshots are in ${SCREENSHOTS}.`);
});
