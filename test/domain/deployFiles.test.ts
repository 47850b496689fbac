import { readFileSync } from 'node:fs';
import { REGION } from '../../domain/core/define';

const read = path => JSON.parse(readFileSync(path, 'utf8'));

test('a deploy that creates the database puts it beside the functions', () => {
  expect(read('firebase.json').firestore.location).toBe(REGION);
});

// docs/deploy.md gives the command that brings the functions' lock file up to date.
describe("the functions' lock file", () => {
  const { '': own, ...deployed } = read('functions/package-lock.json').packages;
  const tested = read('package-lock.json').packages;

  test('is for the dependencies that the functions declare', () => {
    const { dependencies } = read('functions/package.json');
    expect(own.dependencies).toEqual(dependencies);
    for (const [name, version] of Object.entries(dependencies))
      expect([name, deployed[`node_modules/${name}`]?.version]).toEqual([name, version]);
  });

  test('installs exactly the packages that the tests run on, from any registry', () => {
    for (const [path, { version, integrity, resolved }] of Object.entries(deployed)) {
      expect({ path, version, integrity, resolved }).toEqual({
        path,
        version: tested[path]?.version,
        integrity: tested[path]?.integrity,
      });
    }
  });
});
