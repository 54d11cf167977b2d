const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
const repositoryRoot = path.dirname(__dirname);
config.watchFolders = ['src', 'assets', 'node_modules'].map((name) => path.join(repositoryRoot, name));

module.exports = config;
