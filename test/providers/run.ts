// `npm run test:providers -- FILE` checks a bank's own adapters. docs/providers.md describes FILE.
import { resolve } from 'node:path';
import { pathToFileURL } from 'node:url';
import { type Cleanups, command, commandArgs } from '../../dev/commands/command';
import { SetUpProblem } from '../../dev/emulators/prerequisites';
import { mediaSuite } from './media';
import { networkSuite } from './network';
import { smsSuite } from './sms';
import { checkPromises, type Suite } from './suite';

const SUITES = { sms: smsSuite, network: networkSuite, media: mediaSuite };

const USAGE = 'Name a file that exports `sms`, `network` or `media`: see docs/providers.md.';

command(async cleanups => {
  const [file] = commandArgs;
  if (!file) throw new SetUpProblem(USAGE);
  const sandboxes: Record<string, (cleanups: Cleanups) => unknown> = await import(
    pathToFileURL(resolve(file)).href
  );

  const counts = { kept: 0, broken: 0 };
  for (const [name, suite] of Object.entries(SUITES)) {
    const open = sandboxes[name];
    if (!open) continue;
    console.log(name);
    const results = checkPromises(suite as Suite<unknown>, await open(cleanups));
    for await (const { promise, problem } of results) {
      const verdict = problem === null ? 'kept' : 'broken';
      counts[verdict] += 1;
      console.log(`  ${verdict.padEnd(7)} ${promise}`);
      if (problem) console.log(problem.trim().replace(/^/gm, ' '.repeat(12)));
    }
  }

  if (counts.kept + counts.broken === 0) throw new SetUpProblem(USAGE);
  const summary = `${counts.kept} kept, ${counts.broken} broken.`;
  if (counts.broken > 0) throw new SetUpProblem(summary);
  console.log(summary);
});
