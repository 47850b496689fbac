const ESM_ONLY = 'double-metaphone|geokdbush|kdbush|lodash-es|ofx-js|p-map|stemmer|tinyqueue|uuid';
const ESM_FOR_PDFS = '@noble|any-ascii|brotli|dfa|fontkit|linebreak|unicode-(properties|trie)';
const UNBUILT =
  '@?react-native|@react-navigation|@reduxjs|react-redux|immer|twrnc|gifted-charts|standard-navigation';

const onNode = name => ({
  displayName: name,
  testMatch: [`<rootDir>/test/${name}/**/*.test.ts`],
  modulePathIgnorePatterns: ['<rootDir>/.local/'],
  transformIgnorePatterns: [`node_modules/(?!(${ESM_ONLY}|${ESM_FOR_PDFS})/)`],
  transform: {
    '\\.[jt]s$': [
      'babel-jest',
      {
        configFile: false,
        presets: [['@babel/env', { targets: { node: 'current' } }], '@babel/typescript'],
        plugins: [require.resolve('./test/support/importMetaPlugin')],
      },
    ],
  },
});

module.exports = {
  testTimeout: 300_000,
  projects: [
    onNode('domain'),
    { ...onNode('server'), setupFilesAfterEnv: ['<rootDir>/test/support/serverLog.ts'] },
    onNode('rules'),
    {
      displayName: 'screens',
      preset: '@react-native/jest-preset',
      testMatch: ['<rootDir>/test/screens/**/*.test.{ts,tsx}'],
      modulePathIgnorePatterns: ['<rootDir>/.local/'],
      transformIgnorePatterns: [`node_modules/(?!(${UNBUILT}|${ESM_ONLY}))`],
    },
  ],
};
