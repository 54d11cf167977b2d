const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
const repositoryRoot = path.resolve(__dirname, '../..');
config.watchFolders = ['src', 'watch/src', 'dev/services', 'node_modules'].map((name) =>
  path.join(repositoryRoot, name),
);

module.exports = config;
