const { version } = require('@babel/runtime/package.json');

module.exports = {
  // Told the runtime's version, Babel imports its newer helpers and doesn't copy them into each file.
  presets: [['module:@react-native/babel-preset', { enableBabelRuntime: version }]],
  plugins: ['react-native-worklets/plugin'],
};
