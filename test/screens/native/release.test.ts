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

// The App Store refuses a build that links one of these without its string, even if it is never used.
test.each([
  'Camera',
  'FaceID',
  'LocationAlwaysAndWhenInUse',
  'LocationWhenInUse',
  'Microphone',
  'PhotoLibrary',
  'PhotoLibraryAdd',
])('Info.plist explains %s', use =>
  expect(readFileSync('ios/Coppice/Info.plist', 'utf8')).toContain(
    `<key>NS${use}UsageDescription</key>`,
  ),
);

test("our PDF view on Android is built on the same viewer as react-native-pdf's", () => {
  const viewerIn = file => readFileSync(file, 'utf8').match(/[\w.]+:AndroidPdfViewer:[\d.]+/)[0];
  expect(viewerIn('android/app/build.gradle')).toBe(
    viewerIn('node_modules/react-native-pdf/android/build.gradle'),
  );
});

test("our PDF view on Android is registered last, and so replaces the library's", () =>
  expect(
    readFileSync('android/app/src/main/java/uk/co/coppice/app/MainApplication.kt', 'utf8'),
  ).toContain('packages + SafePdfPackage()'));
