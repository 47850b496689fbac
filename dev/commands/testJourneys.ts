import { command } from './command';
import { runJourneys } from './journeys';

command(runJourneys);
