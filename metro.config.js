const { join, sep } = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const babelConfig = require('./babel.config');

const GENERATED = ['.local', 'functions/lib', 'dev/functions/lib'];

const inside = folder => new RegExp(`^${join(__dirname, folder, sep).replace(/\W/g, '\\$&')}`);

const defaults = getDefaultConfig(__dirname);

module.exports = mergeConfig(defaults, {
  // Metro would otherwise reuse files that it compiled under an older Babel configuration.
  cacheVersion: JSON.stringify(babelConfig),
  resolver: { blockList: [defaults.resolver.blockList, ...GENERATED.map(inside)] },
});
