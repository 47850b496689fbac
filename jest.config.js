const ESM_ONLY = 'double-metaphone|geokdbush|kdbush|lodash-es|p-map|stemmer|tinyqueue|uuid';
const UNBUILT =
  '@?react-native|@react-navigation|@reduxjs|react-redux|immer|twrnc|gifted-charts|standard-navigation';

// Like Metro's inline requires, `lazy` loads a module when it is first used.
const swc = {
  jsc: {
    target: 'es2022',
    parser: { syntax: 'typescript', tsx: true },
    transform: { react: { runtime: 'automatic' } },
  },
  module: { type: 'commonjs', lazy: true },
};

module.exports = {
  preset: '@react-native/jest-preset',
  testMatch: ['<rootDir>/test/screens/**/*.test.{ts,tsx}'],
  // It adds its clean-up as it loads, which it can't do from inside a test.
  setupFilesAfterEnv: ['@testing-library/react-native'],
  testTimeout: 300_000,
  maxWorkers: 1,
  modulePathIgnorePatterns: ['<rootDir>/.local/'],
  // React Native's own packages need its Babel preset. SWC compiles the rest many times faster.
  transform: { '^(?!.*/node_modules/@?react-native).+\\.[jt]sx?$': ['@swc/jest', swc] },
  transformIgnorePatterns: [`node_modules/(?!(${UNBUILT}|${ESM_ONLY}))`],
};
