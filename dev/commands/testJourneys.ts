import { command } from './command';
import { runJourneys } from './journeys';

command(cleanups => runJourneys(cleanups, 'production'));
