const ESM_ONLY = 'double-metaphone|geokdbush|kdbush|lodash-es|p-map|stemmer|tinyqueue|uuid';
const UNBUILT =
  '@?react-native|@react-navigation|@reduxjs|react-redux|immer|twrnc|gifted-charts|standard-navigation';

module.exports = {
  preset: '@react-native/jest-preset',
  testMatch: ['<rootDir>/test/screens/**/*.test.{ts,tsx}'],
  testTimeout: 300_000,
  maxWorkers: 1,
  modulePathIgnorePatterns: ['<rootDir>/.local/'],
  transformIgnorePatterns: [`node_modules/(?!(${UNBUILT}|${ESM_ONLY}))`],
};
