import { existsSync, readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { requireOnlyShippedCode } from '../../../dev/bundle/shipped';
import { tailwindConfig } from '../../../tailwind.config';

test.each(['dev/logins.ts', resolve('test/support/customers.ts')])(
  'a release bundle may not hold tooling (%#)',
  source => {
    expect(() => requireOnlyShippedCode('ios', ['App.tsx', source])).toThrow('must not ship');
  },
);

test("a library's own dev folder is not our tooling", () => {
  const sources = ['node_modules/library/dev/index.js', 'src/native/device.ts'];
  expect(() => requireOnlyShippedCode('ios', sources)).not.toThrow();
});

test.each(Object.values(tailwindConfig(1).theme.fontFamily))('both phones ship %s', family => {
  const file = `fonts/${family}.ttf`;
  expect(existsSync(`assets/${file}`)).toBe(true);
  expect(readFileSync('ios/Coppice/Info.plist', 'utf8')).toContain(`<string>${file}</string>`);
});
