const { join, sep } = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const GENERATED = ['.local', 'functions/lib', 'dev/functions/lib'];

const inside = folder => new RegExp(`^${join(__dirname, folder, sep).replace(/\W/g, '\\$&')}`);

const defaults = getDefaultConfig(__dirname);

module.exports = mergeConfig(defaults, {
  resolver: { blockList: [defaults.resolver.blockList, ...GENERATED.map(inside)] },
});
