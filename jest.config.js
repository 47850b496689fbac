const ESM_ONLY = 'double-metaphone|geokdbush|kdbush|lodash-es|ofx-js|p-map|stemmer|tinyqueue|uuid';
const UNBUILT =
  '@?react-native|@react-navigation|@reduxjs|react-redux|immer|twrnc|gifted-charts|standard-navigation';

module.exports = {
  testTimeout: 300_000,
  projects: [
    {
      displayName: 'screens',
      preset: '@react-native/jest-preset',
      testMatch: ['<rootDir>/test/screens/**/*.test.{ts,tsx}'],
      modulePathIgnorePatterns: ['<rootDir>/.local/'],
      transformIgnorePatterns: [`node_modules/(?!(${UNBUILT}|${ESM_ONLY}))`],
    },
  ],
};
