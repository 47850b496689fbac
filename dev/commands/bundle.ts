// npm run bundle [-- NAME...] builds and checks each named release bundle, or all of them.
import { bundleFunctions } from '../bundle/functionsBundle';
import { bundlePhone } from '../bundle/phoneBundle';
import { megabytesOf } from '../bundle/size';
import { SetUpProblem } from '../emulators/prerequisites';
import { command, commandArgs } from './command';

const BUNDLES = {
  functions: bundleFunctions,
  android: () => bundlePhone('android'),
  ios: () => bundlePhone('ios'),
};

command(async () => {
  const known = Object.keys(BUNDLES);
  if (commandArgs.some(name => !known.includes(name)))
    throw new SetUpProblem(`The bundles are: ${known.join(', ')}`);

  for (const [name, bundle] of Object.entries(BUNDLES)) {
    if (commandArgs.length > 0 && !commandArgs.includes(name)) continue;
    console.log(`Bundling ${name}…`);
    const built = await bundle();
    console.log(`  ${built}, ${megabytesOf(built).toFixed(2)} MB`);
  }
});
