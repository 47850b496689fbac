// Makes the modulus table that a release ships, from Vocalink's two files.
import { readFileSync, writeFileSync } from 'node:fs';
import { readModulusFiles } from '../../domain/payments/modulusFiles';

const OUTPUT = 'functions/src/accounts/shippedModulusTable.json';

const [version, weights, substitutions] = process.argv.slice(2);
if (!version || !weights || !substitutions) {
  console.error('Usage: npm run modulus:build -- VERSION valacdos.txt scsubtab.txt');
  process.exit(1);
}

const table = readModulusFiles({
  version,
  weights: readFileSync(weights, 'utf8'),
  substitutions: readFileSync(substitutions, 'utf8'),
});
// Each check has a line to itself, so that a new version's changes can be reviewed.
writeFileSync(OUTPUT, `${JSON.stringify(table).replaceAll('{"method"', '\n{"method"')}\n`);
console.log(`Wrote version ${version} to ${OUTPUT}.`);
