const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

const config = getDefaultConfig(__dirname);
// Metro watches only the project root by default, and would serve stale code from ../src.
config.watchFolders = ['src', 'assets', 'node_modules'].map((name) =>
  path.resolve(__dirname, '..', name),
);
config.resolver.blockList = require('../metro.config').resolver.blockList;
module.exports = config;
